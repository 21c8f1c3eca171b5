import { getElapsedMs } from '@/features/walk/domain/walk-clock';

import { beginTestWalk, HOUR_MS, MINUTE_MS } from '../../support/walk-driver';
import { expectWithin } from '../../support/walk-invariants';
import {
  getOpenPosition,
  getStationPosition,
} from '../../support/walk-positions';

async function readElapsedMs(driver) {
  return getElapsedMs(await driver.readWalk(), driver.getTimeMs());
}

describe('a clock that is set back', () => {
  async function walkThenSetClockBack() {
    const driver = await beginTestWalk();
    await driver.walkAlong([
      getStationPosition('yurakucho', 900),
      getStationPosition('yurakucho', 150),
    ]);
    driver.advanceClock(-HOUR_MS);
    return driver;
  }

  test('still awards the stamp, at a time that goes on rising', async () => {
    const driver = await walkThenSetClockBack();

    await driver.walkAlong([
      getStationPosition('yurakucho', 145),
      getStationPosition('yurakucho'),
    ]);

    const [, arrival] = await driver.readArrivals();
    const durationMs = arrival!.arrivedAtMs - driver.startedAtMs;
    expectWithin(durationMs, 11 * MINUTE_MS, 0.05);
  });

  test('keeps the duration of a walk that is then finished', async () => {
    const driver = await walkThenSetClockBack();

    await driver.recorder.finishWalk();

    const { endedAtMs, startedAtMs } = await driver.readWalk();
    expectWithin(endedAtMs! - startedAtMs, 10 * MINUTE_MS, 0.05);
  });

  test('adds no hour when a batch holds fixes from both sides of the change', async () => {
    const driver = await walkThenSetClockBack();
    const position = getStationPosition('yurakucho', 145);

    await driver.deliverBatch([
      driver.createFix(position, 3605),
      driver.createFix(position, 10),
    ]);
    await driver.recorder.finishWalk();

    const { endedAtMs, startedAtMs } = await driver.readWalk();
    expectWithin(endedAtMs! - startedAtMs, 10 * MINUTE_MS, 0.05);
  });

  test('adds no hour when it is corrected', async () => {
    const driver = await walkThenSetClockBack();
    const position = getStationPosition('yurakucho', 145);
    await driver.deliverFix(position);

    await driver.deliverFix(position, 3605);

    expectWithin(await readElapsedMs(driver), 10 * MINUTE_MS, 0.05);
  });
});

describe('one fix dated a year ahead', () => {
  const YEAR_SECONDS = 365 * 24 * 3600;

  test('adds no time', async () => {
    const driver = await beginTestWalk();
    driver.advanceClock(MINUTE_MS);

    await driver.recorder.recordLocationBatch([
      driver.createFix(getOpenPosition(), YEAR_SECONDS),
    ]);

    expect(await readElapsedMs(driver)).toBe(MINUTE_MS);
  });

  test('adds no time when the clock was briefly wrong too', async () => {
    const driver = await beginTestWalk();
    await driver.deliverFix(getOpenPosition(), YEAR_SECONDS);

    await driver.deliverFix(getOpenPosition(), 60 - YEAR_SECONDS);

    expect(await readElapsedMs(driver)).toBe(MINUTE_MS);
  });
});

test('fixes that all run 10 minutes ahead of the clock stamp at clock time', async () => {
  const driver = await beginTestWalk();
  driver.advanceClock(MINUTE_MS);

  await driver.recorder.recordLocationBatch([
    driver.createFix(getStationPosition('yurakucho', 90), 590),
    driver.createFix(getStationPosition('yurakucho', 75), 600),
  ]);

  expect((await driver.readArrivals())[1]?.arrivedAtMs).toBe(
    driver.getTimeMs()
  );
});

test('the first fix after two hours without one stamps with the next batch', async () => {
  const driver = await beginTestWalk();
  await driver.deliverFix(getStationPosition('yurakucho', 75), 7200);
  driver.environment.restartApp();

  await driver.deliverFix(getStationPosition('yurakucho', 90), 10);

  expect(await driver.readStampedIds()).toContain('yurakucho');
});
