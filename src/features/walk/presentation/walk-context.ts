import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { RouteGuidance } from '../domain/route-guidance';
import type { CurrentWalk } from '../domain/walk';
import type { WalkDependencies } from '../walk-dependencies';
import { selectCurrentWalk, type WalkStoreState } from './walk-store';

export const [WalkContext, useWalkDependencies] =
  createRequiredContext<WalkDependencies>('WalkContext');

export function useWalkStore<Slice>(
  selector: (state: WalkStoreState) => Slice
): Slice {
  return useStore(useWalkDependencies().walkStore, selector);
}

/** The active or paused walk. Its component renders for every fix. */
export function useCurrentWalk(): CurrentWalk | null {
  return useWalkStore(selectCurrentWalk);
}

/** The route to the next station. Null when no walk is in progress. */
export function useRouteGuidance(): RouteGuidance | null {
  const { routeTracker } = useWalkDependencies();
  const stationId = useWalkStore(
    (state) => selectCurrentWalk(state)?.nextStationId
  );
  return useStore(routeTracker, ({ guidance }) =>
    guidance?.stationId === stationId ? guidance : null
  );
}

export function useIsOnline(): boolean {
  const { networkStore } = useWalkDependencies();
  return useStore(networkStore, (state) => state.isOnline);
}
