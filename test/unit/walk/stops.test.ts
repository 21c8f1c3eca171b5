import { isPreciseFix } from '@/features/walk/domain/fix-quality';

import {
  addFixNoise,
  generateExactFixes,
} from '../../../dev/tracks/generate-fixes';
import { beginTestWalk } from '../../support/walk-driver';
import { expectWithin } from '../../support/walk-invariants';
import { getOpenPosition } from '../../support/walk-positions';

const PATH_LENGTH_M = 2600;
const WALKING_MS = 2_000_000;

/** Walks at 1.3 m/s with a stop every 250 m. Every fix reports `speedMps`. */
async function walkWithStops(stopMs, speedMps) {
  const driver = await beginTestWalk();
  const fixes = generateExactFixes(
    [getOpenPosition(), getOpenPosition(0, PATH_LENGTH_M)],
    { startTimeMs: driver.startedAtMs, stopIntervalM: 250, stopMs }
  );
  await driver.deliverBatch(fixes.map((fix) => ({ ...fix, speedMps })));
  await driver.recorder.finishWalk();
  return driver.readWalk();
}

test('the way out of each long stop counts as distance', async () => {
  const walk = await walkWithStops(300_000, null);

  expectWithin(walk.distanceM, PATH_LENGTH_M, 0.01);
});

test.each([
  ['unknown', 45_000, null],
  ['unknown', 300_000, null],
  ['stuck at 1.3 m/s', 300_000, 1.3],
  ['stuck at 0.2 m/s', 300_000, 0.2],
])(
  'with the speed %s, moving time is the time between stops of %i ms',
  async (_name, stopMs, speedMps) => {
    const walk = await walkWithStops(stopMs, speedMps);

    expectWithin(walk.movingMs, WALKING_MS, 0.05);
  }
);

test.each([11, 12, 13])(
  'an hour of standing with a fix every second adds at most 20 m (seed %i)',
  async (seed) => {
    const driver = await beginTestWalk();
    const fixes = Array.from({ length: 3600 }, (_, index) =>
      driver.createFix(getOpenPosition(), index)
    );

    await driver.deliverBatch(
      addFixNoise(fixes, seed).map((fix) => ({
        ...fix,
        accuracyM: isPreciseFix(fix) ? 5 : fix.accuracyM,
      }))
    );

    expect((await driver.readWalk()).distanceM).toBeLessThanOrEqual(20);
  }
);

test('fixes that come in bursts between gaps add nothing while standing', async () => {
  const driver = await beginTestWalk();

  for (let count = 0; count < 30; count++) {
    await driver.deliverFix(getOpenPosition(), 90);
    await driver.deliverFix(getOpenPosition(8), 10);
  }

  expect(await driver.readWalk()).toMatchObject({ distanceM: 0, movingMs: 0 });
});
