import type { Formatters } from '@/core/i18n/formatters';
import { getStation } from '@/features/lines/domain/line-catalog';
import { listStationsFrom } from '@/features/lines/domain/station-order';
import type { StampSlot } from '@/features/stamps/domain/stamp-slot';

import type { Arrival, WalkRecord } from '../domain/walk';
import { getLoopProgress } from '../domain/walk-progress';

/** One slot per station, in the order of the walk. */
export function listStampSlots(
  walk: WalkRecord,
  arrivals: readonly Arrival[],
  { formatRelativeTime }: Formatters
): StampSlot[] {
  const { nextStationId } = getLoopProgress(walk);
  const stations = listStationsFrom(
    getStation(walk.startStationId),
    walk.direction
  );

  return stations.map((station) => {
    const arrival = arrivals.find(({ stationId }) => stationId === station.id);
    if (arrival === undefined) {
      return {
        station,
        status: station.id === nextStationId ? 'next' : 'missing',
      };
    }
    return {
      station,
      status: 'collected',
      caption: formatRelativeTime(arrival.arrivedAtMs, walk.startedAtMs),
      isAddedByWalker: arrival.isAddedByWalker,
    };
  });
}
