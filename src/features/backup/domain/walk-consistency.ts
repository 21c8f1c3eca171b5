import { getLine } from '@/features/lines/domain/line-catalog';
import { isInProgress } from '@/features/walk/domain/walk';

import { areUnique } from './backup-format';
import type { WalkDocument } from './walk-document';

function areNondecreasing(values: readonly number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function areIncreasing(values: readonly number[]): boolean {
  return values.every(
    (value, index) => value > (values[index - 1] ?? -Infinity)
  );
}

export function hasKnownStations({ walk }: WalkDocument): boolean {
  const { stationIds } = getLine(walk.lineId);
  return [walk.nextStationId, ...walk.stampedStationIds].every((stationId) =>
    stationIds.includes(stationId)
  );
}

/** One arrival per stamp from the start onwards, plus the closing arrival. */
export function hasConsistentArrivals({
  walk,
  arrivals,
}: WalkDocument): boolean {
  const { startStationId, stampedStationIds } = walk;
  const expectedStationIds = walk.isLoopClosed
    ? [...stampedStationIds, startStationId]
    : stampedStationIds;
  return (
    stampedStationIds[0] === startStationId &&
    areUnique(stampedStationIds) &&
    arrivals.length === expectedStationIds.length &&
    arrivals.every(
      ({ seq, stationId }, index) =>
        seq === index && stationId === expectedStationIds[index]
    )
  );
}

export function hasOrderedTimes({
  walk,
  arrivals,
  intervals,
  points,
}: WalkDocument): boolean {
  const arrivalTimesMs = arrivals.map(({ arrivedAtMs }) => arrivedAtMs);
  return (
    isInProgress(walk) === (walk.endedAtMs === null) &&
    (walk.endedAtMs ?? Infinity) >= walk.startedAtMs &&
    areNondecreasing([walk.startedAtMs, ...arrivalTimesMs]) &&
    areIncreasing(intervals.map(({ startedAtMs }) => startedAtMs)) &&
    areIncreasing(points.map(({ timeMs }) => timeMs))
  );
}
