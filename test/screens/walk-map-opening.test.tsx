import { screen } from '@testing-library/react-native';

import { paths } from '@/core/navigation/paths';

import { flushUpdates, renderApp } from '../support/render-app';
import { goBack, pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';
import { beginTestWalk } from '../support/walk-driver';
import {
  applyChange,
  getHeading,
  openWalk,
  SETTLE_MS,
} from '../support/walk-screen-actions';
import { spyOnStatements } from '../support/walk-sql-spy';

beforeEach(() => jest.useRealTimers());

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

  await applyChange(() => driver.device.setState({ notificationTapCount: 1 }));

  expect(app.getPathname()).toBe(paths.walkMap);
});

test('a notification tap returns to a Walk map that is already open', async () => {
  const { app, driver } = await openWalk();
  await pressButton('Stamps');
  await applyChange(() => driver.device.setState({ notificationTapCount: 1 }));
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
