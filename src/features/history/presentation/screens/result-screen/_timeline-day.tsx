import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

interface DayRowProps {
  readonly dayNumber: number;
  readonly timeMs: number;
}

export function DayRow({ dayNumber, timeMs }: DayRowProps): ReactNode {
  const styles = useStyles();
  const { text, formatLongDate } = useTranslation();
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      style={[styles.band, dayNumber > 1 && styles.laterBand]}
    >
      <Text variant="bodyMediumStrong" color="accent">
        {text.history.timeline.formatDay(dayNumber)}
      </Text>
      <Text>{formatLongDate(timeMs)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    backgroundColor: colors.selection,
    borderRadius: radii.thumbnail,
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: spacing.medium,
    padding: spacing.medium,
  },
  laterBand: { marginTop: spacing.xSmall },
}));
