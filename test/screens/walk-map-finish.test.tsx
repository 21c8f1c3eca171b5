import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { paths } from '@/core/navigation/paths';

import { flushUpdates } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import {
  applyChange,
  countOverlays,
  getHeading,
  openWalk,
  passYurakucho,
  pressBackOnOverlay,
  SETTLE_MS,
} from '../support/walk-screen-actions';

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
