import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import { getLineStations } from '@/features/lines/domain/line-catalog';
import type { StampSlot } from '@/features/stamps/domain/stamp-slot';
import { StampGrid } from '@/features/stamps/presentation/stamp-grid';
import { StampProgressDots } from '@/features/stamps/presentation/stamp-progress-dots';

import type { CollectedStamp } from '../../../data/stamp-collection';

interface LineCollectionProps {
  readonly lineId: LineId;
  readonly stamps: readonly CollectedStamp[];
}

export function LineCollection({
  lineId,
  stamps,
}: LineCollectionProps): ReactNode {
  const { text, formatCompactDate } = useTranslation();
  const timeMs = useCore().clock.getTimeMs();
  const insets = useContentInsets();
  const slots = getLineStations(lineId).map((station): StampSlot => {
    const stamp = stamps.find(({ stationId }) => stationId === station.id);
    if (stamp === undefined) return { station, status: 'missing' };
    const caption = text.home.formatCollectedCaption(
      formatCompactDate(stamp.firstArrivedAtMs, timeMs),
      stamp.walkCount
    );
    return { station, status: 'collected', caption };
  });
  const stampCount = slots.filter(
    ({ status }) => status === 'collected'
  ).length;

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <Text variant="bodyMediumStrong" isTabular>
        {text.stamps.formatStampCount(stampCount, slots.length)}
      </Text>
      <StampProgressDots stampCount={stampCount} stationCount={slots.length} />
      {stampCount === 0 && (
        <Text color="textSecondary">{text.home.collectionEmptyMessage}</Text>
      )}
      <StampGrid
        slots={slots}
        formatDetailCaption={text.home.formatFirstCollected}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.xLarge,
    paddingTop: spacing.small,
  },
});
