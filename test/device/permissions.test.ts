import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Pedometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';

import { createPermissions } from '@/core/device/permissions/create-permissions';

import { nowPlayingModule } from '../../modules/now-playing';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [] }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
}));
jest.mock('../../modules/now-playing', () => ({
  nowPlayingModule: {
    getPermissionStatus: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const REFUSED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const isAndroid = Platform.OS === 'android';
let permissions;

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.resetAllMocks();
  permissions = createPermissions();
});

describe('any kind', () => {
  test.each([
    [GRANTED, 'granted'],
    [UNASKED, 'undetermined'],
    [REFUSED_ONCE, 'undetermined'],
    [BLOCKED, 'denied'],
  ])('maps %j to %s', async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response);

    expect(await permissions.getStatus('camera')).toBe(expected);
  });

  test('stays denied after a refusal that Android would repeat', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(REFUSED_ONCE);

    expect(await permissions.request('camera')).toBe('denied');
    expect(await permissions.getStatus('camera')).toBe('denied');
  });

  test('becomes granted in the settings after a refusal', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(REFUSED_ONCE);
    await permissions.request('camera');

    Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await permissions.getStatus('camera')).toBe('granted');
  });

  test("opens the app's settings page", async () => {
    await permissions.openSettings('camera');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('location', () => {
  test.each([
    [{ ...GRANTED, ios: { accuracy: 'full' } }, 'granted'],
    [{ ...GRANTED, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ ...BLOCKED, ios: { accuracy: 'reduced' } }, 'denied'],
    [{ ...GRANTED, android: { accuracy: 'fine' } }, 'granted'],
    [{ ...GRANTED, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ ...UNASKED, android: { accuracy: 'none' } }, 'undetermined'],
  ])('maps %j to %s', async (response, expected) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await permissions.getStatus('location')).toBe(expected);
  });

  test('reports disabled services rather than a denial', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED);

    expect(await permissions.getStatus('location')).toBe('servicesDisabled');
  });

  test("opens Android's location page while services are off", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await permissions.openSettings('location');

    expect(Linking.sendIntent.mock.calls).toEqual(
      isAndroid ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : []
    );
  });
});

describe('motion', () => {
  test('is unavailable without a sensor, and shows no prompt', async () => {
    Pedometer.isAvailableAsync.mockResolvedValue(false);

    expect(await permissions.request('motion')).toBe('unavailable');
    expect(Pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is requested when there is a sensor', async () => {
    Pedometer.isAvailableAsync.mockResolvedValue(true);
    Pedometer.getPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await permissions.request('motion')).toBe('granted');
    expect(Pedometer.requestPermissionsAsync).toHaveBeenCalled();
  });
});

test("notifications are requested after Android's channel exists", async () => {
  let channelCountAtPrompt;
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCountAtPrompt =
      Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await permissions.request('notifications');

  expect(channelCountAtPrompt).toBe(isAndroid ? 1 : 0);
});

describe('the photo library', () => {
  test('is requested as add-only', async () => {
    setApiLevel(29);
    MediaLibrary.getPermissionsAsync.mockResolvedValue(GRANTED);

    await permissions.request('photoLibrary');

    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(MediaLibrary.getPermissionsAsync).toHaveBeenCalledWith(true);
  });

  test('needs no permission on Android 11 and later', async () => {
    setApiLevel(30);
    MediaLibrary.getPermissionsAsync.mockResolvedValue(UNASKED);

    expect(await permissions.getStatus('photoLibrary')).toBe(
      isAndroid ? 'granted' : 'undetermined'
    );
  });
});

describe('music', () => {
  test('prompts on iOS only', async () => {
    nowPlayingModule.getPermissionStatus.mockResolvedValue('denied');

    await permissions.request('music');

    expect(nowPlayingModule.requestPermission).toHaveBeenCalledTimes(
      isAndroid ? 0 : 1
    );
  });

  test("opens Android's notification access page", async () => {
    await permissions.openSettings('music');

    expect(Linking.sendIntent.mock.calls).toEqual(
      isAndroid
        ? [['android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS']]
        : []
    );
  });
});
