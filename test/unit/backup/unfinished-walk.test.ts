import { createBackup, restoreBytes } from '../../support/backup-driver';
import { createTestEnvironment } from '../../support/test-environment';
import {
  beginTestWalk,
  createWalkDriver,
  HOUR_MS,
  MINUTE_MS,
} from '../../support/walk-driver';

/** Pauses the walk, backs it up a day later, and restores it elsewhere. */
async function restorePausedWalk(driver, target?) {
  await driver.recorder.pauseWalk();
  driver.advanceClock(24 * HOUR_MS);
  const environment = target ?? (await createTestEnvironment());
  await restoreBytes(environment, await createBackup(driver.environment));
  return createWalkDriver(environment, await driver.readWalk());
}

test('a paused walk is restored as finished at its last point', async () => {
  const driver = await beginTestWalk();
  await driver.visitStations('yurakucho');
  const lastPointMs = (await driver.readPoints()).at(-1).timeMs;
  driver.advanceClock(10 * MINUTE_MS);

  const restored = await restorePausedWalk(driver);

  expect(await restored.readWalk()).toMatchObject({
    state: 'finished',
    endedAtMs: lastPointMs,
    pausedMs: 0,
    stampedStationIds: ['tokyo', 'yurakucho'],
    recording: null,
  });
  expect(await restored.readIntervals()).toMatchObject([
    { endedAtMs: lastPointMs },
  ]);
});

test('only the pauses before the last point count', async () => {
  const driver = await beginTestWalk();
  for (const stationId of ['yurakucho', 'shimbashi']) {
    await driver.visitStations(stationId);
    await driver.recorder.pauseWalk();
    driver.advanceClock(HOUR_MS);
    await driver.recorder.resumeWalk();
  }

  const restored = await restorePausedWalk(driver);

  expect(await restored.readWalk()).toMatchObject({ pausedMs: HOUR_MS });
  expect(await restored.readIntervals()).toHaveLength(2);
});

test('a walk without points ends at its pause', async () => {
  const driver = await beginTestWalk();
  driver.advanceClock(HOUR_MS);

  const restored = await restorePausedWalk(driver);

  expect(await restored.readWalk()).toMatchObject({
    endedAtMs: driver.startedAtMs + HOUR_MS,
  });
});

test('a walk that is paused on the restoring phone stays paused', async () => {
  const local = await beginTestWalk();
  await local.recorder.pauseWalk();

  const restored = await restorePausedWalk(
    await beginTestWalk(),
    local.environment
  );

  expect(await restored.readWalk()).toMatchObject({ state: 'finished' });
  expect(await local.readWalk()).toMatchObject({ state: 'paused' });
});
