import { fireEvent, screen } from '@testing-library/react-native';

import { paths } from '@/core/navigation/paths';
import type { MapProps } from '@/features/map/presentation/map-contract';

import { INITIAL_DEVICE_STATE } from '../../dev/fakes/fake-device';
import { createFakeRouteSource } from '../support/fake-route-source';
import { flushUpdates } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import { MINUTE_MS } from '../support/walk-driver';
import { getOpenPosition, getStationPosition } from '../support/walk-positions';
import {
  applyChange,
  getHeading,
  openWalk,
} from '../support/walk-screen-actions';

const WALKING_HINT = 'Don’t operate while walking';

function createMapSpy() {
  const Map = jest.fn((_props: MapProps) => null);
  return { views: { Map }, getProps: () => Map.mock.lastCall![0] };
}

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

    await pressButton('1/30 Stamps, see your progress');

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
