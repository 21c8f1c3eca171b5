import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { appLifecycle } from '@/core/device/app-lifecycle';
import { getAppVersion } from '@/core/device/app-version';
import { clock } from '@/core/device/clock';
import { idGenerator } from '@/core/device/id-generator';
import { localeSource } from '@/core/device/locale-source';
import { shareSheet } from '@/core/device/share-sheet';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => jest.useRealTimers());

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  [null, false],
])('the app state %s gives isForeground %s', (currentState, expected) => {
  AppState.currentState = currentState;

  expect(appLifecycle.isForeground()).toBe(expected);
});

test('unsubscribing from the app state removes the listener', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove });

  const unsubscribe = appLifecycle.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja', 'en'], 'ja'],
  [['fr'], 'en'],
  [[null], 'en'],
])('the system languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode }))
  );

  expect(localeSource.getLanguage()).toBe(expected);
});

test.each([
  ['image/png', 'public.png'],
  ['application/gpx+xml', 'com.topografix.gpx'],
  ['application/zip', 'public.zip-archive'],
])('a shared %s file has the type identifier %s', async (mimeType, UTI) => {
  await shareSheet.shareFile({ uri: 'file:///walk', mimeType });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///walk', {
    mimeType,
    UTI,
  });
});

test('the version comes from the app config', () => {
  expect(getAppVersion()).toBe('2.3.4');
});

test('the clock reads the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.getTimeMs()).toBe(1_800_000_000_000);
});

test('each ID is different', () => {
  expect(idGenerator.createId()).not.toBe(idGenerator.createId());
});
