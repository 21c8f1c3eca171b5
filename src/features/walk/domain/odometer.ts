import { getDistanceM } from '@/core/geo/coordinates';

import { getNoiseRatio, isMovingSpeed } from './fix-noise';
import { getImpliedSpeedMps, isGap } from './fix-quality';
import type { Movement, Odometer } from './recording-state';
import type { LocationFix } from './walk-services';

const MIN_LEG_NOISE_RATIO = 1;
const MAX_STOP_NOISE_RATIO = 2;
const MAX_DRIFT_SPEED_MPS = 0.3;
export const MAX_WALKING_SPEED_MPS = 2.5;

const NO_MOVEMENT: Movement = { distanceM: 0, movingMs: 0 };

export interface OdometerStep extends Movement {
  readonly odometer: Odometer;
}

function startLeg(fix: LocationFix): Odometer {
  return { anchorFix: fix, lastFix: fix, stopFix: null, unknownSpeedMs: 0 };
}

function startStop(fix: LocationFix): Odometer {
  return { ...startLeg(fix), stopFix: fix };
}

function isInsideStop({ stopFix, lastFix }: Odometer): boolean {
  return (
    stopFix !== null && getNoiseRatio(stopFix, lastFix) <= MAX_STOP_NOISE_RATIO
  );
}

/** The uncounted movement up to the last fix, unless it is drift. */
function measureRemainder(odometer: Odometer): Movement {
  const { anchorFix, lastFix, stopFix, unknownSpeedMs } = odometer;
  const legMs = lastFix.timeMs - anchorFix.timeMs;
  if (legMs === 0 || isInsideStop(odometer)) return NO_MOVEMENT;
  const legSpeedMps = getImpliedSpeedMps(anchorFix, lastFix);
  if (legSpeedMps < MAX_DRIFT_SPEED_MPS) return NO_MOVEMENT;

  const fromFix = stopFix ?? anchorFix;
  const distanceM = getDistanceM(fromFix, lastFix);
  if (!isMovingSpeed(legSpeedMps)) return { distanceM, movingMs: 0 };

  // The way out of a stop is assumed to have been walked at the leg's speed.
  const walkedMs = (legMs * distanceM) / getDistanceM(anchorFix, lastFix);
  const stoppedMs = Math.max(0, lastFix.timeMs - fromFix.timeMs - walkedMs);
  const movingMs = Math.max(0, Math.round(unknownSpeedMs - stoppedMs));
  return { distanceM, movingMs };
}

/** Counts the remainder and continues from the last fix. */
export function settleOdometer(odometer: Odometer): OdometerStep {
  const { distanceM, movingMs } = measureRemainder(odometer);
  return { distanceM, movingMs, odometer: startLeg(odometer.lastFix) };
}

/** A slow leg starts a stop, and nothing counts until the walker has left it. */
function closeLeg(odometer: Odometer): OdometerStep {
  const { anchorFix, lastFix, stopFix } = odometer;
  if (isInsideStop(odometer)) {
    return { ...NO_MOVEMENT, odometer: { ...odometer, anchorFix: lastFix } };
  }
  const legSpeedMps = getImpliedSpeedMps(anchorFix, lastFix);
  // Beyond a stop's radius, any speed above drift counts.
  const isSlow =
    stopFix === null
      ? !isMovingSpeed(legSpeedMps)
      : legSpeedMps < MAX_DRIFT_SPEED_MPS;
  if (!isSlow) return settleOdometer(odometer);

  const legMs = lastFix.timeMs - anchorFix.timeMs;
  return {
    ...NO_MOVEMENT,
    odometer: {
      ...startLeg(lastFix),
      stopFix: anchorFix,
      unknownSpeedMs: Math.min(odometer.unknownSpeedMs, legMs),
    },
  };
}

/** A gap counts by its displacement, and only at a walking speed. */
function crossGap(odometer: Odometer, fix: LocationFix): OdometerStep {
  const { lastFix } = odometer;
  const isWalked =
    getNoiseRatio(lastFix, fix) > MIN_LEG_NOISE_RATIO &&
    getImpliedSpeedMps(lastFix, fix) <= MAX_WALKING_SPEED_MPS;
  const gap = isWalked
    ? measureRemainder({
        ...startLeg(lastFix),
        lastFix: fix,
        unknownSpeedMs: fix.timeMs - lastFix.timeMs,
      })
    : NO_MOVEMENT;
  const remainder = measureRemainder(odometer);
  return {
    distanceM: remainder.distanceM + gap.distanceM,
    movingMs: remainder.movingMs + gap.movingMs,
    odometer: gap.distanceM > 0 ? startLeg(fix) : startStop(fix),
  };
}

/**
 * Android reports 0 when it has no speed. A repeated speed may be stale, so
 * it is used only while it and the displacement both show motion.
 */
function hasUsableSpeed(odometer: Odometer, fix: LocationFix): boolean {
  const { speedMps } = fix;
  if (speedMps === null || speedMps === 0) return false;
  return (
    speedMps !== odometer.lastFix.speedMps ||
    (isMovingSpeed(speedMps) &&
      isMovingSpeed(getImpliedSpeedMps(odometer.anchorFix, fix)))
  );
}

/**
 * Closes a leg once it exceeds the noise and the next fix is farther still. An
 * out-and-back spike fails the second condition.
 */
export function advanceOdometer(
  odometer: Odometer | null,
  fix: LocationFix
): OdometerStep {
  if (odometer === null) return { ...NO_MOVEMENT, odometer: startStop(fix) };
  const { anchorFix, lastFix } = odometer;
  if (isGap(lastFix.timeMs, fix.timeMs)) return crossGap(odometer, fix);

  const isConfirmed =
    getNoiseRatio(anchorFix, lastFix) > MIN_LEG_NOISE_RATIO &&
    getDistanceM(anchorFix, fix) > getDistanceM(anchorFix, lastFix);
  const step = isConfirmed ? closeLeg(odometer) : { ...NO_MOVEMENT, odometer };
  const durationMs = fix.timeMs - lastFix.timeMs;
  const isSpeedUsable = hasUsableSpeed(step.odometer, fix);
  const isMoving = isSpeedUsable && isMovingSpeed(fix.speedMps);
  return {
    distanceM: step.distanceM,
    movingMs: step.movingMs + (isMoving ? durationMs : 0),
    odometer: {
      ...step.odometer,
      lastFix: fix,
      unknownSpeedMs:
        step.odometer.unknownSpeedMs + (isSpeedUsable ? 0 : durationMs),
    },
  };
}
