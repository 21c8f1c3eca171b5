import type { Coordinates } from '@/core/geo/coordinates';
import { unprojectPoint } from '@/core/geo/projection';
import { getStation } from '@/features/lines/domain/line-catalog';
import { getArrivalPoints } from '@/features/lines/domain/station-distance';

/** Inside the Yamanote Line, more than 2 km from every station. */
const OPEN_AREA = { lat: 35.685, lon: 139.735 };

/** A position where no station rule applies. */
export function getOpenPosition(northM = 0, eastM = 0): Coordinates {
  return unprojectPoint({ x: eastM, y: -northM }, OPEN_AREA);
}

/** A position `distanceM` from the station's nearest exit, to its east. */
export function getStationPosition(
  stationId: string,
  distanceM = 0
): Coordinates {
  const easternExit = getArrivalPoints(getStation(stationId)).reduce(
    (eastern, exit) => (exit.lon > eastern.lon ? exit : eastern)
  );
  return unprojectPoint({ x: distanceM, y: 0 }, easternExit);
}
