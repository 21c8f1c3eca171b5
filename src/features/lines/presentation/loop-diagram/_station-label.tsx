import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { useTranslation } from '@/core/i18n/translation-context';
import { useTheme } from '@/core/theme/theme-scope';
import { FONT_FAMILY, spacing, typography } from '@/core/theme/tokens';

import { getStation } from '../../domain/line-catalog';
import type { LoopStop } from '../../domain/loop-shape';

/** Where the railway is this close to horizontal, the label is centred. */
const MAX_CENTERED_NORMAL_X = 0.55;
/** Half the cap height, as a fraction of the font size. */
const BASELINE_RATIO = 0.36;

interface StationLabelProps {
  readonly stop: LoopStop;
  readonly side: 'outside' | 'inside';
  readonly strokeWidth: number;
}

export function StationLabel({
  stop,
  side,
  strokeWidth,
}: StationLabelProps): ReactNode {
  const { colors } = useTheme();
  const { getName } = useTranslation();
  const { fontSize } = typography.labelSmall;
  const sign = side === 'outside' ? 1 : -1;
  const gap = sign * (strokeWidth / 2 + spacing.small);
  const isCentered = Math.abs(stop.normal.x) < MAX_CENTERED_NORMAL_X;
  const offsetX = isCentered
    ? stop.normal.x * gap * 2
    : Math.sign(stop.normal.x) * gap;
  const offsetY = isCentered
    ? Math.sign(stop.normal.y) * (gap + (sign * fontSize) / 2)
    : 0;
  const sideAnchor = offsetX > 0 ? 'start' : 'end';

  return (
    <SvgText
      x={stop.x + offsetX}
      y={stop.y + offsetY + fontSize * BASELINE_RATIO}
      fill={colors.textPrimary}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight={typography.labelMediumStrong.fontWeight}
      textAnchor={isCentered ? 'middle' : sideAnchor}
    >
      {getName(getStation(stop.stationId))}
    </SvgText>
  );
}
