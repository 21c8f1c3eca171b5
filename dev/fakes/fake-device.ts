import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharedFile } from '@/core/core-services';
import type { Language } from '@/core/i18n/dictionary';
import type {
  PermissionKind,
  PermissionStatus,
} from '@/core/permissions/permissions';
import type { Song } from '@/features/photos/domain/photo-services';
import type {
  LocationFix,
  NotificationContent,
} from '@/features/walk/domain/walk-services';

export interface SentNotification extends NotificationContent {
  readonly timeMs: number;
}

/** The state behind the fakes: set a field to stage it, read one to observe. */
export interface FakeDeviceState {
  readonly timeMs: number;
  readonly language: Language;
  readonly isForeground: boolean;
  readonly isOnline: boolean;
  readonly permissionStatuses: Record<PermissionKind, PermissionStatus>;
  /** The answer to the prompt of an undetermined permission. */
  readonly promptAnswer: PermissionStatus;
  readonly currentFix: LocationFix | null;
  /** The hardware step counter since the last boot. */
  readonly stepCount: number;
  readonly song: Song | null;

  readonly isLocationStarted: boolean;
  readonly notifications: readonly SentNotification[];
  readonly notificationTapCount: number;
  /** `timeMs` is when the reminder is due. */
  readonly reminder: SentNotification | null;
  readonly openedSettings: readonly PermissionKind[];
  readonly libraryPhotoUris: readonly string[];
  readonly sharedFiles: readonly SharedFile[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export const INITIAL_DEVICE_STATE: FakeDeviceState = {
  timeMs: Date.parse('2027-04-10T08:30:00+09:00'),
  language: 'en',
  isForeground: true,
  isOnline: true,
  permissionStatuses: {
    location: 'granted',
    motion: 'granted',
    notifications: 'granted',
    camera: 'granted',
    photoLibrary: 'granted',
    music: 'granted',
  },
  promptAnswer: 'granted',
  currentFix: null,
  stepCount: 0,
  song: null,
  isLocationStarted: false,
  notifications: [],
  notificationTapCount: 0,
  reminder: null,
  openedSettings: [],
  libraryPhotoUris: [],
  sharedFiles: [],
};

export function createFakeDevice(
  overrides: Partial<FakeDeviceState> = {}
): FakeDevice {
  return createStore(() => ({ ...INITIAL_DEVICE_STATE, ...overrides }));
}

export function setPermissionStatus(
  device: FakeDevice,
  kind: PermissionKind,
  status: PermissionStatus
): void {
  device.setState(({ permissionStatuses }) => ({
    permissionStatuses: { ...permissionStatuses, [kind]: status },
  }));
}

export function isGranted(device: FakeDevice, kind: PermissionKind): boolean {
  return device.getState().permissionStatuses[kind] === 'granted';
}

export function subscribeToField(
  device: FakeDevice,
  field: keyof FakeDeviceState,
  listener: () => void
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener();
  });
}
