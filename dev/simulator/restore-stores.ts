import { createStore, type StoreApi } from 'zustand/vanilla';

import { localeSource } from '@/core/device/locale-source';

import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceState,
  INITIAL_DEVICE_STATE,
} from '../fakes/fake-device';
import {
  INITIAL_SIMULATOR_STATE,
  type SimulatorStore,
} from './simulator-state';
import { clearSimulatorStorage, simulatorStorage } from './simulator-storage';

const FRESH_INSTALL_DEVICE_STATE: FakeDeviceState = {
  ...INITIAL_DEVICE_STATE,
  permissionStatuses: {
    location: 'undetermined',
    motion: 'undetermined',
    notifications: 'undetermined',
    camera: 'undetermined',
    photoLibrary: 'undetermined',
    music: 'undetermined',
  },
};

export interface SimulatorStores {
  readonly device: FakeDevice;
  readonly store: SimulatorStore;
}

async function persistStore<State>(
  store: StoreApi<State>,
  key: string
): Promise<void> {
  const json = await simulatorStorage.getItem(key);
  if (json !== null) store.setState(JSON.parse(json) as Partial<State>);
  store.subscribe((state) => {
    void simulatorStorage.setItem(key, JSON.stringify(state));
  });
}

/** Continues from the last launch, or starts as a fresh install. */
export async function restoreStores(): Promise<SimulatorStores> {
  const device = createFakeDevice(FRESH_INSTALL_DEVICE_STATE);
  const store = createStore(() => INITIAL_SIMULATOR_STATE);
  await persistStore(device, 'device');
  await persistStore(store, 'state');
  device.setState({
    isForeground: true,
    language: store.getState().languageOverride ?? localeSource.getLanguage(),
  });
  return { device, store };
}

/** Also resets the stores, which a clock tick may save again before a restart. */
export async function resetStores({
  device,
  store,
}: SimulatorStores): Promise<void> {
  store.setState(INITIAL_SIMULATOR_STATE);
  device.setState(FRESH_INSTALL_DEVICE_STATE);
  await clearSimulatorStorage();
}
