import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { Metric } from '@/core/components/metric';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, spacing } from '@/core/theme/tokens';

import type { Walk } from '../../../domain/walk';
import { ElapsedTime } from '../../elapsed-time';

export function MetricsPanel({ walk }: { readonly walk: Walk }): ReactNode {
  const styles = useStyles();
  const { text, formatCount, formatKilometers } = useTranslation();
  const { map } = text.walk;

  return (
    <FrostedPanel style={styles.panel}>
      <IconButton
        icon={ChevronLeft}
        label={text.common.back}
        variant="plain"
        onPress={navigateBack}
      />
      <ScrollView
        horizontal
        bounces={false}
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.metrics}
      >
        <ElapsedTime walk={walk} label={map.elapsed} style={styles.metric} />
        <Metric
          label={map.distance}
          {...formatKilometers(walk.distanceM)}
          style={styles.metric}
        />
        <Metric
          label={map.steps}
          value={formatCount(walk.steps)}
          style={styles.metric}
        />
      </ScrollView>
    </FrostedPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.xSmall,
    paddingRight: spacing.small,
    paddingVertical: spacing.small,
  },
  // Large text scrolls sideways, since a second row would hide the banner.
  scroller: {
    borderLeftColor: colors.separator,
    borderLeftWidth: borderWidths.thin,
  },
  metrics: { flexGrow: 1, gap: spacing.small, paddingLeft: spacing.medium },
  metric: { flexGrow: 1 },
}));
