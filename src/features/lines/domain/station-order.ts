import type { Direction, Station } from './line';
import { getLine, getLineStations, getStation } from './line-catalog';

export function reverseDirection(direction: Direction): Direction {
  return direction === 'cw' ? 'ccw' : 'cw';
}

export function getAdjacentStation(
  station: Station,
  direction: Direction
): Station {
  const { stationIds } = getLine(station.lineId);
  const step = direction === 'cw' ? 1 : -1;
  const index = (station.order + step) % stationIds.length;
  return getStation(stationIds.at(index) ?? station.id);
}

/** Every station of the loop once, from `start` onwards in `direction`. */
export function listStationsFrom(
  start: Station,
  direction: Direction
): Station[] {
  const stations = getLineStations(start.lineId);
  const following = [
    ...stations.slice(start.order + 1),
    ...stations.slice(0, start.order),
  ];
  return [start, ...(direction === 'cw' ? following : following.reverse())];
}
