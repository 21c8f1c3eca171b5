import type { ResultAsync } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';

/** Resolves to the value, or rejects with the failure's code and cause. */
export function unwrapResult<Value>(
  result: ResultAsync<Value, Failure>
): Promise<Value> {
  return result.match(
    (value) => value,
    ({ code, cause }) => {
      throw new Error(`Operation failed with code "${code}"`, { cause });
    }
  );
}
