import { ResultAsync } from 'neverthrow';
import * as v from 'valibot';

import { type Failure, toFailure } from '@/core/errors/failure';

import {
  DEFAULT_PREFERENCES,
  type KeyValueStorage,
  type Preferences,
  preferencesSchema,
} from '../domain/preferences';

/**
 * Returns the default for an absent or unreadable value. Each preference has
 * its own key, so a default is never written over a value that failed to read.
 */
export async function readPreference<Key extends keyof Preferences>(
  storage: KeyValueStorage,
  key: Key
): Promise<Preferences[Key]> {
  try {
    const value: unknown = JSON.parse((await storage.getItem(key)) ?? 'null');
    return v.parse(preferencesSchema, { ...DEFAULT_PREFERENCES, [key]: value })[
      key
    ];
  } catch {
    return DEFAULT_PREFERENCES[key];
  }
}

export function writePreference<Key extends keyof Preferences>(
  storage: KeyValueStorage,
  key: Key,
  value: Preferences[Key]
): ResultAsync<void, Failure> {
  return ResultAsync.fromPromise(
    storage.setItem(key, JSON.stringify(value)),
    toFailure('preferencesWriteFailed')
  );
}
