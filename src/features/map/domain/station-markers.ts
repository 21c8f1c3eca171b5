import { type PlanarPoint, projectCoordinates } from '@/core/geo/projection';
import type { Station } from '@/features/lines/domain/line';
import { getStation } from '@/features/lines/domain/line-catalog';
import { getLoopShape } from '@/features/lines/domain/loop-shape';

import { type Bounds, createSquareBounds } from './bounds';
import { getLineOrigin, scalePoint } from './camera';
import type { MapScene } from './map-scene';

export type StationStatus = 'next' | 'stamped' | 'unvisited';
export type DetailLevel = 'street' | 'district' | 'loop';

const MIN_STREET_SCALE = 0.09;
const MIN_DISTRICT_SCALE = 0.04;
const MIDPOINT_SIZE_PT = 1;

export const STATION_DIAMETERS_PT: Record<
  DetailLevel,
  Record<StationStatus, number>
> = {
  street: { next: 24, stamped: 24, unvisited: 16 },
  district: { next: 20, stamped: 19, unvisited: 13 },
  loop: { next: 16, stamped: 10, unvisited: 10 },
};

export interface StationMarker {
  readonly station: Station;
  readonly status: StationStatus;
  /** Points from the line's origin. */
  readonly point: PlanarPoint;
  readonly diameter: number;
  /** Unit vector that points out of the loop. */
  readonly normal: PlanarPoint;
}

type StationProgress = Pick<
  MapScene,
  'lineId' | 'stampedStationIds' | 'nextStationId'
>;

export function getDetailLevel(scale: number): DetailLevel {
  if (scale >= MIN_STREET_SCALE) return 'street';
  return scale >= MIN_DISTRICT_SCALE ? 'district' : 'loop';
}

function getStationStatus(
  stationId: string,
  { nextStationId, stampedStationIds }: StationProgress
): StationStatus {
  if (stationId === nextStationId) return 'next';
  return stampedStationIds.includes(stationId) ? 'stamped' : 'unvisited';
}

export function createStationMarkers(
  progress: StationProgress,
  scale: number
): StationMarker[] {
  const origin = getLineOrigin(progress.lineId);
  const diameters = STATION_DIAMETERS_PT[getDetailLevel(scale)];
  return getLoopShape(progress.lineId).stops.map(({ stationId, normal }) => {
    const station = getStation(stationId);
    const status = getStationStatus(stationId, progress);
    return {
      station,
      status,
      point: scalePoint(projectCoordinates(station, origin), scale),
      diameter: diameters[status],
      normal,
    };
  });
}

/** What no label or pin may cover: each station, and the midpoint before it. */
export function listLineObstacles(markers: readonly StationMarker[]): Bounds[] {
  return markers.flatMap(({ point, diameter }, index) => {
    const previous = markers.at(index - 1)?.point ?? point;
    const midpoint = {
      x: (point.x + previous.x) / 2,
      y: (point.y + previous.y) / 2,
    };
    return [
      createSquareBounds(point, diameter),
      createSquareBounds(midpoint, MIDPOINT_SIZE_PT),
    ];
  });
}
