import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { withTimeout } from '@/core/async/with-timeout';

import type { LocationSource } from '../../domain/walk-services';
import { toLocationFix } from './location-fix';
import { LOCATION_TASK_NAME } from './location-task';

const FIX_INTERVAL_MS = 5_000;
const BACKGROUND_BATCH_INTERVAL_MS = 10_000;
const CACHED_FIX_MAX_AGE_MS = 30_000;
const CACHED_FIX_MAX_ACCURACY_M = 100;
const CURRENT_FIX_TIMEOUT_MS = 8_000;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy:
    Platform.OS === 'ios' ? Location.Accuracy.Highest : Location.Accuracy.High,
  // Android requires both intervals to pass, so any distance would stop the
  // fixes of a stationary walker. The recorder thins the points instead.
  distanceInterval: 0,
  timeInterval: FIX_INTERVAL_MS,
  deferredUpdatesInterval: BACKGROUND_BATCH_INTERVAL_MS,
  // The native default is true, which ends recording during a rest.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

async function findCurrentLocation(): Promise<Location.LocationObject> {
  const cachedLocation = await Location.getLastKnownPositionAsync({
    maxAge: CACHED_FIX_MAX_AGE_MS,
    requiredAccuracy: CACHED_FIX_MAX_ACCURACY_M,
  });
  return (
    cachedLocation ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const locationSource: LocationSource = {
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...TASK_OPTIONS,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),
  stopUpdates: async () => {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
  getCurrentFix: () =>
    withTimeout(findCurrentLocation(), CURRENT_FIX_TIMEOUT_MS).then(
      toLocationFix,
      () => null
    ),
};
