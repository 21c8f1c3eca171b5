import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/features/preferences/domain/preferences';

const KEY_PREFIX = 'simulator.';

/** AsyncStorage, apart from the keys of the real app in a development build. */
export const simulatorStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
};

export async function clearSimulatorStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(KEY_PREFIX))
  );
}
