import type { Coordinates } from '@/core/geo/coordinates';
import { unprojectPoint } from '@/core/geo/projection';
import type { LineId, Station } from '@/features/lines/domain/line';
import { getStation, STATIONS } from '@/features/lines/domain/line-catalog';
import {
  ARRIVAL_RADIUS_M,
  findNearestExit,
  getArrivalPoints,
} from '@/features/lines/domain/station-distance';

export const NEARBY_RADIUS_M = 200;

interface StationBounds {
  readonly station: Station;
  readonly southWest: Coordinates;
  readonly northEast: Coordinates;
}

/** A box around every position that can be near the station. */
function getStationBounds(station: Station): StationBounds {
  const lats = getArrivalPoints(station).map(({ lat }) => lat);
  const lons = getArrivalPoints(station).map(({ lon }) => lon);
  return {
    station,
    southWest: unprojectPoint(
      { x: -NEARBY_RADIUS_M, y: NEARBY_RADIUS_M },
      { lat: Math.min(...lats), lon: Math.min(...lons) }
    ),
    northEast: unprojectPoint(
      { x: NEARBY_RADIUS_M, y: -NEARBY_RADIUS_M },
      { lat: Math.max(...lats), lon: Math.max(...lons) }
    ),
  };
}

const STATION_BOUNDS = STATIONS.map(getStationBounds);

export function getStationDistanceM(
  stationId: string,
  position: Coordinates
): number {
  return findNearestExit(getStation(stationId), position).distanceM;
}

/** Arrival circles do not overlap, so at most one station matches. */
export function findReachedStationId(
  lineId: LineId,
  position: Coordinates
): string | null {
  const { lat, lon } = position;
  const bounds = STATION_BOUNDS.find(
    ({ station, southWest, northEast }) =>
      lat >= southWest.lat &&
      lat <= northEast.lat &&
      lon >= southWest.lon &&
      lon <= northEast.lon &&
      station.lineId === lineId &&
      findNearestExit(station, position).distanceM <= ARRIVAL_RADIUS_M
  );
  return bounds?.station.id ?? null;
}
