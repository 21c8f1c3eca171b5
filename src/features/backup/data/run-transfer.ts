import { err, ok, type Result } from 'neverthrow';

import type { Failure, FailureCode } from '@/core/errors/failure';
import { findCurrentWalk } from '@/features/walk/data/walk-table';

import { TransferError } from '../domain/transfer';
import {
  requireValue,
  TRANSFER_DIRECTORY,
  type TransferContext,
} from './transfer-context';

/** Deletes what an earlier, failed or interrupted transfer left behind. */
async function deleteStaleFiles(context: TransferContext): Promise<void> {
  await context.fileSystem.deletePath(TRANSFER_DIRECTORY);
  await requireValue(context.sweepOrphanFiles());
}

/** Resolves to null when the transfer was aborted, which is not a failure. */
export async function runTransfer<Summary>(
  context: TransferContext,
  transfer: (context: TransferContext) => Promise<Summary>,
  defaultFailureCode: FailureCode
): Promise<Result<Summary | null, Failure>> {
  try {
    const walk = await requireValue(context.database.read(findCurrentWalk));
    if (walk?.state === 'active')
      return err({ code: 'transferWhileRecording' });
    await deleteStaleFiles(context);
    return ok(await transfer(context));
  } catch (cause) {
    // The next launch retries a failed cleanup.
    await Promise.allSettled([deleteStaleFiles(context)]);
    if (context.signal.aborted) return ok(null);
    return err(
      cause instanceof TransferError
        ? cause.failure
        : { code: defaultFailureCode, cause }
    );
  }
}
