import { screen } from '@testing-library/react-native';

import { paths } from '@/core/navigation/paths';

import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';
import {
  applyChange,
  countOverlays,
  openWalk,
  passYurakucho,
  pressBackOnOverlay,
} from '../support/walk-screen-actions';

const initialUrl = paths.stampBook;

function listStampLabels() {
  return screen
    .getAllByLabelText(/ stamp, /)
    .map(({ props }) => props['aria-label']);
}

test('lists every station in the order of the walk, with its status', async () => {
  await openWalk({ initialUrl });

  const labels = listStampLabels();

  expect(labels).toHaveLength(30);
  expect(labels.slice(0, 3)).toEqual([
    'Tokyo stamp, 8:30',
    'Yurakucho stamp, Next',
    'Shimbashi stamp, Not collected yet',
  ]);
});

test('shows a stamp that arrives while it is open', async () => {
  const { driver } = await openWalk({ initialUrl });

  await applyChange(() => driver.visitStations('yurakucho'));

  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

test('marks a stamp that the walker added', async () => {
  await openWalk({
    initialUrl,
    prepareWalk: async (driver) => {
      await passYurakucho(driver);
      await driver.recorder.claimMissedStamp();
    },
  });

  expect(listStampLabels()[1]).toMatch(/Added by you$/);
});

test('a tap opens a collected stamp with its title', async () => {
  await openWalk({ initialUrl });

  await pressButton(/^Tokyo stamp/);

  expect(screen.getByText('Red Brick Welcome')).toBeOnTheScreen();
});

test('an opened stamp says when the walker arrived', async () => {
  await openWalk({ initialUrl });

  await pressButton(/^Tokyo stamp/);

  expect(screen.getByText('Arrived at 8:30')).toBeOnTheScreen();
});

test('an opened stamp updates when it is collected', async () => {
  const { driver } = await openWalk({ initialUrl });
  await pressButton(/^Yurakucho stamp/);

  await applyChange(() => driver.visitStations('yurakucho'));

  expect(screen.getByText(/^Arrived at /)).toBeOnTheScreen();
});

test('a tap on an uncollected stamp says how to get it', async () => {
  await openWalk({ initialUrl });

  await pressButton(/^Ueno stamp/);

  expect(screen.getByText('Walk to Ueno to see its stamp.')).toBeOnTheScreen();
});

test('Android back closes an opened stamp', async () => {
  await openWalk({ initialUrl });
  await pressButton(/^Tokyo stamp/);

  await pressBackOnOverlay();

  expect(countOverlays()).toBe(0);
});

test('says so when no walk is in progress', async () => {
  jest.useRealTimers();
  await renderApp(await createTestEnvironment(), { initialUrl });

  expect(screen.getByText('No walk in progress')).toBeOnTheScreen();
});
