import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/async/task-queue';
import type { CoreDependencies } from '@/core/core-dependencies';
import type { SqlConnection } from '@/core/database/sql-connection';
import type { Failure } from '@/core/errors/failure';

import { findLatestWalk } from '../data/latest-walk';
import {
  hasUnshownArrivals,
  readWalkSnapshot,
  type WalkSnapshot,
} from '../data/walk-snapshot';
import {
  type CurrentWalk,
  getArrivalCount,
  isCurrentWalk,
  type Walk,
} from '../domain/walk';
import type { Recorder } from '../recording/recorder';

export type WalkStoreState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly failure: Failure }
  /** `endedWalkId` is the walk that was loaded until it ended. */
  | { readonly status: 'empty'; readonly endedWalkId: string | null }
  /** The walk in progress, or an ended one with arrivals not yet shown. */
  | ({ readonly status: 'loaded' } & WalkSnapshot);

export interface WalkStore extends StoreApi<WalkStoreState> {
  /** Catches up with the database. Calls made while one is queued share it. */
  readonly refreshWalk: () => Promise<void>;
  /** Takes effect at once, so that a failed write cannot keep an overlay open. */
  readonly markArrivalsShown: (walk: Walk) => void;
}

export function selectCurrentWalk(state: WalkStoreState): CurrentWalk | null {
  return state.status === 'loaded' && isCurrentWalk(state.walk)
    ? state.walk
    : null;
}

/** A view cache over the database. */
export function createWalkStore(
  { database, noticeStore }: CoreDependencies,
  recorder: Recorder
): WalkStore {
  const store = createStore<WalkStoreState>()(() => ({ status: 'loading' }));
  const { showFailure } = noticeStore.getState();
  const enqueueTask = createTaskQueue();
  const shownArrivalCounts = new Map<string, number>();
  let queuedRefresh: Promise<void> | null = null;
  let lastLoadedWalkId: string | null = null;

  function applyShownArrivalCount(walk: Walk): Walk {
    const shownArrivalCount = Math.max(
      walk.shownArrivalCount,
      shownArrivalCounts.get(walk.id) ?? 0
    );
    return { ...walk, shownArrivalCount };
  }

  function shouldLoadWalk(walk: Walk): boolean {
    return (
      isCurrentWalk(walk) || hasUnshownArrivals(applyShownArrivalCount(walk))
    );
  }

  function publishSnapshot(snapshot: WalkSnapshot): void {
    const walk = applyShownArrivalCount(snapshot.walk);
    lastLoadedWalkId = walk.id;
    store.setState(
      shouldLoadWalk(walk)
        ? { ...snapshot, status: 'loaded', walk }
        : { status: 'empty', endedWalkId: walk.id },
      true
    );
  }

  async function synchronizeState(connection: SqlConnection): Promise<void> {
    const walk = await findLatestWalk(connection);
    if (walk !== null && shouldLoadWalk(walk)) {
      const state = store.getState();
      const snapshot = state.status === 'loaded' ? state : null;
      publishSnapshot(await readWalkSnapshot(connection, walk, snapshot));
    } else {
      const endedWalkId =
        walk?.id === lastLoadedWalkId ? lastLoadedWalkId : null;
      store.setState({ status: 'empty', endedWalkId }, true);
    }
  }

  /** A walk that is on screen stays there. */
  function reportFailure(failure: Failure): void {
    if (store.getState().status === 'loaded') showFailure(failure);
    else store.setState({ status: 'failed', failure }, true);
  }

  return {
    ...store,
    refreshWalk: () =>
      (queuedRefresh ??= enqueueTask(async () => {
        queuedRefresh = null;
        await database.read(synchronizeState).orTee(reportFailure);
      })),
    markArrivalsShown: (walk) => {
      const arrivalCount = getArrivalCount(walk);
      shownArrivalCounts.set(walk.id, arrivalCount);
      const state = store.getState();
      if (state.status === 'loaded') publishSnapshot(state);
      void recorder.markArrivalsShown(walk.id, arrivalCount).orTee(showFailure);
    },
  };
}
