import { openInterval, toActiveInterval } from './active-interval';
import { addMovement, addRemainder } from './movement';
import type { GapQuestion } from './recording-state';
import { type ActiveInterval, type CurrentWalk, updateRecording } from './walk';

const MIN_QUESTIONED_GAP_MS = 30 * 60_000;

export type GapAnswer = 'walking' | 'resting';

/** Raises the question when an active walk has long had no fix. */
export function markGap(walk: CurrentWalk, timeMs: number): CurrentWalk {
  const { interval, lastFix, answeredGapEndMs } = walk.recording;
  const startMs = Math.max(
    interval.startedAtMs,
    lastFix?.timeMs ?? 0,
    answeredGapEndMs ?? 0
  );
  if (walk.state !== 'active' || timeMs - startMs < MIN_QUESTIONED_GAP_MS) {
    return walk;
  }
  const settledWalk = addRemainder(walk);
  return updateRecording(settledWalk, {
    gapQuestion: {
      startMs,
      endMs: timeMs,
      startDistanceM: settledWalk.distanceM,
      withheldMovement: null,
    },
  });
}

/** A late fix from inside the gap shortens it, or shows there was none. */
export function narrowGapQuestion(
  question: GapQuestion | null,
  fixTimeMs: number
): GapQuestion | null {
  if (question === null || fixTimeMs >= question.endMs) return question;
  return fixTimeMs - question.startMs < MIN_QUESTIONED_GAP_MS
    ? null
    : { ...question, endMs: fixTimeMs };
}

function closeQuestion(walk: CurrentWalk, question: GapQuestion): CurrentWalk {
  return updateRecording(walk, {
    gapQuestion: null,
    answeredGapEndMs: question.endMs,
    trackRevision: walk.recording.trackRevision + 1,
  });
}

/** Without a fix after the gap yet, the odometer counts the gap when one comes. */
export function countGapAsWalking(
  walk: CurrentWalk,
  question: GapQuestion
): CurrentWalk {
  const { withheldMovement } = question;
  const answeredWalk = closeQuestion(walk, question);
  return withheldMovement === null
    ? answeredWalk
    : addMovement(answeredWalk, withheldMovement);
}

/** Splits the active interval around the gap. */
export function countGapAsPause(
  walk: CurrentWalk,
  question: GapQuestion
): { readonly walk: CurrentWalk; readonly closedInterval: ActiveInterval } {
  const { startMs, endMs, withheldMovement } = question;
  const { interval, odometer, lastStoredFix } = walk.recording;
  // The pedometer is not read while the question is pending.
  const totals = { steps: walk.steps, distanceM: question.startDistanceM };
  const hasLaterPoint = lastStoredFix !== null && lastStoredFix.timeMs >= endMs;
  const pausedWalk = { ...walk, pausedMs: walk.pausedMs + endMs - startMs };
  return {
    walk: updateRecording(closeQuestion(pausedWalk, question), {
      interval: openInterval(totals, endMs),
      odometer: withheldMovement === null ? null : odometer,
      lastStoredFix: hasLaterPoint ? lastStoredFix : null,
      stepCounter: null,
      breakTimerStartMs: endMs,
    }),
    closedInterval: toActiveInterval(
      { ...interval, endedAtMs: startMs },
      totals
    ),
  };
}
