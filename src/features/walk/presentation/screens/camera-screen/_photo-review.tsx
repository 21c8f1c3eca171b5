import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import type { LineId } from '@/features/lines/domain/line';
import { isCommentTooLong } from '@/features/photos/domain/comment';
import type { PhotoDraft } from '@/features/photos/domain/photo';
import { CommentField } from '@/features/photos/presentation/comment-field';
import { FloatingControls } from '@/features/photos/presentation/floating-controls';
import { PhotoForm } from '@/features/photos/presentation/photo-form';
import { PhotoHeading } from '@/features/photos/presentation/photo-heading';

import { PillButton } from './_pill-button';
import { SongRow } from './_song-row';

interface PhotoReviewProps {
  readonly draft: PhotoDraft;
  readonly lineId: LineId;
  readonly comment: string;
  readonly isSaving: boolean;
  readonly onCommentChange: (comment: string) => void;
  readonly onRetake: () => void;
  readonly onSave: (draft: PhotoDraft) => void;
}

export function PhotoReview({
  draft,
  lineId,
  comment,
  isSaving,
  onCommentChange,
  onRetake,
  onSave,
}: PhotoReviewProps): ReactNode {
  const { camera, review } = useTranslation().text.photos;
  const [song, setSong] = useState(draft.song);
  const [isSongSaved, setIsSongSaved] = useState(true);

  function handleSave(): void {
    if (!isSaving) onSave({ ...draft, song: isSongSaved ? song : null });
  }

  return (
    <PhotoForm
      photo={draft}
      controls={
        <FloatingControls closeLabel={camera.close} onClose={navigateBack}>
          <PillButton
            icon={RotateCcw}
            label={review.retake}
            disabled={isSaving}
            onPress={onRetake}
          />
        </FloatingControls>
      }
      submitButton={{
        label: review.save,
        isBusy: isSaving,
        isDisabled: isCommentTooLong(comment),
        onPress: handleSave,
      }}
    >
      <PhotoHeading photo={draft} lineId={lineId} />
      <CommentField value={comment} onChange={onCommentChange} />
      <SongRow
        song={song}
        isOn={isSongSaved}
        onToggle={setIsSongSaved}
        onSongRead={setSong}
      />
    </PhotoForm>
  );
}
