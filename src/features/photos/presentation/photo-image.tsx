import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import type { FilePath } from '@/core/files/file-system';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';

interface PhotoImageProps {
  readonly filePath: FilePath;
  readonly contentFit?: 'contain' | 'cover';
  /** False under a zoom, which needs the image's full resolution. */
  readonly isDownscaled?: boolean;
  readonly onError?: () => void;
}

export function MissingFilePlaceholder(): ReactNode {
  const styles = useStyles();
  const { detail } = useTranslation().text.photos;
  return (
    <View style={styles.placeholder}>
      <Icon icon={ImageOff} size="xLarge" color="textSecondary" />
      <Text color="textSecondary" align="center">
        {detail.missingFile}
      </Text>
    </View>
  );
}

/** Fills its parent with the full image, or a placeholder if it fails to load. */
export function PhotoImage({
  filePath,
  contentFit = 'contain',
  isDownscaled = true,
  onError,
}: PhotoImageProps): ReactNode {
  const { detail } = useTranslation().text.photos;
  const uri = useCore().fileSystem.getUri(filePath);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <MissingFilePlaceholder />;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={detail.title}
      allowDownscaling={isDownscaled}
      cachePolicy="none"
      contentFit={contentFit}
      onError={() => {
        setHasFailed(true);
        onError?.();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: colors.surfaceSecondary,
    gap: spacing.small,
    justifyContent: 'center',
    padding: spacing.xLarge,
  },
}));
