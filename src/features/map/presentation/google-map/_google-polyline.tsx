import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { Coordinates } from '@/core/geo/coordinates';

import { type DashPattern, getDashPatternM } from '../../domain/dash-pattern';
import type { Stroke } from '../strokes';
import { convertToLatLng } from './lat-lng';

interface GooglePolylineProps {
  readonly points: readonly Coordinates[];
  readonly stroke: Stroke;
  readonly zIndex: number;
  /** Needed only with a dashed `stroke`. */
  readonly scale?: number;
  readonly testID?: string;
}

/** The pattern is in metres on iOS and in pixels on Android. */
function getNativeDashPattern(input: {
  readonly patternPt: DashPattern;
  readonly points: readonly Coordinates[];
  readonly scale: number;
}): number[] {
  return Platform.OS === 'ios'
    ? [...getDashPatternM(input)]
    : input.patternPt.map((lengthPt) => lengthPt * PixelRatio.get());
}

/** Never change `stroke` between dashed and solid: the native pattern stays. */
export const GooglePolyline = memo(function GooglePolyline({
  points,
  stroke: { color, widthPt, dashPatternPt: patternPt },
  zIndex,
  scale = 1,
  testID,
}: GooglePolylineProps): ReactNode {
  // On iOS, an empty list leaves the previous line drawn.
  if (points.length < 2) return null;

  return (
    <Polyline
      testID={testID}
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={widthPt}
      zIndex={zIndex}
      lineJoin="round"
      // On Android, a round cap turns dashes into dots.
      lineCap={patternPt ? 'butt' : 'round'}
      lineDashPattern={
        patternPt && getNativeDashPattern({ patternPt, points, scale })
      }
    />
  );
});
