import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import type { Photo } from '@/features/photos/domain/photo';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';

export function DeleteButton({ photo }: { readonly photo: Photo }): ReactNode {
  const { text } = useTranslation();
  const { detail } = text.photos;
  const { deletePhoto } = usePhotoDependencies();
  const showConfirmation = useNoticeStore((state) => state.showConfirmation);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  const deletion = useAsyncAction(() => {
    // The dialog would cover a failure notice.
    closeDialog();
    return deletePhoto(photo).map(() => {
      showConfirmation(detail.deleted);
      navigateBack();
    });
  });

  return (
    <>
      <IconButton
        icon={Trash}
        label={detail.delete}
        isDisabled={deletion.isRunning}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          icon={Trash}
          isDestructive
          title={detail.deleteTitle}
          message={
            photo.savedToLibrary
              ? detail.deleteSavedMessage
              : detail.deleteMessage
          }
          actions={[
            {
              label: detail.confirmDelete,
              variant: 'danger',
              onPress: () => deletion.runAction(),
            },
            {
              label: text.common.cancel,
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
