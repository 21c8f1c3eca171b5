import { createContext, type ReactNode, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-scope';
import {
  FONT_FAMILY,
  MAX_FONT_SCALE,
  maxHeadingScales,
  typography,
} from '../theme/tokens';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: TextStyle['textAlign'];
  /** Digits of equal width, for times, distances and counts. */
  readonly isTabular?: boolean;
  /** Keeps the text on one line and shrinks it to fit. */
  readonly isSingleLine?: boolean;
}

/** Caps the system's text size for a subtree that has little room to grow. */
export const FontScaleLimit = createContext<number>(MAX_FONT_SCALE);

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.5,
} as const;

export function Text({
  variant = 'bodyMedium',
  color = 'textPrimary',
  align,
  isTabular = false,
  isSingleLine = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    use(FontScaleLimit),
    maxHeadingScales[variant] ?? MAX_FONT_SCALE
  );

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...(isSingleLine && SINGLE_LINE_PROPS)}
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          flexShrink: 1,
          fontFamily: FONT_FAMILY,
          textAlign: align,
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
