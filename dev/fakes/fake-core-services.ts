import type { CoreServices } from '@/core/core-services';

import {
  type FakeDevice,
  setPermissionStatus,
  subscribeToField,
} from './fake-device';

/** Storage differs between Node, the browser and a phone, so it is omitted. */
export function createFakeCoreServices(
  device: FakeDevice
): Omit<CoreServices, 'fileSystem' | 'idGenerator' | 'openDatabaseConnection'> {
  return {
    appVersion: '1.0.0',
    appLifecycle: {
      isForeground: () => device.getState().isForeground,
      subscribe: (listener) =>
        subscribeToField(device, 'isForeground', listener),
    },
    clock: { getTimeMs: () => device.getState().timeMs },
    localeSource: { getLanguage: () => device.getState().language },
    permissions: {
      getStatus: async (kind) => device.getState().permissionStatuses[kind],
      request: async (kind) => {
        const { permissionStatuses, promptAnswer } = device.getState();
        if (permissionStatuses[kind] === 'undetermined') {
          setPermissionStatus(device, kind, promptAnswer);
        }
        return device.getState().permissionStatuses[kind];
      },
      openSettings: async (kind) =>
        device.setState(({ openedSettings }) => ({
          openedSettings: [...openedSettings, kind],
        })),
    },
    shareSheet: {
      shareFile: async (file) =>
        device.setState(({ sharedFiles }) => ({
          sharedFiles: [...sharedFiles, file],
        })),
    },
  };
}
