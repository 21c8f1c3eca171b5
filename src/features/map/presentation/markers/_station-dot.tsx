import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';
import type { Station } from '@/features/lines/domain/line';

import type { StationStatus } from '../../domain/station-markers';
import {
  CENTER_ANCHOR,
  MARKER_Z_INDEXES,
  type MarkerComponent,
} from './marker-contract';

const VIEW_BOX = '-12 -12 24 24';
const CHECK_PATH = 'M-4.4 0.3 L-1.4 3.3 L4.4 -3';
const MIN_CHECK_DIAMETER_PT = 16;

interface StationDotProps {
  readonly Marker: MarkerComponent;
  readonly station: Station;
  readonly status: StationStatus;
  readonly diameter: number;
}

export const StationDot = memo(function StationDot({
  Marker,
  station,
  status,
  diameter,
}: StationDotProps): ReactNode {
  const { colors } = useTheme();
  const ringColor = {
    next: colors.textPrimary,
    stamped: colors.accent,
    unvisited: colors.controlBorder,
  }[status];

  return (
    <Marker
      coordinates={station}
      size={{ width: diameter, height: diameter }}
      anchor={CENTER_ANCHOR}
      zIndex={MARKER_Z_INDEXES.station}
      appearanceKey={`${status} ${diameter}`}
    >
      <Svg
        testID={`map-station-${station.id}-${status}`}
        width={diameter}
        height={diameter}
        viewBox={VIEW_BOX}
      >
        <Circle r={12} fill={colors.surface} />
        <Circle r={10} fill={ringColor} />
        {status !== 'stamped' && <Circle r={5.5} fill={colors.surface} />}
        {status === 'stamped' && diameter >= MIN_CHECK_DIAMETER_PT && (
          <Path
            d={CHECK_PATH}
            fill="none"
            stroke={colors.textOnAccent}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </Marker>
  );
});
