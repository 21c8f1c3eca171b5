import { isInProgress } from '@/features/walk/domain/walk';

import type { WalkDocument } from './walk-document';

/** A walk recorded without location has no point, so it ends at its pause. */
function getLastRecordedMs(document: WalkDocument): number {
  const { walk, arrivals, intervals, points } = document;
  return Math.max(
    points.at(-1)?.timeMs ?? intervals.at(-1)?.endedAtMs ?? walk.startedAtMs,
    arrivals.at(-1)?.arrivedAtMs ?? walk.startedAtMs
  );
}

/** Returns a walk that has already ended unchanged. */
export function finishAtLastPoint(document: WalkDocument): WalkDocument {
  const { walk } = document;
  if (!isInProgress(walk)) return document;

  const endedAtMs = getLastRecordedMs(document);
  const intervals = document.intervals
    .filter(({ startedAtMs }) => startedAtMs <= endedAtMs)
    .map((interval) => ({
      ...interval,
      endedAtMs: Math.min(interval.endedAtMs ?? endedAtMs, endedAtMs),
    }));
  const activeMs = intervals.reduce(
    (sumMs, interval) => sumMs + interval.endedAtMs - interval.startedAtMs,
    0
  );
  const pausedMs = Math.max(0, endedAtMs - walk.startedAtMs - activeMs);
  return {
    ...document,
    walk: { ...walk, state: 'finished', endedAtMs, pausedMs },
    intervals,
  };
}
