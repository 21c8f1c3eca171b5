import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useLayoutSize } from '@/core/react/use-layout-size';
import { useTheme } from '@/core/theme/theme-scope';
import { borderWidths, spacing } from '@/core/theme/tokens';

const NOTCH_RADIUS = 11;
/** The strip overlaps its neighbours, so pixel rounding leaves no seam. */
const OVERLAP = 1;
const HEIGHT = 2 * (NOTCH_RADIUS + OVERLAP);

export function Perforation(): ReactNode {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const notch = `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0`;
  const notchBottom = HEIGHT - OVERLAP;

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={{ height: HEIGHT, marginVertical: -OVERLAP }}
    >
      <Svg width={width} height={HEIGHT}>
        <Path
          d={`M0 0H${width}V${OVERLAP}${notch} ${width} ${notchBottom}V${HEIGHT}H0V${notchBottom}${notch} 0 ${OVERLAP}Z`}
          fill={colors.surface}
        />
        <Line
          x1={spacing.xLarge}
          x2={width - spacing.xLarge}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.controlBorder}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
          strokeWidth={borderWidths.thick}
        />
      </Svg>
    </View>
  );
}
