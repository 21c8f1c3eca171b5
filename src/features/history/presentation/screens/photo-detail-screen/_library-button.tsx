import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import { err, ok } from 'neverthrow';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore, useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { sizes, spacing } from '@/core/theme/tokens';
import type { Photo } from '@/features/photos/domain/photo';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';

interface LibraryButtonProps {
  readonly photo: Photo;
  readonly onSaved: () => void;
}

export function LibraryButton({
  photo,
  onSaved,
}: LibraryButtonProps): ReactNode {
  const { text } = useTranslation();
  const { detail } = text.photos;
  const { permissions } = useCore();
  const { saveToLibrary } = usePhotoDependencies();
  const showConfirmation = useNoticeStore((state) => state.showConfirmation);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  const save = useAsyncAction(() =>
    saveToLibrary(photo.id)
      .map(() => {
        showConfirmation(detail.libraryConfirmation);
        onSaved();
      })
      .orElse((failure) => {
        if (failure.code !== 'photoLibraryDenied') return err(failure);
        setIsDialogOpen(true);
        return ok();
      })
  );

  function openSettings(): void {
    closeDialog();
    void permissions.openSettings('photoLibrary');
  }

  if (photo.savedToLibrary) {
    return (
      <View style={styles.savedRow}>
        <Icon icon={CircleCheck} color="accent" />
        <Text variant="bodyLargeStrong" color="accent">
          {detail.savedToLibrary}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        icon={Download}
        label={detail.saveToLibrary}
        isBusy={save.isRunning}
        onPress={() => save.runAction()}
      />
      {isDialogOpen && (
        <Dialog
          icon={Images}
          title={detail.libraryDeniedTitle}
          message={text.failures.photoLibraryDenied}
          actions={[
            { label: text.common.openSettings, onPress: openSettings },
            {
              label: text.common.close,
              variant: 'secondary',
              onPress: closeDialog,
            },
          ]}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  savedRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'center',
    minHeight: sizes.button,
  },
});
