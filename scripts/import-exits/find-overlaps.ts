import { type Coordinates, getDistanceM } from '@/core/geo/coordinates';
import type { Station } from '@/features/lines/domain/line';
import {
  ARRIVAL_RADIUS_M,
  getArrivalPoints,
} from '@/features/lines/domain/station-distance';

export interface ArrivalPoint extends Coordinates {
  readonly stationId: string;
}

export interface Overlap {
  readonly first: ArrivalPoint;
  readonly second: ArrivalPoint;
  readonly distanceM: number;
}

/** Finds the exits of different stations whose arrival circles touch. */
export function findOverlaps(stations: readonly Station[]): Overlap[] {
  const points = stations.flatMap((station) =>
    getArrivalPoints(station).map(({ lat, lon }) => ({
      stationId: station.id,
      lat,
      lon,
    }))
  );

  return points.flatMap((first, index) =>
    points
      .slice(index + 1)
      .filter((second) => second.stationId !== first.stationId)
      .map((second) => ({
        first,
        second,
        distanceM: getDistanceM(first, second),
      }))
      .filter(({ distanceM }) => distanceM <= 2 * ARRIVAL_RADIUS_M)
  );
}
