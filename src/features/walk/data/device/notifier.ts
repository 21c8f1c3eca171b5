import * as Notifications from 'expo-notifications';

import {
  ensureNotificationChannel,
  NOTIFICATION_CHANNEL_ID,
} from '@/core/device/notification-channel';

import type { Notifier } from '../../domain/walk-services';
import { REMINDER_IDENTIFIER } from './reminder-scheduler';

/** Arrivals and offers have their own UI in the foreground. A reminder has none. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isReminder = request.identifier === REMINDER_IDENTIFIER;
  return {
    shouldShowBanner: isReminder,
    // Android shows a banner exactly when a sound plays.
    shouldPlaySound: isReminder,
    shouldShowList: true,
    shouldSetBadge: false,
  };
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: getForegroundBehavior,
  });

  return {
    notify: async (title, body, identifier) => {
      if (!(await Notifications.getPermissionsAsync()).granted) return;

      await ensureNotificationChannel();
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: { channelId: NOTIFICATION_CHANNEL_ID },
      });
    },
    subscribeToTaps: (listener) => {
      function reportTap(): void {
        // The next subscriber would otherwise receive the same tap.
        Notifications.clearLastNotificationResponse();
        listener();
      }

      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportTap);
      if (Notifications.getLastNotificationResponse()) reportTap();
      return () => subscription.remove();
    },
  };
}
