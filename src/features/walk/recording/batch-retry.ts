import { okAsync, type ResultAsync } from 'neverthrow';

import type { Failure } from '@/core/errors/failure';

import type { LocationFix } from '../domain/walk-services';
import { announceSaveFailure } from './announcements';
import type { RecorderContext } from './recorder-context';

/** About seven hours of fixes at one every 5 s. */
const MAX_UNSAVED_FIX_COUNT = 5000;

type SaveFixes = (fixes: readonly LocationFix[]) => ResultAsync<void, Failure>;

export interface BatchRetry {
  /** Saves `fixes` together with those of the failed batches before them. */
  readonly saveBatch: SaveFixes;
  /** Saves the fixes of failed batches, if there are any. */
  readonly flushFixes: () => ResultAsync<void, Failure>;
}

/** Keeps the fixes of a failed write in memory, and tells the walker once. */
export function createBatchRetry(
  context: RecorderContext,
  saveFixes: SaveFixes
): BatchRetry {
  let unsavedFixes: readonly LocationFix[] = [];
  let isFailureAnnounced = false;

  const saveBatch: SaveFixes = (newFixes) => {
    const fixes = [...unsavedFixes, ...newFixes];
    return saveFixes(fixes)
      .map(() => {
        unsavedFixes = [];
        isFailureAnnounced = false;
      })
      .orTee(async (failure) => {
        unsavedFixes = fixes.slice(-MAX_UNSAVED_FIX_COUNT);
        context.noticeStore.getState().showFailure(failure);
        if (!isFailureAnnounced) await announceSaveFailure(context);
        isFailureAnnounced = true;
      });
  };

  return {
    saveBatch,
    flushFixes: () => (unsavedFixes.length > 0 ? saveBatch([]) : okAsync()),
  };
}
