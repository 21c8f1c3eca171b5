import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateHome } from '@/core/navigation/navigate-back';
import { useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';
import { isInProgress, type WalkRecord } from '@/features/walk/domain/walk';

import { useHistoryDependencies } from '../../history-context';

interface ActionsProps {
  readonly walk: WalkRecord;
  readonly photoCount: number;
  readonly onShare: () => void;
}

export function Actions({
  walk,
  photoCount,
  onShare,
}: ActionsProps): ReactNode {
  const { deletion, share } = useTranslation().text.history;
  const { bottom } = useContentInsets();
  const { deleteWalk } = useHistoryDependencies();
  const showConfirmation = useNoticeStore((state) => state.showConfirmation);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  const deleteAction = useAsyncAction(() =>
    deleteWalk(walk.id).andTee(() => {
      navigateHome();
      showConfirmation(deletion.deleted);
    })
  );

  function confirmDeletion(): void {
    // The dialog would cover the notice of a failure.
    closeDialog();
    deleteAction.runAction();
  }

  return (
    <View style={[styles.actions, { paddingBottom: bottom }]}>
      <Button icon={Share} label={share.title} onPress={onShare} />
      <Button
        variant="plainDanger"
        icon={Trash}
        label={deletion.button}
        isBusy={deleteAction.isRunning}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          isDestructive
          icon={Trash}
          title={deletion.title}
          message={deletion.formatMessage(
            walk.stampedStationIds.length,
            photoCount
          )}
          actions={[
            {
              label: deletion.confirm,
              variant: 'danger',
              onPress: confirmDeletion,
            },
            {
              label: deletion.keep,
              variant: 'secondary',
              onPress: closeDialog,
            },
          ]}
          onClose={closeDialog}
        >
          {isInProgress(walk) && (
            <Text variant="bodyMediumStrong">{deletion.inProgressNote}</Text>
          )}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.small,
    paddingHorizontal: spacing.xLarge,
    paddingTop: spacing.section,
  },
});
