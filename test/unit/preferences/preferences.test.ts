import {
  readPreference,
  writePreference,
} from '@/features/preferences/data/preference-storage';
import { createPreferenceStore } from '@/features/preferences/presentation/preference-store';

import { createMemoryStorage } from '../../../dev/fakes/memory-storage';

const rejectCall = () => Promise.reject(new Error('Injected storage failure'));

test('a fresh install has the Yamanote Line and notifications on', async () => {
  const store = createPreferenceStore(createMemoryStorage());

  await store.getState().loadPreferences();

  expect(store.getState()).toMatchObject({
    activeLineId: 'yamanote',
    notificationsEnabled: true,
    isLoaded: true,
  });
});

test('a preference survives a restart', async () => {
  const storage = createMemoryStorage();
  const { setPreference } = createPreferenceStore(storage).getState();
  await setPreference('activeLineId', 'osaka-loop');

  const store = createPreferenceStore(storage);
  await store.getState().loadPreferences();

  expect(store.getState().activeLineId).toBe('osaka-loop');
});

test.each(['{', '"chuo"', '7'])(
  'the stored value %s reads as the default',
  async (text) => {
    const storage = createMemoryStorage();
    await storage.setItem('activeLineId', text);

    expect(await readPreference(storage, 'activeLineId')).toBe('yamanote');
  }
);

test('a failed read writes no default over the stored value', async () => {
  const storage = createMemoryStorage();
  await writePreference(storage, 'notificationsEnabled', false);
  const store = createPreferenceStore({ ...storage, getItem: rejectCall });

  await store.getState().loadPreferences();
  await store.getState().setPreference('activeLineId', 'osaka-loop');

  expect(await readPreference(storage, 'notificationsEnabled')).toBe(false);
});

test('a failed write is reported and leaves the value unchanged', async () => {
  const store = createPreferenceStore({
    ...createMemoryStorage(),
    setItem: rejectCall,
  });

  const result = await store
    .getState()
    .setPreference('activeLineId', 'osaka-loop');

  expect(result).toMatchObject({ error: { code: 'preferencesWriteFailed' } });
  expect(store.getState().activeLineId).toBe('yamanote');
});
