import {
  beginTestWalk,
  MINUTE_MS,
  type WalkDriver,
} from '../../support/walk-driver';
import { expectConsistentWalk } from '../../support/walk-invariants';
import { getStationPosition } from '../../support/walk-positions';
import { spyOnStatements } from '../../support/walk-sql-spy';

const isWrite = (sql) => /^(INSERT|UPDATE)/.test(sql);
const rejectCall = () => Promise.reject(new Error('Injected service failure'));

function getNotice({ environment }: WalkDriver) {
  return environment.dependencies.core.noticeStore.getState().notice;
}

describe('a failure at each SQL statement', () => {
  /** Covers an arrival, an offer, a gap answer, a pause and the end. */
  const SHORT_WALK: ((driver: WalkDriver) => PromiseLike<unknown>)[] = [
    (driver) => driver.jumpTo(getStationPosition('yurakucho', 400)),
    (driver) => driver.visitStations('yurakucho'),
    (driver) => driver.visitStations('hamamatsucho'),
    (driver) => driver.recorder.skipToStation(),
    (driver) => {
      driver.advanceClock(40 * MINUTE_MS);
      return driver.recorder.synchronizeRecording();
    },
    (driver) => driver.visitStations('tamachi'),
    (driver) => driver.recorder.answerGapQuestion('resting'),
    (driver) => driver.recorder.pauseWalk(),
    (driver) => driver.recorder.resumeWalk(),
    (driver) => driver.recorder.finishWalk(),
  ];

  /** Restarts after the failure and repeats that step. Counts the statements. */
  async function runShortWalk(failureIndex: number) {
    const driver = await beginTestWalk();
    const spy = spyOnStatements(driver.environment.connection);
    spy.shouldFail = (_sql, index) => index === failureIndex;
    for (const runStep of SHORT_WALK) {
      const hadFailed = spy.statements.length > failureIndex;
      await runStep(driver);
      if (hadFailed || spy.statements.length <= failureIndex) continue;
      driver.environment.restartApp();
      await expectConsistentWalk(driver);
      await runStep(driver);
    }
    return { driver, statementCount: spy.statements.length };
  }

  test('leaves a consistent walk that continues after a restart', async () => {
    const { statementCount } = await runShortWalk(Infinity);
    expect(statementCount).toBeGreaterThan(50);

    for (let index = 0; index < statementCount; index++) {
      const { driver } = await runShortWalk(index);

      await expectConsistentWalk(driver);
      expect(await driver.readWalk()).toMatchObject({
        state: 'finished',
        stampedStationIds: ['tokyo', 'yurakucho', 'hamamatsucho', 'tamachi'],
      });
    }
  });

  test.each(['walks', 'arrivals', 'active_intervals'])(
    'of Begin, at the insert into %s, leaves no partial walk',
    async (table) => {
      const driver = await beginTestWalk();
      const plan = await driver.readWalk();
      await driver.recorder.deleteWalk(driver.walkId);
      const { connection } = driver.environment;
      spyOnStatements(connection).shouldFail = (sql) =>
        sql.includes(`INTO ${table}`);

      const result = await driver.recorder.beginWalk(plan);

      expect(result).toMatchObject({ error: { code: 'storageWriteFailed' } });
      expect(await connection.getAllAsync('SELECT id FROM walks', [])).toEqual(
        []
      );
    }
  );
});

describe('a full disk', () => {
  async function visitStationsOnFullDisk() {
    const driver = await beginTestWalk();
    const spy = spyOnStatements(driver.environment.connection);
    spy.shouldFail = isWrite;
    await driver.visitStations('yurakucho', 'shimbashi');
    const freeStorage = () => (spy.shouldFail = () => false);
    return { driver, freeStorage };
  }

  test('shows a notice, sends one notification and announces no stamp', async () => {
    const { driver } = await visitStationsOnFullDisk();

    expect(getNotice(driver)).toMatchObject({
      failure: { code: 'storageWriteFailed' },
    });
    expect(driver.getNotifications()).toMatchObject([
      { title: 'Your walk isn’t being saved' },
    ]);
  });

  test('sends its notification before the batch resolves', async () => {
    const driver = await beginTestWalk();
    spyOnStatements(driver.environment.connection).shouldFail = isWrite;
    let isNotified = false;
    driver.environment.services.notifier.notify = async () => {
      await new Promise(setImmediate);
      isNotified = true;
    };

    await driver.visitStations('yurakucho');

    expect(isNotified).toBe(true);
  });

  test('loses no stamp once a later batch can be saved', async () => {
    const { driver, freeStorage } = await visitStationsOnFullDisk();
    freeStorage();

    await driver.visitStations('hamamatsucho');

    expect(await driver.readStampedIds()).toHaveLength(4);
  });

  test('loses no stamp when Finish comes before a later batch', async () => {
    const { driver, freeStorage } = await visitStationsOnFullDisk();
    freeStorage();

    await driver.recorder.finishWalk();

    expect(await driver.readStampedIds()).toHaveLength(3);
  });

  test('fails Pause and leaves updates running', async () => {
    const { driver } = await visitStationsOnFullDisk();

    const result = await driver.recorder.pauseWalk();

    expect(result.isErr()).toBe(true);
    expect(driver.device.getState().isLocationStarted).toBe(true);
  });

  test('does not keep updates from restarting at launch', async () => {
    const { driver } = await visitStationsOnFullDisk();
    driver.device.setState({ isLocationStarted: false });
    driver.environment.restartApp();

    await driver.recorder.synchronizeRecording();

    expect(driver.device.getState().isLocationStarted).toBe(true);
  });
});

describe('a failing service', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['notifier', 'notify'],
    ['pedometer', 'getReading'],
    ['pedometer', 'startCounting'],
    ['pedometer', 'stopCounting'],
    ['reminderScheduler', 'scheduleReminder'],
    ['reminderScheduler', 'cancelReminder'],
    ['locationSource', 'stopUpdates'],
    ['keyValueStorage', 'getItem'],
  ])('%s.%s undoes nothing', async (service, method) => {
    const driver = await beginTestWalk();
    driver.environment.services[service][method] = rejectCall;

    const results = [
      await driver.jumpTo(getStationPosition('yurakucho')),
      await driver.recorder.pauseWalk(),
      await driver.recorder.resumeWalk(),
    ];

    expect(results.map((result) => result.isOk())).toEqual([true, true, true]);
    expect(await driver.readStampedIds()).toContain('yurakucho');
    expect(driver.device.getState().isLocationStarted).toBe(true);
  });

  test('that never answers delays a stamp only until its timeout', async () => {
    const driver = await beginTestWalk();
    driver.environment.services.pedometer.getReading = () =>
      new Promise(() => {});
    jest.useFakeTimers();

    const visit = driver.visitStations('yurakucho');
    await jest.runAllTimersAsync();
    await visit;

    expect(await driver.readStampedIds()).toContain('yurakucho');
  });

  test('that refuses updates despite the permission shows a notice', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.pauseWalk();
    driver.environment.services.locationSource.startUpdates = rejectCall;

    await driver.recorder.resumeWalk();

    expect(getNotice(driver)).toMatchObject({
      failure: { code: 'locationStartFailed' },
    });
  });
});
