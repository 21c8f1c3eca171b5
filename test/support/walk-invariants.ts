import { getArrivalCount } from '@/features/walk/domain/walk';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';

import type { WalkDriver } from './walk-driver';

export function expectAscending(values: number[]) {
  expect(values).toEqual([...values].sort((first, second) => first - second));
}

export function expectWithin(actual: number, expected: number, ratio: number) {
  expect(actual).toBeGreaterThanOrEqual(expected * (1 - ratio));
  expect(actual).toBeLessThanOrEqual(expected * (1 + ratio));
}

/** Asserts what must hold for a stored walk after any sequence of inputs. */
export async function expectConsistentWalk(driver: WalkDriver) {
  const walk = await driver.readWalk();
  const arrivals = await driver.readArrivals();
  const points = await driver.readPoints();
  const intervals = await driver.readIntervals();
  const { stampedStationIds, startStationId, nextStationId } = walk;

  expect(arrivals.map(({ seq }) => seq)).toEqual([
    ...Array(getArrivalCount(walk)).keys(),
  ]);
  expect(arrivals.map(({ stationId }) => stationId)).toEqual(
    walk.isLoopClosed
      ? [...stampedStationIds, startStationId]
      : stampedStationIds
  );
  expect(new Set(stampedStationIds).size).toBe(stampedStationIds.length);
  expect(stampedStationIds.slice(1)).not.toContain(nextStationId);

  expectAscending([
    ...arrivals.map(({ arrivedAtMs }) => arrivedAtMs),
    walk.endedAtMs ?? Infinity,
  ]);
  for (const rows of [arrivals, points]) {
    expectAscending([...rows, walk].map((row) => row.trackDistanceM));
  }
  expectAscending(
    intervals.flatMap((row) => [row.startedAtMs, row.endedAtMs ?? Infinity])
  );
  expectAscending([0, walk.movingMs, getElapsedMs(walk, driver.getTimeMs())]);
}
