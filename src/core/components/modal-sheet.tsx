import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { useContentInsets } from '../react/use-content-insets';
import { spacing } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Scrim } from './scrim';
import { SHEET_PROPS } from './sheet-chrome';
import { Text } from './text';

interface ModalSheetProps {
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet as tall as its content, open while it is mounted. */
export function ModalSheet({
  title,
  onClose,
  children,
}: ModalSheetProps): ReactNode {
  const { text } = useTranslation();
  const insets = useContentInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        {...SHEET_PROPS}
        enablePanDownToClose
        topInset={insets.top}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Text role="heading" variant="headingLarge">
                {title}
              </Text>
              <IconButton
                icon={X}
                label={text.common.close}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingHorizontal: spacing.xLarge },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
  },
});
