import type { Failure, FailureCode } from '@/core/errors/failure';
import type { FilePath } from '@/core/files/file-system';

/** A transfer is one backup or one restore. */
export type TransferKind = 'backup' | 'restore';

/** The range of the progress bar that each phase fills, in percent. */
const PHASE_RANGES = {
  collecting: [0, 30],
  compressing: [30, 100],
  opening: [0, 10],
  extracting: [10, 50],
  validating: [50, 80],
  inserting: [80, 100],
} as const;

export type TransferPhase = keyof typeof PHASE_RANGES;

export interface TransferTask {
  readonly signal: AbortSignal;
  /** `fraction` is the completed part of `phase`, from 0 to 1. */
  readonly reportProgress: (phase: TransferPhase, fraction: number) => void;
}

export interface BackupSummary {
  readonly filePath: FilePath;
  readonly sizeBytes: number;
  readonly walkCount: number;
  readonly photoCount: number;
  /** Photos whose row is in the backup, but whose file no longer existed. */
  readonly missingPhotoCount: number;
}

export interface RestoreSummary {
  readonly addedWalkCount: number;
  readonly addedPhotoCount: number;
  readonly existingWalkCount: number;
}

/** Ends a transfer with a failure whose message names the cause. */
export class TransferError extends Error {
  readonly failure: Failure;

  constructor(code: FailureCode, cause?: unknown) {
    super(`Transfer failed with code "${code}"`);
    this.failure = { code, cause };
  }
}

export function getProgressPercent(
  phase: TransferPhase,
  fraction: number
): number {
  const [startPercent, endPercent] = PHASE_RANGES[phase];
  return Math.floor(startPercent + (endPercent - startPercent) * fraction);
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The transfer was aborted');
}
