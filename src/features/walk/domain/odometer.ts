import { getDistanceM } from '@/core/geo/coordinates';

import { getImpliedSpeedMps, getSpeedMps, isGap } from './fix-quality';
import type { Movement, Odometer } from './recording-state';
import type { LocationFix } from './walk-services';

const MIN_DISPLACEMENT_M = 10;
const MAX_DRIFT_SPEED_MPS = 0.3;
const MIN_MOVING_SPEED_MPS = 0.5;
export const MAX_WALKING_SPEED_MPS = 2.5;

const NO_MOVEMENT: Movement = { distanceM: 0, movingMs: 0 };

export interface OdometerStep extends Movement {
  readonly odometer: Odometer;
}

function startOdometer(fix: LocationFix): Odometer {
  return { anchorFix: fix, lastFix: fix, unknownSpeedMs: 0 };
}

function exceedsNoise(from: LocationFix, to: LocationFix): boolean {
  const noiseM = Math.max(MIN_DISPLACEMENT_M, from.accuracyM + to.accuracyM);
  return getDistanceM(from, to) > noiseM;
}

/** The movement from the anchor to the last fix, unless it is drift. */
export function measureRemainder(odometer: Odometer): Movement {
  const { anchorFix, lastFix, unknownSpeedMs } = odometer;
  const distanceM = getDistanceM(anchorFix, lastFix);
  const speedMps = getSpeedMps(distanceM, lastFix.timeMs - anchorFix.timeMs);
  return {
    distanceM: speedMps >= MAX_DRIFT_SPEED_MPS ? distanceM : 0,
    movingMs: speedMps >= MIN_MOVING_SPEED_MPS ? unknownSpeedMs : 0,
  };
}

/** Counts the remainder and continues from the last fix. */
export function settleOdometer(odometer: Odometer): OdometerStep {
  return {
    ...measureRemainder(odometer),
    odometer: startOdometer(odometer.lastFix),
  };
}

function measureGap(from: LocationFix, to: LocationFix): Movement {
  const isWalked =
    exceedsNoise(from, to) &&
    getImpliedSpeedMps(from, to) <= MAX_WALKING_SPEED_MPS;
  if (!isWalked) return NO_MOVEMENT;
  const unknownSpeedMs = to.timeMs - from.timeMs;
  return measureRemainder({ anchorFix: from, lastFix: to, unknownSpeedMs });
}

export function advanceOdometer(
  odometer: Odometer | null,
  fix: LocationFix
): OdometerStep {
  if (odometer === null) {
    return { ...NO_MOVEMENT, odometer: startOdometer(fix) };
  }
  const { anchorFix, lastFix } = odometer;
  if (isGap(lastFix.timeMs, fix.timeMs)) {
    const remainder = measureRemainder(odometer);
    const gap = measureGap(lastFix, fix);
    return {
      distanceM: remainder.distanceM + gap.distanceM,
      movingMs: remainder.movingMs + gap.movingMs,
      odometer: startOdometer(fix),
    };
  }
  const isConfirmed =
    exceedsNoise(anchorFix, lastFix) &&
    getDistanceM(anchorFix, fix) > getDistanceM(anchorFix, lastFix);
  const counted = isConfirmed
    ? settleOdometer(odometer)
    : { ...NO_MOVEMENT, odometer };
  const durationMs = fix.timeMs - lastFix.timeMs;
  const speedMps = fix.speedMps ?? 0;
  return {
    distanceM: counted.distanceM,
    movingMs:
      counted.movingMs + (speedMps >= MIN_MOVING_SPEED_MPS ? durationMs : 0),
    odometer: {
      anchorFix: counted.odometer.anchorFix,
      lastFix: fix,
      unknownSpeedMs:
        counted.odometer.unknownSpeedMs + (speedMps === 0 ? durationMs : 0),
    },
  };
}
