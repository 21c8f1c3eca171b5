import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/core/components/section-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';

import type { WalkContentProps } from '../../walk-route';
import { Headline } from './_headline';
import { MapPreview } from './_map-preview';
import { StatusCard } from './_status-card';
import { Totals } from './_totals';

/** Everything above the timeline's first row. */
export function Summary({ result, photos }: WalkContentProps): ReactNode {
  const { timeline } = useTranslation().text.history;
  const { walk, arrivals } = result;
  const segmentCount = arrivals.length - 1;

  return (
    <>
      <View style={[styles.inset, styles.figures]}>
        <Headline walk={walk} />
        <StatusCard walk={walk} />
        <Totals walk={walk} />
      </View>
      <MapPreview result={result} photos={photos} />
      <View style={styles.inset}>
        <SectionHeader
          title={timeline.title}
          detail={
            segmentCount > 0
              ? timeline.formatSegmentCount(segmentCount)
              : undefined
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xLarge },
  figures: {
    gap: spacing.large,
    paddingBottom: spacing.xxLarge,
    paddingTop: spacing.small,
  },
});
