import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Upload from 'lucide-react-native/icons/upload';
import type { ComponentProps } from 'react';

import type { Dialog } from '@/core/components/dialog';
import type { Translation } from '@/core/i18n/translation';

import type { BackupSummary, RestoreSummary } from '../../domain/transfer';
import type { RunningTransfer, Transfer } from '../transfer-store';
import { BackupMetrics, RestoreMetrics } from './_summary-metrics';
import { TransferProgress } from './_transfer-progress';

type DialogContent = Omit<ComponentProps<typeof Dialog>, 'onClose'>;

interface ContentOptions {
  readonly translation: Translation;
  readonly onClose: () => void;
  readonly onShare: () => void;
}

function describeRunningTransfer(
  transfer: RunningTransfer,
  { translation: { text }, onClose }: ContentOptions
): DialogContent {
  return {
    icon: transfer.kind === 'backup' ? Upload : Download,
    title: text.backup.runningTitles[transfer.kind],
    message: text.backup.runningMessage,
    children: <TransferProgress transfer={transfer} />,
    actions: [
      {
        label: text.common.cancel,
        variant: 'secondary',
        isDisabled: transfer.status === 'cancelling',
        onPress: onClose,
      },
    ],
  };
}

function describeBackup(
  summary: BackupSummary,
  { translation: { text }, onClose, onShare }: ContentOptions
): DialogContent {
  return {
    icon: CircleCheck,
    title: text.backup.readyTitle,
    message: text.backup.readyMessage,
    children: <BackupMetrics summary={summary} />,
    actions: [
      { label: text.backup.share, icon: Share, onPress: onShare },
      { label: text.common.close, variant: 'plain', onPress: onClose },
    ],
  };
}

function describeRestore(
  summary: RestoreSummary,
  { translation: { text }, onClose }: ContentOptions
): DialogContent {
  const actions = [{ label: text.backup.done, onPress: onClose }];
  return summary.addedWalkCount === 0
    ? {
        icon: CircleCheck,
        title: text.backup.nothingNewTitle,
        message: text.backup.nothingNewMessage,
        actions,
      }
    : {
        icon: CircleCheck,
        title: text.backup.formatRestoredTitle(summary.addedWalkCount),
        message: text.backup.restoredMessage,
        children: <RestoreMetrics summary={summary} />,
        actions,
      };
}

export function describeTransfer(
  transfer: Exclude<Transfer, { status: 'idle' }>,
  options: ContentOptions
): DialogContent {
  switch (transfer.status) {
    case 'running':
    case 'cancelling':
      return describeRunningTransfer(transfer, options);
    case 'backedUp':
      return describeBackup(transfer.summary, options);
    case 'restored':
      return describeRestore(transfer.summary, options);
  }
}
