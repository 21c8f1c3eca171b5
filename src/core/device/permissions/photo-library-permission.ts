import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import {
  type PermissionHandler,
  toPermissionStatus,
} from './permission-handler';

const WRITE_ONLY = true;
const SCOPED_STORAGE_API_LEVEL = 30;

/** With scoped storage, any app may add a photo without a permission. */
function hasScopedStorage(): boolean {
  return (
    Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL
  );
}

export const photoLibraryPermission: PermissionHandler = {
  getStatus: async () =>
    hasScopedStorage()
      ? 'granted'
      : toPermissionStatus(await MediaLibrary.getPermissionsAsync(WRITE_ONLY)),
  showPrompt: async () => {
    if (!hasScopedStorage()) {
      await MediaLibrary.requestPermissionsAsync(WRITE_ONLY);
    }
  },
};
