import { ok } from 'neverthrow';

import { getPhotoPaths } from '@/features/photos/domain/photo-paths';

import {
  beginTokyoWalk,
  createDraft,
  createPhoto,
  listFileNames,
} from '../../support/photo-fixtures';
import {
  createTestEnvironment,
  type TestEnvironment,
} from '../../support/test-environment';

const waitForPendingWork = () => new Promise(setImmediate);

async function setUp() {
  const environment = await createTestEnvironment();
  const walkId = await beginTokyoWalk(environment);
  return {
    environment,
    walkId,
    sweepFiles: () => environment.dependencies.photos.sweepOrphanFiles(),
    listFiles: () => listFileNames(environment, `documents/photos/${walkId}`),
  };
}

/** Restarts the app after a save has written its image and before its row. */
async function crashDuringSave(environment: TestEnvironment, walkId: string) {
  const draft = await createDraft(environment, { walkId });
  jest
    .spyOn(environment.services.imageResizer, 'resizeImage')
    .mockReturnValueOnce(new Promise(() => undefined));
  void environment.dependencies.photos.savePhoto(draft, '');
  await waitForPendingWork();
  environment.restartApp();
}

test('deletes the file of an interrupted save and keeps saved photos', async () => {
  const { environment, walkId, listFiles, sweepFiles } = await setUp();
  const { id } = await createPhoto(environment, { walkId });
  await crashDuringSave(environment, walkId);
  expect(listFiles()).toHaveLength(3);

  await sweepFiles();

  expect(listFiles()).toEqual([`${id}.jpg`, `${id}.thumbnail.jpg`]);
});

test('deletes the files that a photo deletion failed to remove', async () => {
  const { environment, walkId, listFiles, sweepFiles } = await setUp();
  const photo = await createPhoto(environment, { walkId });
  jest
    .spyOn(environment.services.fileSystem, 'deletePath')
    .mockRejectedValueOnce(new Error('EIO'));
  await environment.dependencies.photos.deletePhoto(photo);
  expect(listFiles()).toHaveLength(2);

  await sweepFiles();

  expect(listFiles()).toEqual([]);
});

test('deletes the directory that a walk deletion failed to remove', async () => {
  const { environment, walkId, listFiles, sweepFiles } = await setUp();
  await createPhoto(environment, { walkId });
  jest
    .spyOn(environment.services.fileSystem, 'deletePath')
    .mockRejectedValueOnce(new Error('EIO'));
  await environment.dependencies.history.deleteWalk(walkId);
  expect(listFiles()).toHaveLength(2);

  await sweepFiles();

  expect(listFileNames(environment, 'documents/photos')).toEqual([]);
});

test('a walk is deleted when its journal entry cannot be written', async () => {
  const { environment, walkId } = await setUp();
  await createPhoto(environment, { walkId });
  jest
    .spyOn(environment.services.fileSystem, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));

  await environment.dependencies.history.deleteWalk(walkId);

  expect(listFileNames(environment, 'documents/photos')).toEqual([]);
});

test('deletes nothing when the database is unreadable', async () => {
  const { environment, walkId, listFiles, sweepFiles } = await setUp();
  await createPhoto(environment, { walkId });
  await crashDuringSave(environment, walkId);
  const expectedFiles = listFiles();
  jest
    .spyOn(environment.connection, 'getAllAsync')
    .mockRejectedValue(new Error('SQLITE_CORRUPT'));

  const result = await sweepFiles();

  expect(result.isErr()).toBe(true);
  expect(listFiles()).toEqual(expectedFiles);
});

test('waits for a modification whose files have no rows yet', async () => {
  const { environment, walkId, listFiles, sweepFiles } = await setUp();
  let filesDuringModification: string[] = [];

  await environment.dependencies.photos.modifyWalkFiles([walkId], async () => {
    await environment.services.fileSystem.writeText(
      getPhotoPaths(walkId, 'restored').filePath,
      ''
    );
    void sweepFiles();
    await waitForPendingWork();
    filesDuringModification = listFiles();
    return ok();
  });

  expect(filesDuringModification).toEqual(['restored.jpg']);
});

test('lists only the journal when nothing was interrupted', async () => {
  const { environment, walkId, sweepFiles } = await setUp();
  await createPhoto(environment, { walkId });
  const listDirectory = jest.spyOn(
    environment.services.fileSystem,
    'listDirectory'
  );

  await sweepFiles();

  expect(listDirectory.mock.calls).toEqual([['documents/photo-journal']]);
});
