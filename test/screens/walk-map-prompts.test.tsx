import { screen } from '@testing-library/react-native';

import { flushUpdates } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { MINUTE_MS, type WalkDriver } from '../support/walk-driver';
import { getOpenPosition } from '../support/walk-positions';
import {
  applyChange,
  countOverlays,
  getHeading,
  openWalk,
  passYurakucho,
  pressBackOnOverlay,
} from '../support/walk-screen-actions';

async function returnWithoutUeno(driver: WalkDriver) {
  await driver.visitAllStations('ueno');
  await driver.visitStations('tokyo');
}

async function loseSignal(driver: WalkDriver) {
  await driver.deliverFix(getOpenPosition());
  driver.advanceClock(40 * MINUTE_MS);
}

describe('offers', () => {
  test('acceptance check 6: Wrong station', async () => {
    const { driver } = await openWalk();

    await applyChange(() => driver.visitStations('shimbashi'));

    expect(await driver.readStampedIds()).toEqual(['tokyo']);
    expect(screen.getByText('Yurakucho has no stamp yet.')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Skip to Shimbashi' })
    ).toBeOnTheScreen();
  });

  test('"Skip to" stamps the station that was reached', async () => {
    const { driver } = await openWalk({
      prepareWalk: (walker) => walker.visitStations('shimbashi'),
    });

    await pressButton('Skip to Shimbashi');

    expect(await driver.readStampedIds()).toEqual(['tokyo', 'shimbashi']);
  });

  test('"I was here" presents a stamp marked as added by the walker', async () => {
    await openWalk({ prepareWalk: passYurakucho });

    await pressButton('I was here');

    expect(getHeading('Yurakucho')).toBeOnTheScreen();
    expect(screen.getByText('Added by you')).toBeOnTheScreen();
  });

  test('the second action of a skip offer recovers both stamps', async () => {
    const { driver } = await openWalk({ prepareWalk: passYurakucho });
    await applyChange(() => driver.visitStations('shimbashi'));

    await pressButton('I was at Yurakucho');

    expect(screen.getByText('2 new stamps')).toBeOnTheScreen();
  });

  test('"Switch direction" reverses the direction', async () => {
    await openWalk({ prepareWalk: (driver) => driver.visitStations('kanda') });

    await pressButton('Switch direction');

    expect(getHeading('Akihabara')).toBeOnTheScreen();
  });

  test('"Finish with 29 of 30" closes the loop', async () => {
    await openWalk({ prepareWalk: returnWithoutUeno });

    await pressButton('Finish with 29 of 30');

    expect(getHeading('Loop complete')).toBeOnTheScreen();
  });

  test('"Go back for" makes the missing station the next one', async () => {
    await openWalk({ prepareWalk: returnWithoutUeno });

    await pressButton('Go back for Ueno');

    expect(getHeading('Ueno')).toBeOnTheScreen();
  });

  test('Dismiss removes the offer', async () => {
    await openWalk({ prepareWalk: passYurakucho });

    await pressButton('Dismiss');

    expect(screen.queryByText('No stamp yet for Yurakucho')).toBeNull();
  });
});

describe('walking or resting', () => {
  test.each([
    ['I was walking', 0],
    ['I was resting', 40 * MINUTE_MS],
  ])('"%s" adds %d ms of pause', async (answer, expectedPausedMs) => {
    const { driver } = await openWalk({ prepareWalk: loseSignal });

    await pressButton(answer);

    const walk = await driver.readWalk();
    expect(walk.recording.gapQuestion).toBeNull();
    expect(walk.pausedMs).toBe(expectedPausedMs);
  });

  test('is asked when the app opens on Home', async () => {
    await openWalk({ initialUrl: '/', prepareWalk: loseSignal });
    await flushUpdates();

    expect(getHeading('Were you walking or resting?')).toBeOnTheScreen();
  });

  test('does not keep the walker from Home', async () => {
    const { app } = await openWalk({
      initialUrl: '/',
      prepareWalk: loseSignal,
    });
    await flushUpdates();
    await pressBackOnOverlay();

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  test('Android back closes the dialog and keeps the question as a banner', async () => {
    await openWalk({ prepareWalk: loseSignal });

    await pressBackOnOverlay();

    expect(countOverlays()).toBe(0);
    expect(screen.getByText(/from 8:30 to 9:10/)).toBeOnTheScreen();
  });
});
