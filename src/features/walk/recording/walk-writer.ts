import { ResultAsync } from 'neverthrow';

import type { SqlConnection } from '@/core/database/sql-connection';
import type { Failure } from '@/core/errors/failure';

import { saveNewWalk, saveWalkChange } from '../data/save-walk-change';
import { findCurrentWalk } from '../data/walk-table';
import { createWalk } from '../domain/create-walk';
import {
  applyPedometerSample,
  type PedometerSample,
} from '../domain/pedometer-totals';
import type { RecordingState } from '../domain/recording-state';
import { isInProgress, type WalkPlan, type WalkState } from '../domain/walk';
import type { WalkChange } from '../domain/walk-change';
import type { RecorderContext } from './recorder-context';
import { readPedometer } from './sensors';
import type { WalkCommand } from './walk-commands';

export interface CommittedChange extends WalkChange {
  /** Null when the change created the walk. */
  readonly previousState: WalkState | null;
}

export interface WalkWriter {
  /** Creates a walk, or returns the one in progress unchanged. */
  commitNewWalk(plan: WalkPlan): ResultAsync<CommittedChange, Failure>;
  /** Resolves to null when no walk is in progress. */
  commitCommand(
    command: WalkCommand
  ): ResultAsync<CommittedChange | null, Failure>;
}

/** Runs each change as: read the pedometer, then read, decide and write. */
export function createWalkWriter(context: RecorderContext): WalkWriter {
  const { clock, database, idGenerator } = context;
  // Sensor I/O stays outside the transaction, so its range is cached here.
  // A stale range is harmless: `applyPedometerSample` ignores its reading.
  let cachedRecording: RecordingState | null = null;

  async function samplePedometer(): Promise<PedometerSample | null> {
    cachedRecording ??= await database
      .read(findCurrentWalk)
      .map((walk) => walk?.recording ?? null)
      .unwrapOr(null);
    return readPedometer(context, cachedRecording);
  }

  function commitChange<Change extends CommittedChange | null>(
    write: (
      connection: SqlConnection,
      sample: PedometerSample | null
    ) => Promise<Change>
  ): ResultAsync<Change, Failure> {
    return ResultAsync.fromSafePromise(samplePedometer())
      .andThen((sample) =>
        database.transact((connection) => write(connection, sample))
      )
      .andTee((change) => {
        cachedRecording =
          change && isInProgress(change.walk) ? change.walk.recording : null;
      });
  }

  return {
    commitNewWalk: (plan) =>
      commitChange(async (connection, sample): Promise<CommittedChange> => {
        const currentWalk = await findCurrentWalk(connection);
        if (currentWalk !== null) {
          return { walk: currentWalk, previousState: currentWalk.state };
        }
        const storedWalk = createWalk(
          plan,
          idGenerator.createId(),
          clock.getTimeMs()
        );
        const walk = applyPedometerSample(storedWalk, { sample, storedWalk });
        await saveNewWalk(connection, walk);
        return { walk, previousState: null };
      }),

    commitCommand: (command) =>
      commitChange(async (connection, sample) => {
        const storedWalk = await findCurrentWalk(connection);
        if (storedWalk === null) return null;

        const deviceTimeMs = clock.getTimeMs();
        const decided = await command({
          connection,
          walk: storedWalk,
          deviceTimeMs,
        });
        const walk = applyPedometerSample(decided.walk, { sample, storedWalk });
        const change = { ...decided, walk, previousState: storedWalk.state };
        await saveWalkChange(connection, storedWalk, change);
        return change;
      }),
  };
}
