import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, spacing } from '@/core/theme/tokens';

import { getGridSpacingM } from '../../domain/grid-spacing';

export const SCALE_BAR_HEIGHT_PT = 16;
const TICK_HEIGHT_PT = 5;

export function ScaleBar({ scale }: { readonly scale: number }): ReactNode {
  const { formatDistance } = useTranslation();
  const styles = useStyles();
  const lengthM = getGridSpacingM(scale);

  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.bar, { width: lengthM * scale }]} />
      <Text
        testID="map-scale"
        variant="attribution"
        color="textSecondary"
        allowFontScaling={false}
      >
        {joinQuantity(formatDistance(lengthM))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xSmall,
    paddingHorizontal: spacing.xSmall,
  },
  bar: {
    height: TICK_HEIGHT_PT,
    borderWidth: borderWidths.medium,
    borderTopWidth: 0,
    borderColor: colors.controlBorder,
  },
}));
