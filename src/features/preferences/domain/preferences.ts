import * as v from 'valibot';

export const preferencesSchema = v.object({
  activeLineId: v.picklist(['yamanote', 'osaka-loop']),
  notificationsEnabled: v.boolean(),
});

export type Preferences = Readonly<v.InferOutput<typeof preferencesSchema>>;

export const DEFAULT_PREFERENCES: Preferences = {
  activeLineId: 'yamanote',
  notificationsEnabled: true,
};

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PreferenceServices {
  readonly keyValueStorage: KeyValueStorage;
}
