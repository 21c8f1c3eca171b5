import { Linking } from 'react-native';

import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '@/core/permissions/permissions';

import { cameraPermission } from './camera-permission';
import { locationPermission } from './location-permission';
import { motionPermission } from './motion-permission';
import { musicPermission } from './music-permission';
import { notificationPermission } from './notification-permission';
import type { PermissionHandler } from './permission-handler';
import { photoLibraryPermission } from './photo-library-permission';

const HANDLERS: Record<PermissionKind, PermissionHandler> = {
  location: locationPermission,
  motion: motionPermission,
  notifications: notificationPermission,
  camera: cameraPermission,
  photoLibrary: photoLibraryPermission,
  music: musicPermission,
};

export function createPermissions(): Permissions {
  // Android allows a second prompt after a refusal, and a second refusal is
  // permanent. A refused kind reads as `denied` until the next launch, so that
  // no screen prompts twice in a row.
  const refusedKinds = new Set<PermissionKind>();

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    const status = await HANDLERS[kind].getStatus();
    return status === 'undetermined' && refusedKinds.has(kind)
      ? 'denied'
      : status;
  }

  return {
    getStatus,
    request: async (kind) => {
      await HANDLERS[kind].showPrompt();
      const status = await HANDLERS[kind].getStatus();
      if (status === 'undetermined') refusedKinds.add(kind);
      return getStatus(kind);
    },
    openSettings: (kind) =>
      HANDLERS[kind].openSettings?.() ?? Linking.openSettings(),
  };
}
