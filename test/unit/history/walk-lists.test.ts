import { listPastWalks } from '@/features/history/data/past-walks';
import { listCollectedStamps } from '@/features/history/data/stamp-collection';

import { recordGeneratedWalk } from '../../../dev/tracks/record-walk';
import { createTestEnvironment } from '../../support/test-environment';

const PLAN = { lineId: 'osaka-loop', startStationId: 'osaka', direction: 'cw' };

/** Records and finishes one walk per entry of `legCounts`. */
async function recordWalks(legCounts) {
  const { dependencies, device, connection } = await createTestEnvironment();
  const { recorder } = dependencies.walk;
  const walkIds = [];
  for (const legCount of legCounts) {
    walkIds.push(
      await recordGeneratedWalk({ recorder, device }, { plan: PLAN, legCount })
    );
    await recorder.finishWalk();
  }
  return { recorder, connection, walkIds };
}

async function getWalkCounts(connection) {
  const stamps = await listCollectedStamps(connection);
  return Object.fromEntries(
    stamps.map(({ stationId, walkCount }) => [stationId, walkCount])
  );
}

describe('past walks', () => {
  test('are the newest ones up to the limit', async () => {
    const { connection, walkIds } = await recordWalks([1, 1, 1]);

    const walks = await listPastWalks(connection, 2);

    expect(walks.map(({ id }) => id)).toEqual([walkIds[2], walkIds[1]]);
  });

  test('exclude the walk in progress', async () => {
    const { recorder, connection } = await recordWalks([]);
    await recorder.beginWalk(PLAN);

    expect(await listPastWalks(connection, 10)).toEqual([]);
  });
});

describe('the stamp collection', () => {
  test('counts the walks that earned each stamp', async () => {
    const { connection } = await recordWalks([1, 2]);

    expect(await getWalkCounts(connection)).toEqual({
      osaka: 2,
      temma: 2,
      sakuranomiya: 1,
    });
  });

  test('dates a stamp by its first arrival', async () => {
    const { connection } = await recordWalks([1, 1]);

    expect(await listCollectedStamps(connection)).toContainEqual(
      expect.objectContaining({
        stationId: 'osaka',
        firstArrivedAtMs: Date.parse('2027-04-10T08:30:00+09:00'),
      })
    );
  });

  test('ignores a walk with no arrival after the start', async () => {
    const { connection } = await recordWalks([0]);

    expect(await getWalkCounts(connection)).toEqual({});
  });

  test('counts the start of a full loop once', async () => {
    const { connection } = await recordWalks([19]);

    expect((await getWalkCounts(connection)).osaka).toBe(1);
  });

  test('loses the stamps of a deleted walk', async () => {
    const { recorder, connection, walkIds } = await recordWalks([1, 2]);

    await recorder.deleteWalk(walkIds[1]);

    expect(await getWalkCounts(connection)).toEqual({ osaka: 1, temma: 1 });
  });
});
