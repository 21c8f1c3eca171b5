import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { expectConsistentWalk } from '../../support/walk-invariants';
import {
  getOpenPosition,
  getStationPosition,
} from '../../support/walk-positions';

const GAP_MS = 40 * MINUTE_MS;

async function openAppAfterGap(gapMs = GAP_MS, position = getOpenPosition()) {
  const driver = await beginTestWalk();
  await driver.deliverFix(position);
  driver.advanceClock(gapMs);
  driver.environment.restartApp();
  await driver.recorder.synchronizeRecording();
  return driver;
}

async function readQuestion(driver) {
  return (await driver.readWalk()).recording.gapQuestion;
}

test('is asked after 30 minutes without a fix', async () => {
  const driver = await openAppAfterGap(30 * MINUTE_MS);

  expect(await readQuestion(driver)).toMatchObject({
    startMs: driver.getTimeMs() - 30 * MINUTE_MS,
    endMs: driver.getTimeMs(),
  });
});

test('is not asked after 29 minutes', async () => {
  expect(await readQuestion(await openAppAfterGap(29 * MINUTE_MS))).toBeNull();
});

test('is not asked about a pause', async () => {
  const driver = await beginTestWalk();
  await driver.recorder.pauseWalk();
  driver.advanceClock(GAP_MS);

  await driver.recorder.synchronizeRecording();
  await driver.recorder.resumeWalk();
  await driver.recorder.synchronizeRecording();

  expect(await readQuestion(driver)).toBeNull();
});

test('is stored before updates restart', async () => {
  const driver = await beginTestWalk();
  let questionAtStart = null;
  driver.environment.services.locationSource.startUpdates = async () => {
    questionAtStart = await readQuestion(driver);
  };
  driver.advanceClock(GAP_MS);

  await driver.recorder.synchronizeRecording();

  expect(questionAtStart).not.toBeNull();
});

test('withholds the gap until it is answered, but not stamps', async () => {
  const driver = await openAppAfterGap(
    GAP_MS,
    getStationPosition('yurakucho', 2000)
  );

  await driver.visitStations('yurakucho');

  expect(await driver.readWalk()).toMatchObject({
    distanceM: 0,
    movingMs: 0,
    stampedStationIds: ['tokyo', 'yurakucho'],
  });
});

test('is withdrawn when late fixes show that recording went on', async () => {
  const driver = await openAppAfterGap();

  await driver.recorder.recordLocationBatch([
    driver.createFix(getOpenPosition(20), -39.5 * 60),
  ]);

  expect(await readQuestion(driver)).toBeNull();
});

test('is not asked again about an answered gap', async () => {
  const driver = await openAppAfterGap();
  await driver.recorder.answerGapQuestion('walking');

  await driver.recorder.synchronizeRecording();

  expect(await readQuestion(driver)).toBeNull();
});

describe.each(['before', 'after'])('answered %s the next fix', (order) => {
  async function answerAndContinue(answer) {
    const driver = await openAppAfterGap();
    if (order === 'before') await driver.recorder.answerGapQuestion(answer);
    await driver.deliverFix(getOpenPosition(2000), 0);
    await driver.recorder.answerGapQuestion(answer);
    await expectConsistentWalk(driver);
    return driver;
  }

  test('"walking" adds the distance and the moving time', async () => {
    const driver = await answerAndContinue('walking');

    expect(await driver.readWalk()).toMatchObject({
      distanceM: expect.closeTo(2000),
      movingMs: GAP_MS,
      pausedMs: 0,
    });
    expect((await driver.readPoints())[1]).toMatchObject({
      link: 'gap',
      trackDistanceM: expect.closeTo(2000),
    });
  });

  test('"resting" turns the gap into a pause', async () => {
    const driver = await answerAndContinue('resting');

    expect(await driver.readWalk()).toMatchObject({
      state: 'active',
      distanceM: 0,
      movingMs: 0,
      pausedMs: GAP_MS,
    });
    expect((await driver.readPoints())[1]?.link).toBe('break');
    expect(await driver.readIntervals()).toMatchObject([
      { endedAtMs: driver.getTimeMs() - GAP_MS },
      { startedAtMs: driver.getTimeMs(), endedAtMs: null },
    ]);
  });
});
