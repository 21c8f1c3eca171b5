import { setPermissionStatus } from '../../../dev/fakes/fake-device';
import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { expectWithin } from '../../support/walk-invariants';
import { getOpenPosition } from '../../support/walk-positions';

/** Begins a walk whose pedometer returns whatever `readSensor` was last given. */
async function beginWalkWithPedometer() {
  const getReading = jest.fn().mockResolvedValue(null);
  const pedometer = {
    startCounting: jest.fn().mockResolvedValue(undefined),
    stopCounting: jest.fn().mockResolvedValue(undefined),
    getReading,
  };
  const driver = await beginTestWalk({ serviceOverrides: { pedometer } });
  async function readSensor(reading, command = 'synchronizeRecording') {
    getReading.mockResolvedValue(reading);
    driver.advanceClock(MINUTE_MS);
    await driver.recorder[command]();
    return driver.readWalk();
  }
  return { driver, pedometer, readSensor };
}

const createRange = (steps, distanceM) => ({ kind: 'range', steps, distanceM });
const createCounter = (count, bootCount = 1) => ({
  kind: 'counter',
  count,
  bootCount,
});

test('without readings, steps are unknown and distance comes from the track', async () => {
  const { driver } = await beginWalkWithPedometer();

  await driver.walkAlong([getOpenPosition(), getOpenPosition(500)]);

  const walk = await driver.readWalk();
  expect(walk).toMatchObject({ steps: null, distanceSource: 'track' });
  expectWithin(walk.distanceM, 500, 0.05);
});

test('counting runs from Begin to Pause', async () => {
  const { driver, pedometer } = await beginWalkWithPedometer();
  expect(pedometer.startCounting).toHaveBeenCalledTimes(1);

  await driver.recorder.pauseWalk();

  expect(pedometer.stopCounting).toHaveBeenCalledTimes(1);
});

describe('range readings', () => {
  test('cover the open interval, also after a restart', async () => {
    const { driver, pedometer } = await beginWalkWithPedometer();
    driver.environment.restartApp();

    await driver.deliverFix(getOpenPosition());

    expect(pedometer.getReading).toHaveBeenLastCalledWith({
      startMs: driver.startedAtMs,
      endMs: driver.getTimeMs(),
    });
  });

  test('replace the track as the source of distance', async () => {
    const { driver, readSensor } = await beginWalkWithPedometer();
    await readSensor(createRange(100, 70));

    await driver.walkAlong([getOpenPosition(), getOpenPosition(500)]);

    expect(await driver.readWalk()).toMatchObject({
      steps: 100,
      distanceM: 70,
      distanceSource: 'pedometer',
    });
  });

  test('without a distance leave the track as its source', async () => {
    const { readSensor } = await beginWalkWithPedometer();

    expect(await readSensor(createRange(100, null))).toMatchObject({
      steps: 100,
      distanceSource: 'track',
    });
  });

  test('never lower a total', async () => {
    const { readSensor } = await beginWalkWithPedometer();
    await readSensor(createRange(100, 70));

    expect(await readSensor(createRange(40, 30))).toMatchObject({
      steps: 100,
      distanceM: 70,
    });
  });

  test('are frozen per interval and summed', async () => {
    const { driver, readSensor } = await beginWalkWithPedometer();
    await readSensor(createRange(100, 70), 'pauseWalk');
    await readSensor(createRange(900, 600));
    await readSensor(createRange(0, 0), 'resumeWalk');

    const walk = await readSensor(createRange(50, 35), 'finishWalk');

    expect(walk).toMatchObject({ steps: 150, distanceM: 105 });
    expect(await driver.readIntervals()).toMatchObject([
      { steps: 100, distanceM: 70 },
      { steps: 50, distanceM: 35 },
    ]);
  });

  test('give way to the track when they stop in mid-walk', async () => {
    const { driver, readSensor } = await beginWalkWithPedometer();
    await readSensor(createRange(100, 70));
    await readSensor(null);

    await driver.walkAlong([getOpenPosition(), getOpenPosition(500)]);

    expectWithin((await driver.readWalk()).distanceM, 570, 0.05);
  });

  test.each([
    ['walking', 2000],
    ['resting', 70],
  ] as const)('over a gap answered "%s" total %i m', async (answer, totalM) => {
    const { driver, readSensor } = await beginWalkWithPedometer();
    await readSensor(createRange(100, 70));
    driver.advanceClock(40 * MINUTE_MS);
    await readSensor(createRange(3000, 2000));

    await driver.recorder.answerGapQuestion(answer);

    expect((await driver.readWalk()).distanceM).toBe(totalM);
  });
});

describe('counter readings', () => {
  test.each([
    ['add their differences', [[5000], [5040], [5100]], 100],
    ['restart from a lower count', [[5000], [5040], [10], [30]], 60],
    ['restart after a reboot', [[50], [90], [700, 2], [720, 2]], 60],
  ])('%s', async (_name, readings, steps) => {
    const { driver, readSensor } = await beginWalkWithPedometer();

    for (const [count, bootCount] of readings) {
      await readSensor(createCounter(count, bootCount));
    }

    expect((await driver.readWalk()).steps).toBe(steps);
  });

  test('leave out the steps taken during a pause', async () => {
    const { readSensor } = await beginWalkWithPedometer();
    await readSensor(createCounter(0));
    await readSensor(createCounter(100), 'pauseWalk');
    await readSensor(createCounter(900), 'resumeWalk');

    expect((await readSensor(createCounter(950))).steps).toBe(150);
  });

  test('are accumulated by a background batch after a restart', async () => {
    const driver = await beginTestWalk({ deviceState: { stepCount: 700 } });
    driver.device.setState({ stepCount: 760 });
    driver.environment.restartApp();

    await driver.deliverFix(getOpenPosition());

    expect((await driver.readWalk()).steps).toBe(60);
  });

  test('keep their total when the permission is revoked', async () => {
    const driver = await beginTestWalk();
    driver.device.setState({ stepCount: 60 });
    await driver.deliverFix(getOpenPosition());
    setPermissionStatus(driver.device, 'motion', 'denied');

    await driver.recorder.finishWalk();

    expect((await driver.readWalk()).steps).toBe(60);
  });
});
