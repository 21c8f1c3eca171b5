import { listTrackPoints } from '@/features/walk/data/track-point-table';

import { beginTestWalk, MINUTE_MS } from '../../support/walk-driver';
import { getOpenPosition } from '../../support/walk-positions';
import { spyOnStatements } from '../../support/walk-sql-spy';

test.each([20, 2000])(
  'an ordinary batch over %i m is one transaction of three statements',
  async (distanceM) => {
    const driver = await beginTestWalk();
    const spy = spyOnStatements(driver.environment.connection);

    await driver.walkAlong([getOpenPosition(), getOpenPosition(distanceM)]);

    expect(spy.listVerbs()).toEqual([
      'BEGIN',
      'SELECT',
      'INSERT',
      'UPDATE',
      'COMMIT',
    ]);
  }
);

test('a cold start through an arrival reads no table but walks', async () => {
  const driver = await beginTestWalk();
  await driver.visitStations('tokyo');
  driver.environment.restartApp();
  const spy = spyOnStatements(driver.environment.connection);

  await driver.visitStations('yurakucho');

  const tables = spy.statements.flatMap(
    ({ sql }) => /FROM (\w+)/.exec(sql)?.[1] ?? []
  );
  expect(new Set(tables)).toEqual(new Set(['walks']));
});

test('points can be read incrementally', async () => {
  const driver = await beginTestWalk();
  await driver.walkAlong([getOpenPosition(), getOpenPosition(100)]);
  const points = await driver.readPoints();

  const newPoints = await listTrackPoints(
    driver.environment.connection,
    driver.walkId,
    points[2]?.timeMs
  );

  expect(newPoints).toEqual(points.slice(3));
});

test('every query uses an index and sorts nothing', async () => {
  const driver = await beginTestWalk();
  const { connection } = driver.environment;
  const spy = spyOnStatements(connection);
  await driver.visitStations('shimbashi');
  await driver.recorder.skipToStation();
  for (const answer of ['walking', 'resting'] as const) {
    driver.advanceClock(40 * MINUTE_MS);
    await driver.recorder.synchronizeRecording();
    await driver.recorder.answerGapQuestion(answer);
  }
  await driver.readArrivals();
  await driver.readIntervals();
  await driver.recorder.markArrivalsShown(driver.walkId, 1);
  await driver.recorder.deleteWalk(driver.walkId);

  const steps: string[] = [];
  for (const { sql, params } of [...spy.statements]) {
    if (!/^(SELECT|UPDATE|DELETE)/.test(sql)) continue;
    const rows = await connection.getAllAsync<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      params
    );
    steps.push(...rows.map(({ detail }) => detail));
  }

  // That partial index holds at most one row.
  expect(new Set(steps.filter((step) => /SCAN|TEMP/.test(step)))).toEqual(
    new Set(['SCAN walks USING INDEX walks_in_progress'])
  );
});
