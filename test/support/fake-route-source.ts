import type { Coordinates } from '@/core/geo/coordinates';
import { getPolylineLengthM } from '@/core/geo/polyline';
import type { Route, RouteSource } from '@/features/walk/domain/walk-services';

const SLOW_RESPONSE_MS = 10_000;

export type FakeRouteBehavior = 'canned' | 'slow' | 'refusing';

export interface FakeRouteSource extends RouteSource {
  /** Change it to affect later requests. */
  behavior: FakeRouteBehavior;
  readonly requests: { from: Coordinates; to: Coordinates }[];
}

/** Two streets at a right angle: north or south first, then east or west. */
export function createCannedRoute(from: Coordinates, to: Coordinates): Route {
  const points = [from, { lat: to.lat, lon: from.lon }, to];
  return { points, distanceM: getPolylineLengthM(points) };
}

/** A slow source answers after the app's timeout, so use fake timers with it. */
export function createFakeRouteSource(
  behavior: FakeRouteBehavior = 'canned'
): FakeRouteSource {
  const source: FakeRouteSource = {
    behavior,
    requests: [],
    getRoute: async (from, to) => {
      source.requests.push({ from, to });
      if (source.behavior === 'refusing') throw new Error('Route refused');
      if (source.behavior === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
      }
      return createCannedRoute(from, to);
    },
  };
  return source;
}
