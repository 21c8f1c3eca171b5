import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { paths } from '@/core/navigation/paths';
import type { PermissionStatus } from '@/core/permissions/permissions';
import { selectCurrentWalk } from '@/features/walk/presentation/walk-store';

import {
  type FakeDeviceState,
  INITIAL_DEVICE_STATE,
} from '../../dev/fakes/fake-device';
import { flushUpdates, renderApp } from '../support/render-app';
import { openPath, pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';
import { getStationPosition } from '../support/walk-positions';
import {
  applyChange,
  countOverlays,
  getHeading,
  openWalk,
  pressBackOnOverlay,
} from '../support/walk-screen-actions';

function createFix(stationId: string, distanceM = 50) {
  const { timeMs } = INITIAL_DEVICE_STATE;
  const position = getStationPosition(stationId, distanceM);
  return { ...position, timeMs, accuracyM: 8, speedMps: 0 };
}

async function openSetup(
  statuses: Record<string, PermissionStatus> = {},
  deviceState: Partial<FakeDeviceState> = {}
) {
  jest.useRealTimers();
  const { permissionStatuses } = INITIAL_DEVICE_STATE;
  const environment = await createTestEnvironment({
    deviceState: {
      currentFix: createFix('ueno'),
      permissionStatuses: { ...permissionStatuses, ...statuses },
      ...deviceState,
    },
  });
  const app = await renderApp(environment);
  await openPath(paths.startSetup);
  const { walkStore } = environment.dependencies.walk;
  const getWalk = () => selectCurrentWalk(walkStore.getState());
  return { app, environment, device: environment.device, getWalk };
}

function getFirstRow() {
  return within(screen.getByLabelText('Start from')).getAllByRole('radio')[0];
}

function pickOption(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('station list', () => {
  test('acceptance check 3: Nearest-first list', async () => {
    await openSetup();

    expect(getFirstRow()).toHaveAccessibleName(/^Ueno, 0\.[01] km$/);
  });

  test('preselects the nearest station', async () => {
    await openSetup();

    expect(getFirstRow()).toBeChecked();
  });

  test.each([
    ['denied', 'Location is off for Ekiwa'],
    ['approximate', 'Precise location is off'],
    ['servicesDisabled', 'Location services are off'],
  ] as const)(
    'offers settings when location is %s',
    async (location, title) => {
      const { device } = await openSetup({ location });

      await pressButton('Open settings');

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(device.getState().openedSettings).toEqual(['location']);
    }
  );

  test('is in line order, without distances, when location is denied', async () => {
    await openSetup({ location: 'denied' });

    expect(getFirstRow()).toHaveAccessibleName('Tokyo');
  });

  test('is sorted once the walker allows location from the banner', async () => {
    await openSetup({ location: 'undetermined' });

    await pressButton('Allow location');

    expect(screen.getByRole('radio', { name: /^Ueno, 0/ })).toBeChecked();
  });

  test('locates again on request after no fix arrived', async () => {
    const { device } = await openSetup({}, { currentFix: null });
    await applyChange(() => device.setState({ currentFix: createFix('ueno') }));

    await pressButton('Try again');

    expect(screen.getByText('Nearest first')).toBeOnTheScreen();
  });
});

describe('options', () => {
  test('each direction names the next station', async () => {
    await openSetup();

    expect(screen.getByLabelText('Clockwise, To Okachimachi')).toBeChecked();
    expect(
      screen.getByLabelText('Counter-clockwise, To Uguisudani')
    ).not.toBeChecked();
  });

  test('the safety notice gives the loop length and break advice', async () => {
    await openSetup();

    expect(screen.getByText(/about 40 km.*rest and water/)).toBeOnTheScreen();
  });

  test.each([
    [290, false],
    [400, true],
  ])(
    'at %d m from the start, says how far it is: %s',
    async (distanceM, isShown) => {
      await openSetup({}, { currentFix: createFix('shinagawa', distanceM) });

      expect(screen.queryByText(/^You’re .* m from/) !== null).toBe(isShown);
    }
  );
});

describe('Begin', () => {
  test('acceptance check 4: Begin a walk', async () => {
    const { getWalk } = await openSetup();
    pickOption(/^Akihabara/);
    pickOption(/^Counter-clockwise/);

    await pressButton('Begin');

    expect(getWalk()?.stampedStationIds).toEqual(['akihabara']);
    expect(getHeading('Akihabara')).toBeOnTheScreen();
    await pressButton('Keep walking');
    expect(getHeading('Okachimachi')).toBeOnTheScreen();
  });

  test('replaces the route, so that going back from Walk map leads to Home', async () => {
    const { app } = await openSetup();
    await pressButton('Begin');
    expect(app.getPathname()).toBe(paths.walkMap);

    await applyChange(() => router.back());

    expect(app.getPathname()).toBe('/');
  });

  test('runs once for a double tap', async () => {
    const { environment } = await openSetup();
    const { recorder } = environment.dependencies.walk;
    const beginWalk = jest.spyOn(recorder, 'beginWalk');
    const button = screen.getByRole('button', { name: 'Begin' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(beginWalk).toHaveBeenCalledTimes(1);
  });

  test('explains only the undetermined permissions, before any prompt', async () => {
    const { device } = await openSetup({ motion: 'undetermined' });

    await pressButton('Begin');

    expect(screen.getByText(/Counts your steps/)).toBeOnTheScreen();
    expect(screen.queryByText('Notifications')).toBeNull();
    expect(device.getState().permissionStatuses.motion).toBe('undetermined');
  });

  test('begins the walk even when every prompt is refused', async () => {
    const { device, getWalk } = await openSetup(
      {
        location: 'undetermined',
        motion: 'undetermined',
        notifications: 'undetermined',
      },
      { promptAnswer: 'denied' }
    );
    await pressButton('Begin');

    await pressButton('Continue');

    expect(getWalk()?.state).toBe('active');
    expect(device.getState().permissionStatuses).toMatchObject({
      location: 'denied',
      motion: 'denied',
      notifications: 'denied',
    });
  });

  test('keeps the shown start when location is granted at Begin', async () => {
    const { getWalk } = await openSetup({ location: 'undetermined' });
    await pressButton('Begin');

    await pressButton('Continue');

    expect(getWalk()?.startStationId).toBe('tokyo');
  });

  test('Android back closes the explanation and begins nothing', async () => {
    const { getWalk } = await openSetup({ motion: 'undetermined' });
    await pressButton('Begin');

    await pressBackOnOverlay();

    expect(countOverlays()).toBe(0);
    expect(getWalk()).toBeNull();
  });
});

test('leads to the walk that is already in progress', async () => {
  const { app } = await openWalk({ initialUrl: paths.startSetup });

  expect(app.getPathname()).toBe(paths.walkMap);
});
