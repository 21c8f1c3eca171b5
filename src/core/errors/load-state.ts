import type { Result } from 'neverthrow';

import type { Failure } from './failure';

export type LoadState<Value> =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly value: Value }
  | { readonly status: 'failed'; readonly failure: Failure };

export function toLoadState<Value>(
  result: Result<Value, Failure>
): LoadState<Value> {
  return result.match<LoadState<Value>>(
    (value) => ({ status: 'loaded', value }),
    (failure) => ({ status: 'failed', failure })
  );
}
