import { type CurrentWalk, updateRecording } from './walk';
import { getLatestTimeMs, getWalkTimeMs } from './walk-clock';
import type { LocationFix } from './walk-services';

const MAX_UNCONFIRMED_TIME_JUMP_MS = 60 * 60_000;

interface OrderedBatch {
  readonly walk: CurrentWalk;
  /** In walk time, oldest first. */
  readonly fixes: readonly LocationFix[];
}

/**
 * Sorts `newFixes`. Walk time never runs backwards, so one wrong time would stay
 * in the totals: a last fix far later than the rest is deferred to the next
 * batch, and dropped there if the clock has gone back.
 */
export function filterTimeJump(
  walk: CurrentWalk,
  newFixes: readonly LocationFix[],
  deviceTimeMs: number
): OrderedBatch {
  const { deferredFix } = walk.recording;
  const isConfirmed =
    deferredFix !== null &&
    deferredFix.timeMs <= getWalkTimeMs(walk, deviceTimeMs);
  const fixes = [...(isConfirmed ? [deferredFix] : []), ...newFixes].sort(
    (first, second) => first.timeMs - second.timeMs
  );

  const lastFix = fixes.at(-1);
  const previousMs = Math.max(getLatestTimeMs(walk), fixes.at(-2)?.timeMs ?? 0);
  const isTimeJump =
    lastFix !== undefined &&
    lastFix.timeMs - previousMs > MAX_UNCONFIRMED_TIME_JUMP_MS;
  return {
    walk: updateRecording(walk, { deferredFix: isTimeJump ? lastFix : null }),
    fixes: isTimeJump ? fixes.slice(0, -1) : fixes,
  };
}
