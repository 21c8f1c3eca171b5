import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/core/components/section-header';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import type { Photo } from '@/features/photos/domain/photo';
import { openPhoto } from '@/features/photos/presentation/open-photo';
import { PhotoTile } from '@/features/photos/presentation/photo-tile';

import { GALLERY_COLUMN_COUNT } from '../../../domain/result-items';

export function GalleryHeader({
  photoCount,
}: {
  readonly photoCount: number;
}): ReactNode {
  const { text, formatCount } = useTranslation();
  const { gallery } = text.history;
  return photoCount > 0 ? (
    <SectionHeader title={gallery.title} detail={formatCount(photoCount)} />
  ) : (
    <>
      <SectionHeader title={gallery.title} />
      <Text color="textSecondary">{gallery.empty}</Text>
    </>
  );
}

export function GalleryRow({
  photos,
}: {
  readonly photos: readonly Photo[];
}): ReactNode {
  return (
    <View style={styles.row}>
      {/* Keyed by column, so that a recycled row reuses its image views. */}
      {Array.from({ length: GALLERY_COLUMN_COUNT }, (_, columnIndex) => {
        const photo = photos[columnIndex];
        return (
          <View key={columnIndex} style={styles.cell}>
            {photo && <PhotoTile photo={photo} onPress={openPhoto} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingBottom: spacing.small,
  },
  cell: { flex: 1 },
});
