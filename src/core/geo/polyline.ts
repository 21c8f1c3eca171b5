import {
  type Coordinates,
  getDistanceM,
  interpolateCoordinates,
} from './coordinates';
import { projectCoordinates } from './projection';

export interface PolylinePosition {
  readonly coordinates: Coordinates;
  /** Index of the vertex that starts the edge holding `coordinates`. */
  readonly edgeIndex: number;
  /** Distance from the queried position to `coordinates`. */
  readonly offsetM: number;
}

export function getPolylineLengthM(points: readonly Coordinates[]): number {
  return points.reduce(
    (lengthM, point, index) =>
      lengthM + getDistanceM(points[index - 1] ?? point, point),
    0
  );
}

/** Returns null when `points` is empty. */
export function findNearestPolylinePosition(
  points: readonly Coordinates[],
  position: Coordinates
): PolylinePosition | null {
  let nearest: PolylinePosition | null = null;
  for (const [edgeIndex, start] of points.entries()) {
    const end = points[edgeIndex + 1] ?? start;
    const coordinates = findNearestEdgePoint({ start, end, position });
    const offsetM = getDistanceM(position, coordinates);
    if (nearest === null || offsetM < nearest.offsetM) {
      nearest = { coordinates, edgeIndex, offsetM };
    }
  }
  return nearest;
}

function findNearestEdgePoint({
  start,
  end,
  position,
}: Record<'start' | 'end' | 'position', Coordinates>): Coordinates {
  const edge = projectCoordinates(end, start);
  const point = projectCoordinates(position, start);
  const squaredLength = edge.x ** 2 + edge.y ** 2;
  if (squaredLength === 0) return start;

  const fraction = (point.x * edge.x + point.y * edge.y) / squaredLength;
  return interpolateCoordinates(start, end, Math.min(1, Math.max(0, fraction)));
}
