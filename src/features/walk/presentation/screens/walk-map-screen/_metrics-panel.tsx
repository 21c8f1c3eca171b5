import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { Metric } from '@/core/components/metric';
import { FontScaleLimit } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, spacing } from '@/core/theme/tokens';

import type { Walk } from '../../../domain/walk';
import { ElapsedTime } from '../../elapsed-time';

/** A second row of metrics costs map height. Result shows them at full size. */
const MAX_METRIC_FONT_SCALE = 1.15;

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
      <View style={styles.metrics}>
        <FontScaleLimit value={MAX_METRIC_FONT_SCALE}>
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
        </FontScaleLimit>
      </View>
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
  metrics: {
    borderLeftColor: colors.separator,
    borderLeftWidth: borderWidths.thin,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    paddingLeft: spacing.medium,
  },
  metric: { flexGrow: 1 },
}));
