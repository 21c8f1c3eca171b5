import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import {
  type PermissionHandler,
  toPermissionStatus,
} from './permission-handler';

/** While-in-use access suffices, because recording starts in the foreground. */
export const locationPermission: PermissionHandler = {
  getStatus: async () => {
    // Checked first: iOS reports `denied` while location services are off.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesDisabled';

    const response = await Location.getForegroundPermissionsAsync();
    const isApproximate =
      response.ios?.accuracy === 'reduced' ||
      response.android?.accuracy === 'coarse';
    return response.granted && isApproximate
      ? 'approximate'
      : toPermissionStatus(response);
  },
  showPrompt: () => Location.requestForegroundPermissionsAsync(),
  openSettings: async () => {
    if (
      Platform.OS === 'android' &&
      !(await Location.hasServicesEnabledAsync())
    ) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
