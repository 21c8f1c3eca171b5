import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { paths } from '@/core/navigation/paths';

import { flushUpdates } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import { MINUTE_MS, type WalkDriver } from '../support/walk-driver';
import { getOpenPosition, getStationPosition } from '../support/walk-positions';
import {
  applyChange,
  countOverlays,
  getHeading,
  openWalk,
  pressBackOnOverlay,
  SETTLE_MS,
} from '../support/walk-screen-actions';

async function passYurakucho(driver: WalkDriver) {
  await driver.jumpTo(getStationPosition('yurakucho', 150));
  await driver.jumpTo(getStationPosition('yurakucho', 260));
}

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

  test('"Switch direction" turns the walk round', async () => {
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

describe('Finish', () => {
  test('asks first, and says how many stamps are missing', async () => {
    const { driver } = await openWalk();

    await pressButton('Finish');

    expect(screen.getByText(/^29 stamps are still missing/)).toBeOnTheScreen();
    expect((await driver.readWalk()).state).toBe('active');
  });

  test('replaces Walk map with Result', async () => {
    const { app, driver } = await openWalk();
    await pressButton('Finish');

    await pressButton('Finish walk');

    expect(app.getPathname()).toBe(paths.getResult(driver.walkId));
    await goBack();
    expect(app.getPathname()).toBe('/');
  });

  test('runs once for a double tap', async () => {
    const { driver } = await openWalk();
    const finishWalk = jest.spyOn(driver.recorder, 'finishWalk');
    await pressButton('Finish');
    const button = screen.getByRole('button', { name: 'Finish walk' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(finishWalk).toHaveBeenCalledTimes(1);
  });

  test('can pause instead', async () => {
    const { driver } = await openWalk();
    await pressButton('Finish');

    await pressButton('Pause instead');

    expect((await driver.readWalk()).state).toBe('paused');
  });

  test('abandons only after a second confirmation', async () => {
    const { driver } = await openWalk();
    await pressButton('Finish');
    await pressButton('Abandon walk');
    expect((await driver.readWalk()).state).toBe('active');

    await pressButton('Abandon walk');

    expect((await driver.readWalk()).state).toBe('abandoned');
  });

  test('shows a pending offer first', async () => {
    await openWalk({ prepareWalk: passYurakucho });

    await pressButton('Finish');

    expect(getHeading('No stamp yet for Yurakucho')).toBeOnTheScreen();
  });

  test('goes from the offer to the confirmation in the same modal', async () => {
    await openWalk({ prepareWalk: passYurakucho });
    await pressButton('Finish');
    const modal = screen.UNSAFE_getByType(Modal).instance;

    await pressButton('Finish anyway');

    expect(getHeading('Finish this walk?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  });

  test('a stamp accepted in the dialog waits until the dialog is dismissed', async () => {
    await openWalk({ prepareWalk: passYurakucho });
    await pressButton('Finish');

    await pressButton('I was here');
    expect(countOverlays()).toBe(0);
    await flushUpdates(SETTLE_MS);

    expect(screen.getByText('Added by you')).toBeOnTheScreen();
  });

  test('an arrival does not displace the dialog', async () => {
    const { driver } = await openWalk();
    await pressButton('Finish');

    await applyChange(() => driver.visitStations('yurakucho'));

    expect(countOverlays()).toBe(1);
    expect(getHeading('Finish this walk?')).toBeOnTheScreen();
  });

  test('Android back closes the dialog', async () => {
    await openWalk();
    await pressButton('Finish');

    await pressBackOnOverlay();

    expect(countOverlays()).toBe(0);
  });
});
