import type { WalkSnapshot } from '@/features/walk/data/walk-snapshot';
import { startWalkSession } from '@/features/walk/presentation/start-walk-session';

import { setPermissionStatus } from '../../../dev/fakes/fake-device';
import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { getOpenPosition } from '../../support/walk-positions';
import { spyOnStatements } from '../../support/walk-sql-spy';

/** The database and the fakes use no timers, so one macrotask drains them. */
function waitUntilIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startSession() {
  const driver = await beginTestWalk();
  await driver.walkAlong([getOpenPosition(), getOpenPosition(500)]);
  const { core, walk } = driver.environment.dependencies;
  await core.permissionStore.getState().refreshStatuses();
  startWalkSession(core, walk);
  await waitUntilIdle();
  const { walkStore } = walk;
  const getSnapshot = () => walkStore.getState() as WalkSnapshot;
  return { core, driver, getSnapshot, walkStore };
}

test('a fix reads only the points after the cached ones', async () => {
  const { driver, getSnapshot } = await startSession();
  const { lastPointTimeMs } = getSnapshot();
  const spy = spyOnStatements(driver.environment.connection);

  await driver.deliverFix(getOpenPosition(520), 15);
  await waitUntilIdle();

  const reads = spy.statements.filter(({ sql }) =>
    /FROM (track_points|arrivals)/.test(sql)
  );
  expect(reads.map(({ params }) => params)).toEqual([
    [driver.walkId, lastPointTimeMs],
  ]);
  expect(getSnapshot().lastPointTimeMs).toBe(driver.getTimeMs());
});

test('an arrival reads the arrivals again', async () => {
  const { driver, getSnapshot } = await startSession();

  await driver.visitStations('yurakucho');
  await waitUntilIdle();

  expect(getSnapshot().arrivals).toEqual(await driver.readArrivals());
});

test('a new track revision rebuilds the track', async () => {
  const { driver, getSnapshot } = await startSession();
  const hasGap = () => getSnapshot().track.polylines.some(({ isGap }) => isGap);
  driver.advanceClock(40 * MINUTE_MS);
  await driver.recorder.synchronizeRecording();
  await driver.deliverFix(getOpenPosition(900));
  await waitUntilIdle();
  expect(hasGap()).toBe(true);

  await driver.recorder.answerGapQuestion('resting');
  await waitUntilIdle();

  expect(hasGap()).toBe(false);
});

test('the store stays as it is in the background, and then catches up', async () => {
  const { driver, getSnapshot } = await startSession();
  const previousSnapshot = getSnapshot();
  driver.device.setState({ isForeground: false });
  await driver.visitStations('yurakucho');
  await waitUntilIdle();
  expect(getSnapshot()).toBe(previousSnapshot);

  driver.device.setState({ isForeground: true });
  await waitUntilIdle();

  expect(getSnapshot().walk.nextStationId).toBe('shimbashi');
});

test('each foreground restarts location updates', async () => {
  const { driver } = await startSession();
  driver.device.setState({ isForeground: false, isLocationStarted: false });

  driver.device.setState({ isForeground: true });
  await waitUntilIdle();

  expect(driver.device.getState().isLocationStarted).toBe(true);
});

test('a revoked location permission reaches the notice', async () => {
  const { core, driver } = await startSession();

  setPermissionStatus(driver.device, 'location', 'denied');
  await core.permissionStore.getState().refreshStatuses();
  await waitUntilIdle();

  expect(core.noticeStore.getState().notice).toMatchObject({
    failure: { code: 'locationStartFailed' },
  });
});

test('a failed read keeps the loaded walk and raises the notice', async () => {
  const { core, driver, walkStore } = await startSession();
  spyOnStatements(driver.environment.connection).shouldFail = () => true;

  await walkStore.refreshWalk();

  expect(walkStore.getState().status).toBe('loaded');
  expect(core.noticeStore.getState().notice).toMatchObject({
    failure: { code: 'storageReadFailed' },
  });
});

test('recording restarts once a failed launch is retried', async () => {
  const { device, environment } = await beginTestWalk();
  const { core, walk } = environment.dependencies;
  device.setState({ isLocationStarted: false });
  const spy = spyOnStatements(environment.connection);
  spy.shouldFail = () => true;
  startWalkSession(core, walk);
  await waitUntilIdle();
  spy.shouldFail = () => false;

  await walk.walkStore.refreshWalk();
  await waitUntilIdle();

  expect(device.getState().isLocationStarted).toBe(true);
});

test('an ended walk is held until its arrivals are shown', async () => {
  const { driver, getSnapshot, walkStore } = await startSession();
  await driver.recorder.finishWalk();
  await waitUntilIdle();

  walkStore.markArrivalsShown(getSnapshot().walk);

  expect(walkStore.getState()).toEqual({
    status: 'empty',
    endedWalkId: driver.walkId,
  });
});

test('a deleted walk leaves no result to open', async () => {
  const { driver, walkStore } = await startSession();

  await driver.recorder.deleteWalk(driver.walkId);
  await waitUntilIdle();

  expect(walkStore.getState()).toEqual({ status: 'empty', endedWalkId: null });
});
