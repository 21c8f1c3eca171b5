import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileSystem } from '@/core/device/file-system';
import { filePicker } from '@/features/backup/data/device/file-picker';

const SOURCE = 'cache/inbox/renamed.dat';
const TARGET = 'cache/transfer/picked.zip';

const pickFileAsync = jest.spyOn(File, 'pickFileAsync');

beforeEach(async () => {
  await fileSystem.deletePath('cache/transfer');
  await fileSystem.writeText(SOURCE, 'contents');
  pickFileAsync.mockResolvedValue({
    canceled: false,
    result: new File(fileSystem.getUri(SOURCE)),
  });
});

test('offers files of every type', async () => {
  await filePicker.pickFile();

  expect(pickFileAsync).toHaveBeenCalledWith({ mimeTypes: '*/*' });
});

test('resolves to null when the walker cancels', async () => {
  pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('saves the picked file in a new directory', async () => {
  const file = await filePicker.pickFile();

  await file.saveCopy(TARGET);

  expect(file.sizeBytes).toBe(8);
  expect(await fileSystem.readText(TARGET)).toBe('contents');
});

test('keeps the original on Android, and no temporary copy on iOS', async () => {
  const file = await filePicker.pickFile();

  await file.saveCopy(TARGET);

  expect(await fileSystem.getSizeBytes(SOURCE)).toBe(
    Platform.OS === 'android' ? 8 : null
  );
});
