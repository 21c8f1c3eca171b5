import { Linking, Platform } from 'react-native';

import { nowPlayingModule } from '../../../../modules/now-playing';
import type { PermissionHandler } from './permission-handler';

/** Android has no prompt: access is granted on a system settings page. */
export const musicPermission: PermissionHandler = {
  getStatus: () => nowPlayingModule.getPermissionStatus(),
  showPrompt: async () => {
    if (Platform.OS === 'ios') await nowPlayingModule.requestPermission();
  },
  openSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent(
          'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS'
        )
      : Linking.openSettings(),
};
