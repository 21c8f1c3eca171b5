import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';
import type { Walk } from '@/features/walk/domain/walk';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';

import { CardText } from './_card-text';

/** The band in the line's colour. Moving time replaces unknown steps. */
export function CardTotals({ walk }: { readonly walk: Walk }): ReactNode {
  const styles = useStyles();
  const { clock } = useCore();
  const { text, formatCount, formatStopwatch } = useTranslation();
  const { totals, share } = text.history;
  const figures = [
    {
      label: totals.totalTime,
      value: formatStopwatch(getElapsedMs(walk, clock.getTimeMs())),
    },
    walk.steps === null
      ? { label: totals.movingTime, value: formatStopwatch(walk.movingMs) }
      : { label: totals.steps, value: formatCount(walk.steps) },
    {
      label: text.stamps.title,
      value: `${walk.stampedStationIds.length}/${getLine(walk.lineId).stationIds.length}`,
    },
    { label: share.appNameJa, value: text.common.appName, style: styles.brand },
  ];

  return (
    <View style={styles.band}>
      {figures.map(({ label, value, style }) => (
        <View key={label} style={style}>
          <CardText variant="headingMedium" color="textOnLine">
            {value}
          </CardText>
          <CardText variant="labelMediumStrong" color="textOnLine">
            {label}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    backgroundColor: colors.line,
    flexDirection: 'row',
    gap: spacing.section,
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.xxLarge,
  },
  brand: { alignItems: 'flex-end', flex: 1 },
}));
