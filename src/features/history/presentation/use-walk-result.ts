import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import type { LoadState } from '@/core/errors/load-state';
import { useCore } from '@/core/react/core-context';
import { useFocusedQuery } from '@/core/react/use-focused-query';
import { useWalkDependencies } from '@/features/walk/presentation/walk-context';

import {
  createWalkResultQuery,
  type WalkResult,
} from '../data/walk-result-query';

/** Follows the recorder while the screen is visible. Null for an unknown walk. */
export function useWalkResult(walkId: string): LoadState<WalkResult | null> {
  const { appLifecycle, database } = useCore();
  const { recorder } = useWalkDependencies();
  const { state, reloadQuery } = useFocusedQuery(
    useMemo(() => createWalkResultQuery(database, walkId), [database, walkId])
  );

  useFocusEffect(
    useCallback(() => {
      function reloadInForeground(): void {
        if (appLifecycle.isForeground()) reloadQuery();
      }

      const subscriptions = [
        appLifecycle.subscribe(reloadInForeground),
        // A deletion is ignored: the screen that deletes the walk then closes.
        recorder.subscribe(({ walk }) => {
          if (walk?.id === walkId) reloadInForeground();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [appLifecycle, recorder, reloadQuery, walkId])
  );

  return state;
}
