import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { stagePickedFile } from '../../dev/node/node-backup-services';
import { recordGeneratedWalk } from '../../dev/tracks/record-walk';
import { unwrapResult } from '../../dev/tracks/unwrap-result';
import { createPhoto, SONG } from './photo-fixtures';
import {
  createTestEnvironment,
  type TestEnvironment,
} from './test-environment';
import { TOKYO_CLOCKWISE } from './walk-driver';

const SORT_KEYS = {
  walks: 'id',
  arrivals: 'walk_id, seq',
  active_intervals: 'walk_id, started_at_ms',
  track_points: 'walk_id, time_ms',
  photos: 'id',
};

export type Entries = Record<string, Uint8Array>;

export function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(__dirname, '../fixtures', fileName)));
}

export function getTransferState({ dependencies }: TestEnvironment) {
  return dependencies.backup.transferStore.getState();
}

/** Records Tokyo to Shimbashi with one photo, and leaves the walk active. */
export async function recordWalk(environment: TestEnvironment) {
  const { device, dependencies } = environment;
  const walkId = await recordGeneratedWalk(
    { device, recorder: dependencies.walk.recorder },
    { plan: TOKYO_CLOCKWISE, legCount: 2, intervalMs: 15_000 }
  );
  const comment = `It's "A&B" <駅> 🍜`;
  const photo = await createPhoto(environment, { walkId, comment, song: SONG });
  return { walkId, photo };
}

export async function recordFinishedWalk(environment: TestEnvironment) {
  const recordedWalk = await recordWalk(environment);
  await unwrapResult(environment.dependencies.walk.recorder.finishWalk());
  return recordedWalk;
}

/** Resolves to the bytes of a new backup. */
export async function createBackup(environment: TestEnvironment) {
  await unwrapResult(getTransferState(environment).startBackup());
  const { transfer } = getTransferState(environment);
  if (transfer.status !== 'backedUp') throw new Error('No backup was written');
  const path = join(environment.rootDirectory, transfer.summary.filePath);
  return new Uint8Array(readFileSync(path));
}

/** An install with one finished walk, and its backup. */
export async function createBackedUpInstall() {
  const source = await createTestEnvironment();
  const recordedWalk = await recordFinishedWalk(source);
  return { source, ...recordedWalk, bytes: await createBackup(source) };
}

/** Resolves to the failure code, or to null on success. */
export function restoreBytes(environment: TestEnvironment, bytes: Uint8Array) {
  stagePickedFile(environment.rootDirectory, bytes);
  return getTransferState(environment)
    .startRestore()
    .match(
      () => null,
      ({ code }) => code
    );
}

export function editEntries(
  bytes: Uint8Array,
  edit: (entries: Entries) => void
) {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function editJsonEntry(
  bytes: Uint8Array,
  name: string,
  edit: (value) => void
) {
  return editEntries(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[name]!));
    edit(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
}

/** The bytes of every file below `directory`, by relative path. */
export function readFiles(
  { rootDirectory }: TestEnvironment,
  directory: string
) {
  const entries = readdirSync(rootDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return Object.fromEntries(
    entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .filter((path) => path.startsWith(join(rootDirectory, directory)))
      .map((path) => [relative(rootDirectory, path), readFileSync(path, 'hex')])
  );
}

/** Every row and every stored file, without what only the recorder uses. */
export async function readStoredData(environment: TestEnvironment) {
  const tables: Record<string, unknown[]> = {};
  for (const [table, sortKey] of Object.entries(SORT_KEYS)) {
    const rows = await unwrapResult(
      environment.dependencies.core.database.read((connection) =>
        connection.getAllAsync<object>(
          `SELECT * FROM ${table} ORDER BY ${sortKey}`,
          []
        )
      )
    );
    tables[table] = rows.map((row) => ({
      ...row,
      shown_arrival_count: undefined,
    }));
  }
  return { tables, files: readFiles(environment, 'documents') };
}
