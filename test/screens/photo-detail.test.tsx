import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { paths } from '@/core/navigation/paths';

import { setPermissionStatus } from '../../dev/fakes/fake-device';
import {
  beginTokyoWalk,
  createPhoto,
  listPhotos,
} from '../support/photo-fixtures';
import { renderApp } from '../support/render-app';
import {
  goBack,
  openPath,
  pressButton,
  typeComment,
} from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

type PhotoFields = Partial<Parameters<typeof createPhoto>[1]>;

/** Opens Walk map on a walk with one photo for each entry of `photoFields`. */
async function openWalkMap(photoFields: PhotoFields[]) {
  const environment = await createTestEnvironment();
  const walkId = await beginTokyoWalk(environment);
  await environment.dependencies.walk.recorder.markArrivalsShown(walkId, 1);
  const photos = [];
  for (const fields of photoFields) {
    photos.push(await createPhoto(environment, { walkId, ...fields }));
  }
  await renderApp(environment);
  await openPath(paths.walkMap);
  return {
    environment,
    photos,
    listRows: () => listPhotos(environment, walkId),
  };
}

async function openDetail(fields: PhotoFields = {}) {
  const context = await openWalkMap([{ comment: 'Red brick', ...fields }]);
  const path = paths.getPhoto(context.photos[0]!.id);
  await openPath(path);
  return { ...context, path };
}

describe('content', () => {
  test('shows the time, the nearest station and a map', async () => {
    await openDetail({ takenAtMs: Date.parse('2027-04-10T09:36+09:00') });

    expect(screen.getByText('9:36')).toBeOnTheScreen();
    expect(screen.getByText('Near Tokyo')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Map of where/)).toBeOnTheScreen();
  });

  test('a photo far from the line shows its distance from a station', async () => {
    await openDetail({ position: { lat: 35.6812, lon: 139.82 } });

    expect(screen.getByText(/^4\.\d km from /)).toBeOnTheScreen();
  });

  test('a photo without a position has no map', async () => {
    await openDetail({ position: null });

    expect(screen.getByText(/this photo has no pin/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Map of where/)).toBeNull();
  });

  test('a missing file shows a placeholder', async () => {
    await openDetail();

    fireEvent(screen.getByLabelText('Photo'), 'error', {
      nativeEvent: { error: 'ENOENT' },
    });

    expect(screen.getByText('This photo’s file is missing')).toBeOnTheScreen();
  });

  test('a link to a deleted photo says that it is gone', async () => {
    await renderApp(await createTestEnvironment(), {
      initialUrl: paths.getPhoto('deleted'),
    });

    expect(screen.getByText('This photo isn’t here')).toBeOnTheScreen();
  });

  test('the back button closes the full-screen viewer', async () => {
    await openDetail();
    await pressButton('View full screen');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

describe('comment', () => {
  test('a saved edit is shown', async () => {
    await openDetail();
    await pressButton(/^Edit comment/);

    typeComment('Red brick at noon');
    await pressButton('Save comment');

    expect(screen.getByText('Red brick at noon')).toBeOnTheScreen();
  });

  test('a failed save keeps the typed text', async () => {
    const { environment } = await openDetail();
    await pressButton(/^Edit comment/);
    jest
      .spyOn(environment.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    typeComment('Keep this');
    await pressButton('Save comment');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });

  test('going back from an unchanged editor returns to the photo', async () => {
    const { path } = await openDetail();
    await pressButton(/^Edit comment/);

    await goBack();

    expect(screen).toHavePathname(path);
    expect(screen.getByText('Red brick')).toBeOnTheScreen();
  });

  test('going back from a changed editor asks before discarding', async () => {
    await openDetail();
    await pressButton(/^Edit comment/);
    typeComment('Changed');

    await goBack();
    await pressButton('Discard');

    expect(screen.getByText('Red brick')).toBeOnTheScreen();
  });
});

describe('library', () => {
  test('a saved photo is marked as saved', async () => {
    const { environment } = await openDetail();

    await pressButton('Save to Photos');

    expect(environment.device.getState().libraryPhotoUris).toHaveLength(1);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('denied access keeps the photo in the app and offers the settings', async () => {
    const { environment, listRows } = await openDetail();
    setPermissionStatus(environment.device, 'photoLibrary', 'denied');

    await pressButton('Save to Photos');
    await pressButton('Open settings');

    expect(await listRows()).toMatchObject([{ savedToLibrary: false }]);
    expect(environment.device.getState().openedSettings).toEqual([
      'photoLibrary',
    ]);
  });
});

describe('deletion', () => {
  test('Cancel keeps the photo', async () => {
    const { listRows } = await openDetail();

    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(await listRows()).toHaveLength(1);
  });

  test('confirming returns to a map without the pin', async () => {
    await openWalkMap([{}]);
    await pressButton('Photo near Tokyo');

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(screen).toHavePathname(paths.walkMap);
    expect(screen.queryByLabelText('Photo near Tokyo')).toBeNull();
  });
});

describe('a pin with several photos', () => {
  test('opens the chosen one', async () => {
    const { photos } = await openWalkMap([
      { comment: 'First' },
      { comment: 'Second' },
    ]);

    await pressButton('2 photos near Tokyo');
    await pressButton(/Second$/);

    expect(screen).toHavePathname(paths.getPhoto(photos[1]!.id));
  });

  test('mounts 12 of 100 thumbnails at first', async () => {
    await openWalkMap(Array(100).fill({}));

    await pressButton('100 photos near Tokyo');

    expect(screen.getAllByLabelText(/^Photo at/)).toHaveLength(12);
  });
});
