import { Paths } from 'expo-file-system';

import { fileSystem } from '@/core/device/file-system';

// jest-expo backs the library's real classes with its in-memory native module.

const SOURCE = 'cache/test/source.txt';
const TARGET = 'documents/test/nested/target.txt';

beforeEach(async () => {
  await fileSystem.deletePath('cache/test');
  await fileSystem.deletePath('documents/test');
});

test('resolves a path below its storage root', () => {
  expect(fileSystem.getUri('documents/a/b.jpg')).toBe(
    `${Paths.document.uri}a/b.jpg`
  );
  expect(fileSystem.getUri('cache/b.jpg')).toBe(`${Paths.cache.uri}b.jpg`);
});

test('creates the parent directories of a written file', async () => {
  await fileSystem.writeText(TARGET, '山手線');

  expect(await fileSystem.readText(TARGET)).toBe('山手線');
});

test('keeps URL syntax in a file name as text', async () => {
  const name = '山手線 100% #1?.gpx';

  await fileSystem.writeText(`cache/test/${name}`, '');

  expect(await fileSystem.listDirectory('cache/test')).toEqual([
    { name, isDirectory: false },
  ]);
});

test('lists a subdirectory as a directory', async () => {
  await fileSystem.writeText(TARGET, '');

  expect(await fileSystem.listDirectory('documents/test')).toEqual([
    { name: 'nested', isDirectory: true },
  ]);
});

test('lists nothing in a missing directory', async () => {
  expect(await fileSystem.listDirectory('documents/test')).toEqual([]);
});

test('distinguishes an empty file from a missing one', async () => {
  await fileSystem.writeText(SOURCE, '');

  expect(await fileSystem.getSizeBytes(SOURCE)).toBe(0);
  expect(await fileSystem.getSizeBytes(TARGET)).toBeNull();
});

test('rejects the MD5 of a missing file', async () => {
  await expect(fileSystem.getMd5(TARGET)).rejects.toThrow(TARGET);
});

test.each([
  ['copyFile', () => fileSystem.copyFile(SOURCE, TARGET), 3],
  ['moveFile', () => fileSystem.moveFile(SOURCE, TARGET), null],
  [
    'importFile',
    () => fileSystem.importFile(fileSystem.getUri(SOURCE), TARGET),
    null,
  ],
])('%s replaces its target', async (_name, transferFile, sourceSizeBytes) => {
  await fileSystem.writeText(SOURCE, 'new');
  await fileSystem.writeText(TARGET, 'old');

  await transferFile();

  expect(await fileSystem.readText(TARGET)).toBe('new');
  expect(await fileSystem.getSizeBytes(SOURCE)).toBe(sourceSizeBytes);
});

test.each([TARGET, 'documents/test'])('deletes %s', async (path) => {
  await fileSystem.writeText(TARGET, 'text');

  await fileSystem.deletePath(path);

  expect(await fileSystem.getSizeBytes(TARGET)).toBeNull();
});

test('ignores the deletion of a missing path', async () => {
  await expect(fileSystem.deletePath(TARGET)).resolves.toBeUndefined();
});

test('percent-encodes the characters that are illegal in a URI path', () => {
  expect(fileSystem.getUri('cache/backup [1]|^/a.json')).toMatch(
    /\/backup%20%5B1%5D%7C%5E\/a\.json$/
  );
});
