import {
  type Coordinates,
  getDistanceM,
  interpolateCoordinates,
} from '@/core/geo/coordinates';
import { findNearestPolylinePosition } from '@/core/geo/polyline';
import type { Station } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';

const HALF_PLATFORM_LENGTH_M = 100;

function findPointAtDistance(
  start: Coordinates,
  vertices: readonly Coordinates[]
): Coordinates {
  let remainingM = HALF_PLATFORM_LENGTH_M;
  let previous = start;
  for (const vertex of vertices) {
    const edgeLengthM = getDistanceM(previous, vertex);
    if (edgeLengthM >= remainingM) {
      return interpolateCoordinates(previous, vertex, remainingM / edgeLengthM);
    }
    remainingM -= edgeLengthM;
    previous = vertex;
  }
  return previous;
}

/**
 * The station's centre and the railway 100 m to either side, in clockwise
 * order. They are recomputed so that an import can restore a dropped point.
 */
export function getPlatformPoints(station: Station): Coordinates[] {
  const { railway } = getLine(station.lineId);
  const position = findNearestPolylinePosition(railway, station);
  if (position === null) {
    throw new Error(`The railway of lineId "${station.lineId}" is empty`);
  }

  const clockwiseVertices = [
    ...railway.slice(position.edgeIndex + 1),
    ...railway.slice(0, position.edgeIndex + 1),
  ];
  return [
    findPointAtDistance(position.coordinates, [...clockwiseVertices].reverse()),
    { lat: station.lat, lon: station.lon },
    findPointAtDistance(position.coordinates, clockwiseVertices),
  ];
}
