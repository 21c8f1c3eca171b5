import { Pedometer } from 'expo-sensors';

import {
  type PermissionHandler,
  toPermissionStatus,
} from './permission-handler';

export const motionPermission: PermissionHandler = {
  getStatus: async () =>
    (await Pedometer.isAvailableAsync())
      ? toPermissionStatus(await Pedometer.getPermissionsAsync())
      : 'unavailable',
  showPrompt: async () => {
    if (await Pedometer.isAvailableAsync()) {
      await Pedometer.requestPermissionsAsync();
    }
  },
};
