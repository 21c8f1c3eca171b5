import type { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/core/errors/failure';

import { readPreference, writePreference } from '../data/preference-storage';
import {
  DEFAULT_PREFERENCES,
  type KeyValueStorage,
  type Preferences,
} from '../domain/preferences';

export interface PreferenceState extends Preferences {
  readonly isLoaded: boolean;
  readonly loadPreferences: () => Promise<void>;
  readonly setPreference: <Key extends keyof Preferences>(
    key: Key,
    value: Preferences[Key]
  ) => ResultAsync<void, Failure>;
}

export function createPreferenceStore(
  storage: KeyValueStorage
): StoreApi<PreferenceState> {
  return createStore<PreferenceState>()((set) => ({
    ...DEFAULT_PREFERENCES,
    isLoaded: false,
    loadPreferences: async () => {
      const [activeLineId, notificationsEnabled] = await Promise.all([
        readPreference(storage, 'activeLineId'),
        readPreference(storage, 'notificationsEnabled'),
      ]);
      set({ activeLineId, notificationsEnabled, isLoaded: true });
    },
    setPreference: (key, value) =>
      writePreference(storage, key, value).map(() => set({ [key]: value })),
  }));
}
