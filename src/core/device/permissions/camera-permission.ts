import { Camera } from 'expo-camera';

import {
  type PermissionHandler,
  toPermissionStatus,
} from './permission-handler';

export const cameraPermission: PermissionHandler = {
  getStatus: async () =>
    toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  showPrompt: () => Camera.requestCameraPermissionsAsync(),
};
