import { act, screen } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';

import {
  INITIAL_DEVICE_STATE,
  setPermissionStatus,
} from '../../dev/fakes/fake-device';
import { flushUpdates, renderApp } from '../support/render-app';
import { pressByRole } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

async function renderSettings(statuses = {}) {
  const permissionStatuses = {
    ...INITIAL_DEVICE_STATE.permissionStatuses,
    ...statuses,
  };
  const environment = await createTestEnvironment({
    deviceState: { permissionStatuses },
  });
  await renderApp(environment, { initialUrl: '/settings' });
  return environment;
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

const getRow = (name) => screen.getByRole('button', { name });

beforeEach(() => setFontScale(1));

test('the switch stores the notification preference', async () => {
  const { services } = await renderSettings();

  await pressByRole('switch', /^Walk alerts/);

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(await services.keyValueStorage.getItem('notificationsEnabled')).toBe(
    'false'
  );
});

test('turning the switch off cancels a scheduled pause reminder', async () => {
  const { dependencies, device } = await renderSettings();
  const { recorder } = dependencies.walk;
  await act(async () => {
    await recorder.beginWalk({
      lineId: 'yamanote',
      startStationId: 'tokyo',
      direction: 'cw',
    });
    await recorder.pauseWalk();
  });
  expect(device.getState().reminder).not.toBeNull();

  await pressByRole('switch', /^Walk alerts/);

  expect(device.getState().reminder).toBeNull();
});

test('turning the switch on asks for an undetermined permission', async () => {
  await renderSettings({ notifications: 'undetermined' });

  await pressByRole('switch', /^Walk alerts/);
  await pressByRole('switch', /^Walk alerts/);

  expect(getRow(/^Notifications/)).toHaveTextContent(/On$/);
});

test('a note says when the system blocks the enabled notifications', async () => {
  await renderSettings({ notifications: 'denied' });

  expect(screen.getByText(/is blocking these alerts/)).toBeOnTheScreen();
});

test('a press on an undetermined permission asks for it', async () => {
  const { device } = await renderSettings({ camera: 'undetermined' });

  await pressByRole('button', /^Camera/);

  expect(getRow(/^Camera/)).toHaveTextContent(/On$/);
  expect(device.getState().openedSettings).toEqual([]);
});

test.each(['denied', 'approximate', 'servicesDisabled'])(
  'a press on location that is %s opens the system settings',
  async (location) => {
    const { device } = await renderSettings({ location });

    await pressByRole('button', /^Location/);

    expect(device.getState().openedSettings).toEqual(['location']);
  }
);

test('a status changed in the system settings shows on return', async () => {
  const { device } = await renderSettings({ camera: 'denied' });
  act(() => device.setState({ isForeground: false }));

  setPermissionStatus(device, 'camera', 'granted');
  act(() => device.setState({ isForeground: true }));
  await flushUpdates();

  expect(getRow(/^Camera/)).toHaveTextContent(/On$/);
});

test('a missing step sensor is explained, and is not a button', async () => {
  await renderSettings({ motion: 'unavailable' });

  expect(screen.getByText(/has no step counter/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Motion/ })).toBeNull();
});

test('large text moves a status into the detail line', async () => {
  setFontScale(2);

  await renderSettings({ camera: 'denied' });

  expect(
    screen.getByText('Off · Takes photos along the way')
  ).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('song access is explained before the system settings open', async () => {
    const { device } = await renderSettings({ music: 'denied' });

    await pressByRole('button', /^Current song/);
    expect(screen.getByText(/read all your notifications/)).toBeOnTheScreen();
    expect(device.getState().openedSettings).toEqual([]);

    await pressByRole('button', 'Open settings');
    expect(device.getState().openedSettings).toEqual(['music']);
  });
} else {
  test('song access is described as Apple Music only', async () => {
    await renderSettings();

    expect(getRow(/^Current song/)).toHaveTextContent(/Apple Music only/);
  });
}

test('the About row opens About', async () => {
  await renderSettings();

  await pressByRole('button', /^About/);

  expect(screen).toHavePathname('/about');
});
