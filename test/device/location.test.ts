import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { locationSource } from '@/features/walk/data/device/location-source';
import { defineLocationTask } from '@/features/walk/data/device/location-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

function createLocation({ timestamp = 1000, ...coords } = {}) {
  return {
    timestamp,
    coords: { latitude: 35, longitude: 139, accuracy: 5, speed: 1, ...coords },
  };
}

describe('the location task', () => {
  function runTask(event, recordBatch) {
    defineLocationTask(recordBatch);
    const [, executeTask] = defineTask.mock.lastCall;
    return executeTask(event);
  }

  async function recordLocations(locations) {
    const recordBatch = jest.fn();
    await runTask({ data: { locations }, error: null }, recordBatch);
    return recordBatch.mock.lastCall[0];
  }

  test('passes on every location of a batch', async () => {
    const fixes = await recordLocations([
      createLocation({ timestamp: 1000 }),
      createLocation({ timestamp: 6000 }),
    ]);

    expect(fixes).toEqual([
      { timeMs: 1000, lat: 35, lon: 139, accuracyM: 5, speedMps: 1 },
      { timeMs: 6000, lat: 35, lon: 139, accuracyM: 5, speedMps: 1 },
    ]);
  });

  test.each([
    [{ speed: -1 }, { speedMps: null }],
    [{ speed: null }, { speedMps: null }],
    [{ speed: 0 }, { speedMps: 0 }],
    [{ accuracy: -1 }, { accuracyM: -1 }],
    [{ accuracy: null }, { accuracyM: 0 }],
    [{ timestamp: 1000.618 }, { timeMs: 1001 }],
  ])('converts %j to %j', async (reported, expected) => {
    const [fix] = await recordLocations([createLocation(reported)]);

    expect(fix).toMatchObject(expected);
  });

  test.each([{}, null])('ignores an error event with data %j', async (data) => {
    const recordBatch = jest.fn();

    await runTask(
      { data, error: { code: 0, message: 'unknown' } },
      recordBatch
    );

    expect(recordBatch).not.toHaveBeenCalled();
  });

  test('finishes only after the batch is recorded', async () => {
    let isRecorded = false;

    await runTask({ data: { locations: [createLocation()] } }, async () => {
      await new Promise((resolve) => setTimeout(resolve));
      isRecorded = true;
    });

    expect(isRecorded).toBe(true);
  });
});

describe('updates', () => {
  async function startUpdates() {
    await locationSource.startUpdates({ title: 'Recording', body: 'To Ueno' });
    const [taskName, options] =
      Location.startLocationUpdatesAsync.mock.lastCall;
    return { taskName, options };
  }

  test('go to the task that the entry point defines', async () => {
    defineLocationTask(jest.fn());

    const { taskName } = await startUpdates();

    expect(defineTask).toHaveBeenCalledWith(taskName, expect.any(Function));
  });

  test('continue while the walker stands still', async () => {
    const { options } = await startUpdates();

    expect(options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  test('use satellite accuracy', async () => {
    const { options } = await startUpdates();

    expect(options.accuracy).toBe(
      Platform.OS === 'ios' ? Location.Accuracy.Highest : Location.Accuracy.High
    );
  });

  test('run under a foreground service that outlives the activity', async () => {
    const { options } = await startUpdates();

    expect(options.foregroundService).toEqual({
      notificationTitle: 'Recording',
      notificationBody: 'To Ueno',
      killServiceOnDestroy: false,
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isStarted %s are stopped %i times', async (isStarted, count) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isStarted);

    await locationSource.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(count);
  });
});

describe('the current fix', () => {
  test('is a recent cached location when there is one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation());

    expect(await locationSource.getCurrentFix()).toMatchObject({ lat: 35 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('is requested without a settings dialog otherwise', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(createLocation());

    expect(await locationSource.getCurrentFix()).toMatchObject({ lat: 35 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false })
    );
  });

  test('is null without permission', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(
      new Error('Not authorized to use location services')
    );

    expect(await locationSource.getCurrentFix()).toBeNull();
  });

  test('is null when the request never settles', async () => {
    jest.useFakeTimers();
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const pendingFix = locationSource.getCurrentFix();
    await jest.runAllTimersAsync();

    expect(await pendingFix).toBeNull();
  });
});
