import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Coordinates } from '@/core/geo/coordinates';
import { projectCoordinates } from '@/core/geo/projection';

import { useProjection } from './animated-camera';

interface PolylinePathProps {
  readonly points: readonly Coordinates[];
}

/** In metres, and styled by its group, so that a camera move does not render it. */
export const PolylinePath = memo(function PolylinePath({
  points,
}: PolylinePathProps): ReactNode {
  const { origin } = useProjection();
  const vertices = points.map((point) => {
    const { x, y } = projectCoordinates(point, origin);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return <Path d={`M${vertices.join('L')}`} />;
});
