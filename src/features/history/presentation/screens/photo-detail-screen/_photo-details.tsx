import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';
import type { Photo } from '@/features/photos/domain/photo';
import { PhotoHeading } from '@/features/photos/presentation/photo-heading';
import type { Walk } from '@/features/walk/domain/walk';

import { CommentCard } from './_comment-card';
import { DeleteButton } from './_delete-button';
import { LibraryButton } from './_library-button';
import { MiniMap } from './_mini-map';
import { PhotoPreview } from './_photo-preview';

interface PhotoDetailsProps {
  readonly photo: Photo;
  readonly walk: Walk;
  readonly onChange: () => void;
  readonly onEditComment: () => void;
}

export function PhotoDetails({
  photo,
  walk,
  onChange,
  onEditComment,
}: PhotoDetailsProps): ReactNode {
  const { formatLongDate } = useTranslation();
  const { bottom } = useContentInsets();
  const [isFileMissing, setIsFileMissing] = useState(false);

  return (
    <Screen>
      <ScreenHeader
        title={formatLongDate(photo.takenAtMs)}
        isCompact
        action={<DeleteButton photo={photo} />}
      />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <PhotoPreview
          photo={photo}
          isFileMissing={isFileMissing}
          onError={() => setIsFileMissing(true)}
        />
        <PhotoHeading photo={photo} lineId={walk.lineId} />
        <CommentCard comment={photo.comment} onEdit={onEditComment} />
        {photo.song && (
          <ListRow
            icon={Music}
            title={photo.song.title}
            detail={photo.song.artist ?? undefined}
          />
        )}
        <MiniMap photo={photo} walk={walk} />
        {!isFileMissing && <LibraryButton photo={photo} onSaved={onChange} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.xLarge,
    paddingTop: spacing.xSmall,
  },
});
