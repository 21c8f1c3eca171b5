import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Image } from 'expo-image';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { paths } from '@/core/navigation/paths';

import { listFileNames } from '../support/photo-fixtures';
import { flushUpdates, renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { beginTestWalk } from '../support/walk-driver';

/** Opens the screen for a walk with two stamps. */
async function openShareScreen(serviceOverrides?) {
  const driver = await beginTestWalk({ serviceOverrides });
  await driver.visitStations('yurakucho');
  await driver.recorder.markArrivalsShown(driver.walkId, 2);
  await driver.recorder.finishWalk();
  await renderApp(driver.environment, {
    initialUrl: paths.getShare(driver.walkId),
  });
  return driver;
}

async function loadStamps(count = 2) {
  const images = screen
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => props.onLoad);
  act(() => images.slice(0, count).forEach(({ props }) => props.onLoad()));
  await flushUpdates();
}

test('the image is not captured before every stamp has loaded', async () => {
  const { environment } = await openShareScreen();

  await loadStamps(1);

  expect(listFileNames(environment, 'cache/share/png')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});

test('the shared image is the previewed file', async () => {
  const { device } = await openShareScreen();
  await loadStamps();

  await pressButton('Share image');

  const { uri } = screen.UNSAFE_getByType(Image).props.source;
  expect(device.getState().sharedFiles).toEqual([
    { uri, mimeType: 'image/png' },
  ]);
});

test('the image is captured at 1080 x 1350', async () => {
  const { device } = await openShareScreen();
  await loadStamps();

  await pressButton('Share image');

  const [{ uri }] = device.getState().sharedFiles;
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('1080x1350');
});

test('a failed capture can be retried', async () => {
  const { environment } = await openShareScreen();
  jest
    .spyOn(environment.services.viewCapturer, 'captureView')
    .mockRejectedValueOnce(new Error('Capture failed'));
  await loadStamps();

  await pressButton('Try again');
  await loadStamps();

  expect(screen.getByLabelText('Preview of the image')).toBeOnTheScreen();
});

test('a stamp that never loads ends in an error', async () => {
  await openShareScreen();

  await flushUpdates(15_000);

  expect(screen.getByText(/^Couldn’t make the image/)).toBeOnTheScreen();
});

test('a double tap shares one GPX file', async () => {
  const { device } = await openShareScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Export GPX file' }));
  await pressButton('Export GPX file');

  expect(device.getState().sharedFiles).toEqual([
    { uri: expect.stringMatching(/\.gpx$/), mimeType: 'application/gpx+xml' },
  ]);
});

test('a failure of the share sheet is shown', async () => {
  await openShareScreen({
    shareSheet: { shareFile: () => Promise.reject(new Error('No activity')) },
  });

  await pressButton('Export GPX file');

  expect(screen.getByText(/^Couldn’t share this/)).toBeOnTheScreen();
});
