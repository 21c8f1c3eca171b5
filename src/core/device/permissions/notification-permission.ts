import * as Notifications from 'expo-notifications';

import { ensureNotificationChannel } from '../notification-channel';
import {
  type PermissionHandler,
  toPermissionStatus,
} from './permission-handler';

export const notificationPermission: PermissionHandler = {
  getStatus: async () =>
    toPermissionStatus(await Notifications.getPermissionsAsync()),
  showPrompt: async () => {
    // Android 13 shows the prompt only to an app that has a channel.
    await ensureNotificationChannel();
    await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },
};
