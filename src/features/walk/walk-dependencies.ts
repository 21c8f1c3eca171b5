import type { StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { PreferenceServices } from '@/features/preferences/domain/preferences';

import type { WalkServices } from './domain/walk-services';
import { createRecorder } from './recording/create-recorder';
import type { Recorder } from './recording/recorder';
import {
  createRouteTracker,
  type RouteTrackerState,
} from './recording/route-tracker';

export interface WalkDependencies {
  readonly recorder: Recorder;
  readonly routeTracker: StoreApi<RouteTrackerState>;
}

export function createWalkDependencies(
  core: CoreDependencies,
  services: PreferenceServices & WalkServices
): WalkDependencies {
  return {
    recorder: createRecorder({ ...services, ...core }),
    routeTracker: createRouteTracker(services.routeSource),
  };
}
