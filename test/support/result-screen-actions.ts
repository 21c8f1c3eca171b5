import { paths } from '@/core/navigation/paths';

import { renderApp } from './render-app';
import { beginTestWalk, MINUTE_MS, type WalkDriver } from './walk-driver';
import { getStationPosition } from './walk-positions';

/** Reaches each station 10 minutes after the previous one. */
export async function walkTo(driver: WalkDriver, ...stationIds: string[]) {
  for (const stationId of stationIds) {
    driver.advanceClock(10 * MINUTE_MS);
    await driver.deliverFix(getStationPosition(stationId), 0);
  }
  await driver.recorder.markArrivalsShown(
    driver.walkId,
    (await driver.readArrivals()).length
  );
}

export async function createFinishedWalk(...stationIds: string[]) {
  const driver = await beginTestWalk();
  await walkTo(driver, ...stationIds);
  await driver.recorder.finishWalk();
  return driver;
}

export function openResult({ environment, walkId }: WalkDriver) {
  return renderApp(environment, { initialUrl: paths.getResult(walkId) });
}
