import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/core/components/text';
import { useTheme } from '@/core/theme/theme-scope';
import { borderWidths, spacing } from '@/core/theme/tokens';
import type { Station } from '@/features/lines/domain/line';

import { getStampDesign } from '../domain/stamp-design';
import { STAMP_CANVAS_SIZE, STAMP_FRAME_PATHS } from '../domain/stamp-frame';

/** Canvas units around the frame, so an outline looks lighter than a stamp. */
const CANVAS_MARGIN = 20;
const VIEW_BOX_SIZE = STAMP_CANVAS_SIZE + 2 * CANVAS_MARGIN;
/** Starts a second line, as in 高輪ゲートウェイ. */
const LONG_KATAKANA_SUFFIX = /[ァ-ー]{4,}$/;
const MAX_LARGE_NAME_LENGTH = 4;
const MIN_HEADING_OUTLINE_SIZE = 180;

interface StampOutlineProps {
  readonly station: Station;
  readonly size: number;
  readonly isHighlighted?: boolean;
}

/** The frame of a stamp that is not collected. */
export function StampOutline({
  station,
  size,
  isHighlighted = false,
}: StampOutlineProps): ReactNode {
  const { colors } = useTheme();
  const lineWidth = isHighlighted ? borderWidths.thick : borderWidths.thin;
  const isLongName = station.nameJa.length > MAX_LARGE_NAME_LENGTH;
  const cellVariant = isLongName ? 'labelSmall' : 'bodyMedium';

  return (
    <View aria-hidden style={[styles.outline, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-CANVAS_MARGIN} ${-CANVAS_MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={STAMP_FRAME_PATHS[getStampDesign(station).frame]}
          fill="none"
          stroke={isHighlighted ? colors.accent : colors.controlBorder}
          strokeLinejoin="round"
          strokeWidth={(lineWidth * VIEW_BOX_SIZE) / size}
        />
      </Svg>
      <Text
        variant={
          size >= MIN_HEADING_OUTLINE_SIZE ? 'headingSmall' : cellVariant
        }
        color={isHighlighted ? 'accent' : 'textSecondary'}
        align="center"
        allowFontScaling={false}
      >
        {station.nameJa.replace(LONG_KATAKANA_SUFFIX, '\n$&')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.small,
  },
});
