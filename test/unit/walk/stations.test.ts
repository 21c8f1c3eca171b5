import { getPolylineLengthM } from '@/core/geo/polyline';
import { listPlannedStationIds } from '@/features/walk/domain/station-sequence';
import type { WalkPlan } from '@/features/walk/domain/walk';

import { generateFixes } from '../../../dev/tracks/generate-fixes';
import { createLoopPath } from '../../../dev/tracks/loop-path';
import { beginTestWalk, TOKYO_CLOCKWISE } from '../../support/walk-driver';
import {
  expectConsistentWalk,
  expectWithin,
} from '../../support/walk-invariants';
import { getStationPosition } from '../../support/walk-positions';

describe('begin', () => {
  test('stamps the start at once, without a fix or a notification', async () => {
    const driver = await beginTestWalk();

    expect(await driver.readArrivals()).toMatchObject([
      { seq: 0, stationId: 'tokyo', arrivedAtMs: driver.startedAtMs },
    ]);
    expect(driver.getNotifications()).toEqual([]);
  });

  test.each([
    ['cw', 'yurakucho'],
    ['ccw', 'kanda'],
  ] as const)('going %s from Tokyo, %s is next', async (direction, nextId) => {
    const driver = await beginTestWalk({}, { ...TOKYO_CLOCKWISE, direction });

    expect((await driver.readWalk()).nextStationId).toBe(nextId);
  });
});

describe('arrival', () => {
  test.each([
    { distanceM: 79, accuracyM: 50, stampCount: 2 },
    { distanceM: 81, accuracyM: 5, stampCount: 1 },
    { distanceM: 0, accuracyM: 51, stampCount: 1 },
  ])(
    '$distanceM m from an exit with accuracy $accuracyM m leaves $stampCount stamps',
    async ({ distanceM, accuracyM, stampCount }) => {
      const driver = await beginTestWalk();
      const position = getStationPosition('yurakucho', distanceM);

      await driver.deliverFix(position, 5, { accuracyM });

      expect(await driver.readStampedIds()).toHaveLength(stampCount);
    }
  );

  test('is detected and stored on a fix that thinning would drop', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getStationPosition('yurakucho', 81));

    await driver.deliverFix(getStationPosition('yurakucho', 79), 1);

    expect(await driver.readStampedIds()).toContain('yurakucho');
    expect(await driver.readPoints()).toHaveLength(2);
  });

  test('takes its time from the fix, not from a late delivery', async () => {
    const driver = await beginTestWalk();
    const fix = driver.createFix(getStationPosition('yurakucho'), 10);
    driver.advanceClock(600_000);

    await driver.recorder.recordLocationBatch([fix]);

    expect((await driver.readArrivals())[1]?.arrivedAtMs).toBe(fix.timeMs);
  });

  test('counts when its fix is from before Pause but is delivered after it', async () => {
    const driver = await beginTestWalk();
    const fix = driver.createFix(getStationPosition('yurakucho'), 10);
    driver.advanceClock(15_000);
    await driver.recorder.pauseWalk();

    await driver.recorder.recordLocationBatch([fix]);

    expect(await driver.readStampedIds()).toContain('yurakucho');
  });

  test('does not count during a pause', async () => {
    const driver = await beginTestWalk();
    await driver.recorder.pauseWalk();

    await driver.visitStations('yurakucho');

    expect(await driver.readStampedIds()).toEqual(['tokyo']);
  });

  test('counts on the first fix after Resume inside the circle', async () => {
    const driver = await beginTestWalk();
    await driver.visitStations('tokyo');
    await driver.recorder.pauseWalk();
    await driver.recorder.resumeWalk();

    await driver.deliverFix(getStationPosition('yurakucho'));

    expect(await driver.readStampedIds()).toContain('yurakucho');
  });

  test('does not finish the walk at the start after one station', async () => {
    const driver = await beginTestWalk();

    await driver.visitStations('yurakucho', 'tokyo');

    expect(await driver.readWalk()).toMatchObject({
      state: 'active',
      recording: { offer: null },
    });
  });
});

describe('a whole loop', () => {
  test('makes the start next once every stamp is collected', async () => {
    const driver = await beginTestWalk();

    await driver.visitAllStations();

    expect(await driver.readWalk()).toMatchObject({
      state: 'active',
      nextStationId: 'tokyo',
    });
  });

  test('ends at the closing arrival, and stops updates', async () => {
    const driver = await beginTestWalk();
    await driver.visitAllStations();

    await driver.visitStations('tokyo', 'yurakucho');

    const arrivals = await driver.readArrivals();
    expect(await driver.readWalk()).toMatchObject({
      state: 'finished',
      isLoopClosed: true,
      endedAtMs: arrivals[30]?.arrivedAtMs,
    });
    expect(driver.device.getState().isLocationStarted).toBe(false);
  });

  test.each<WalkPlan>([
    { lineId: 'yamanote', startStationId: 'ueno', direction: 'cw' },
    { lineId: 'yamanote', startStationId: 'shibuya', direction: 'ccw' },
    { lineId: 'osaka-loop', startStationId: 'osaka', direction: 'cw' },
    { lineId: 'osaka-loop', startStationId: 'tennoji', direction: 'ccw' },
  ])(
    'is recorded from noisy fixes: $lineId $direction from $startStationId',
    async (plan) => {
      const driver = await beginTestWalk({}, plan);
      const path = createLoopPath(plan);
      const stationIds = listPlannedStationIds(plan);

      await driver.deliverBatch(
        generateFixes(path, { startTimeMs: driver.startedAtMs, seed: 21 })
      );

      const walk = await driver.readWalk();
      expect(walk).toMatchObject({
        state: 'finished',
        stampedStationIds: stationIds,
      });
      expect(driver.getNotifications()).toHaveLength(stationIds.length);
      expectWithin(walk.distanceM, getPolylineLengthM(path), 0.03);
      expectWithin(walk.movingMs, getPolylineLengthM(path) / 0.0013, 0.03);
      await expectConsistentWalk(driver);
    }
  );
});
