import {
  type Coordinates,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from './coordinates';

/** Metres from a projection's origin, in screen axes: x east, y south. */
export interface PlanarPoint {
  readonly x: number;
  readonly y: number;
}

function getMetersPerLongitudeDegree(origin: Coordinates): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
}

/** Equirectangular projection, accurate to about 0.1% across a city. */
export function projectCoordinates(
  coordinates: Coordinates,
  origin: Coordinates
): PlanarPoint {
  return {
    x: (coordinates.lon - origin.lon) * getMetersPerLongitudeDegree(origin),
    y: (origin.lat - coordinates.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function unprojectPoint(
  point: PlanarPoint,
  origin: Coordinates
): Coordinates {
  return {
    lat: origin.lat - point.y / METERS_PER_LATITUDE_DEGREE,
    lon: origin.lon + point.x / getMetersPerLongitudeDegree(origin),
  };
}

/** Degrees clockwise from north, from 0 to below 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const { x, y } = projectCoordinates(to, from);
  return (Math.atan2(x, -y) / RADIANS_PER_DEGREE + 360) % 360;
}
