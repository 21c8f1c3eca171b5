import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ModalSheet, SheetHeader } from '@/core/components/modal-sheet';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';

import type { Photo } from '../domain/photo';
import { PhotoTile } from './photo-tile';

const COLUMN_COUNT = 3;
const INITIAL_ROW_COUNT = 4;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 3;
const MAX_HEIGHT_FRACTION = 0.75;

interface PhotoChooserSheetProps {
  readonly photos: readonly Photo[];
  readonly onChoose: (photoId: string) => void;
  readonly onClose: () => void;
}

export function PhotoChooserSheet({
  photos,
  onChoose,
  onClose,
}: PhotoChooserSheetProps): ReactNode {
  const { text, formatTime } = useTranslation();
  const insets = useContentInsets();
  const { height } = useWindowDimensions();
  const title = text.photos.formatChooserTitle(photos.length);

  return (
    <ModalSheet
      label={title}
      maxHeight={height * MAX_HEIGHT_FRACTION}
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={photos}
        numColumns={COLUMN_COUNT}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={{
          paddingBottom: insets.bottom,
          paddingHorizontal: spacing.large,
        }}
        ListHeaderComponent={<SheetHeader title={title} onClose={onClose} />}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <PhotoTile photo={item} onPress={onChoose} style={styles.tile}>
            <Text variant="labelMedium" color="textSecondary" isTabular>
              {formatTime(item.takenAtMs)}
            </Text>
          </PhotoTile>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xSmall },
  tile: {
    gap: spacing.xSmall,
    padding: spacing.xSmall,
    width: `${100 / COLUMN_COUNT}%`,
  },
});
