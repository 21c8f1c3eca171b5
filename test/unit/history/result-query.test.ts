import { createWalkResultQuery } from '@/features/history/data/walk-result-query';

import { beginTestWalk, type WalkDriver } from '../../support/walk-driver';
import { getOpenPosition } from '../../support/walk-positions';
import { spyOnStatements } from '../../support/walk-sql-spy';

function createQuery({ environment, walkId }: WalkDriver) {
  return createWalkResultQuery(environment.dependencies.core.database, walkId);
}

test('opening a result searches an index in every statement', async () => {
  const driver = await beginTestWalk();
  const { connection } = driver.environment;
  const spy = spyOnStatements(connection);

  await createQuery(driver)();

  const steps = [];
  for (const { sql, params } of spy.statements.splice(0)) {
    steps.push(
      ...(await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params))
    );
  }
  expect(steps.map(({ detail }) => detail.split(' ')[0])).toEqual(
    Array(4).fill('SEARCH')
  );
});

test('a repeated query reads only the points after the last one read', async () => {
  const driver = await beginTestWalk();
  await driver.walkAlong([getOpenPosition(0), getOpenPosition(100)]);
  const lastPoint = (await driver.readPoints()).at(-1);
  const query = createQuery(driver);
  await query();
  const spy = spyOnStatements(driver.environment.connection);

  await query();

  const statement = spy.statements.find(({ sql }) =>
    sql.includes('track_points')
  );
  expect(statement.params).toEqual([driver.walkId, lastPoint.timeMs]);
});

test('the result holds the walked track', async () => {
  const driver = await beginTestWalk();
  await driver.walkAlong([getOpenPosition(0), getOpenPosition(100)]);

  const { value } = await createQuery(driver)();

  expect(value.track.polylines).toHaveLength(1);
});
