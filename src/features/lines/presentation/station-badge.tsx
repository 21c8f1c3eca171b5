import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';
import { FONT_FAMILY } from '@/core/theme/tokens';

import type { Station } from '../domain/line';

const TICKET_WIDTH = 44;
const TICKET_HEIGHT = 52;
const TICKET_PATH =
  'M9 0H35A9 9 0 0 1 44 9V17A3 3 0 0 0 44 23V43A9 9 0 0 1 35 52H9A9 9 0 0 1 0 43V23A3 3 0 0 0 0 17V9A9 9 0 0 1 9 0Z';
const NUMBER_LENGTH = 2;

const BADGE_HEIGHTS = { list: 44, sign: 62 };

const TICKET_COLORS = {
  strong: { fill: 'textPrimary', ink: 'surface' },
  quiet: { fill: 'surfaceSecondary', ink: 'textPrimary' },
  onLine: { fill: 'textOnLine', ink: 'white' },
} as const;

interface StationBadgeProps {
  readonly station: Station;
  readonly size?: keyof typeof BADGE_HEIGHTS;
  readonly variant?: keyof typeof TICKET_COLORS;
}

/** The station's code on a ticket. */
export function StationBadge({
  station,
  size = 'list',
  variant = 'strong',
}: StationBadgeProps): ReactNode {
  const { colors } = useTheme();
  const height = BADGE_HEIGHTS[size];
  const ink = colors[TICKET_COLORS[variant].ink];
  const textProps = {
    x: TICKET_WIDTH / 2,
    fill: ink,
    fontFamily: FONT_FAMILY,
    fontWeight: '700',
    textAnchor: 'middle',
  } as const;

  return (
    <View aria-hidden>
      <Svg
        width={(height * TICKET_WIDTH) / TICKET_HEIGHT}
        height={height}
        viewBox={`0 0 ${TICKET_WIDTH} ${TICKET_HEIGHT}`}
      >
        <Path d={TICKET_PATH} fill={colors[TICKET_COLORS[variant].fill]} />
        <Line
          x1={7}
          y1={20}
          x2={38}
          y2={20}
          stroke={ink}
          strokeDasharray="1 2"
          strokeOpacity={0.6}
        />
        <SvgText {...textProps} y={15} fontSize={12}>
          {station.code.slice(0, -NUMBER_LENGTH)}
        </SvgText>
        <SvgText {...textProps} y={43} fontSize={21}>
          {station.code.slice(-NUMBER_LENGTH)}
        </SvgText>
      </Svg>
    </View>
  );
}
