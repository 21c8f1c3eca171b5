import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import type { Photo } from '@/features/photos/domain/photo';
import { openPhoto } from '@/features/photos/presentation/open-photo';
import { PhotoThumbnail } from '@/features/photos/presentation/photo-thumbnail';

import { TimelineRow } from './_timeline-row';

const THUMBNAIL_SIZE = 64;
const MAX_COMMENT_LINE_COUNT = 3;

export function PhotoRow({ photo }: { readonly photo: Photo }): ReactNode {
  const { text, formatTime } = useTranslation();
  const time = formatTime(photo.takenAtMs);
  const labelParts = [
    text.photos.detail.title,
    photo.comment,
    time,
    photo.song?.title,
  ];

  return (
    <TimelineRow>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openPhoto(photo.id)}
        style={styles.photo}
      >
        <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        <View style={styles.texts}>
          {photo.comment !== '' && (
            <Text numberOfLines={MAX_COMMENT_LINE_COUNT}>{photo.comment}</Text>
          )}
          <View style={styles.caption}>
            <Text
              variant="labelMedium"
              color="textSecondary"
              isTabular
              style={styles.time}
            >
              {time}
            </Text>
            {photo.song !== null && (
              <>
                <Icon icon={Music} size="small" color="textSecondary" />
                <Text
                  variant="labelMedium"
                  color="textSecondary"
                  numberOfLines={1}
                >
                  {photo.song.title}
                </Text>
              </>
            )}
          </View>
        </View>
      </Touchable>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    marginBottom: spacing.medium,
  },
  thumbnail: { width: THUMBNAIL_SIZE },
  texts: { flex: 1, gap: spacing.xxSmall },
  caption: { alignItems: 'center', flexDirection: 'row', gap: spacing.xSmall },
  time: { flexShrink: 0, marginRight: spacing.xSmall },
});
