import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet, SheetHeader } from '@/core/components/modal-sheet';
import { FontScaleLimit } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { ThemeScope } from '@/core/theme/theme-scope';
import { spacing } from '@/core/theme/tokens';

import type { LineId } from '../../domain/line';
import { LINES } from '../../domain/line-catalog';
import { LineCard } from './_line-card';

/** Two cards share one row. */
const MAX_CARD_FONT_SCALE = 1.4;

interface LinePickerProps {
  readonly activeLineId: LineId;
  readonly onSelect: (lineId: LineId) => void;
  readonly onClose: () => void;
}

export function LinePicker({
  activeLineId,
  onSelect,
  onClose,
}: LinePickerProps): ReactNode {
  const { pickerTitle } = useTranslation().text.lines;
  const insets = useContentInsets();

  return (
    <ModalSheet label={pickerTitle} onClose={onClose}>
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>
          <SheetHeader title={pickerTitle} onClose={onClose} />
          <View role="radiogroup" aria-label={pickerTitle} style={styles.cards}>
            <FontScaleLimit value={MAX_CARD_FONT_SCALE}>
              {LINES.map((line) => (
                <ThemeScope key={line.id} lineId={line.id}>
                  <LineCard
                    line={line}
                    isSelected={line.id === activeLineId}
                    onPress={() => onSelect(line.id)}
                  />
                </ThemeScope>
              ))}
            </FontScaleLimit>
          </View>
        </View>
      </BottomSheetScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xSmall, paddingHorizontal: spacing.xLarge },
  cards: { flexDirection: 'row', gap: spacing.medium },
});
