import type { Coordinates } from '@/core/geo/coordinates';
import { projectCoordinates, unprojectPoint } from '@/core/geo/projection';
import { getStation } from '@/features/lines/domain/line-catalog';
import { findNearestExit } from '@/features/lines/domain/station-distance';
import { listPlannedStationIds } from '@/features/walk/domain/station-sequence';
import type { WalkPlan } from '@/features/walk/domain/walk';

/** Street corners, as fractions of the leg along it and to one side of it. */
const CORNERS = [
  { along: 0.2, aside: 0.09 },
  { along: 0.45, aside: -0.03 },
  { along: 0.7, aside: 0.08 },
];

/** From `from` to an exit of the station, with a few street-like corners. */
export function createLegPath(
  from: Coordinates,
  stationId: string
): Coordinates[] {
  const station = getStation(stationId);
  const { lat, lon } = findNearestExit(station, station).exit;
  const { x, y } = projectCoordinates({ lat, lon }, from);
  const corners = CORNERS.map(({ along, aside }) =>
    unprojectPoint({ x: x * along - y * aside, y: y * along + x * aside }, from)
  );
  return [from, ...corners, { lat, lon }];
}

/** From the start through `legCount` stations. The default closes the loop. */
export function createLoopPath(
  plan: WalkPlan,
  legCount = Infinity
): Coordinates[] {
  const { lat, lon } = getStation(plan.startStationId);
  const start = { lat, lon };
  const path: Coordinates[] = [start];
  const stationIds = [
    ...listPlannedStationIds(plan).slice(1),
    plan.startStationId,
  ];
  for (const stationId of stationIds.slice(0, legCount)) {
    path.push(...createLegPath(path.at(-1) ?? start, stationId).slice(1));
  }
  return path;
}
