import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { BackupDependencies } from '../backup-dependencies';
import type { TransferState } from './transfer-store';

export const [BackupContext, useBackupDependencies] =
  createRequiredContext<BackupDependencies>('BackupContext');

export function useTransferStore<Slice>(
  selector: (state: TransferState) => Slice
): Slice {
  return useStore(useBackupDependencies().transferStore, selector);
}
