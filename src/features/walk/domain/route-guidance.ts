import { type Coordinates, getDistanceM } from '@/core/geo/coordinates';
import {
  findNearestPolylinePosition,
  getPolylineLengthM,
} from '@/core/geo/polyline';
import { getStation } from '@/features/lines/domain/line-catalog';
import { findNearestExit } from '@/features/lines/domain/station-distance';

import type { Route } from './walk-services';

export const MAX_ROUTE_DRIFT_M = 150;

export interface RouteRequest {
  readonly position: Coordinates;
  readonly stationId: string;
}

/** What remains of the way to a station, from the walker's position. */
export interface RouteGuidance {
  readonly stationId: string;
  readonly points: readonly Coordinates[];
  readonly distanceM: number;
  /** A straight line without a route: dashed, and labelled "approx.". */
  readonly isApproximate: boolean;
}

export function getRouteTarget(request: RouteRequest): Coordinates {
  const station = getStation(request.stationId);
  const { lat, lon } = findNearestExit(station, request.position).exit;
  return { lat, lon };
}

export function getRouteDriftM(route: Route, position: Coordinates): number {
  const nearest = findNearestPolylinePosition(route.points, position);
  return nearest?.offsetM ?? Infinity;
}

export function createStraightRoute(request: RouteRequest): Route {
  const target = getRouteTarget(request);
  return {
    points: [request.position, target],
    distanceM: getDistanceM(request.position, target),
  };
}

/** Joins the walker to the end of the route's nearest edge. */
export function getRemainingRoute(route: Route, position: Coordinates): Route {
  const nearest = findNearestPolylinePosition(route.points, position);
  const nextIndex = Math.min(
    (nearest?.edgeIndex ?? 0) + 1,
    route.points.length - 1
  );
  const points = [position, ...route.points.slice(nextIndex)];
  // A source may report a longer distance than its simplified points have.
  const lengthM = getPolylineLengthM(route.points);
  const scale = lengthM > 0 ? route.distanceM / lengthM : 1;
  return { points, distanceM: getPolylineLengthM(points) * scale };
}
