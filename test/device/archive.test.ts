import * as library from 'react-native-zip-archive';

import { fileSystem } from '@/core/device/file-system';
import { archive } from '@/features/backup/data/device/archive';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const removeSubscription = jest.fn();
let controller;

function extractArchive(options = {}) {
  return archive.extractArchive('cache/a.zip', {
    targetDirectory: 'cache/output',
    signal: controller.signal,
    ...options,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  controller = new AbortController();
  library.subscribe.mockReturnValue({ remove: removeSubscription });
});

afterEach(() => jest.useRealTimers());

test('passes its sources as a list of decoded paths', async () => {
  await archive.createArchive('cache/a b.zip', {
    sourceDirectories: ['documents/写真'],
    signal: controller.signal,
  });

  expect(library.zip).toHaveBeenCalledWith(
    [expect.stringMatching(/\/写真$/)],
    expect.stringMatching(/\/a b\.zip$/),
    1
  );
});

test('derives the progress of a new archive from its size', async () => {
  jest.useFakeTimers();
  await fileSystem.writeText('cache/source/a.jpg', '12345678');
  await fileSystem.writeText('cache/b.zip', '12');
  library.zip.mockReturnValueOnce(new Promise(() => undefined));
  const onProgress = jest.fn();

  void archive.createArchive('cache/b.zip', {
    sourceDirectories: ['cache/source'],
    signal: controller.signal,
    onProgress,
  });
  jest.runOnlyPendingTimers();

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('stops polling the size when the archive fails', async () => {
  jest.useFakeTimers();
  await fileSystem.writeText('cache/source/a.jpg', '12345678');
  library.zip.mockRejectedValueOnce(new Error('ERR_ZIP'));

  await expect(
    archive.createArchive('cache/b.zip', {
      sourceDirectories: ['cache/source'],
      signal: controller.signal,
    })
  ).rejects.toThrow('ERR_ZIP');

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [undefined, undefined],
  ['a.json', ['a.json']],
])('entryName %j selects the entries %j', async (entryName, entries) => {
  await extractArchive({ entryName });

  expect(library.unzip.mock.calls[0][2]).toEqual({ entries });
});

test('reports progress until the task ends', async () => {
  const onProgress = jest.fn();
  const extraction = extractArchive({ onProgress });

  library.subscribe.mock.calls[0][0]({ progress: 0.5, filePath: '' });
  await extraction;

  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(removeSubscription).toHaveBeenCalled();
});

test('an abort cancels the native task and waits for its rejection', async () => {
  let rejectTask;
  library.unzip.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectTask = reject))
  );
  const extraction = extractArchive();

  controller.abort();
  rejectTask(new Error('ERR_CANCELLED'));

  expect(library.cancel).toHaveBeenCalledTimes(1);
  await expect(extraction).rejects.toThrow('ERR_CANCELLED');
});

test('an aborted signal starts no native task', async () => {
  controller.abort();

  await expect(extractArchive()).rejects.toThrow('aborted');
  expect(library.unzip).not.toHaveBeenCalled();
});

test('lists files with their uncompressed size, and no directory', async () => {
  library.listContents.mockResolvedValue([
    { path: 'a/', size: 0, isDirectory: true, isEncrypted: false },
    {
      path: 'a/b.jpg',
      size: 9,
      compressedSize: 4,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);

  expect(await archive.listEntries('cache/a.zip')).toEqual([
    { name: 'a/b.jpg', sizeBytes: 9, isEncrypted: true },
  ]);
});

test('reads only the leading bytes of a file', async () => {
  await fileSystem.writeText('cache/a.zip', 'PK and more');

  expect([...(await archive.readLeadingBytes('cache/a.zip', 2))]).toEqual([
    0x50, 0x4b,
  ]);
});
