import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';
import { StampGrid } from '@/features/stamps/presentation/stamp-grid';
import { StampProgressDots } from '@/features/stamps/presentation/stamp-progress-dots';

import type { Arrival, Walk } from '../../../domain/walk';
import { listStampSlots } from '../../list-stamp-slots';

interface StampPageProps {
  readonly walk: Walk;
  readonly arrivals: readonly Arrival[];
}

function hasSameStamps(first: StampPageProps, second: StampPageProps): boolean {
  return (
    first.arrivals === second.arrivals &&
    first.walk.nextStationId === second.walk.nextStationId
  );
}

/** Memoised, since `walk` changes with every fix and the stamps rarely do. */
export const StampPage = memo(function StampPage({
  walk,
  arrivals,
}: StampPageProps): ReactNode {
  const translation = useTranslation();
  const { text, getName } = translation;
  const insets = useContentInsets();
  const line = getLine(walk.lineId);
  const stampCount = walk.stampedStationIds.length;
  const stationCount = line.stationIds.length;

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <Text color="textSecondary">
            {text.lines.formatLineDirection(
              getName(line),
              text.lines.directions[walk.direction]
            )}
          </Text>
          <Text variant="bodyMediumStrong" isTabular>
            {text.stamps.formatCount(stampCount, stationCount)}
          </Text>
        </View>
        <StampProgressDots
          stampCount={stampCount}
          stationCount={stationCount}
        />
      </View>
      <View style={styles.grid}>
        <StampGrid slots={listStampSlots(walk, arrivals, translation)} />
      </View>
    </ScrollView>
  );
}, hasSameStamps);

const styles = StyleSheet.create({
  summary: {
    gap: spacing.medium,
    padding: spacing.xLarge,
    paddingTop: spacing.small,
  },
  row: {
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  grid: { paddingHorizontal: spacing.medium },
});
