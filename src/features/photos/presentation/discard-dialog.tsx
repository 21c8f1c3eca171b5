import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { useTranslation } from '@/core/i18n/translation-context';

interface DiscardDialogProps {
  readonly subject: 'photo' | 'comment';
  readonly onDiscard: () => void;
  readonly onCancel: () => void;
}

export function DiscardDialog({
  subject,
  onDiscard,
  onCancel,
}: DiscardDialogProps): ReactNode {
  const { discard } = useTranslation().text.photos;

  // An open keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog
      icon={Trash}
      isDestructive
      {...discard[subject]}
      actions={[
        { label: discard.confirm, variant: 'danger', onPress: onDiscard },
        { label: discard.cancel, variant: 'secondary', onPress: onCancel },
      ]}
      onClose={onCancel}
    />
  );
}
