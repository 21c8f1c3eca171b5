import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { Dialog } from '@/core/components/dialog';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAsyncAction } from '@/core/react/use-async-action';

import { useTransferStore } from '../backup-context';
import { describeTransfer } from './_describe-transfer';

/**
 * Covers the screen for a whole transfer, so that no walk can begin or resume.
 * One dialog serves every status, because iOS cannot swap two modals at once.
 */
export function TransferDialog(): ReactNode {
  const translation = useTranslation();
  const transfer = useTransferStore((state) => state.transfer);
  const closeTransfer = useTransferStore((state) => state.closeTransfer);
  const share = useAsyncAction(useTransferStore((state) => state.shareBackup));

  // A tap on a notification can navigate from beneath the dialog.
  useFocusEffect(useCallback(() => closeTransfer, [closeTransfer]));

  if (transfer.status === 'idle') return null;
  return (
    <Dialog
      {...describeTransfer(transfer, {
        translation,
        onClose: closeTransfer,
        onShare: share.runAction,
      })}
      isBlocking
      onClose={closeTransfer}
    />
  );
}
