import {
  forecastFinishTimeMs,
  getEtaMinutes,
  getRemainingLoopDistanceM,
} from '@/features/walk/domain/forecast';
import {
  getRecordingHealth,
  isWalkerMoving,
} from '@/features/walk/domain/recording-health';
import { findSegmentHintId } from '@/features/walk/domain/segment-hints';
import { listSegments } from '@/features/walk/domain/segments';

import { beginTestWalk, HOUR_MS, MINUTE_MS } from '../../support/walk-driver';
import { expectWithin } from '../../support/walk-invariants';
import {
  getOpenPosition,
  getStationPosition,
} from '../../support/walk-positions';

describe('segments', () => {
  async function walkTwoSegments() {
    const driver = await beginTestWalk();
    const [tokyo, yurakucho, shimbashi] = [
      'tokyo',
      'yurakucho',
      'shimbashi',
    ].map((stationId) => getStationPosition(stationId));
    await driver.walkAlong([tokyo, yurakucho]);
    await driver.recorder.pauseWalk();
    driver.advanceClock(25 * MINUTE_MS);
    await driver.recorder.resumeWalk();
    await driver.walkAlong([yurakucho, shimbashi]);
    return {
      walk: await driver.readWalk(),
      arrivals: await driver.readArrivals(),
      intervals: await driver.readIntervals(),
    };
  }

  test('run from arrival to arrival, and state the pause inside', async () => {
    const { walk, arrivals, intervals } = await walkTwoSegments();
    const [start, first, second] = arrivals.map((row) => row.arrivedAtMs);

    expect(listSegments(walk, arrivals, intervals)).toMatchObject([
      { durationMs: first - start, pausedMs: 0 },
      { durationMs: second - first, pausedMs: 25 * MINUTE_MS },
    ]);
  });

  test("are scaled to the pedometer's total", async () => {
    const { walk, arrivals } = await walkTwoSegments();
    const doubledWalk = { ...walk, distanceM: walk.trackDistanceM * 2 };

    const [segment] = listSegments(doubledWalk, arrivals, []);

    expect(segment.distanceM).toBeCloseTo(arrivals[1].trackDistanceM * 2);
  });

  test('have no distance when the track has none', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('yurakucho');

    expect(
      listSegments(await driver.readWalk(), await driver.readArrivals(), [])
    ).toMatchObject([{ distanceM: 0 }]);
  });
});

describe('estimates', () => {
  test('the ETA is the distance at 1.3 m/s, in whole minutes', () => {
    expect([0, 38, 40, 820].map(getEtaMinutes)).toEqual([0, 0, 1, 11]);
  });

  test('the remaining loop falls from the whole length to the last leg', async () => {
    const driver = await beginTestWalk();
    const atStartM = getRemainingLoopDistanceM(await driver.readWalk());

    await driver.visitAllStations();

    expectWithin(atStartM, 40_000, 0.02);
    expectWithin(getRemainingLoopDistanceM(await driver.readWalk()), 1200, 0.3);
  });

  test('the finish is not forecast before the first kilometre', async () => {
    const driver = await beginTestWalk();
    const walk = { ...(await driver.readWalk()), distanceM: 999 };

    expect(forecastFinishTimeMs(walk, driver.getTimeMs() + HOUR_MS)).toBeNull();
  });

  test("the finish is forecast from today's pace", async () => {
    const driver = await beginTestWalk();
    const walk = { ...(await driver.readWalk()), distanceM: 4000 };
    const timeMs = driver.getTimeMs() + HOUR_MS;

    expectWithin(
      forecastFinishTimeMs(walk, timeMs)! - timeMs,
      10 * HOUR_MS,
      0.02
    );
  });
});

test.each([
  ['osaka-loop', 'nishikujo', 'ccw', 'ajiRiver'],
  ['osaka-loop', 'bentencho', 'cw', 'ajiRiver'],
  ['osaka-loop', 'tennoji', 'ccw', 'branchingRailways'],
  ['yamanote', 'shinagawa', 'cw', 'gotenyamaHill'],
  ['yamanote', 'otsuka', 'ccw', 'noTracksideRoad'],
  ['yamanote', 'otsuka', 'cw', null],
] as const)(
  'on %s from %s going %s, the segment hint is %s',
  async (lineId, startStationId, direction, hintId) => {
    const driver = await beginTestWalk(
      {},
      { lineId, startStationId, direction }
    );

    expect(findSegmentHintId(await driver.readWalk())).toBe(hintId);
  }
);

describe('recording health', () => {
  async function readHealth(driver, locationStatus = 'granted') {
    return getRecordingHealth(await driver.readWalk(), {
      deviceTimeMs: driver.getTimeMs(),
      locationStatus,
    });
  }

  test.each([
    [10, 60, 'good'],
    [10, 61, 'noSignal'],
    [65, 0, 'weakSignal'],
    [500, 0, 'weakSignal'],
  ])('accuracy %i m at age %i s is %s', async (accuracyM, seconds, health) => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition(), 5, { accuracyM });

    driver.advanceClock(seconds * 1000);

    expect(await readHealth(driver)).toBe(health);
  });

  test.each([
    ['denied', 'permissionMissing'],
    ['undetermined', 'permissionMissing'],
    ['approximate', 'approximateLocation'],
    ['servicesDisabled', 'servicesDisabled'],
  ])('location status %s is %s', async (locationStatus, health) => {
    expect(await readHealth(await beginTestWalk(), locationStatus)).toBe(
      health
    );
  });

  test('goes from paused through searching to no signal', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition());
    await driver.recorder.pauseWalk();
    expect(await readHealth(driver)).toBe('paused');

    driver.advanceClock(HOUR_MS);
    await driver.recorder.resumeWalk();
    expect(await readHealth(driver)).toBe('searching');

    driver.advanceClock(2 * MINUTE_MS);
    expect(await readHealth(driver)).toBe('noSignal');
  });
});

test.each([
  [1.3, 5, true],
  [1, 5, false],
  [1.3, 30, false],
])(
  'at %d m/s reported %i s ago, the walking hint is %s',
  async (speedMps, seconds, isMoving) => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition(), 5, { speedMps });
    const timeMs = driver.getTimeMs() + seconds * 1000;

    expect(isWalkerMoving(await driver.readWalk(), timeMs)).toBe(isMoving);
  }
);

test('the heading follows the direction of travel', async () => {
  const driver = await beginTestWalk();

  await driver.walkAlong([getOpenPosition(), getOpenPosition(0, 100)]);

  expect((await driver.readWalk()).recording.headingDegrees).toBeCloseTo(90);
});
