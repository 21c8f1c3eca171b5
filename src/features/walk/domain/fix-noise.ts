import { getDistanceM } from '@/core/geo/coordinates';

import type { LocationFix } from './walk-services';

const MIN_NOISE_M = 10;
const MIN_MOVING_SPEED_MPS = 0.5;

export function isMovingSpeed(speedMps: number | null): boolean {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS;
}

/** Reported motion allows a lower threshold, which cuts fewer corners. */
function getNoiseM(from: LocationFix, to: LocationFix): number {
  const noiseM =
    isMovingSpeed(from.speedMps) && isMovingSpeed(to.speedMps)
      ? Math.hypot(from.accuracyM, to.accuracyM)
      : from.accuracyM + to.accuracyM;
  return Math.max(MIN_NOISE_M, noiseM);
}

/** The displacement between two fixes, as a multiple of their noise. */
export function getNoiseRatio(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / getNoiseM(from, to);
}
