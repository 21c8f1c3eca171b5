import { getElapsedMs } from '@/features/walk/domain/walk-clock';

import { addFixNoise } from '../../../dev/tracks/generate-fixes';
import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { expectWithin } from '../../support/walk-invariants';
import { getOpenPosition } from '../../support/walk-positions';

/** Records `count` fixes 15 s apart, and returns the walk. */
async function recordFixes(count, getPosition, fields) {
  const driver = await beginTestWalk();
  await driver.deliverBatch(
    Array.from({ length: count }, (_, index) =>
      driver.createFix(getPosition(index), index * 15, fields)
    )
  );
  return driver.readWalk();
}

describe('noise', () => {
  test('fixes alternating between two points 12 m apart add nothing', async () => {
    const walk = await recordFixes(
      40,
      (index) => getOpenPosition((index % 2) * 12),
      { accuracyM: 15 }
    );

    expect(walk).toMatchObject({ distanceM: 0, movingMs: 0 });
  });

  test('a zigzag of 8 m to each side of 1,000 m measures 1,000 m', async () => {
    const walk = await recordFixes(
      51,
      (index) => getOpenPosition(index * 20, index % 2 ? 8 : -8),
      { accuracyM: 20 }
    );

    expectWithin(walk.distanceM, 1000, 0.05);
  });

  test('an out-and-back spike adds nothing', async () => {
    const walk = await recordFixes(
      6,
      (index) => getOpenPosition(index === 2 ? 90 : 0),
      {}
    );

    expect(walk.distanceM).toBe(0);
  });

  test('drift below 0.3 m/s adds nothing', async () => {
    const walk = await recordFixes(
      40,
      (index) => getOpenPosition(index * 3),
      {}
    );

    expect(walk.distanceM).toBe(0);
  });

  test('fixes less accurate than 50 m add nothing', async () => {
    const walk = await recordFixes(40, (index) => getOpenPosition(index * 20), {
      accuracyM: 51,
    });

    expect(walk.distanceM).toBe(0);
  });

  test.each([11, 12, 13])(
    'an hour of standing adds at most 20 m (seed %i)',
    async (seed) => {
      const driver = await beginTestWalk();
      const fixes = Array.from({ length: 720 }, (_, index) =>
        driver.createFix(getOpenPosition(), index * 5)
      );

      await driver.deliverBatch(addFixNoise(fixes, seed));

      expect((await driver.readWalk()).distanceM).toBeLessThanOrEqual(20);
    }
  );
});

describe('moving time', () => {
  test.each([
    ['reported', 0.8],
    ['unknown', null],
    ['reported as 0', 0],
  ])(
    '0.8 m/s for 10 min is 10 min when speed is %s',
    async (_name, speedMps) => {
      const walk = await recordFixes(
        41,
        (index) => getOpenPosition(index * 12),
        {
          speedMps,
        }
      );

      expectWithin(walk.movingMs, 10 * MINUTE_MS, 0.05);
    }
  );

  test('a reported speed below 0.5 m/s is not moving', async () => {
    const walk = await recordFixes(41, (index) => getOpenPosition(index * 6), {
      speedMps: 0.4,
    });

    expect(walk.movingMs).toBe(0);
  });
});

describe('gaps', () => {
  async function crossGap(durationSeconds, distanceM) {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition());
    await driver.deliverFix(getOpenPosition(distanceM), durationSeconds);
    return driver;
  }

  test('240 s and 300 m add their distance and moving time', async () => {
    const walk = await (await crossGap(240, 300)).readWalk();

    expect(walk.distanceM).toBeCloseTo(300);
    expect(walk.movingMs).toBe(240_000);
  });

  test.each([
    [60, 'continuous'],
    [61, 'gap'],
  ])('the point after %i s is linked as %s', async (seconds, link) => {
    const points = await (await crossGap(seconds, 70)).readPoints();

    expect(points[1]?.link).toBe(link);
  });

  test('a train ride of 180 s and 1.3 km adds nothing', async () => {
    const walk = await (await crossGap(180, 1300)).readWalk();

    expect(walk).toMatchObject({ distanceM: 0, movingMs: 0 });
  });
});

describe('pauses', () => {
  async function walkOnBothSidesOfPause() {
    const driver = await beginTestWalk();
    await driver.walkAlong([getOpenPosition(), getOpenPosition(100)]);
    await driver.recorder.pauseWalk();
    driver.advanceClock(30 * MINUTE_MS);
    await driver.recorder.resumeWalk();
    await driver.walkAlong([getOpenPosition(2100), getOpenPosition(2200)]);
    await driver.recorder.finishWalk();
    return driver;
  }

  test('100 m on each side of a pause 2 km wide measure 200 m', async () => {
    const driver = await walkOnBothSidesOfPause();

    expect((await driver.readWalk()).distanceM).toBeCloseTo(200);
  });

  test('the track is two polylines', async () => {
    const points = await (await walkOnBothSidesOfPause()).readPoints();

    expect(points.filter(({ link }) => link !== 'continuous')).toMatchObject([
      { link: 'break' },
      { link: 'break' },
    ]);
  });

  test('moving time does not span the pause', async () => {
    const walk = await (await walkOnBothSidesOfPause()).readWalk();

    expectWithin(walk.movingMs, 160_000, 0.1);
  });

  test('a process kill during a pause leaves elapsed time right', async () => {
    const driver = await beginTestWalk();
    driver.advanceClock(10 * MINUTE_MS);
    await driver.recorder.pauseWalk();
    driver.advanceClock(30 * MINUTE_MS);

    driver.environment.restartApp();
    await driver.recorder.synchronizeRecording();
    await driver.recorder.resumeWalk();
    driver.advanceClock(5 * MINUTE_MS);

    const walk = await driver.readWalk();
    expect(getElapsedMs(walk, driver.getTimeMs())).toBe(15 * MINUTE_MS);
  });
});
