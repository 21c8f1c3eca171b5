import { getDistanceM } from '@/core/geo/coordinates';

import type { RouteSource } from '../domain/walk-services';

export const straightRouteSource: RouteSource = {
  getRoute: async (from, to) => ({
    points: [from, to],
    distanceM: getDistanceM(from, to),
  }),
};
