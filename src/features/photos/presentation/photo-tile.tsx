import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';

import type { Photo } from '../domain/photo';
import { PhotoThumbnail } from './photo-thumbnail';

interface PhotoTileProps {
  readonly photo: Photo;
  readonly onPress: (photoId: string) => void;
  readonly style?: StyleProp<ViewStyle>;
  /** Drawn below the thumbnail. */
  readonly children?: ReactNode;
}

/** A gallery cell: a thumbnail labelled with the photo's time and comment. */
export function PhotoTile({
  photo,
  onPress,
  style,
  children,
}: PhotoTileProps): ReactNode {
  const { text, formatTime } = useTranslation();
  return (
    <Touchable
      aria-label={text.photos.formatPhotoLabel(
        formatTime(photo.takenAtMs),
        photo.comment
      )}
      onPress={() => onPress(photo.id)}
      style={style}
    >
      <PhotoThumbnail photo={photo} />
      {children}
    </Touchable>
  );
}
