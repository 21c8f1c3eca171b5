import type { Coordinates } from '@/core/geo/coordinates';
import { getPolylineLengthM } from '@/core/geo/polyline';

/** A renderer builds every dash, also those outside the viewport. */
const MAX_DASH_COUNT = 400;

export type DashPattern = readonly [dashLength: number, gapLength: number];

/** Converts `patternPt` to metres, lengthened where the line is very long. */
export function getDashPatternM({
  patternPt: [dashPt, gapPt],
  points,
  scale,
}: {
  readonly patternPt: DashPattern;
  readonly points: readonly Coordinates[];
  readonly scale: number;
}): DashPattern {
  const minPeriodM = getPolylineLengthM(points) / MAX_DASH_COUNT;
  const metersPerPoint = Math.max(1 / scale, minPeriodM / (dashPt + gapPt));
  return [dashPt * metersPerPoint, gapPt * metersPerPoint];
}
