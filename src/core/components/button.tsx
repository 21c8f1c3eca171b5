import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-scope';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'surfaceSecondary', content: 'textPrimary' },
  line: { fill: 'line', content: 'textOnLine' },
  inverse: { fill: 'textPrimary', content: 'surface' },
  danger: { fill: 'danger', content: 'textOnAccent' },
  plain: { fill: 'transparent', content: 'textPrimary' },
  plainDanger: { fill: 'transparent', content: 'danger' },
} as const satisfies Record<string, Record<'fill' | 'content', ColorName>>;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: LucideIcon;
  readonly isCompact?: boolean;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} />
      )}
      <Text
        variant={isCompact ? 'bodyMediumStrong' : 'bodyLargeStrong'}
        color={content}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  compact: { borderRadius: radii.thumbnail, minHeight: sizes.touchTarget },
});
