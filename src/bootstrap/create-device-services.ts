import AsyncStorage from '@react-native-async-storage/async-storage';

import { appLifecycle } from '@/core/device/app-lifecycle';
import { getAppVersion } from '@/core/device/app-version';
import { clock } from '@/core/device/clock';
import { openDatabaseConnection } from '@/core/device/database-connection';
import { fileSystem } from '@/core/device/file-system';
import { idGenerator } from '@/core/device/id-generator';
import { localeSource } from '@/core/device/locale-source';
import { createPermissions } from '@/core/device/permissions/create-permissions';
import { shareSheet } from '@/core/device/share-sheet';
import { archive } from '@/features/backup/data/device/archive';
import { filePicker } from '@/features/backup/data/device/file-picker';
import { viewCapturer } from '@/features/history/data/device/view-capturer';
import { imageResizer } from '@/features/photos/data/device/image-resizer';
import { nowPlaying } from '@/features/photos/data/device/now-playing';
import { photoLibrary } from '@/features/photos/data/device/photo-library';
import { locationSource } from '@/features/walk/data/device/location-source';
import { createNetworkStatus } from '@/features/walk/data/device/network-status';
import { createNotifier } from '@/features/walk/data/device/notifier';
import { pedometer } from '@/features/walk/data/device/pedometer';
import { reminderScheduler } from '@/features/walk/data/device/reminder-scheduler';
import { straightRouteSource } from '@/features/walk/data/straight-route-source';

import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    appLifecycle,
    appVersion: getAppVersion(),
    archive,
    clock,
    filePicker,
    fileSystem,
    idGenerator,
    imageResizer,
    keyValueStorage: AsyncStorage,
    localeSource,
    locationSource,
    networkStatus: createNetworkStatus(),
    notifier: createNotifier(),
    nowPlaying,
    openDatabaseConnection,
    pedometer,
    permissions: createPermissions(),
    photoLibrary,
    reminderScheduler,
    routeSource: straightRouteSource,
    shareSheet,
    viewCapturer,
  };
}
