import { getStation } from '@/features/lines/domain/line-catalog';
import { listStationsFrom } from '@/features/lines/domain/station-order';

import type { WalkPlan, WalkRecord } from './walk';

/** Every station once, from the start onwards in the walk's direction. */
export function listPlannedStationIds(plan: WalkPlan): string[] {
  const start = getStation(plan.startStationId);
  return listStationsFrom(start, plan.direction).map(({ id }) => id);
}

/** In the walk's direction. */
function listMissingStationIds(walk: WalkRecord): string[] {
  return listPlannedStationIds(walk).filter(
    (stationId) => !walk.stampedStationIds.includes(stationId)
  );
}

/** The first uncollected station after `stationId`, or else the start. */
export function findNextStationId(walk: WalkRecord, stationId: string): string {
  const stationIds = listPlannedStationIds(walk);
  const nextStationId = stationIds
    .slice(stationIds.indexOf(stationId) + 1)
    .find((id) => !walk.stampedStationIds.includes(id));
  return nextStationId ?? walk.startStationId;
}

/**
 * The uncollected stations from the next one up to `stationId`. Empty unless
 * `stationId` is uncollected and lies between the next station and the start.
 */
export function listSkippedStationIds(
  walk: WalkRecord,
  stationId: string
): string[] {
  const missingIds = listMissingStationIds(walk);
  const nextIndex = missingIds.indexOf(walk.nextStationId);
  const reachedIndex = missingIds.indexOf(stationId);
  if (nextIndex === -1 || reachedIndex === -1) return [];
  return missingIds.slice(nextIndex, reachedIndex);
}

export function hasStampPastHalfway(walk: WalkRecord): boolean {
  const stationIds = listPlannedStationIds(walk);
  return stationIds.some(
    (stationId, index) =>
      index > stationIds.length / 2 &&
      walk.stampedStationIds.includes(stationId)
  );
}
