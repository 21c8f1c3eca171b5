import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/core/components/section-header';
import { useTranslation } from '@/core/i18n/translation-context';
import { ThemeScope } from '@/core/theme/theme-scope';
import { radii, schemeColors, spacing } from '@/core/theme/tokens';
import { StampGrid } from '@/features/stamps/presentation/stamp-grid';
import { listStampSlots } from '@/features/walk/presentation/list-stamp-slots';

import type { WalkHistory } from '../../../domain/walk-history';

export function StampSheet({
  result,
}: {
  readonly result: WalkHistory;
}): ReactNode {
  const translation = useTranslation();
  const { stamps } = translation.text;
  const { walk, arrivals } = result;
  const slots = listStampSlots(walk, arrivals, translation);

  return (
    <>
      <SectionHeader
        title={stamps.title}
        detail={stamps.formatCount(walk.stampedStationIds.length, slots.length)}
      />
      <ThemeScope scheme="paper">
        <View style={styles.paper}>
          <StampGrid slots={slots} />
        </View>
      </ThemeScope>
    </>
  );
}

const styles = StyleSheet.create({
  paper: {
    backgroundColor: schemeColors.paper.surface,
    borderRadius: radii.panel,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.large,
  },
});
