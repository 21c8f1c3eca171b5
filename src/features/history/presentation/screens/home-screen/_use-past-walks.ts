import { useCallback, useEffect, useState } from 'react';

import { useCore } from '@/core/react/core-context';
import {
  type FocusedQuery,
  useFocusedQuery,
} from '@/core/react/use-focused-query';
import { isInProgress, type Walk } from '@/features/walk/domain/walk';
import { useWalkDependencies } from '@/features/walk/presentation/walk-context';

import { listPastWalks } from '../../../data/past-walks';

/** Twice the rows that are visible when Home opens. */
const INITIAL_LIMIT = 6;
/** Each read starts from the top, so geometric growth keeps the total linear. */
const LIMIT_GROWTH_FACTOR = 3;

interface PastWalks extends FocusedQuery<Walk[]> {
  readonly loadMoreWalks: () => void;
}

export function usePastWalks(): PastWalks {
  const { database } = useCore();
  const { recorder } = useWalkDependencies();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const { state, reloadQuery } = useFocusedQuery(
    useCallback(
      () => database.read((connection) => listPastWalks(connection, limit)),
      [database, limit]
    )
  );

  // A loop can close by itself while Home is open.
  useEffect(
    () =>
      recorder.subscribe(({ walk }) => {
        if (walk === null || !isInProgress(walk)) reloadQuery();
      }),
    [recorder, reloadQuery]
  );

  function loadMoreWalks(): void {
    if (state.status === 'loaded' && state.value.length === limit) {
      setLimit(limit * LIMIT_GROWTH_FACTOR);
    }
  }

  return { state, reloadQuery, loadMoreWalks };
}
