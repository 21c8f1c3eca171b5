import type { Result, ResultAsync } from 'neverthrow';

import type { Dictionary } from '@/core/i18n/dictionary';

/** Every failure code has a message in the dictionary. */
export type FailureCode = keyof Dictionary['failures'];

export interface Failure {
  readonly code: FailureCode;
  readonly cause?: unknown;
}

/** Returns an error mapper for `ResultAsync.fromPromise`. */
export function toFailure(code: FailureCode): (cause: unknown) => Failure {
  return (cause) => ({ code, cause });
}

export type PendingResult<Value> =
  Promise<Result<Value, Failure>> | ResultAsync<Value, Failure>;
