import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/core/components/icon';
import { useCore } from '@/core/react/core-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii } from '@/core/theme/tokens';

import type { Photo } from '../domain/photo';

interface PhotoThumbnailProps {
  readonly photo: Pick<Photo, 'thumbnailPath'>;
  readonly style?: StyleProp<ViewStyle>;
}

/** A decorative square as wide as its parent. It never loads the full image. */
export function PhotoThumbnail({
  photo,
  style,
}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const uri = useCore().fileSystem.getUri(photo.thumbnailPath);
  // A URI and not a flag, because a list recycles this view for other photos.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === failedUri ? (
        <Icon icon={ImageOff} size="large" color="textSecondary" />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={uri}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.thumbnail,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
