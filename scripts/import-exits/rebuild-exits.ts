import { type Coordinates, getDistanceM } from '@/core/geo/coordinates';
import type { Station, StationExit } from '@/features/lines/domain/line';
import { ARRIVAL_RADIUS_M } from '@/features/lines/domain/station-distance';

import type { Entrance } from './overpass-response';
import { getPlatformPoints } from './platform-points';

/** Measured from the station's nearest platform point. */
export const MAX_ENTRANCE_DISTANCE_M = 150;
/** An entrance this close covers two thirds of a platform point's circle. */
const REDUNDANT_POINT_DISTANCE_M = ARRIVAL_RADIUS_M / 2;
const COORDINATE_DECIMALS = 6;

function getMinimumDistanceM(
  points: readonly Coordinates[],
  position: Coordinates
): number {
  return Math.min(...points.map((point) => getDistanceM(point, position)));
}

function createExit(
  { lat, lon }: Coordinates,
  kind: StationExit['kind']
): StationExit {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
    kind,
    source: kind === 'entrance' ? 'openstreetmap' : 'derived',
  };
}

/** Groups entrances by the ID of the nearest station, omitting distant ones. */
export function assignEntrances(
  stations: readonly Station[],
  entrances: readonly Entrance[]
): Map<string, Entrance[]> {
  const platforms = stations.map((station) => ({
    stationId: station.id,
    points: getPlatformPoints(station),
  }));

  const entrancesByStationId = new Map<string, Entrance[]>();
  for (const entrance of entrances) {
    const [nearest] = platforms
      .map(({ stationId, points }) => ({
        stationId,
        distanceM: getMinimumDistanceM(points, entrance),
      }))
      .sort((first, second) => first.distanceM - second.distanceM);
    if (nearest && nearest.distanceM <= MAX_ENTRANCE_DISTANCE_M) {
      const assigned = entrancesByStationId.get(nearest.stationId) ?? [];
      entrancesByStationId.set(nearest.stationId, [...assigned, entrance]);
    }
  }
  return entrancesByStationId;
}

/** The entrances, then the platform points that no entrance makes redundant. */
export function rebuildExits(
  station: Station,
  entrances: readonly Entrance[]
): StationExit[] {
  const platformPoints = getPlatformPoints(station).filter(
    (point) =>
      getMinimumDistanceM(entrances, point) > REDUNDANT_POINT_DISTANCE_M
  );
  return [
    ...entrances.map((entrance) => createExit(entrance, 'entrance')),
    ...platformPoints.map((point) => createExit(point, 'platform')),
  ];
}
