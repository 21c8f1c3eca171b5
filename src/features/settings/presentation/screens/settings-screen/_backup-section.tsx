import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { SectionHeader } from '@/core/components/section-header';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { useFocusedQuery } from '@/core/react/use-focused-query';
import { spacing } from '@/core/theme/tokens';
import {
  useBackupDependencies,
  useTransferStore,
} from '@/features/backup/presentation/backup-context';
import { TransferDialog } from '@/features/backup/presentation/transfer-dialog';
import { useWalkStore } from '@/features/walk/presentation/walk-context';
import { selectCurrentWalk } from '@/features/walk/presentation/walk-store';

import { RowGroup } from '../../row-group';
import { ActionRow } from './_action-row';
import { InlineNote } from './_inline-note';

export function BackupSection(): ReactNode {
  const { text } = useTranslation();
  const isRecording = useWalkStore(
    (state) => selectCurrentWalk(state)?.state === 'active'
  );
  const { hasWalks } = useBackupDependencies();
  const { state: walkQuery, reloadQuery } = useFocusedQuery(hasWalks);
  const isEmpty = walkQuery.status === 'loaded' && !walkQuery.value;

  const startBackup = useTransferStore((state) => state.startBackup);
  const startRestore = useTransferStore((state) => state.startRestore);
  const backup = useAsyncAction(startBackup);
  const restore = useAsyncAction(() => startRestore().andTee(reloadQuery));

  return (
    <>
      <SectionHeader title={text.settings.backupTitle} />
      <Text color="textSecondary" style={styles.introduction}>
        {text.settings.backupIntroduction}
      </Text>
      {isRecording && (
        <InlineNote message={text.backup.unavailableWhileRecording} />
      )}
      <RowGroup>
        {isEmpty ? (
          <ListRow
            icon={Upload}
            title={text.backup.backUp}
            detail={text.backup.noWalks}
          />
        ) : (
          <ActionRow
            icon={Upload}
            title={text.backup.backUp}
            detail={text.backup.backUpDetail}
            isDisabled={isRecording}
            onPress={backup.runAction}
          />
        )}
        <ActionRow
          icon={Download}
          title={text.backup.restore}
          detail={text.backup.restoreDetail}
          isDisabled={isRecording}
          onPress={restore.runAction}
        />
      </RowGroup>
      <TransferDialog />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.small },
});
