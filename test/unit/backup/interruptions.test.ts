import {
  createBackedUpInstall,
  createBackup,
  getTransferState,
  readFiles,
  readStoredData,
  recordFinishedWalk,
  recordWalk,
  restoreBytes,
} from '../../support/backup-driver';
import { createTestEnvironment } from '../../support/test-environment';
import { spyOnStatements } from '../../support/walk-sql-spy';

let twoWalkBytes;

beforeAll(async () => {
  const { source } = await createBackedUpInstall();
  await recordFinishedWalk(source);
  twoWalkBytes = await createBackup(source);
});

function cancelInPhase({ dependencies }, phase) {
  dependencies.backup.transferStore.subscribe(({ transfer, closeTransfer }) => {
    if (transfer.status === 'running' && transfer.phase === phase)
      closeTransfer();
  });
}

async function expectFreshInstall(environment) {
  expect(await readStoredData(environment)).toEqual(
    await readStoredData(await createTestEnvironment())
  );
  expect(readFiles(environment, 'cache')).toEqual({});
}

/** Resolves when a restore has moved its photos and will never continue. */
function suspendRestoreBeforeInsert(environment) {
  return new Promise((resolve) => {
    jest
      .spyOn(environment.dependencies.core.database, 'transact')
      .mockImplementation(() => {
        resolve(undefined);
        return new Promise(() => undefined);
      });
    void restoreBytes(environment, twoWalkBytes);
  });
}

test.each(['collecting', 'compressing'])(
  'a backup cancelled while %s leaves no file',
  async (phase) => {
    const { source } = await createBackedUpInstall();
    cancelInPhase(source, phase);

    const result = await getTransferState(source).startBackup();

    expect(result.isOk()).toBe(true);
    expect(getTransferState(source).transfer).toEqual({ status: 'idle' });
    expect(readFiles(source, 'cache/transfer')).toEqual({});
  }
);

test.each(['opening', 'extracting', 'validating', 'inserting'])(
  'a restore cancelled while %s changes nothing',
  async (phase) => {
    const target = await createTestEnvironment();
    cancelInPhase(target, phase);

    expect(await restoreBytes(target, twoWalkBytes)).toBeNull();
    await expectFreshInstall(target);
  }
);

test('progress only increases, and ends at 100 percent', async () => {
  const target = await createTestEnvironment();
  const percents = [];
  target.dependencies.backup.transferStore.subscribe(({ transfer }) => {
    if (transfer.status === 'running') percents.push(transfer.percent);
  });

  await restoreBytes(target, twoWalkBytes);

  expect(percents).toEqual([...new Set(percents)].sort((a, b) => a - b));
  expect(percents.at(-1)).toBe(100);
});

test('a cancelled picker starts no restore', async () => {
  const target = await createTestEnvironment();

  const result = await getTransferState(target).startRestore();

  expect(result.isOk()).toBe(true);
  expect(getTransferState(target).transfer).toEqual({ status: 'idle' });
});

test('a failed insert of the second walk also removes the first', async () => {
  const target = await createTestEnvironment();
  let walkCount = 0;
  spyOnStatements(target.connection).shouldFail = (sql) =>
    sql.includes('INSERT INTO walks') && ++walkCount === 2;

  expect(await restoreBytes(target, twoWalkBytes)).toBe('storageWriteFailed');
  await expectFreshInstall(target);
});

test('the cleanup at launch removes the files of a restore that crashed', async () => {
  const target = await createTestEnvironment();
  await suspendRestoreBeforeInsert(target);
  expect(Object.keys(readFiles(target, 'documents/photos'))).toHaveLength(4);

  target.restartApp();
  await target.dependencies.photos.sweepOrphanFiles();
  await target.dependencies.backup.deleteTransferFiles();

  await expectFreshInstall(target);
});

test('a restore that crashed can be repeated', async () => {
  const target = await createTestEnvironment();
  await suspendRestoreBeforeInsert(target);
  target.restartApp();

  await restoreBytes(target, twoWalkBytes);

  expect(getTransferState(target).transfer).toMatchObject({
    summary: { addedWalkCount: 2, addedPhotoCount: 2 },
  });
});

test('too little space for the extracted files fails the restore', async () => {
  const target = await createTestEnvironment();
  jest
    .spyOn(target.services.fileSystem, 'getAvailableBytes')
    .mockResolvedValueOnce(1e9)
    .mockResolvedValueOnce(0);

  expect(await restoreBytes(target, twoWalkBytes)).toBe('restoreStorageFull');
});

test('a restore is refused while a walk is recording', async () => {
  const target = await createTestEnvironment();
  await recordWalk(target);

  expect(await restoreBytes(target, twoWalkBytes)).toBe(
    'transferWhileRecording'
  );
});
