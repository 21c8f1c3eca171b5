import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { paths } from '@/core/navigation/paths';

import {
  type FakeDeviceState,
  INITIAL_DEVICE_STATE,
} from '../../dev/fakes/fake-device';
import { generateFixes } from '../../dev/tracks/generate-fixes';
import { createLoopPath } from '../../dev/tracks/loop-path';
import { deliverFixes } from '../../dev/tracks/record-walk';
import {
  beginTokyoWalk,
  listFileNames,
  listPhotos,
  SONG,
  TOKYO_PLAN,
  TOKYO_POSITION,
} from '../support/photo-fixtures';
import { flushUpdates, renderApp } from '../support/render-app';
import {
  goBack,
  openPath,
  pressButton,
  typeComment,
} from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

/** 55 m south of `TOKYO_POSITION`. */
const LATER_POSITION = { lat: 35.6807, lon: 139.7671 };

interface SetUpOptions extends Partial<FakeDeviceState> {
  permissions?: Partial<FakeDeviceState['permissionStatuses']>;
  hasFix?: boolean;
}

/** Opens the camera from Walk map during a walk from Tokyo. */
async function openCamera({
  permissions,
  hasFix = true,
  ...deviceState
}: SetUpOptions = {}) {
  const environment = await createTestEnvironment({
    deviceState: {
      ...deviceState,
      permissionStatuses: {
        ...INITIAL_DEVICE_STATE.permissionStatuses,
        ...permissions,
      },
    },
  });
  const { device } = environment;
  const { recorder } = environment.dependencies.walk;
  const walkId = await beginTokyoWalk(environment);
  await recorder.markArrivalsShown(walkId, 1);

  function moveTo(position: typeof TOKYO_POSITION) {
    const timeMs = device.getState().timeMs + 45_000;
    return deliverFixes({ recorder, device }, [
      { ...position, timeMs, accuracyM: 5, speedMps: 1.3 },
    ]);
  }

  if (hasFix) await moveTo(TOKYO_POSITION);
  await renderApp(environment);
  await openPath(paths.walkMap);
  await pressButton('Camera');
  return {
    environment,
    device,
    recorder,
    walkId,
    moveTo,
    listRows: () => listPhotos(environment, walkId),
  };
}

async function openReview(options?: SetUpOptions) {
  const context = await openCamera(options);
  await pressButton('Take photo');
  return context;
}

test('acceptance check 7: Photo with comment and song', async () => {
  const { listRows } = await openReview({ song: SONG });
  typeComment('Red brick in the sun');
  expect(
    screen.getByRole('switch', { name: /Morning Local · Aoi Terrace/ })
  ).toBeChecked();

  await pressButton('Save photo');
  expect(screen).toHavePathname(paths.walkMap);
  expect(await listRows()).toMatchObject([{ position: TOKYO_POSITION }]);
  await pressButton('Photo near Tokyo');

  expect(screen.getByText('Red brick in the sun')).toBeOnTheScreen();
  expect(screen.getByText('Morning Local')).toBeOnTheScreen();
  expect(screen.getByText('Aoi Terrace')).toBeOnTheScreen();
});

describe('viewfinder', () => {
  test('without a walk it says to start one', async () => {
    await renderApp(await createTestEnvironment(), {
      initialUrl: paths.camera,
    });

    expect(screen.getByText('No walk in progress')).toBeOnTheScreen();
  });

  test('an undetermined permission is requested after an explanation', async () => {
    await openCamera({ permissions: { camera: 'undetermined' } });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a denied permission leads to the settings', async () => {
    const { device } = await openCamera({ permissions: { camera: 'denied' } });

    await pressButton('Open settings');

    expect(device.getState().openedSettings).toEqual(['camera']);
  });

  test('a camera that failed to start can be restarted', async () => {
    await openCamera();
    fireEvent(screen.getByTestId('viewfinder'), 'error', new Error('In use'));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('the facing and flash settings survive a retake', async () => {
    await openCamera();
    await pressButton('Switch to front camera');
    await pressButton('Flash off');

    await pressButton('Take photo');
    await pressButton('Retake');

    expect(screen.getByTestId('viewfinder').props).toMatchObject({
      facing: 'front',
      flash: 'auto',
    });
  });
});

describe('position', () => {
  test('is the one at the shutter', async () => {
    const { listRows, moveTo } = await openCamera();
    await act(() => moveTo(LATER_POSITION));
    await pressButton('Take photo');
    await act(() => moveTo(TOKYO_POSITION));

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ position: LATER_POSITION }]);
  });

  test('is the last known one while paused', async () => {
    const { listRows, recorder } = await openCamera();
    await act(async () => await recorder.pauseWalk());

    await pressButton('Take photo');
    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ position: TOKYO_POSITION }]);
  });

  test('is the end of the track when the walk finished before the shutter', async () => {
    const { listRows, moveTo, recorder } = await openCamera();
    await act(() => moveTo(LATER_POSITION));
    await act(async () => await recorder.finishWalk());

    await pressButton('Take photo');
    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ position: LATER_POSITION }]);
  });

  test('is null without any fix', async () => {
    const { listRows } = await openReview({ hasFix: false });
    expect(screen.getByText('No location')).toBeOnTheScreen();

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ position: null }]);
  });
});

describe('song', () => {
  test('is not saved with the toggle off', async () => {
    const { listRows } = await openReview({ song: SONG });

    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ song: null }]);
  });

  test('is the one that played at the shutter', async () => {
    const { device, listRows } = await openReview({ song: SONG });
    device.setState({ song: { title: 'Next Track', artist: null } });

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ song: SONG }]);
  });

  test.each<[string, SetUpOptions]>([
    ['nothing plays', {}],
    ['access is denied', { song: SONG, permissions: { music: 'denied' } }],
  ])('has no row when %s', async (_condition, options) => {
    await openReview(options);

    expect(screen.getByRole('button', { name: 'Save photo' })).toBeEnabled();
    expect(screen.queryByText(/song/)).toBeNull();
  });

  test('appears after access is granted in the review', async () => {
    await openReview({ song: SONG, permissions: { music: 'undetermined' } });

    await pressButton(/Add the song/);

    expect(screen.getByRole('switch', { name: /Morning Local/ })).toBeChecked();
  });
});

describe('saving', () => {
  test('a comment over the limit stays whole and blocks Save', async () => {
    await openReview();
    const comment = '🚃'.repeat(142);

    typeComment(comment);

    expect(screen.getByDisplayValue(comment)).toBeOnTheScreen();
    expect(screen.getByText('Remove 2 characters to save.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save photo' })).toBeDisabled();
  });

  test('a double tap saves one photo', async () => {
    const { listRows } = await openReview();

    fireEvent.press(screen.getByRole('button', { name: 'Save photo' }));
    await pressButton('Save photo');

    expect(await listRows()).toHaveLength(1);
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });

  test('a retry after a full disk saves the same comment', async () => {
    const { environment, listRows } = await openReview();
    jest
      .spyOn(environment.services.fileSystem, 'copyFile')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    typeComment('Keep this');
    await pressButton('Save photo');
    expect(screen.getByText(/Free some storage/)).toBeOnTheScreen();

    await pressButton('Save photo');

    expect(await listRows()).toMatchObject([{ comment: 'Keep this' }]);
  });

  test('a loop that closes during the review keeps the photo and returns to Walk map', async () => {
    const { device, listRows, recorder } = await openReview();
    const fixes = generateFixes(createLoopPath(TOKYO_PLAN), {
      startTimeMs: device.getState().timeMs,
      intervalMs: 15_000,
    });
    await act(() => deliverFixes({ recorder, device }, fixes, fixes.length));
    await flushUpdates();
    expect(device.getState().isLocationStarted).toBe(false);

    await pressButton('Save photo');

    expect(await listRows()).toHaveLength(1);
    expect(screen).toHavePathname(paths.walkMap);
  });
});

describe('leaving', () => {
  test('an unused camera closes without a question', async () => {
    await openCamera();

    await pressButton('Close camera');

    expect(screen).toHavePathname(paths.walkMap);
  });

  test('a retake keeps the comment', async () => {
    await openReview();
    typeComment('Keep this');

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });

  test('going back asks first, and Keep editing keeps the comment', async () => {
    await openReview();
    typeComment('Keep this');

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Keep this')).toBeOnTheScreen();
  });

  test('closing during a retake asks about the comment', async () => {
    await openReview();
    typeComment('Keep this');
    await pressButton('Retake');

    await pressButton('Close camera');

    expect(screen.getByText('Discard your comment?')).toBeOnTheScreen();
  });

  test('Discard returns to Walk map and leaves no file', async () => {
    const { environment } = await openReview();

    await pressButton('Close camera');
    await pressButton('Discard');

    expect(screen).toHavePathname(paths.walkMap);
    expect(listFileNames(environment, 'cache/photo-drafts')).toEqual([]);
  });
});
