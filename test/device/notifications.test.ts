import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/features/walk/data/device/notifier';
import { reminderScheduler } from '@/features/walk/data/device/reminder-scheduler';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { title: 'Still paused', body: 'Resume to keep recording' };
let notifier;

beforeEach(() => {
  jest.resetAllMocks();
  getLocales.mockReturnValue([{ languageCode: 'ja' }]);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifier = createNotifier();
});

function getLastRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function getForegroundBehavior(request) {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  return handler.handleNotification({ request });
}

describe('an arrival', () => {
  const notifyArrival = () => notifier.notify('Ueno', '2 of 30', 'arrival-1');

  test('is delivered at once under its identifier', async () => {
    await notifyArrival();

    expect(getLastRequest()).toEqual({
      identifier: 'arrival-1',
      content: { title: 'Ueno', body: '2 of 30', sound: true },
      trigger: { channelId: 'walk' },
    });
  });

  test('is not sent when permission is denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await notifyArrival();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('shows no banner in the foreground', async () => {
    await notifyArrival();

    expect(await getForegroundBehavior(getLastRequest())).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  test('creates a localised channel on Android only', async () => {
    await notifyArrival();

    const channel = expect.objectContaining({
      name: 'スタンプとリマインダー',
      importance: Notifications.AndroidImportance.HIGH,
    });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.OS === 'android' ? [['walk', channel]] : []
    );
  });
});

describe('taps', () => {
  test('include the tap that launched the app, once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({});
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null)
    );
    const listener = jest.fn();

    notifier.subscribeToTaps(listener);
    notifier.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('are reported while the app runs', () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);

    const [emitTap] =
      Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitTap({});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the reminder', () => {
  test.each([
    [45 * 60_000, 2700],
    [0, 1],
  ])('with delayMs %i fires after %i s', async (delayMs, seconds) => {
    await reminderScheduler.scheduleReminder(REMINDER, delayMs);

    expect(getLastRequest().trigger).toEqual({
      type: 'timeInterval',
      seconds,
      channelId: 'walk',
    });
  });

  test('shows a banner in the foreground', async () => {
    await reminderScheduler.scheduleReminder(REMINDER, 1000);

    expect(await getForegroundBehavior(getLastRequest())).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('is cancelled whether pending or delivered', async () => {
    await reminderScheduler.scheduleReminder(REMINDER, 1000);
    const { identifier } = getLastRequest();

    await reminderScheduler.cancelReminder();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      identifier
    );
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
      identifier
    );
  });
});
