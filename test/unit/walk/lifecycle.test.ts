import { findWalk, insertWalk } from '@/features/walk/data/walk-table';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';

import { setPermissionStatus } from '../../../dev/fakes/fake-device';
import { createTestEnvironment } from '../../support/test-environment';
import {
  beginTestWalk,
  HOUR_MS,
  MINUTE_MS,
  TOKYO_CLOCKWISE,
} from '../../support/walk-driver';

const isLocationStarted = ({ device }) => device.getState().isLocationStarted;

describe('begin', () => {
  test('starts location updates', async () => {
    expect(isLocationStarted(await beginTestWalk())).toBe(true);
  });

  test('succeeds without location permission, and shows no notice', async () => {
    const { device, dependencies } = await createTestEnvironment();
    setPermissionStatus(device, 'location', 'denied');

    const result = await dependencies.walk.recorder.beginWalk(TOKYO_CLOCKWISE);

    expect(result.isOk()).toBe(true);
    expect(dependencies.core.noticeStore.getState().notice).toBeNull();
  });

  test('twice with the same plan gives the same walk', async () => {
    const driver = await beginTestWalk();

    const result = await driver.recorder.beginWalk(TOKYO_CLOCKWISE);

    expect(result).toMatchObject({ value: { id: driver.walkId } });
  });

  test('is refused while another walk is in progress', async () => {
    const { recorder } = await beginTestWalk();
    await recorder.pauseWalk();

    const plan = { ...TOKYO_CLOCKWISE, startStationId: 'ueno' };

    expect(await recorder.beginWalk(plan)).toMatchObject({
      error: { code: 'walkInProgress' },
    });
  });

  test('cannot be bypassed: the schema refuses a second walk in progress', async () => {
    const driver = await beginTestWalk();
    const walk = { ...(await driver.readWalk()), id: 'second' };

    await expect(
      insertWalk(driver.environment.connection, walk)
    ).rejects.toThrow(/walks_in_progress/);
  });
});

describe('pause and end', () => {
  test.each(['pauseWalk', 'finishWalk', 'abandonWalk', 'deleteWalk'] as const)(
    '%s stops location updates',
    async (command) => {
      const driver = await beginTestWalk();

      await driver.recorder[command](driver.walkId);

      expect(isLocationStarted(driver)).toBe(false);
    }
  );

  test.each(['pauseWalk', 'finishWalk'] as const)(
    '%s freezes elapsed time, and a second call changes nothing',
    async (command) => {
      const driver = await beginTestWalk();
      driver.advanceClock(10 * MINUTE_MS);
      await driver.recorder[command]();

      driver.advanceClock(HOUR_MS);
      await driver.recorder[command]();

      const walk = await driver.readWalk();
      expect(getElapsedMs(walk, driver.getTimeMs())).toBe(10 * MINUTE_MS);
    }
  );

  test('Pause and Resume called together leave updates running', async () => {
    const driver = await beginTestWalk();

    await Promise.all([
      driver.recorder.pauseWalk(),
      driver.recorder.resumeWalk(),
    ]);

    expect(isLocationStarted(driver)).toBe(true);
  });

  test('finishing after days of pause counts them as paused', async () => {
    const driver = await beginTestWalk();
    driver.advanceClock(HOUR_MS);
    await driver.recorder.pauseWalk();
    driver.advanceClock(72 * HOUR_MS);

    await driver.recorder.finishWalk();

    expect((await driver.readWalk()).pausedMs).toBe(72 * HOUR_MS);
    expect(await driver.readIntervals()).toMatchObject([
      { endedAtMs: driver.startedAtMs + HOUR_MS },
    ]);
  });

  test('an abandoned walk keeps its stamps and allows a new walk', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('yurakucho');

    await driver.recorder.abandonWalk();
    const result = await driver.recorder.beginWalk(TOKYO_CLOCKWISE);

    expect(result._unsafeUnwrap().id).not.toBe(driver.walkId);
    expect(await driver.readWalk()).toMatchObject({
      state: 'abandoned',
      stampedStationIds: ['tokyo', 'yurakucho'],
      recording: null,
    });
  });
});

describe('deletion', () => {
  test('removes every row of the walk', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('yurakucho');

    await driver.recorder.deleteWalk(driver.walkId);

    expect(await driver.readWalk()).toBeNull();
    expect(await driver.readPoints()).toEqual([]);
    expect(await driver.readArrivals()).toEqual([]);
    expect(await driver.readIntervals()).toEqual([]);
  });

  test('of a past walk leaves the current one recording', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.finishWalk();
    await driver.recorder.beginWalk(TOKYO_CLOCKWISE);

    await driver.recorder.deleteWalk(driver.walkId);

    expect(isLocationStarted(driver)).toBe(true);
  });
});

describe('synchronizeRecording', () => {
  test('restarts updates for an active walk', async () => {
    const driver = await beginTestWalk();
    driver.device.setState({ isLocationStarted: false });
    driver.environment.restartApp();

    await driver.recorder.synchronizeRecording();

    expect(isLocationStarted(driver)).toBe(true);
  });

  test('does not start updates in the background', async () => {
    const driver = await beginTestWalk();
    driver.device.setState({ isLocationStarted: false, isForeground: false });

    await driver.recorder.synchronizeRecording();

    expect(isLocationStarted(driver)).toBe(false);
  });

  test('returns the failure when updates cannot start', async () => {
    const { device, recorder } = await beginTestWalk();
    setPermissionStatus(device, 'location', 'denied');

    expect(await recorder.synchronizeRecording()).toMatchObject({
      error: { code: 'locationStartFailed' },
    });
  });
});

test.each(['synchronizeRecording', 'recordLocationBatch'] as const)(
  '%s stops updates that outlived their walk',
  async (command) => {
    const environment = await createTestEnvironment({
      deviceState: { isLocationStarted: true },
    });

    await environment.dependencies.walk.recorder[command]([]);

    expect(isLocationStarted(environment)).toBe(false);
  }
);

describe('shown arrivals', () => {
  test('can be marked after the walk has ended, and never become unshown', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('yurakucho', 'shimbashi');
    await driver.recorder.finishWalk();

    await driver.recorder.markArrivalsShown(driver.walkId, 2);
    await driver.recorder.markArrivalsShown(driver.walkId, 1);

    expect((await driver.readWalk()).shownArrivalCount).toBe(2);
  });

  test('include every arrival of a walk inserted from its durable record', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.finishWalk();
    const walk = { ...(await driver.readWalk()), id: 'restored' };
    const { connection } = driver.environment;

    await insertWalk(connection, { ...walk, shownArrivalCount: undefined });

    expect(await findWalk(connection, 'restored')).toEqual({
      ...walk,
      shownArrivalCount: 1,
    });
  });
});

describe('subscribers', () => {
  test('receive each walk as it was committed', async () => {
    const driver = await beginTestWalk();
    const listener = jest.fn();
    driver.recorder.subscribe(listener);
    const { walkId } = driver;

    await driver.visitStations('yurakucho');
    const activeWalk = await driver.readWalk();
    await driver.recorder.finishWalk();
    const finishedWalk = await driver.readWalk();
    await driver.recorder.deleteWalk(walkId);

    expect(listener.mock.calls.flat()).toEqual(
      [activeWalk, finishedWalk, null].map((walk) => ({ walkId, walk }))
    );
  });

  test('receive nothing after unsubscribing', async () => {
    const { recorder } = await beginTestWalk();
    const listener = jest.fn();
    recorder.subscribe(listener)();

    await recorder.pauseWalk();

    expect(listener).not.toHaveBeenCalled();
  });
});
