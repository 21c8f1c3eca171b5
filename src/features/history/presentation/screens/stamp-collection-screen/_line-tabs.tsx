import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, sizes, spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import { LINES } from '@/features/lines/domain/line-catalog';

/** Two tabs share one row. */
const MAX_TAB_FONT_SCALE = 1.5;

interface LineTabsProps {
  readonly selectedLineId: LineId;
  readonly onSelect: (lineId: LineId) => void;
}

export function LineTabs({
  selectedLineId,
  onSelect,
}: LineTabsProps): ReactNode {
  const styles = useStyles();
  const { getName } = useTranslation();

  return (
    <View role="tablist" style={styles.tabs}>
      {LINES.map((line) => {
        const isSelected = line.id === selectedLineId;
        return (
          <Touchable
            key={line.id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(line.id)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="bodyMediumStrong"
              color={isSelected ? 'accent' : 'textPrimary'}
              align="center"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {getName(line)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.button,
    flexDirection: 'row',
    marginHorizontal: spacing.xLarge,
    marginVertical: spacing.small,
    padding: spacing.xSmall,
  },
  tab: {
    borderColor: colors.transparent,
    borderRadius: radii.thumbnail,
    borderWidth: borderWidths.thick,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xSmall,
  },
  selectedTab: { backgroundColor: colors.surface, borderColor: colors.accent },
}));
