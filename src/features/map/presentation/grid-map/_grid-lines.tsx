import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme-scope';

import type { Size } from '../../domain/bounds';
import { type Camera, getCameraBounds } from '../../domain/camera';
import { getGridSpacingM } from '../../domain/grid-spacing';

const CELLS_PER_MAJOR_LINE = 5;
const MINOR_LINE = { strokeWidth: 1, strokeOpacity: 0.55 };
const MAJOR_LINE = { strokeWidth: 2, strokeOpacity: 0.8 };

interface GridLinesProps {
  readonly camera: Camera;
  readonly size: Size;
}

function createGridPath(
  { camera, size }: GridLinesProps,
  spacingM: number
): string {
  const { left, top } = getCameraBounds(camera, size);
  const spacingPt = spacingM * camera.scale;
  const getOffsets = (start: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / spacingPt) },
      (_, index) => (Math.ceil(start / spacingPt) + index) * spacingPt - start
    );
  return [
    ...getOffsets(left, size.width).map(
      (x) => `M${x.toFixed(1)} 0V${size.height}`
    ),
    ...getOffsets(top, size.height).map(
      (y) => `M0 ${y.toFixed(1)}H${size.width}`
    ),
  ].join('');
}

/** One cell is as wide as the scale bar. */
export function GridLines(props: GridLinesProps): ReactNode {
  const { mapRoad } = useTheme().colors;
  const spacingM = getGridSpacingM(props.camera.scale);
  return (
    <>
      <Path
        d={createGridPath(props, spacingM)}
        stroke={mapRoad}
        {...MINOR_LINE}
      />
      <Path
        d={createGridPath(props, spacingM * CELLS_PER_MAJOR_LINE)}
        stroke={mapRoad}
        {...MAJOR_LINE}
      />
    </>
  );
}
