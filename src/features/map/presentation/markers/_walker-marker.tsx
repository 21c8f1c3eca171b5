import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';

import type { MapWalker } from '../../domain/map-scene';
import {
  CENTER_ANCHOR,
  MARKER_Z_INDEXES,
  type MarkerComponent,
} from './marker-contract';

export const WALKER_DIAMETER_PT = 32;
const HALO_SIZE = { width: 48, height: 48 };
const HALO_OPACITY = 0.1;
const VIEW_BOX = '-24 -24 48 48';
const ARROW_PATH = 'M0 -7.5 L5.5 6 L0 3 L-5.5 6 Z';

interface WalkerMarkerProps {
  readonly Marker: MarkerComponent;
  readonly walker: MapWalker;
}

export const WalkerMarker = memo(function WalkerMarker({
  Marker,
  walker,
}: WalkerMarkerProps): ReactNode {
  const { colors } = useTheme();
  const hasHeading = walker.headingDegrees !== null;

  return (
    <Marker
      coordinates={walker}
      size={HALO_SIZE}
      anchor={CENTER_ANCHOR}
      zIndex={MARKER_Z_INDEXES.walker}
      appearanceKey={hasHeading ? 'arrow' : 'dot'}
      rotationDegrees={walker.headingDegrees ?? 0}
    >
      <Svg testID="map-walker" {...HALO_SIZE} viewBox={VIEW_BOX}>
        <Circle
          r={HALO_SIZE.width / 2}
          fill={colors.textPrimary}
          opacity={HALO_OPACITY}
        />
        <Circle r={WALKER_DIAMETER_PT / 2} fill={colors.white} />
        <Circle r={13} fill={colors.textOnLine} />
        {hasHeading ? (
          <Path
            d={ARROW_PATH}
            fill={colors.white}
            stroke={colors.white}
            strokeLinejoin="round"
          />
        ) : (
          <Circle r={4.5} fill={colors.white} />
        )}
      </Svg>
    </Marker>
  );
});
