import { okAsync, ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Failure, toFailure } from '@/core/errors/failure';

import { restoreBackup } from '../data/restore-backup';
import { runTransfer } from '../data/run-transfer';
import type {
  TransferContext,
  TransferDependencies,
} from '../data/transfer-context';
import { writeBackup } from '../data/write-backup';
import type { PickedFile } from '../domain/backup-services';
import {
  type BackupSummary,
  getProgressPercent,
  type RestoreSummary,
  type TransferKind,
  type TransferPhase,
} from '../domain/transfer';

export interface RunningTransfer {
  readonly status: 'running' | 'cancelling';
  readonly kind: TransferKind;
  readonly phase: TransferPhase;
  readonly percent: number;
}

export type Transfer =
  | { readonly status: 'idle' }
  | RunningTransfer
  | { readonly status: 'backedUp'; readonly summary: BackupSummary }
  | { readonly status: 'restored'; readonly summary: RestoreSummary };

export interface TransferState {
  readonly transfer: Transfer;
  readonly startBackup: () => ResultAsync<void, Failure>;
  /** Opens the file picker first. */
  readonly startRestore: () => ResultAsync<void, Failure>;
  readonly shareBackup: () => ResultAsync<void, Failure>;
  /** Cancels a running transfer, or dismisses the summary of a completed one. */
  readonly closeTransfer: () => void;
}

const IDLE: Transfer = { status: 'idle' };

export function isRunning(transfer: Transfer): transfer is RunningTransfer {
  return transfer.status === 'running' || transfer.status === 'cancelling';
}

/** Runs one transfer at a time. A start during another has no effect. */
export function createTransferStore(
  dependencies: TransferDependencies
): StoreApi<TransferState> {
  const { filePicker, fileSystem, noticeStore, shareSheet } = dependencies;
  let abortController: AbortController | undefined;

  return createStore<TransferState>()((set, get) => {
    function reportProgress(phase: TransferPhase, fraction: number): void {
      const { transfer } = get();
      const percent = getProgressPercent(phase, fraction);
      if (transfer.status === 'running' && percent > transfer.percent) {
        set({ transfer: { ...transfer, phase, percent } });
      }
    }

    function startTransfer(
      kind: TransferKind,
      operation: (context: TransferContext) => Promise<Transfer>
    ): ResultAsync<void, Failure> {
      if (isRunning(get().transfer)) return okAsync();
      // The failure of an earlier attempt would otherwise stay on screen.
      noticeStore.getState().dismissNotice();
      abortController = new AbortController();
      const { signal } = abortController;
      const phase = kind === 'backup' ? 'collecting' : 'opening';
      set({ transfer: { status: 'running', kind, phase, percent: 0 } });

      const context = { ...dependencies, signal, reportProgress };
      return new ResultAsync(runTransfer(context, operation, `${kind}Failed`))
        .map((transfer) => set({ transfer: transfer ?? IDLE }))
        .orTee(() => set({ transfer: IDLE }));
    }

    function restoreFile(file: PickedFile): ResultAsync<void, Failure> {
      return startTransfer('restore', async (context) => ({
        status: 'restored',
        summary: await restoreBackup(context, file),
      }));
    }

    return {
      transfer: IDLE,
      startBackup: () =>
        startTransfer('backup', async (context) => ({
          status: 'backedUp',
          summary: await writeBackup(context),
        })),
      startRestore: () =>
        ResultAsync.fromPromise(
          filePicker.pickFile(),
          toFailure('backupUnreadable')
        ).andThen((file) => (file === null ? okAsync() : restoreFile(file))),
      shareBackup: () => {
        const { transfer } = get();
        if (transfer.status !== 'backedUp') return okAsync();
        const uri = fileSystem.getUri(transfer.summary.filePath);
        return ResultAsync.fromPromise(
          shareSheet.shareFile({ uri, mimeType: 'application/zip' }),
          toFailure('shareFailed')
        ).orTee(() => set({ transfer: IDLE }));
      },
      closeTransfer: () => {
        const { transfer } = get();
        set({
          transfer: isRunning(transfer)
            ? { ...transfer, status: 'cancelling' }
            : IDLE,
        });
        abortController?.abort();
      },
    };
  });
}
