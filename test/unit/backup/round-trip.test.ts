import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import { recordGeneratedWalk } from '../../../dev/tracks/record-walk';
import {
  createBackedUpInstall,
  createBackup,
  getTransferState,
  readFiles,
  readStoredData,
  recordFinishedWalk,
  recordWalk,
  restoreBytes,
} from '../../support/backup-driver';
import { createPhoto, listPhotos } from '../../support/photo-fixtures';
import { createTestEnvironment } from '../../support/test-environment';

test('a restore into a fresh install gives the same rows and photo bytes', async () => {
  const source = await createTestEnvironment();
  const { recorder } = source.dependencies.walk;
  const { photo } = await recordFinishedWalk(source);
  writeFileSync(
    join(source.rootDirectory, photo.filePath),
    Uint8Array.of(255, 216, 0, 128)
  );
  const loopId = await recordGeneratedWalk(
    { recorder, device: source.device },
    {
      plan: {
        lineId: 'osaka-loop',
        startStationId: 'tennoji',
        direction: 'ccw',
      },
      intervalMs: 15_000,
    }
  );
  await createPhoto(source, { walkId: loopId, position: null });
  await recordWalk(source);
  await recorder.abandonWalk();
  const target = await createTestEnvironment();

  await restoreBytes(target, await createBackup(source));

  const restoredData = await readStoredData(target);
  expect(restoredData).toEqual(await readStoredData(source));
  expect(restoredData.tables.walks).toHaveLength(3);
  expect(Object.keys(restoredData.files)).toHaveLength(6);
});

test('a backup without photos restores', async () => {
  const { source, photo } = await createBackedUpInstall();
  await source.dependencies.photos.deletePhoto(photo);
  const target = await createTestEnvironment();

  await restoreBytes(target, await createBackup(source));

  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test('a second restore changes nothing', async () => {
  const { bytes } = await createBackedUpInstall();
  const target = await createTestEnvironment();
  await restoreBytes(target, bytes);
  const expectedData = await readStoredData(target);

  await restoreBytes(target, bytes);

  expect(await readStoredData(target)).toEqual(expectedData);
  expect(getTransferState(target).transfer).toEqual({
    status: 'restored',
    summary: { addedWalkCount: 0, addedPhotoCount: 0, existingWalkCount: 1 },
  });
});

test('a restore keeps a walk that was edited after the backup', async () => {
  const { source, walkId, photo, bytes } = await createBackedUpInstall();
  await source.dependencies.photos.editComment(photo.id, 'Edited');

  await restoreBytes(source, bytes);

  expect(await listPhotos(source, walkId)).toMatchObject([
    { comment: 'Edited' },
  ]);
});

test('a restore adds its walks beside the stored ones', async () => {
  const { bytes } = await createBackedUpInstall();
  const target = await createTestEnvironment();
  await recordFinishedWalk(target);

  await restoreBytes(target, bytes);

  const { tables, files } = await readStoredData(target);
  expect(tables.walks).toHaveLength(2);
  expect(Object.keys(files)).toHaveLength(4);
});

test('a photo without its file keeps its row', async () => {
  const { source, photo } = await createBackedUpInstall();
  await source.services.fileSystem.deletePath(photo.filePath);
  const target = await createTestEnvironment();

  await restoreBytes(target, await createBackup(source));

  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});

test('a completed restore leaves no temporary file', async () => {
  const { bytes } = await createBackedUpInstall();
  const target = await createTestEnvironment();

  await restoreBytes(target, bytes);

  expect(readFiles(target, 'cache')).toEqual({});
});

test.each([
  ['a wrapping directory', (name) => `My backup 2/${name}`],
  ['nested directories in Japanese', (name) => `書類/駅 100% #1/${name}`],
  ['backslashes', (name) => `backup/${name}`.replaceAll('/', '\\')],
])('a backup zipped again with %s restores', async (_case, renameEntry) => {
  const { source, bytes } = await createBackedUpInstall();
  const entries = Object.entries(unzipSync(bytes)).map(([name, contents]) => [
    renameEntry(name),
    contents,
  ]);
  const target = await createTestEnvironment();

  await restoreBytes(target, zipSync(Object.fromEntries(entries)));

  expect(await readStoredData(target)).toEqual(await readStoredData(source));
});
