import { type Coordinates, getDistanceM } from '@/core/geo/coordinates';

import type { LineId, Station } from './line';
import { getLineStations } from './line-catalog';

export const ARRIVAL_RADIUS_M = 80;

export interface StationDistance {
  readonly station: Station;
  readonly exit: Coordinates;
  readonly distanceM: number;
}

/** The exits, or the centre of a station that has none. */
export function getArrivalPoints(station: Station): readonly Coordinates[] {
  return station.exits.length > 0 ? station.exits : [station];
}

export function findNearestExit(
  station: Station,
  position: Coordinates
): StationDistance {
  let nearest: StationDistance = {
    station,
    exit: station,
    distanceM: Infinity,
  };
  for (const exit of getArrivalPoints(station)) {
    const distanceM = getDistanceM(position, exit);
    if (distanceM < nearest.distanceM) nearest = { station, exit, distanceM };
  }
  return nearest;
}

export function sortStationsByDistance(
  lineId: LineId,
  position: Coordinates
): StationDistance[] {
  return getLineStations(lineId)
    .map((station) => findNearestExit(station, position))
    .sort((first, second) => first.distanceM - second.distanceM);
}
