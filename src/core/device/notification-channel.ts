import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { DICTIONARIES } from '../i18n/dictionary';
import { localeSource } from './locale-source';

export const NOTIFICATION_CHANNEL_ID = 'walk';

/** Creates Android's channel, or renames it after a change of language. */
export async function ensureNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;

  const { notificationChannel } =
    DICTIONARIES[localeSource.getLanguage()].device;
  await setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: notificationChannel.name,
    description: notificationChannel.description,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
    showBadge: false,
  });
}
