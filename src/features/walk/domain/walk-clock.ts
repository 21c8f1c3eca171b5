import {
  type CurrentWalk,
  isCurrentWalk,
  updateRecording,
  type Walk,
} from './walk';
import type { LocationFix } from './walk-services';

const CLOCK_TOLERANCE_MS = 60_000;
/** The real interval across a clock change is unknown. */
const ASSUMED_FIX_INTERVAL_MS = 5000;

/** The latest walk time that has been recorded. */
export function getLatestTimeMs({ recording }: CurrentWalk): number {
  const { interval, lastSignal, gapQuestion } = recording;
  return Math.max(
    interval.endedAtMs ?? interval.startedAtMs,
    lastSignal?.timeMs ?? 0,
    gapQuestion?.endMs ?? 0
  );
}

/** Converts device time to the walk's time, which never runs backwards. */
export function getWalkTimeMs(walk: Walk, deviceTimeMs: number): number {
  if (!isCurrentWalk(walk)) return deviceTimeMs;
  return Math.max(
    deviceTimeMs + walk.recording.clockOffsetMs,
    getLatestTimeMs(walk)
  );
}

/** Frozen during a pause and after the end. */
export function getElapsedMs(walk: Walk, deviceTimeMs: number): number {
  const endMs =
    walk.endedAtMs ??
    walk.recording?.interval.endedAtMs ??
    getWalkTimeMs(walk, deviceTimeMs);
  return endMs - walk.startedAtMs - walk.pausedMs;
}

/** Such a fix was timed by the satellites, wrongly, or before a clock change. */
function isAheadOfClock(fix: LocationFix, deviceTimeMs: number): boolean {
  return fix.timeMs > deviceTimeMs + CLOCK_TOLERANCE_MS;
}

/**
 * Raises the clock offset when the device clock was set back, far enough that
 * the undelivered `fixes` follow everything recorded. Removes the offset when
 * the clock was corrected.
 */
export function adjustClockOffset(
  walk: CurrentWalk,
  deviceTimeMs: number,
  fixes: readonly LocationFix[] = []
): CurrentWalk {
  const recordedMs = getLatestTimeMs(walk);
  let latestMs = recordedMs;
  let earliestDeviceMs = deviceTimeMs;
  for (const fix of fixes) {
    if (isAheadOfClock(fix, deviceTimeMs)) {
      latestMs = Math.max(latestMs, fix.timeMs);
    } else {
      earliestDeviceMs = Math.min(earliestDeviceMs, fix.timeMs);
    }
  }

  const lagMs = recordedMs - deviceTimeMs - walk.recording.clockOffsetMs;
  if (lagMs > CLOCK_TOLERANCE_MS) {
    return updateRecording(walk, {
      clockOffsetMs: latestMs + ASSUMED_FIX_INTERVAL_MS - earliestDeviceMs,
    });
  }
  const isClockRestored =
    earliestDeviceMs >= recordedMs &&
    earliestDeviceMs <= recordedMs + CLOCK_TOLERANCE_MS;
  return isClockRestored ? updateRecording(walk, { clockOffsetMs: 0 }) : walk;
}

/** Fixes ahead of the clock are moved back until the newest is at the present. */
export function convertFixesToWalkTime(
  fixes: readonly LocationFix[],
  walk: CurrentWalk,
  deviceTimeMs: number
): LocationFix[] {
  const { clockOffsetMs } = walk.recording;
  const leadMs = fixes.reduce(
    (maxMs, fix) => Math.max(maxMs, fix.timeMs - deviceTimeMs - clockOffsetMs),
    0
  );
  return fixes.map((fix) => ({
    ...fix,
    timeMs:
      fix.timeMs +
      (isAheadOfClock(fix, deviceTimeMs) ? -leadMs : clockOffsetMs),
  }));
}
