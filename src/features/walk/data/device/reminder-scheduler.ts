import * as Notifications from 'expo-notifications';

import {
  ensureNotificationChannel,
  NOTIFICATION_CHANNEL_ID,
} from '@/core/device/notification-channel';

import type { ReminderScheduler } from '../../domain/walk-services';

export const REMINDER_IDENTIFIER = 'pause-reminder';

export const reminderScheduler: ReminderScheduler = {
  scheduleReminder: async ({ title, body }, delayMs) => {
    if (!(await Notifications.getPermissionsAsync()).granted) return;

    await ensureNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_IDENTIFIER,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, Math.round(delayMs / 1000)),
        channelId: NOTIFICATION_CHANNEL_ID,
      },
    });
  },
  cancelReminder: async () => {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_IDENTIFIER);
    await Notifications.dismissNotificationAsync(REMINDER_IDENTIFIER);
  },
};
