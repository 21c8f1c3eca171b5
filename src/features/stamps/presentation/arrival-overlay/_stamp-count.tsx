import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';

import { StampProgressDots } from '../stamp-progress-dots';

export interface StampCountProps {
  readonly stampCount: number;
  readonly stationCount: number;
  readonly detail: string;
}

export function StampCount({
  stampCount,
  stationCount,
  detail,
}: StampCountProps): ReactNode {
  const { text } = useTranslation();
  return (
    <View style={styles.block}>
      <StampProgressDots stampCount={stampCount} stationCount={stationCount} />
      <View style={styles.row}>
        <Text variant="bodyMediumStrong" isTabular>
          {text.stamps.formatStampCount(stampCount, stationCount)}
        </Text>
        <Text color="textSecondary" isTabular>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.small, marginTop: spacing.small },
  row: {
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
