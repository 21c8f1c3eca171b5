import type { Result } from 'neverthrow';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { Failure } from '@/core/errors/failure';
import type { FilePath } from '@/core/files/file-system';
import type { PhotoFiles } from '@/features/photos/data/photo-files';

import type { BackupServices } from '../domain/backup-services';
import {
  throwIfAborted,
  TransferError,
  type TransferTask,
} from '../domain/transfer';

/** Holds every temporary file. Each transfer and each launch empties it. */
export const TRANSFER_DIRECTORY = 'cache/transfer';

/** Left free for the system, and for errors in a size estimate. */
const RESERVED_BYTES = 20e6;

export type TransferDependencies = CoreDependencies &
  BackupServices &
  PhotoFiles;

export type TransferContext = TransferDependencies & TransferTask;

/** Resolves to the value, or throws the failure as a `TransferError`. */
export async function requireValue<Value>(
  pendingResult: PromiseLike<Result<Value, Failure>>
): Promise<Value> {
  const result = await pendingResult;
  if (result.isOk()) return result.value;
  throw new TransferError(result.error.code, result.error.cause);
}

export async function requireFreeBytes(
  { fileSystem }: TransferContext,
  requiredBytes: number,
  code: 'backupStorageFull' | 'restoreStorageFull'
): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new TransferError(code, { requiredBytes, availableBytes });
  }
}

/** Resolves to null when no file exists at `path`. */
export async function computeMd5(
  { fileSystem, signal }: TransferContext,
  path: FilePath
): Promise<string | null> {
  // Native hashing blocks the JavaScript thread. A macrotask between two files
  // lets the progress render and a press on Cancel arrive.
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
  const sizeBytes = await fileSystem.getSizeBytes(path);
  return sizeBytes === null ? null : fileSystem.getMd5(path);
}
