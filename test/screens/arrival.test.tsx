import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { paths } from '@/core/navigation/paths';

import { flushUpdates, renderApp } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import { beginTestWalk } from '../support/walk-driver';
import { getStationPosition } from '../support/walk-positions';
import {
  applyChange,
  countOverlays,
  getHeading,
  markArrivalsShown,
  openWalk,
  pressBackOnOverlay,
  setForeground,
  SETTLE_MS,
} from '../support/walk-screen-actions';
import { spyOnStatements } from '../support/walk-sql-spy';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

async function arriveAt(...stationIds: string[]) {
  const { app, driver } = await openWalk();
  await setForeground(driver, false);
  await applyChange(() => driver.visitStations(...stationIds));
  await setForeground(driver, true);
  return { app, driver };
}

/** The last stamp and the closing arrival come with no app process alive. */
async function launchAfterClosedLoop() {
  jest.useRealTimers();
  const driver = await beginTestWalk();
  await driver.visitAllStations('kanda');
  await markArrivalsShown(driver);
  await driver.visitStations('kanda', 'tokyo');
  driver.environment.restartApp();
  const app = await renderApp(driver.environment);
  await flushUpdates();
  return { app, driver };
}

test('acceptance check 5: Background arrival', async () => {
  const { driver } = await openWalk();
  await setForeground(driver, false);

  await applyChange(() => driver.jumpTo(getStationPosition('yurakucho', 50)));

  expect(driver.getNotifications()).toMatchObject([
    { title: 'Arrived at Yurakucho — stamp collected' },
  ]);
  expect((await driver.readArrivals())[1]?.stationId).toBe('yurakucho');
  expect(countOverlays()).toBe(0);
});

test('an arrival shows its stamp, time, count and next station', async () => {
  await arriveAt('yurakucho');

  expect(getHeading('Yurakucho')).toBeOnTheScreen();
  expect(screen.getByText('Arrived at 8:30')).toBeOnTheScreen();
  expect(screen.getByText('2 of 30 stamps')).toBeOnTheScreen();
  expect(screen.getByText(/^Next: Shimbashi, /)).toBeOnTheScreen();
});

test('the stamp presses with one haptic, however many fixes follow', async () => {
  const { driver } = await arriveAt('yurakucho');
  jest.mocked(impactAsync).mockClear();

  await flushUpdates(SETTLE_MS);
  await applyChange(() => driver.visitStations('yurakucho'));
  await flushUpdates(SETTLE_MS);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('stamps earned with the screen off share one overlay', async () => {
  await arriveAt('yurakucho', 'shimbashi', 'hamamatsucho');

  fireEvent.press(screen.getByRole('radio', { name: 'Shimbashi stamp' }));

  expect(screen.getByText('3 new stamps')).toBeOnTheScreen();
  expect(getHeading('Shimbashi')).toBeOnTheScreen();
});

test('closing the overlay stores that its stamps were shown', async () => {
  const { driver } = await arriveAt('yurakucho');

  await pressButton('Keep walking');

  expect((await driver.readWalk()).shownArrivalCount).toBe(2);
});

test('the overlay closes even when that cannot be stored', async () => {
  const { driver } = await arriveAt('yurakucho');
  spyOnStatements(driver.environment.connection).shouldFail = (sql) =>
    sql.includes('UPDATE walks');

  await pressButton('Keep walking');
  await flushUpdates(SETTLE_MS);

  expect(countOverlays()).toBe(0);
});

test('Android back closes the overlay', async () => {
  await arriveAt('yurakucho');

  await pressBackOnOverlay();

  expect(countOverlays()).toBe(0);
});

test('an arrival waits while another screen covers Walk map', async () => {
  const { driver } = await openWalk();
  await pressButton('Stamps');
  await applyChange(() => driver.visitStations('yurakucho'));
  expect(countOverlays()).toBe(0);

  await goBack();

  expect(getHeading('Yurakucho')).toBeOnTheScreen();
});

describe('a loop that closed before a process kill', () => {
  test('opens on its last stamp', async () => {
    const { app } = await launchAfterClosedLoop();

    expect(app.getPathname()).toBe(paths.walkMap);
    expect(getHeading('Kanda')).toBeOnTheScreen();
  });

  test('has its own moment after the stamps', async () => {
    await launchAfterClosedLoop();

    await pressButton('Continue');

    expect(getHeading('Loop complete')).toBeOnTheScreen();
    expect(screen.getByText('30 of 30 stamps')).toBeOnTheScreen();
  });

  test('leads to Result, with Home beneath it', async () => {
    const { app, driver } = await launchAfterClosedLoop();
    await pressButton('Continue');

    await pressButton('See your result');

    expect(app.getPathname()).toBe(paths.getResult(driver.walkId));
    await goBack();
    expect(app.getPathname()).toBe('/');
  });
});
