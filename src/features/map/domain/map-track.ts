import simplify from 'simplify-js';

import type { Coordinates } from '@/core/geo/coordinates';
import { projectCoordinates, unprojectPoint } from '@/core/geo/projection';

import type { TrackPolyline } from './map-scene';

const CHUNK_POINT_COUNT = 200;
/** Below 5 m, which leaves a margin for the projection's error. */
const TOLERANCE_M = 4.9;

export interface MapTrackPoint extends Coordinates {
  /** How the point joins its predecessor. A break draws nothing. */
  readonly link: 'continuous' | 'gap' | 'break';
}

export interface MapTrack {
  /** The frozen polylines, then the open chunk's once it has two points. */
  readonly polylines: readonly TrackPolyline[];
  readonly frozenPolylines: readonly TrackPolyline[];
  /** The open chunk before simplification. */
  readonly openPoints: readonly Coordinates[];
}

export const EMPTY_TRACK: MapTrack = {
  polylines: [],
  frozenPolylines: [],
  openPoints: [],
};

/** Returns no polyline for fewer than two points. */
function simplifyChunk(
  points: readonly Coordinates[],
  index: number
): TrackPolyline[] {
  const [origin] = points;
  if (origin === undefined || points.length < 2) return [];

  // Without highQuality, a radial pass first adds up to TOLERANCE_M of error.
  const isHighQuality = true;
  const vertices = simplify(
    points.map((point) => projectCoordinates(point, origin)),
    TOLERANCE_M,
    isHighQuality
  );
  return [
    {
      id: `chunk-${index}`,
      points: vertices.map((vertex) => unprojectPoint(vertex, origin)),
      isGap: false,
    },
  ];
}

/** Simplifies only the open chunk. Frozen polylines keep their identity. */
export function appendTrackPoints(
  track: MapTrack,
  points: readonly MapTrackPoint[]
): MapTrack {
  if (points.length === 0) return track;

  const frozenPolylines = [...track.frozenPolylines];
  let openPoints = [...track.openPoints];

  function freezeOpenChunk(nextStart: Coordinates): void {
    frozenPolylines.push(...simplifyChunk(openPoints, frozenPolylines.length));
    openPoints = [nextStart];
  }

  for (const { lat, lon, link } of points) {
    const point = { lat, lon };
    const previous = openPoints.at(-1);
    if (link === 'continuous') {
      openPoints.push(point);
      if (openPoints.length === CHUNK_POINT_COUNT) freezeOpenChunk(point);
    } else {
      freezeOpenChunk(point);
    }
    if (link === 'gap' && previous !== undefined) {
      const id = `gap-${frozenPolylines.length}`;
      frozenPolylines.push({ id, points: [previous, point], isGap: true });
    }
  }

  return {
    polylines: [
      ...frozenPolylines,
      ...simplifyChunk(openPoints, frozenPolylines.length),
    ],
    frozenPolylines,
    openPoints,
  };
}
