import { screen } from '@testing-library/react-native';

import {
  INITIAL_DEVICE_STATE,
  setPermissionStatus,
} from '../../dev/fakes/fake-device';
import { flushUpdates } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { MINUTE_MS } from '../support/walk-driver';
import { getOpenPosition } from '../support/walk-positions';
import {
  applyChange,
  openWalk,
  setForeground,
} from '../support/walk-screen-actions';
import { spyOnStatements } from '../support/walk-sql-spy';

describe('pause', () => {
  test('shows the date and time of the pause', async () => {
    await openWalk();

    await pressButton('Pause');

    expect(screen.getByText('Paused since 10 Apr, 8:30')).toBeOnTheScreen();
  });

  test('Resume restarts location updates', async () => {
    const { driver } = await openWalk({
      prepareWalk: ({ recorder }) => recorder.pauseWalk(),
    });

    await pressButton('Resume');

    expect(driver.device.getState().isLocationStarted).toBe(true);
  });

  test('a double tap on Pause does not resume', async () => {
    const { driver } = await openWalk();

    await pressButton('Pause');
    await pressButton('Resume');

    expect((await driver.readWalk()).state).toBe('paused');
  });

  test('a failed write shows a notice and keeps the walk active', async () => {
    const { driver } = await openWalk();
    spyOnStatements(driver.environment.connection).shouldFail = (sql) =>
      sql.includes('UPDATE walks');

    await pressButton('Pause');

    expect(screen.getByText(/^Couldn’t save\./)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('recording health', () => {
  test('inaccurate fixes show how to get a better signal', async () => {
    const { driver } = await openWalk();

    await applyChange(() =>
      driver.deliverFix(getOpenPosition(), 5, { accuracyM: 80 })
    );

    expect(screen.getByText('GPS is too weak for a stamp')).toBeOnTheScreen();
  });

  test('a lost signal is reported without any further fix', async () => {
    const { driver } = await openWalk();
    await applyChange(() => driver.deliverFix(getOpenPosition()));

    driver.advanceClock(2 * MINUTE_MS);
    await flushUpdates(5000);

    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Location is off for Ekiwa'],
    ['approximate', 'Precise location is off'],
    ['servicesDisabled', 'Location services are off'],
  ] as const)(
    'location %s mid-walk shows one banner',
    async (status, title) => {
      const { driver } = await openWalk();
      await setForeground(driver, false);
      setPermissionStatus(driver.device, 'location', status);

      await setForeground(driver, true);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.queryByText(/can’t get your location/)).toBeNull();
    }
  );

  test('allowing location from the banner starts recording', async () => {
    const { permissionStatuses } = INITIAL_DEVICE_STATE;
    const { driver } = await openWalk({
      deviceState: {
        permissionStatuses: { ...permissionStatuses, location: 'undetermined' },
      },
    });

    await pressButton('Allow location');

    expect(driver.device.getState().isLocationStarted).toBe(true);
  });
});

describe('guidance', () => {
  const plan = {
    lineId: 'osaka-loop',
    startStationId: 'bentencho',
    direction: 'cw',
  } as const;

  test('a segment hint shows until it is dismissed', async () => {
    await openWalk({ plan });
    expect(screen.getByText(/Ajigawa Tunnel/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(/Ajigawa Tunnel/)).toBeNull();
  });

  test('a more urgent banner replaces a segment hint', async () => {
    await openWalk({ plan });

    await pressButton('Pause');

    expect(screen.queryByText(/Ajigawa Tunnel/)).toBeNull();
  });

  test('with every stamp, it says to return to the start', async () => {
    await openWalk({ prepareWalk: (driver) => driver.visitAllStations() });

    expect(screen.getByText('Return to the start')).toBeOnTheScreen();
    expect(screen.getByText(/^Return to Tokyo/)).toBeOnTheScreen();
  });
});
