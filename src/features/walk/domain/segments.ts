import type { ActiveInterval, Arrival, WalkRecord } from './walk';

export interface Segment {
  readonly from: Arrival;
  readonly to: Arrival;
  /** From arrival to arrival, pauses included. */
  readonly durationMs: number;
  /** The part of `durationMs` spent paused. */
  readonly pausedMs: number;
  /** Its share of the track, scaled to the walk's total. */
  readonly distanceM: number;
}

function getActiveMs(
  intervals: readonly ActiveInterval[],
  from: Arrival,
  to: Arrival
): number {
  return intervals.reduce((activeMs, { startedAtMs, endedAtMs }) => {
    const startMs = Math.max(startedAtMs, from.arrivedAtMs);
    const endMs = Math.min(endedAtMs ?? Infinity, to.arrivedAtMs);
    return activeMs + Math.max(0, endMs - startMs);
  }, 0);
}

export function listSegments(
  walk: WalkRecord,
  arrivals: readonly Arrival[],
  intervals: readonly ActiveInterval[]
): Segment[] {
  const scale =
    walk.trackDistanceM > 0 ? walk.distanceM / walk.trackDistanceM : 0;
  return arrivals.flatMap((to, index) => {
    const from = arrivals[index - 1];
    if (from === undefined) return [];
    const durationMs = to.arrivedAtMs - from.arrivedAtMs;
    return {
      from,
      to,
      durationMs,
      pausedMs: durationMs - getActiveMs(intervals, from, to),
      distanceM: (to.trackDistanceM - from.trackDistanceM) * scale,
    };
  });
}
