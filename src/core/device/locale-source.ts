import { getLocales } from 'expo-localization';

import type { LocaleSource } from '../core-services';

/** Selects the first supported language in the system's preference order. */
export const localeSource: LocaleSource = {
  getLanguage: () =>
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => code === 'en' || code === 'ja') ?? 'en',
};
