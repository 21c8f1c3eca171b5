import { Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openDatabaseConnection } from '@/core/device/database-connection';

import { excludeFromBackup } from '../../modules/backup-exclusion';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../modules/backup-exclusion', () => ({
  excludeFromBackup: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('opens a connection that no other runtime shares', async () => {
  await openDatabaseConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('ekiwa.db', {
    useNewConnection: true,
  });
});

test('excludes the document directory from backup on iOS only', async () => {
  await openDatabaseConnection();

  expect(excludeFromBackup.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[Paths.document.uri]] : []
  );
});

test('opens the database when the exclusion fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  excludeFromBackup.mockRejectedValue(new Error('No space left on device'));

  await openDatabaseConnection();

  expect(openDatabaseAsync).toHaveBeenCalled();
});
