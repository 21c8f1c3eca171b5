import { router, useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';

import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { useNoticeStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import type { PhotoDraft } from '@/features/photos/domain/photo';
import { DiscardDialog } from '@/features/photos/presentation/discard-dialog';
import { usePhotoDependencies } from '@/features/photos/presentation/photo-context';

import type { CurrentWalk } from '../../../domain/walk';
import { type CameraSettings, CaptureView } from './_capture-view';
import { PermissionGate } from './_permission-gate';
import { PhotoReview } from './_photo-review';
import { useCaptureDraft } from './_use-capture-draft';

const DEFAULT_SETTINGS: CameraSettings = { facing: 'back', flash: 'off' };

interface CaptureFlowProps {
  /** The walk as it was when the camera opened. */
  readonly initialWalk: CurrentWalk;
}

/** Holds what a retake keeps: the comment and the camera settings. */
export function CaptureFlow({ initialWalk }: CaptureFlowProps): ReactNode {
  const { text } = useTranslation();
  const navigation = useNavigation();
  const { deleteDrafts, savePhoto } = usePhotoDependencies();
  const showConfirmation = useNoticeStore((state) => state.showConfirmation);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);
  const captureDraft = useCaptureDraft(initialWalk);
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const [comment, setComment] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  const save = useAsyncAction((reviewedDraft: PhotoDraft) =>
    savePhoto(reviewedDraft, comment).map(() => {
      // The new pin is the confirmation. Both calls clear an earlier failure.
      if (reviewedDraft.position) dismissNotice();
      else showConfirmation(text.photos.review.savedWithoutPin);
      setIsSaved(true);
    })
  );
  const isSaving = save.isRunning || isSaved;
  const hasInput = draft !== null || comment.trim() !== '';

  usePreventRemove(hasInput && !isSaved, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });
  // An effect, because `usePreventRemove` must first render with `isSaved`.
  useEffect(() => {
    if (isSaved) router.dismissTo(paths.walkMap);
  }, [isSaved]);
  useEffect(() => () => void deleteDrafts(), [deleteDrafts]);

  return (
    <>
      {draft === null ? (
        <PermissionGate>
          <CaptureView
            settings={settings}
            onSettingsChange={setSettings}
            onCapture={(viewfinder) => captureDraft(viewfinder).map(setDraft)}
          />
        </PermissionGate>
      ) : (
        <PhotoReview
          draft={draft}
          lineId={initialWalk.lineId}
          comment={comment}
          isSaving={isSaving}
          onCommentChange={setComment}
          onRetake={() => setDraft(null)}
          onSave={save.runAction}
        />
      )}
      {blockedAction && (
        <DiscardDialog
          subject={draft === null ? 'comment' : 'photo'}
          onDiscard={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
