import { createWalkResultQuery } from '@/features/history/data/walk-result-query';
import {
  getResultItemKey,
  listResultItems,
} from '@/features/history/domain/result-items';
import { listTimelineEntries } from '@/features/history/domain/timeline';

import { unwrapResult } from '../../../dev/tracks/unwrap-result';
import { createPhoto, listPhotos } from '../../support/photo-fixtures';
import {
  beginTestWalk,
  HOUR_MS,
  MINUTE_MS,
  type WalkDriver,
} from '../../support/walk-driver';

async function listEntries(
  { environment, walkId }: WalkDriver,
  listItems = listTimelineEntries
) {
  const query = createWalkResultQuery(
    environment.dependencies.core.database,
    walkId
  );
  return listItems(
    await unwrapResult(query()),
    await listPhotos(environment, walkId)
  );
}

async function listKinds(driver: WalkDriver) {
  return (await listEntries(driver)).map(({ kind }) => kind).join(' ');
}

async function takePhoto(driver: WalkDriver) {
  driver.advanceClock(MINUTE_MS);
  await createPhoto(driver.environment, { walkId: driver.walkId });
}

async function pauseFor(driver: WalkDriver, durationMs: number) {
  await driver.recorder.pauseWalk();
  driver.advanceClock(durationMs);
  await driver.recorder.resumeWalk();
}

test('a walk with one arrival has no segment', async () => {
  const driver = await beginTestWalk();
  await driver.recorder.finishWalk();

  expect(await listKinds(driver)).toBe('arrival remainder end');
});

test('a full loop has 30 segments and ends with its closing arrival', async () => {
  const driver = await beginTestWalk();
  await driver.visitAllStations();
  await driver.visitStations('tokyo');

  const entries = await listEntries(driver);

  expect(entries.filter(({ kind }) => kind === 'segment')).toHaveLength(30);
  expect(entries.at(-1)).toMatchObject({
    isClosing: true,
    arrival: { stationId: 'tokyo' },
  });
});

test('a photo follows the segment in which it was taken', async () => {
  const driver = await beginTestWalk();
  await driver.visitStations('yurakucho');
  await takePhoto(driver);
  await driver.visitStations('shimbashi');

  expect(await listKinds(driver)).toBe(
    'arrival segment arrival segment photo arrival remainder end'
  );
});

test('a photo after the last arrival precedes the end', async () => {
  const driver = await beginTestWalk();
  await takePhoto(driver);

  expect(await listKinds(driver)).toBe('arrival remainder photo end');
});

test('a photo after the closing arrival joins the last segment', async () => {
  const driver = await beginTestWalk();
  await driver.visitAllStations();
  await driver.visitStations('tokyo');
  await takePhoto(driver);

  expect(await listKinds(driver)).toMatch(/segment photo arrival$/);
});

test('the remainder counts only the pauses after the last arrival', async () => {
  const driver = await beginTestWalk();
  await pauseFor(driver, 10 * MINUTE_MS);
  await driver.visitStations('yurakucho');
  await pauseFor(driver, 5 * MINUTE_MS);

  expect(await listEntries(driver)).toContainEqual({
    kind: 'remainder',
    photoCount: 0,
    pausedMs: 5 * MINUTE_MS,
  });
});

test('a walk past midnight in Tokyo has a heading for each day', async () => {
  const driver = await beginTestWalk();
  await pauseFor(driver, 16 * HOUR_MS);
  await driver.visitStations('yurakucho');

  expect(await listKinds(driver)).toBe(
    'day arrival segment day arrival remainder end'
  );
});

test('a walk past midnight in UTC alone has no day heading', async () => {
  const driver = await beginTestWalk();
  await pauseFor(driver, HOUR_MS);
  await driver.visitStations('yurakucho');

  expect(await listKinds(driver)).not.toContain('day');
});

test('every list item has its own key', async () => {
  const driver = await beginTestWalk();
  for (const stationId of ['yurakucho', 'shimbashi']) {
    await takePhoto(driver);
    await takePhoto(driver);
    await pauseFor(driver, 24 * HOUR_MS);
    await driver.visitStations(stationId);
  }

  const keys = (await listEntries(driver, listResultItems)).map(
    getResultItemKey
  );

  expect(new Set(keys).size).toBe(keys.length);
});
