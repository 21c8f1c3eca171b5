import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';

import { getStampText } from '../../domain/stamp-design';
import type { StampSlot } from '../../domain/stamp-slot';

/** A collected stamp's title and neighbourhood note. */
export function StampDescription({
  station,
  isAddedByWalker = false,
}: Pick<StampSlot, 'station' | 'isAddedByWalker'>): ReactNode {
  const { language, text } = useTranslation();
  const { title, alternateTitle, note } = getStampText(station, language);

  return (
    <>
      <View style={styles.titles}>
        <Text variant="headingSmall">{title}</Text>
        <Text variant="labelMedium" color="textSecondary">
          {alternateTitle}
        </Text>
      </View>
      <Text color="textSecondary">{note}</Text>
      {isAddedByWalker && (
        <View style={styles.mark}>
          <Icon icon={Hand} size="small" />
          <Text variant="labelMediumStrong">{text.stamps.addedByWalker}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titles: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  mark: { alignItems: 'center', flexDirection: 'row', gap: spacing.xSmall },
});
