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

/** Android reports 0 when it has no speed. */
function hasReportedSpeed({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps > 0;
}

function isReportedMoving({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS;
}

/** Reported motion allows a lower threshold, which cuts fewer corners. */
function exceedsNoise(from: LocationFix, to: LocationFix): boolean {
  const noiseM =
    isReportedMoving(from) && isReportedMoving(to)
      ? Math.hypot(from.accuracyM, to.accuracyM)
      : from.accuracyM + to.accuracyM;
  return getDistanceM(from, to) > Math.max(MIN_DISPLACEMENT_M, noiseM);
}

/** The movement from the anchor to the last fix, unless it is drift. */
function measureRemainder(odometer: Odometer): Movement {
  const { anchorFix, lastFix, unknownSpeedMs } = odometer;
  if (lastFix.timeMs === anchorFix.timeMs) return NO_MOVEMENT;

  const distanceM = getDistanceM(anchorFix, lastFix);
  const speedMps = getSpeedMps(distanceM, lastFix.timeMs - anchorFix.timeMs);
  return {
    distanceM: speedMps >= MAX_DRIFT_SPEED_MPS ? distanceM : 0,
    movingMs: speedMps >= MIN_MOVING_SPEED_MPS ? unknownSpeedMs : 0,
  };
}

/** Counts the remainder and continues from the last fix. */
export function settleOdometer(odometer: Odometer): OdometerStep {
  const { distanceM, movingMs } = measureRemainder(odometer);
  return { distanceM, movingMs, odometer: startOdometer(odometer.lastFix) };
}

/** A gap counts by its displacement, and only at a walking speed. */
function crossGap(odometer: Odometer, fix: LocationFix): OdometerStep {
  const { lastFix } = odometer;
  const isWalked =
    exceedsNoise(lastFix, fix) &&
    getImpliedSpeedMps(lastFix, fix) <= MAX_WALKING_SPEED_MPS;
  const unknownSpeedMs = fix.timeMs - lastFix.timeMs;
  const gap = isWalked
    ? measureRemainder({ anchorFix: lastFix, lastFix: fix, unknownSpeedMs })
    : NO_MOVEMENT;
  const remainder = measureRemainder(odometer);
  return {
    distanceM: remainder.distanceM + gap.distanceM,
    movingMs: remainder.movingMs + gap.movingMs,
    odometer: startOdometer(fix),
  };
}

/**
 * Counts a displacement from the anchor once it exceeds the noise and the next
 * fix is farther still. An out-and-back spike fails the second condition.
 */
export function advanceOdometer(
  odometer: Odometer | null,
  fix: LocationFix
): OdometerStep {
  if (odometer === null) {
    return { ...NO_MOVEMENT, odometer: startOdometer(fix) };
  }
  const { anchorFix, lastFix } = odometer;
  if (isGap(lastFix.timeMs, fix.timeMs)) return crossGap(odometer, fix);

  const isConfirmed =
    exceedsNoise(anchorFix, lastFix) &&
    getDistanceM(anchorFix, fix) > getDistanceM(anchorFix, lastFix);
  const counted = isConfirmed
    ? settleOdometer(odometer)
    : { distanceM: 0, movingMs: 0, odometer };
  const durationMs = fix.timeMs - lastFix.timeMs;
  return {
    distanceM: counted.distanceM,
    movingMs: counted.movingMs + (isReportedMoving(fix) ? durationMs : 0),
    odometer: {
      anchorFix: counted.odometer.anchorFix,
      lastFix: fix,
      unknownSpeedMs:
        counted.odometer.unknownSpeedMs +
        (hasReportedSpeed(fix) ? 0 : durationMs),
    },
  };
}
