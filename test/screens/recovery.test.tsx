import { act, screen } from 'expo-router/testing-library';

import { listArrivals } from '@/features/walk/data/arrival-table';

import { generateFixes } from '../../dev/tracks/generate-fixes';
import { createLoopPath } from '../../dev/tracks/loop-path';
import { deliverFixes } from '../../dev/tracks/record-walk';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createTestEnvironment } from '../support/test-environment';

const PLAN = { lineId: 'yamanote', startStationId: 'tokyo', direction: 'cw' };

async function renderFailingWalkMap() {
  // React logs an error that a boundary has caught.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const environment = await createTestEnvironment();
  const walk = (
    await environment.dependencies.walk.recorder.beginWalk(PLAN)
  )._unsafeUnwrap();
  const Map = jest.fn(() => {
    throw new Error('Map failed to render');
  });
  await renderApp(environment, { initialUrl: '/walk', views: { Map } });
  return { ...environment, walk, Map };
}

test('a render error shows the recovery screen', async () => {
  await renderFailingWalkMap();

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
});

test('recording continues behind the recovery screen', async () => {
  const { dependencies, device, connection, walk } =
    await renderFailingWalkMap();
  const fixes = generateFixes(createLoopPath(PLAN, 1), {
    startTimeMs: walk.startedAtMs,
  });

  await act(() =>
    deliverFixes({ recorder: dependencies.walk.recorder, device }, fixes)
  );

  expect(device.getState().isLocationStarted).toBe(true);
  expect(await listArrivals(connection, walk.id)).toHaveLength(2);
});

test('Try again leaves the recovery screen', async () => {
  const { Map } = await renderFailingWalkMap();
  Map.mockImplementation(() => null);

  await pressButton('Try again');

  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

test('a screen that keeps failing does not block Home', async () => {
  await renderFailingWalkMap();

  await pressButton('Try again');

  expect(screen.getByText('Past walks')).toBeOnTheScreen();
});

test('an unknown link offers a way to Home', async () => {
  await renderApp(await createTestEnvironment(), { initialUrl: '/unknown' });

  await pressButton('Go to Home');

  expect(screen.getByText('No walks yet')).toBeOnTheScreen();
});
