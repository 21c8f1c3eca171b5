import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { NotFoundScreen } from '@/core/components/not-found-screen';
import { PendingStateView } from '@/core/components/pending-state-view';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { useFocusedQuery } from '@/core/react/use-focused-query';
import { ThemeScope } from '@/core/theme/theme-scope';

import { findPhotoWithWalk } from '../../../data/photo-detail-query';
import { CommentEditor } from './_comment-editor';
import { PhotoDetails } from './_photo-details';

export function PhotoDetailScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  const { detail } = useTranslation().text.photos;
  const { database } = useCore();
  const [isEditing, setIsEditing] = useState(false);
  const { state, reloadQuery } = useFocusedQuery(
    useCallback(
      () =>
        database.read((connection) => findPhotoWithWalk(connection, photoId)),
      [database, photoId]
    )
  );

  if (state.status !== 'loaded') {
    return (
      <Screen>
        <ScreenHeader title={detail.title} isCompact />
        <PendingStateView state={state} onRetry={reloadQuery} />
      </Screen>
    );
  }
  if (state.value === null) {
    return (
      <NotFoundScreen
        title={detail.notFoundTitle}
        message={detail.notFoundMessage}
      />
    );
  }

  const { photo, walk } = state.value;
  return (
    <ThemeScope lineId={walk.lineId}>
      {isEditing ? (
        <CommentEditor
          photo={photo}
          lineId={walk.lineId}
          onChange={reloadQuery}
          onClose={() => setIsEditing(false)}
        />
      ) : (
        <PhotoDetails
          photo={photo}
          walk={walk}
          onChange={reloadQuery}
          onEditComment={() => setIsEditing(true)}
        />
      )}
    </ThemeScope>
  );
}
