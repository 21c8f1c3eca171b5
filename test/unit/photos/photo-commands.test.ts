import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { setPermissionStatus } from '../../../dev/fakes/fake-device';
import { createNodeFileSystem } from '../../../dev/node/node-file-system';
import {
  beginTokyoWalk,
  createDraft,
  createPhoto,
  listFileNames,
  listPhotos,
  SONG,
} from '../../support/photo-fixtures';
import {
  createTemporaryDirectory,
  createTestEnvironment,
} from '../../support/test-environment';

async function setUp() {
  const environment = await createTestEnvironment();
  const walkId = await beginTokyoWalk(environment);
  return {
    environment,
    walkId,
    photos: environment.dependencies.photos,
    listRows: () => listPhotos(environment, walkId),
    listFiles: () => listFileNames(environment, `documents/photos/${walkId}`),
  };
}

describe('saving', () => {
  test('every field is read back as it was saved', async () => {
    const { environment, walkId, listRows } = await setUp();
    const comment = `'); DROP TABLE photos; -- <駅> 🚃`;

    const photo = await createPhoto(environment, {
      walkId,
      comment,
      song: SONG,
    });

    expect(await listRows()).toEqual([{ ...photo, comment, song: SONG }]);
  });

  test('a photo without a position is saved', async () => {
    const { environment, walkId, listRows } = await setUp();

    await createPhoto(environment, { walkId, position: null });

    expect(await listRows()).toMatchObject([{ position: null }]);
  });

  test('photos are listed in capture order', async () => {
    const { environment, walkId, listRows } = await setUp();

    await createPhoto(environment, { walkId, takenAtMs: 2 });
    await createPhoto(environment, { walkId, takenAtMs: 1 });

    expect(await listRows()).toMatchObject([
      { takenAtMs: 1 },
      { takenAtMs: 2 },
    ]);
  });

  test.each([
    { width: 3000, height: 4000, expectedWidth: 400 },
    { width: 4000, height: 3000, expectedWidth: 533 },
    { width: 240, height: 320, expectedWidth: 240 },
  ])(
    'the thumbnail of $width x $height is $expectedWidth pixels wide',
    async ({ width, height, expectedWidth }) => {
      const { environment, walkId } = await setUp();
      const resizeImage = jest.spyOn(
        environment.services.imageResizer,
        'resizeImage'
      );

      await createPhoto(environment, { walkId, width, height });

      expect(resizeImage).toHaveBeenCalledWith(
        expect.any(String),
        expectedWidth
      );
    }
  );

  test('a failed thumbnail leaves no row and no file', async () => {
    const { environment, walkId, photos, listFiles, listRows } = await setUp();
    const draft = await createDraft(environment, { walkId });
    jest
      .spyOn(environment.services.imageResizer, 'resizeImage')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    const result = await photos.savePhoto(draft, '');

    expect(result._unsafeUnwrapErr().code).toBe('photoSaveFailed');
    expect(await listRows()).toEqual([]);
    expect(listFiles()).toEqual([]);
  });

  test('a draft can be saved again after a failed insert', async () => {
    const { environment, walkId, photos, listFiles, listRows } = await setUp();
    const draft = await createDraft(environment, { walkId });
    jest
      .spyOn(environment.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    expect((await photos.savePhoto(draft, 'First')).isErr()).toBe(true);

    await photos.savePhoto(draft, 'Second');

    expect(await listRows()).toMatchObject([{ comment: 'Second' }]);
    expect(listFiles()).toEqual([
      `${draft.id}.jpg`,
      `${draft.id}.thumbnail.jpg`,
    ]);
  });

  test('a photo is still readable after the document directory moves', async () => {
    const { environment, walkId } = await setUp();
    await createPhoto(environment, { walkId });
    const movedDirectory = createTemporaryDirectory();
    cpSync(environment.rootDirectory, movedDirectory, { recursive: true });
    rmSync(join(environment.rootDirectory, 'documents'), { recursive: true });

    const [photo] = await listPhotos(environment, walkId);

    expect(
      await createNodeFileSystem(movedDirectory).readText(photo!.filePath)
    ).toBe('image bytes');
  });
});

describe('editing and deleting', () => {
  test('an edit that is too long keeps the stored comment', async () => {
    const { environment, walkId, photos, listRows } = await setUp();
    const { id } = await createPhoto(environment, { walkId, comment: 'Short' });

    await photos.editComment(id, 'a'.repeat(141));

    expect(await listRows()).toMatchObject([{ comment: 'Short' }]);
  });

  test('deleting a photo removes only its own row and files', async () => {
    const { environment, walkId, photos, listFiles, listRows } = await setUp();
    const keptPhoto = await createPhoto(environment, { walkId });

    await photos.deletePhoto(await createPhoto(environment, { walkId }));

    expect(await listRows()).toEqual([keptPhoto]);
    expect(listFiles()).toEqual([
      `${keptPhoto.id}.jpg`,
      `${keptPhoto.id}.thumbnail.jpg`,
    ]);
  });

  test('a failed deletion of the row keeps the files', async () => {
    const { environment, walkId, photos, listFiles } = await setUp();
    const photo = await createPhoto(environment, { walkId });
    jest
      .spyOn(environment.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await photos.deletePhoto(photo);

    expect(listFiles()).toHaveLength(2);
  });
});

describe('saving to the library', () => {
  test('two concurrent calls add one copy', async () => {
    const { environment, walkId, photos } = await setUp();
    const { id } = await createPhoto(environment, { walkId });

    await Promise.all([photos.saveToLibrary(id), photos.saveToLibrary(id)]);

    expect(environment.device.getState().libraryPhotoUris).toHaveLength(1);
  });

  test('an undetermined permission is requested first', async () => {
    const { environment, walkId, photos, listRows } = await setUp();
    const { id } = await createPhoto(environment, { walkId });
    setPermissionStatus(environment.device, 'photoLibrary', 'undetermined');

    await photos.saveToLibrary(id);

    expect(await listRows()).toMatchObject([{ savedToLibrary: true }]);
  });

  test('a failure of the library is not recorded as saved', async () => {
    const { environment, walkId, photos, listRows } = await setUp();
    const { id } = await createPhoto(environment, { walkId });
    jest
      .spyOn(environment.services.photoLibrary, 'addPhoto')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    const result = await photos.saveToLibrary(id);

    expect(result._unsafeUnwrapErr().code).toBe('photoLibrarySaveFailed');
    expect(await listRows()).toMatchObject([{ savedToLibrary: false }]);
  });
});
