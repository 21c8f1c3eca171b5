import {
  readFixture,
  readStoredData,
  restoreBytes,
} from '../../support/backup-driver';
import { listPhotos } from '../../support/photo-fixtures';
import { createTestEnvironment } from '../../support/test-environment';
import { createWalkDriver } from '../../support/walk-driver';

// The fixtures are what version 1 wrote. Never regenerate them: when one of
// these tests fails, add a migration or a reader for the old format.

const FINISHED_WALK_ID = '00000000-0000-4000-8000-000000000001';
const UNFINISHED_WALK_ID = '00000000-0000-4000-8000-000000000003';

function openDatabaseFixture() {
  return createTestEnvironment({
    databaseBytes: readFixture('database-v1.sqlite'),
    deviceState: { timeMs: Date.parse('2027-04-10T08:26:00+09:00') },
  });
}

async function restoreBackupFixture(fileName = 'backup-v1.zip') {
  const environment = await createTestEnvironment();
  expect(await restoreBytes(environment, readFixture(fileName))).toBeNull();
  return environment;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', () => restoreBackupFixture()],
])('the version 1 %s', (_kind, openFixture) => {
  test('holds the finished walk', async () => {
    const driver = createWalkDriver(await openFixture(), {
      id: FINISHED_WALK_ID,
    });

    expect(await driver.readWalk()).toMatchObject({
      state: 'finished',
      startedAtMs: Date.parse('2027-04-03T09:00:00+09:00'),
      endedAtMs: Date.parse('2027-04-03T09:25:30+09:00'),
      distanceM: expect.closeTo(1971, 0),
      steps: 2768,
    });
    expect(await driver.readArrivals()).toMatchObject([
      { stationId: 'tokyo' },
      {
        stationId: 'yurakucho',
        arrivedAtMs: Date.parse('2027-04-03T09:08:00+09:00'),
      },
      { stationId: 'shimbashi' },
    ]);
    expect(await driver.readPoints()).toHaveLength(101);
  });

  test('holds the photo with its comment, song and position', async () => {
    expect(
      await listPhotos(await openFixture(), FINISHED_WALK_ID)
    ).toMatchObject([
      {
        comment: 'Brick arches, 高架下 🚃',
        song: { title: 'Morning Local', artist: 'Aoi Terrace' },
        position: { lat: 35.6729, lon: 139.7611 },
      },
    ]);
  });
});

test('the walk in the version 1 database keeps its pending offer', async () => {
  const driver = createWalkDriver(await openDatabaseFixture(), {
    id: UNFINISHED_WALK_ID,
  });

  expect(await driver.readOffer()).toMatchObject({
    kind: 'skip',
    visit: { stationId: 'kanda' },
    skippedStationIds: ['akihabara'],
  });
});

test('the walk in the version 1 database continues recording', async () => {
  const driver = createWalkDriver(await openDatabaseFixture(), {
    id: UNFINISHED_WALK_ID,
  });

  await driver.recorder.skipToStation();
  await driver.visitStations('tokyo');

  expect(await driver.readStampedIds()).toEqual([
    'ueno',
    'okachimachi',
    'kanda',
    'tokyo',
  ]);
});

test('the version 1 backup restores the bytes of its photo', async () => {
  const environment = await restoreBackupFixture();

  const [photo] = await listPhotos(environment, FINISHED_WALK_ID);

  expect(await environment.services.fileSystem.getMd5(photo.filePath)).toBe(
    '83904e5ddb4eaa7666c1a67bde754788'
  );
});

test('the version 1 backup restores its paused walk as finished', async () => {
  const driver = createWalkDriver(await restoreBackupFixture(), {
    id: UNFINISHED_WALK_ID,
  });

  expect(await driver.readWalk()).toMatchObject({
    state: 'finished',
    stampedStationIds: ['ueno', 'okachimachi'],
  });
});

test('the backup restores from the zip command with desktop metadata', async () => {
  const environment = await restoreBackupFixture('backup-v1-rezipped.zip');

  expect(await readStoredData(environment)).toEqual(
    await readStoredData(await restoreBackupFixture())
  );
});
