import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { paths } from '@/core/navigation/paths';

import { openCamera, openReview } from '../support/camera-screen-actions';
import { SONG, TOKYO_POSITION } from '../support/photo-fixtures';
import { renderApp } from '../support/render-app';
import { pressButton, typeComment } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

/** 55 m south of `TOKYO_POSITION`. */
const LATER_POSITION = { lat: 35.6807, lon: 139.7671 };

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
