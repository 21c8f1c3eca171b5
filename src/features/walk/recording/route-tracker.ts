import { createStore, type StoreApi } from 'zustand/vanilla';

import { withTimeout } from '@/core/async/with-timeout';

import {
  createStraightRoute,
  getRemainingRoute,
  getRouteDriftM,
  getRouteTarget,
  MAX_ROUTE_DRIFT_M,
  type RouteGuidance,
  type RouteRequest,
} from '../domain/route-guidance';
import type { Route, RouteSource } from '../domain/walk-services';

const ROUTE_TIMEOUT_MS = 8000;

export interface RouteTrackerState {
  /** Null until the first `followWalker`. */
  readonly guidance: RouteGuidance | null;
  /** Call with every fix and every change of the next station. */
  readonly followWalker: (request: RouteRequest) => void;
  readonly setOnline: (isOnline: boolean) => void;
}

/** The latest request. Its `route` stays null while pending or after a failure. */
interface RouteAttempt {
  readonly request: RouteRequest;
  readonly route: Route | null;
}

function isOutdated(attempt: RouteAttempt, request: RouteRequest): boolean {
  if (attempt.request.stationId !== request.stationId) return true;
  const route = attempt.route ?? createStraightRoute(attempt.request);
  return getRouteDriftM(route, request.position) > MAX_ROUTE_DRIFT_M;
}

function createGuidance(
  request: RouteRequest,
  route: Route | null
): RouteGuidance {
  const remainingRoute =
    route === null
      ? createStraightRoute(request)
      : getRemainingRoute(route, request.position);
  const { stationId } = request;
  return { ...remainingRoute, stationId, isApproximate: route === null };
}

/** Holds the way to the next station. Drive it from the foreground only. */
export function createRouteTracker(
  routeSource: RouteSource
): StoreApi<RouteTrackerState> {
  return createStore<RouteTrackerState>()((set) => {
    let isOnline = true;
    let latestRequest: RouteRequest | null = null;
    let attempt: RouteAttempt | null = null;

    function publishGuidance(): void {
      if (latestRequest === null) return;
      set({ guidance: createGuidance(latestRequest, attempt?.route ?? null) });
    }

    async function requestRoute(request: RouteRequest): Promise<void> {
      const pendingAttempt = { request, route: null };
      attempt = pendingAttempt;
      const route = await withTimeout(
        routeSource.getRoute(request.position, getRouteTarget(request)),
        ROUTE_TIMEOUT_MS
      ).catch(() => null);
      if (attempt !== pendingAttempt) return;
      attempt = { request, route };
      publishGuidance();
    }

    function followWalker(request: RouteRequest): void {
      latestRequest = request;
      if (isOnline && (attempt === null || isOutdated(attempt, request))) {
        void requestRoute(request);
      }
      publishGuidance();
    }

    return {
      guidance: null,
      followWalker,
      setOnline: (isNowOnline) => {
        if (isNowOnline === isOnline) return;
        isOnline = isNowOnline;
        attempt = null;
        if (latestRequest !== null) followWalker(latestRequest);
      },
    };
  });
}
