import type { IntervalState } from './recording-state';
import type { ActiveInterval, WalkRecord } from './walk';

export type WalkTotals = Pick<WalkRecord, 'steps' | 'distanceM'>;

export function openInterval(
  totals: WalkTotals,
  startedAtMs: number
): IntervalState {
  return {
    startedAtMs,
    endedAtMs: null,
    baseSteps: totals.steps ?? 0,
    baseDistanceM: totals.distanceM,
  };
}

/** `interval` with its own share of the walk's `totals`. */
export function toActiveInterval(
  interval: IntervalState,
  totals: WalkTotals
): ActiveInterval {
  return {
    startedAtMs: interval.startedAtMs,
    endedAtMs: interval.endedAtMs,
    steps: totals.steps === null ? null : totals.steps - interval.baseSteps,
    distanceM: totals.distanceM - interval.baseDistanceM,
  };
}
