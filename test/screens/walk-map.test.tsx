import { fireEvent, screen } from '@testing-library/react-native';

import { paths } from '@/core/navigation/paths';
import type { MapProps } from '@/features/map/presentation/map-contract';

import {
  INITIAL_DEVICE_STATE,
  setPermissionStatus,
} from '../../dev/fakes/fake-device';
import { createFakeRouteSource } from '../support/fake-route-source';
import { flushUpdates, renderApp } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';
import { beginTestWalk, MINUTE_MS } from '../support/walk-driver';
import { getOpenPosition, getStationPosition } from '../support/walk-positions';
import {
  applyChange,
  getHeading,
  openWalk,
  setForeground,
  SETTLE_MS,
} from '../support/walk-screen-actions';
import { spyOnStatements } from '../support/walk-sql-spy';

const WALKING_HINT = 'Don’t operate while walking';

function createMapSpy() {
  const Map = jest.fn((_props: MapProps) => null);
  return { views: { Map }, getProps: () => Map.mock.lastCall![0] };
}

beforeEach(() => jest.useRealTimers());

describe('metrics', () => {
  test('acceptance check 9: Motion denied', async () => {
    const { permissionStatuses } = INITIAL_DEVICE_STATE;
    const { driver } = await openWalk({
      deviceState: {
        permissionStatuses: { ...permissionStatuses, motion: 'denied' },
      },
    });

    await applyChange(() =>
      driver.walkAlong([getOpenPosition(), getOpenPosition(500)])
    );

    expect(screen.getByLabelText('Distance: 0.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Steps: —')).toBeOnTheScreen();
  });

  test('the finish forecast appears once a pace is known', async () => {
    const { driver } = await openWalk();
    expect(screen.queryByText(/^Finish around/)).toBeNull();

    await applyChange(() =>
      driver.walkAlong([getOpenPosition(), getOpenPosition(1100)])
    );

    expect(screen.getByText(/^Finish around \d+:\d\d$/)).toBeOnTheScreen();
  });
});

describe('route', () => {
  test('the remaining distance and ETA follow a fix', async () => {
    const { driver } = await openWalk();

    await applyChange(() =>
      driver.jumpTo(getStationPosition('yurakucho', 780))
    );

    expect(screen.getByText('780 m to go')).toBeOnTheScreen();
    expect(screen.getByText('10 min · ETA 8:40')).toBeOnTheScreen();
    expect(
      screen.getByTestId('map-route-solid', { hidden: true })
    ).toBeTruthy();
  });

  test('acceptance check 8: Offline route', async () => {
    const { driver } = await openWalk();

    await applyChange(() => driver.device.setState({ isOnline: false }));
    await applyChange(() => driver.visitStations('yurakucho'));
    await pressButton('Keep walking');

    expect(getHeading('Shimbashi')).toBeOnTheScreen();
    expect(screen.getByText(/^approx\. [\d.]+ k?m$/)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(
      screen.getByTestId('map-route-dashed', { hidden: true })
    ).toBeTruthy();
  });

  test.each(['slow', 'refusing'] as const)(
    'a %s route source leaves a dashed, approximate line',
    async (behavior) => {
      const routeSource = createFakeRouteSource(behavior);
      await openWalk({ serviceOverrides: { routeSource } });

      await flushUpdates(11_000);

      expect(screen.getByText(/^approx\./)).toBeOnTheScreen();
      expect(
        screen.getByTestId('map-route-dashed', { hidden: true })
      ).toBeTruthy();
    }
  );
});

describe('map', () => {
  test('the camera stops following after a pan', async () => {
    const { views, getProps } = createMapSpy();
    await openWalk({ views });

    await applyChange(() => getProps().onCameraGesture?.());

    expect(getProps().focusPoints).toBeNull();
  });

  test('the recentre button makes the camera follow again', async () => {
    const { views, getProps } = createMapSpy();
    const { driver } = await openWalk({ views });
    await applyChange(() => driver.deliverFix(getOpenPosition()));
    await applyChange(() => getProps().onCameraGesture?.());

    await pressButton('Recentre the map');

    expect(getProps().focusPoints?.[0]).toMatchObject(getOpenPosition());
  });

  test.each([
    { speedMps: 1.4, ageMs: 0, isShown: true },
    { speedMps: 0.9, ageMs: 0, isShown: false },
    { speedMps: 1.4, ageMs: MINUTE_MS, isShown: false },
  ])(
    'a touch at $speedMps m/s, $ageMs ms old, shows the walking hint: $isShown',
    async ({ speedMps, ageMs, isShown }) => {
      const { views, getProps } = createMapSpy();
      const { driver } = await openWalk({ views });
      await applyChange(() =>
        driver.deliverFix(getOpenPosition(), 5, { speedMps })
      );
      driver.advanceClock(ageMs);

      await applyChange(() => getProps().onPress?.());

      expect(screen.queryByText(WALKING_HINT) !== null).toBe(isShown);
    }
  );

  test('the stamp chip opens Result for the walk in progress', async () => {
    const { app, driver } = await openWalk();

    await pressButton('Stamps 1/30, Progress');

    expect(app.getPathname()).toBe(paths.getResult(driver.walkId));
  });

  test('a double tap on Stamps opens one stamp book', async () => {
    const { app } = await openWalk();
    const button = screen.getByRole('button', { name: 'Stamps' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    await goBack();

    expect(app.getPathname()).toBe(paths.walkMap);
  });
});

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

  test('a more urgent banner takes the place of a segment hint', async () => {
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

describe('opening', () => {
  test('without a walk, it leads to Start setup', async () => {
    const app = await renderApp(await createTestEnvironment(), {
      initialUrl: paths.walkMap,
    });

    await pressButton('Start walk');

    expect(app.getPathname()).toBe(paths.startSetup);
  });

  test('shows progress while the database opens', async () => {
    const environment = await createTestEnvironment({
      serviceOverrides: { openDatabaseConnection: () => new Promise(() => {}) },
    });

    await renderApp(environment, { initialUrl: paths.walkMap });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed read can be retried', async () => {
    const { environment } = await beginTestWalk();
    const spy = spyOnStatements(environment.connection);
    spy.shouldFail = (sql) => sql.includes('FROM arrivals');
    await renderApp(environment, { initialUrl: paths.walkMap });
    spy.shouldFail = () => false;

    await pressButton('Try again');

    expect(getHeading('Yurakucho')).toBeOnTheScreen();
  });

  test('a notification tap opens Walk map from Home', async () => {
    const { app, driver } = await openWalk({ initialUrl: '/' });

    await applyChange(() =>
      driver.device.setState({ notificationTapCount: 1 })
    );

    expect(app.getPathname()).toBe(paths.walkMap);
  });

  test('a notification tap returns to a Walk map that is already open', async () => {
    const { app, driver } = await openWalk();
    await pressButton('Stamps');
    await applyChange(() =>
      driver.device.setState({ notificationTapCount: 1 })
    );
    expect(app.getPathname()).toBe(paths.walkMap);

    await goBack();

    expect(app.getPathname()).toBe('/');
  });

  test('the notification tap that launched the app opens Walk map over Home', async () => {
    const notifier = {
      notify: async () => undefined,
      subscribeToTaps: (listener: () => void) => {
        listener();
        return () => undefined;
      },
    };
    const { app } = await openWalk({
      initialUrl: '/',
      serviceOverrides: { notifier },
    });
    await flushUpdates(SETTLE_MS);
    expect(app.getPathname()).toBe(paths.walkMap);

    await goBack();

    expect(app.getPathname()).toBe('/');
  });
});
