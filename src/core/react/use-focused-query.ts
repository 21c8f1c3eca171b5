import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { PendingResult } from '../errors/failure';
import { type LoadState, toLoadState } from '../errors/load-state';

export interface FocusedQuery<Value> {
  readonly state: LoadState<Value>;
  readonly reloadQuery: () => void;
}

/**
 * Runs a memoised `query` whenever the screen gains focus. The previous value
 * stays visible during a reload.
 */
export function useFocusedQuery<Value>(
  query: () => PendingResult<Value>
): FocusedQuery<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const latestRequestId = useRef(0);

  const reloadQuery = useCallback(() => {
    const requestId = ++latestRequestId.current;
    void query().then((result) => {
      if (requestId === latestRequestId.current) setState(toLoadState(result));
    });
  }, [query]);

  useFocusEffect(reloadQuery);

  return { state, reloadQuery };
}
