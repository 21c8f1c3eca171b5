import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { Overlay } from '@/core/components/overlay';
import { Scrim } from '@/core/components/scrim';
import { SHEET_PROPS } from '@/core/components/sheet-chrome';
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

/** Not a `ModalSheet`, whose scroll view would mount every thumbnail. */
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
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        {...SHEET_PROPS}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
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
          ListHeaderComponent={
            <View style={styles.header}>
              <Text role="heading" variant="headingMedium">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={text.common.close}
                onPress={onClose}
              />
            </View>
          }
          renderItem={({ item }) => (
            <PhotoTile photo={item} onPress={onChoose} style={styles.tile}>
              <Text variant="labelMedium" color="textSecondary" isTabular>
                {formatTime(item.takenAtMs)}
              </Text>
            </PhotoTile>
          )}
        />
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.xSmall,
  },
  tile: {
    gap: spacing.xSmall,
    padding: spacing.xSmall,
    width: `${100 / COLUMN_COUNT}%`,
  },
});
