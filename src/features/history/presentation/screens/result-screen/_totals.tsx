import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Metric } from '@/core/components/metric';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import type { Walk } from '@/features/walk/domain/walk';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';
import { ElapsedTime } from '@/features/walk/presentation/elapsed-time';

export function Totals({ walk }: { readonly walk: Walk }): ReactNode {
  const styles = useStyles();
  const { clock } = useCore();
  const { text, formatCount, formatKilometers, formatStopwatch } =
    useTranslation();
  const { totals } = text.history;
  const tileProps = { variant: 'headingMedium', style: styles.tile } as const;

  return (
    <View style={styles.grid}>
      {walk.state === 'active' ? (
        <ElapsedTime {...tileProps} label={totals.totalTime} walk={walk} />
      ) : (
        <Metric
          {...tileProps}
          label={totals.totalTime}
          value={formatStopwatch(getElapsedMs(walk, clock.getTimeMs()))}
        />
      )}
      <Metric
        {...tileProps}
        label={totals.movingTime}
        value={formatStopwatch(walk.movingMs)}
      />
      <Metric
        {...tileProps}
        label={totals.distance}
        {...formatKilometers(walk.distanceM)}
      />
      <Metric
        {...tileProps}
        label={totals.steps}
        value={formatCount(walk.steps)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.button,
    flexBasis: '40%',
    flexGrow: 1,
    paddingLeft: spacing.large,
    paddingRight: spacing.small,
    paddingVertical: spacing.medium,
  },
}));
