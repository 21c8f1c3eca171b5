import type { StoreApi } from 'zustand/vanilla';

import type { Dependencies } from '@/bootstrap/create-dependencies';
import { findCurrentWalk } from '@/features/walk/data/walk-table';
import { type CurrentWalk, isCurrentWalk } from '@/features/walk/domain/walk';

/** Keeps the walk in progress in `store`. Resolves after the first read. */
export async function followCurrentWalk(
  { core, walk: { recorder } }: Dependencies,
  store: StoreApi<CurrentWalk | null>
): Promise<void> {
  recorder.subscribe(({ walkId, walk }) => {
    if (walk !== null && isCurrentWalk(walk)) store.setState(walk, true);
    else if (walkId === store.getState()?.id) store.setState(null, true);
  });
  await core.database
    .read(findCurrentWalk)
    .map((walk) => store.setState(walk, true));
}
