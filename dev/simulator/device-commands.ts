import type { Language } from '@/core/i18n/dictionary';
import type {
  PermissionKind,
  PermissionStatus,
} from '@/core/permissions/permissions';

import {
  type FakeDeviceState,
  setPermissionStatus,
} from '../fakes/fake-device';
import { updateCurrentFix } from './sensors';
import type { SimulatorContext } from './simulator-context';
import type { Faults, GpsSignal } from './simulator-state';

const SAMPLE_SONG = { title: 'Platform Four at Dawn', artist: 'Loopside Trio' };

export interface DeviceCommands {
  readonly getDeviceState: () => FakeDeviceState;
  readonly setDeviceState: (fields: Partial<FakeDeviceState>) => void;
  readonly setFaults: (faults: Partial<Faults>) => void;
  readonly setGpsSignal: (gpsSignal: GpsSignal) => void;
  readonly setLanguage: (language: Language) => void;
  readonly setPermission: (
    kind: PermissionKind,
    status: PermissionStatus
  ) => void;
  readonly setScreenOn: (isOn: boolean) => void;
  readonly setSongPlaying: (isPlaying: boolean) => void;
  /** Leaves the app and returns, which makes it read the system's settings. */
  readonly reopenApp: () => void;
  readonly tapNotification: () => void;
}

export function createDeviceCommands(
  context: SimulatorContext
): DeviceCommands {
  const { device, store } = context;

  function reopenApp(): void {
    if (!device.getState().isForeground) return;
    device.setState({ isForeground: false });
    device.setState({ isForeground: true });
  }

  return {
    getDeviceState: device.getState,
    setDeviceState: (fields) => device.setState(fields),
    setFaults: (faults) =>
      store.setState((state) => ({ faults: { ...state.faults, ...faults } })),
    setGpsSignal: (gpsSignal) => {
      store.setState({ gpsSignal });
      updateCurrentFix(context);
    },
    setLanguage: (language) => {
      if (language === device.getState().language) return;
      store.setState({ languageOverride: language });
      device.setState({ language });
      reopenApp();
    },
    setPermission: (kind, status) => {
      setPermissionStatus(device, kind, status);
      updateCurrentFix(context);
      reopenApp();
    },
    setScreenOn: (isOn) => device.setState({ isForeground: isOn }),
    setSongPlaying: (isPlaying) =>
      device.setState({ song: isPlaying ? SAMPLE_SONG : null }),
    reopenApp,
    tapNotification: () =>
      device.setState(({ notificationTapCount }) => ({
        isForeground: true,
        notificationTapCount: notificationTapCount + 1,
      })),
  };
}
