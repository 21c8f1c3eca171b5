import { straightRouteSource } from '@/features/walk/data/straight-route-source';
import type { WalkServices } from '@/features/walk/domain/walk-services';

import { type FakeDevice, isGranted, subscribeToField } from './fake-device';

export function createFakeWalkServices(device: FakeDevice): WalkServices {
  return {
    locationSource: {
      startUpdates: async () => {
        const status = device.getState().permissionStatuses.location;
        if (status !== 'granted' && status !== 'approximate') {
          throw new Error(`Cannot start updates: location status is ${status}`);
        }
        device.setState({ isLocationStarted: true });
      },
      stopUpdates: async () => device.setState({ isLocationStarted: false }),
      getCurrentFix: async () =>
        isGranted(device, 'location') ? device.getState().currentFix : null,
    },
    networkStatus: {
      subscribe: (listener) => {
        const reportStatus = (): void => listener(device.getState().isOnline);
        reportStatus();
        return subscribeToField(device, 'isOnline', reportStatus);
      },
    },
    notifier: {
      notify: async (title, body) => {
        if (!isGranted(device, 'notifications')) return;
        device.setState(({ notifications, timeMs }) => ({
          notifications: [...notifications, { title, body, timeMs }],
        }));
      },
      subscribeToTaps: (listener) =>
        subscribeToField(device, 'notificationTapCount', listener),
    },
    pedometer: {
      startCounting: async () => undefined,
      stopCounting: async () => undefined,
      getReading: async () =>
        isGranted(device, 'motion')
          ? {
              kind: 'counter',
              count: device.getState().stepCount,
              bootCount: 1,
            }
          : null,
    },
    reminderScheduler: {
      scheduleReminder: async (content, delayMs) =>
        device.setState(({ timeMs }) => ({
          reminder: { ...content, timeMs: timeMs + delayMs },
        })),
      cancelReminder: async () => device.setState({ reminder: null }),
    },
    routeSource: straightRouteSource,
  };
}
