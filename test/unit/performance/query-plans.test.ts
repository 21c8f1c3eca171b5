import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { prepareConnection } from '@/core/database/prepare-connection';

import { openSqlJsConnection } from '../../../dev/node/sql-js-connection';

const QUERY_LITERAL_PATTERN = /([`'])((?:SELECT|UPDATE|DELETE)\s.*?)\1/gs;
/** Every interpolation in a query is a list of columns or values of `walks`. */
const INTERPOLATION_PATTERN = /\$\{.*?\}/g;

/** Read from the source, so that a new query is checked without a new test. */
function listQueries() {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join('src', path), 'utf8'))
    .flatMap((source) => [...source.matchAll(QUERY_LITERAL_PATTERN)])
    .map((match) => match[2].replace(INTERPOLATION_PATTERN, 'state'))
    .map((sql) => sql.replace(/\s+/g, ' '));
}

async function listPlanSteps(sql: string) {
  const connection = await openSqlJsConnection();
  await prepareConnection(connection);
  const rows = await connection.getAllAsync<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    []
  );
  return rows.map(({ detail }) => detail);
}

test.each(listQueries())('uses an index and sorts nothing: %s', async (sql) => {
  const steps = await listPlanSteps(sql);

  expect(
    steps.filter((step) => /^SCAN(?!.* INDEX )|TEMP|AUTOMATIC/.test(step))
  ).toEqual([]);
});

test('no query scans the track points or the photos, even by an index', async () => {
  const steps = await Promise.all(listQueries().map(listPlanSteps));

  expect(
    steps.flat().filter((step) => /^SCAN (track_points|photos)/.test(step))
  ).toEqual([]);
});
