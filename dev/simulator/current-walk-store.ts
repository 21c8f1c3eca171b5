import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Dependencies } from '@/bootstrap/create-dependencies';
import { findCurrentWalk } from '@/features/walk/data/walk-table';
import { type CurrentWalk, isCurrentWalk } from '@/features/walk/domain/walk';

/** Follows the walk in progress, independently of any screen. */
export function createCurrentWalkStore({
  core,
  walk: { recorder },
}: Dependencies): StoreApi<CurrentWalk | null> {
  const store = createStore<CurrentWalk | null>(() => null);

  void core.database
    .read(findCurrentWalk)
    .map((walk) => store.setState(walk, true));
  recorder.subscribe(({ walkId, walk }) => {
    if (walk !== null && isCurrentWalk(walk)) store.setState(walk, true);
    else if (walkId === store.getState()?.id) store.setState(null, true);
  });
  return store;
}
