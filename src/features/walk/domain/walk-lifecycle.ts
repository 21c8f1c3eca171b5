import { openInterval } from './active-interval';
import { addRemainder } from './movement';
import { type CurrentWalk, updateRecording } from './walk';
import type { WalkChange } from './walk-change';

/** An unanswered gap question lapses: the gap adds no movement and no pause. */
export function pauseWalk(walk: CurrentWalk, timeMs: number): CurrentWalk {
  if (walk.state !== 'active') return walk;
  return updateRecording(
    { ...addRemainder(walk), state: 'paused' },
    {
      interval: { ...walk.recording.interval, endedAtMs: timeMs },
      gapQuestion: null,
    }
  );
}

function getPausedMs(walk: CurrentWalk, timeMs: number): number {
  const pausedAtMs = walk.recording.interval.endedAtMs ?? timeMs;
  return walk.pausedMs + timeMs - pausedAtMs;
}

export function resumeWalk(walk: CurrentWalk, timeMs: number): CurrentWalk {
  if (walk.state !== 'paused') return walk;
  return updateRecording(
    { ...walk, state: 'active', pausedMs: getPausedMs(walk, timeMs) },
    {
      interval: openInterval(walk, timeMs),
      jumpCandidate: null,
      odometer: null,
      lastStoredFix: null,
      stepCounter: null,
    }
  );
}

export function endWalk(
  walk: CurrentWalk,
  state: 'finished' | 'abandoned',
  timeMs: number
): CurrentWalk {
  return {
    ...pauseWalk(walk, timeMs),
    state,
    endedAtMs: timeMs,
    pausedMs: getPausedMs(walk, timeMs),
  };
}

export function finishIfLoopClosed(
  change: WalkChange,
  timeMs: number
): WalkChange {
  if (!change.walk.isLoopClosed) return change;
  return { ...change, walk: endWalk(change.walk, 'finished', timeMs) };
}
