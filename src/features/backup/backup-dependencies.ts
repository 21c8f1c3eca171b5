import { ResultAsync } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import { type Failure, toFailure } from '@/core/errors/failure';

import {
  TRANSFER_DIRECTORY,
  type TransferDependencies,
} from './data/transfer-context';
import { hasAnyWalk } from './data/walk-rows';
import {
  createTransferStore,
  type TransferState,
} from './presentation/transfer-store';

export interface BackupDependencies {
  readonly transferStore: StoreApi<TransferState>;
  readonly hasWalks: () => ResultAsync<boolean, Failure>;
  /**
   * For the next launch. A shared backup is not deleted at once, because the
   * receiving app may read it after the share sheet has closed.
   */
  readonly deleteTransferFiles: () => ResultAsync<void, Failure>;
}

export function createBackupDependencies(
  dependencies: TransferDependencies
): BackupDependencies {
  const { database, fileSystem } = dependencies;
  return {
    transferStore: createTransferStore(dependencies),
    hasWalks: () => database.read(hasAnyWalk),
    deleteTransferFiles: () =>
      ResultAsync.fromPromise(
        fileSystem.deletePath(TRANSFER_DIRECTORY),
        toFailure('storageWriteFailed')
      ),
  };
}
