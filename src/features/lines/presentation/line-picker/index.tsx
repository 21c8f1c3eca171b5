import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/core/components/modal-sheet';
import { useTranslation } from '@/core/i18n/translation-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import { spacing } from '@/core/theme/tokens';

import type { LineId } from '../../domain/line';
import { LINES } from '../../domain/line-catalog';
import { LineCard } from './_line-card';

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
  return (
    <ModalSheet title={pickerTitle} onClose={onClose}>
      <View role="radiogroup" aria-label={pickerTitle} style={styles.cards}>
        {LINES.map((line) => (
          <ThemeScope key={line.id} lineId={line.id}>
            <LineCard
              line={line}
              isSelected={line.id === activeLineId}
              onPress={() => onSelect(line.id)}
            />
          </ThemeScope>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.medium },
});
