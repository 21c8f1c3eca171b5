import { strFromU8, unzipSync } from 'fflate';

import {
  createBackedUpInstall,
  createBackup,
  getTransferState,
  readFiles,
  recordFinishedWalk,
  recordWalk,
} from '../../support/backup-driver';
import { createTestEnvironment } from '../../support/test-environment';
import { spyOnStatements } from '../../support/walk-sql-spy';

async function getBackupFailureCode(environment) {
  const result = await getTransferState(environment).startBackup();
  return result.isErr() ? result.error.code : null;
}

test('a backup holds a manifest, one file per walk and both files of a photo', async () => {
  const { bytes, walkId, photo } = await createBackedUpInstall();

  expect(Object.keys(unzipSync(bytes)).sort()).toEqual(
    [
      'ekiwa-backup.json',
      `${walkId}.json`,
      `${walkId}/${photo.id}.jpg`,
      `${walkId}/${photo.id}.thumbnail.jpg`,
    ].sort()
  );
});

test('the JSON files precede the photo directories, as Android requires', async () => {
  const { bytes } = await createBackedUpInstall();

  const names = Object.keys(unzipSync(bytes));

  expect(names.map((name) => name.split('.').at(-1))).toEqual([
    'json',
    'json',
    'jpg',
    'jpg',
  ]);
});

test.each(['.json', '.jpg'])(
  "a backup fails when its archive lacks a walk's %s file",
  async (extension) => {
    const { source, walkId } = await createBackedUpInstall();
    const { archive } = source.services;
    const { listEntries } = archive;
    jest
      .spyOn(archive, 'listEntries')
      .mockImplementation(async (path) =>
        (await listEntries(path)).filter(
          ({ name }) => !(name.startsWith(walkId) && name.endsWith(extension))
        )
      );

    expect(await getBackupFailureCode(source)).toBe('backupFailed');
  }
);

test('the manifest names the format, its version and the walks', async () => {
  const { bytes, walkId } = await createBackedUpInstall();

  expect(
    JSON.parse(strFromU8(unzipSync(bytes)['ekiwa-backup.json']))
  ).toMatchObject({
    format: 'ekiwa-backup',
    version: 1,
    walkIds: [walkId],
  });
});

test('the share sheet receives a dated ZIP file', async () => {
  const { source } = await createBackedUpInstall();

  await getTransferState(source).shareBackup();

  expect(source.device.getState().sharedFiles).toEqual([
    {
      uri: expect.stringMatching(/\/ekiwa-backup-2027-04-10\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
});

test('only the latest backup stays in the cache', async () => {
  const { source } = await createBackedUpInstall();
  source.device.setState({ timeMs: Date.parse('2027-05-01T12:00:00+09:00') });

  await createBackup(source);

  expect(Object.keys(readFiles(source, 'cache/transfer'))).toEqual([
    expect.stringContaining('ekiwa-backup-2027-05-01.zip'),
  ]);
});

test('the summary counts a photo whose file is missing', async () => {
  const { source, photo } = await createBackedUpInstall();
  await source.services.fileSystem.deletePath(photo.filePath);

  await createBackup(source);

  expect(getTransferState(source).transfer).toMatchObject({
    summary: { walkCount: 1, photoCount: 0, missingPhotoCount: 1 },
  });
});

test('a backup is refused while a walk is recording', async () => {
  const environment = await createTestEnvironment();
  await recordWalk(environment);

  expect(await getBackupFailureCode(environment)).toBe(
    'transferWhileRecording'
  );
});

test('too little free space fails the backup before it writes a file', async () => {
  const { source } = await createBackedUpInstall();
  const { fileSystem } = source.services;
  jest.spyOn(fileSystem, 'getSizeBytes').mockResolvedValue(600e6);
  jest.spyOn(fileSystem, 'getAvailableBytes').mockResolvedValue(1e9);
  const writeText = jest.spyOn(fileSystem, 'writeText');

  expect(await getBackupFailureCode(source)).toBe('backupStorageFull');
  expect(writeText).not.toHaveBeenCalled();
});

test('a failed backup leaves no temporary file', async () => {
  const { source } = await createBackedUpInstall();
  jest
    .spyOn(source.services.archive, 'createArchive')
    .mockRejectedValue(new Error('ERR_ZIP'));

  expect(await getBackupFailureCode(source)).toBe('backupFailed');
  expect(readFiles(source, 'cache/transfer')).toEqual({});
});

test('a backup that exceeds the limits of restore fails', async () => {
  const { source } = await createBackedUpInstall();
  jest
    .spyOn(source.services.archive, 'listEntries')
    .mockResolvedValue([
      { name: 'ekiwa-backup.json', sizeBytes: 201e9, isEncrypted: false },
    ]);

  expect(await getBackupFailureCode(source)).toBe('backupOversized');
});

test('each walk is written before the next track is read', async () => {
  const environment = await createTestEnvironment();
  await recordFinishedWalk(environment);
  await recordFinishedWalk(environment);
  const { fileSystem } = environment.services;
  const { writeText } = fileSystem;
  const spy = spyOnStatements(environment.connection);
  const trackReadCounts = [];
  jest.spyOn(fileSystem, 'writeText').mockImplementation((path, text) => {
    trackReadCounts.push(
      spy.statements.filter(({ sql }) => sql.includes('AS timeMs')).length
    );
    return writeText(path, text);
  });

  await createBackup(environment);

  expect(trackReadCounts.slice(0, 2)).toEqual([1, 2]);
});

test('a second start during a backup has no effect', async () => {
  const { source } = await createBackedUpInstall();
  const createArchive = jest.spyOn(source.services.archive, 'createArchive');
  const { startBackup } = getTransferState(source);

  await Promise.all([startBackup(), startBackup()]);

  expect(createArchive).toHaveBeenCalledTimes(1);
});
