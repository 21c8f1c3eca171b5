import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { PreferenceServices } from '@/features/preferences/domain/preferences';

import type { WalkServices } from './domain/walk-services';
import { createWalkStore, type WalkStore } from './presentation/walk-store';
import { createRecorder } from './recording/create-recorder';
import type { Recorder } from './recording/recorder';
import {
  createRouteTracker,
  type RouteTrackerState,
} from './recording/route-tracker';

export interface WalkDependencies extends Pick<
  WalkServices,
  'locationSource' | 'networkStatus' | 'notifier'
> {
  readonly networkStore: StoreApi<{ readonly isOnline: boolean }>;
  readonly recorder: Recorder;
  readonly routeTracker: StoreApi<RouteTrackerState>;
  readonly walkStore: WalkStore;
}

export function createWalkDependencies(
  core: CoreDependencies,
  services: PreferenceServices & WalkServices
): WalkDependencies {
  const { locationSource, networkStatus, notifier } = services;
  const recorder = createRecorder({ ...services, ...core });
  return {
    locationSource,
    networkStatus,
    networkStore: createStore<{ isOnline: boolean }>(() => ({
      isOnline: true,
    })),
    notifier,
    recorder,
    routeTracker: createRouteTracker(services.routeSource),
    walkStore: createWalkStore(core, recorder),
  };
}
