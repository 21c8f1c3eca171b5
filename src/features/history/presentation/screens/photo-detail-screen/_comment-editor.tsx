import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/core/i18n/translation-context';
import { useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import type { LineId } from '@/features/lines/domain/line';
import { isCommentTooLong } from '@/features/photos/domain/comment';
import type { Photo } from '@/features/photos/domain/photo';
import { CommentField } from '@/features/photos/presentation/comment-field';
import { DiscardDialog } from '@/features/photos/presentation/discard-dialog';
import { FloatingControls } from '@/features/photos/presentation/floating-controls';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';
import { PhotoForm } from '@/features/photos/presentation/photo-form';
import { PhotoHeading } from '@/features/photos/presentation/photo-heading';

interface CommentEditorProps {
  readonly photo: Photo;
  readonly lineId: LineId;
  readonly onChange: () => void;
  readonly onClose: () => void;
}

export function CommentEditor({
  photo,
  lineId,
  onChange,
  onClose,
}: CommentEditorProps): ReactNode {
  const { text } = useTranslation();
  const { editComment } = usePhotoDependencies();
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);
  const [comment, setComment] = useState(photo.comment);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const save = useAsyncAction(() =>
    editComment(photo.id, comment).map(() => {
      // An earlier attempt may have left its failure on screen.
      dismissNotice();
      onChange();
      onClose();
    })
  );

  function requestClose(): void {
    if (comment.trim() === photo.comment) onClose();
    else setIsConfirmingDiscard(true);
  }

  // Android's back button and the iOS swipe close the editor, not the screen.
  usePreventRemove(true, requestClose);

  return (
    <>
      <PhotoForm
        photo={photo}
        controls={
          <FloatingControls
            closeLabel={text.common.cancel}
            onClose={requestClose}
          />
        }
        submitButton={{
          label: text.photos.comment.save,
          isBusy: save.isRunning,
          isDisabled: isCommentTooLong(comment),
          onPress: () => save.runAction(),
        }}
      >
        <PhotoHeading photo={photo} lineId={lineId} />
        <CommentField value={comment} onChange={setComment} isAutoFocused />
      </PhotoForm>
      {isConfirmingDiscard && (
        <DiscardDialog
          subject="comment"
          onDiscard={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
