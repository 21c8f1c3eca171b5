import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Metric } from '@/core/components/metric';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';
import { ElapsedTime } from '@/features/walk/presentation/elapsed-time';
import { useCurrentWalk } from '@/features/walk/presentation/walk-context';

import { NextStationBand } from './_next-station-band';
import { WalkStatus } from './_walk-status';

const DIAGRAM_WIDTH_RATIO = 0.4;
const DIAGRAM_HEIGHT = 250;
const DIAGRAM_STROKE_WIDTH = 9;

export function WalkCard(): ReactNode {
  const styles = useStyles();
  const { text, formatKilometers, getName } = useTranslation();
  const { width } = useWindowDimensions();
  const walk = useCurrentWalk();
  if (walk === null) return null;

  const nextStation = getStation(walk.nextStationId);
  const stampCount = walk.stampedStationIds.length;
  const stationCount = getLine(walk.lineId).stationIds.length;

  return (
    <Touchable
      aria-label={`${text.home.formatOpenWalk(getName(nextStation))}, ${text.stamps.formatStampCount(stampCount, stationCount)}`}
      onPress={() => router.navigate(paths.walkMap)}
      style={styles.card}
    >
      <View style={styles.summary}>
        <LoopDiagram
          lineId={walk.lineId}
          width={width * DIAGRAM_WIDTH_RATIO}
          height={DIAGRAM_HEIGHT}
          strokeWidth={DIAGRAM_STROKE_WIDTH}
          progress={getLoopProgress(walk)}
        />
        <View style={styles.metrics}>
          <WalkStatus walk={walk} />
          <View>
            <Text variant="displayLarge" isTabular isSingleLine>
              {stampCount}
              <Text variant="headingMedium" color="textSecondary">
                /{stationCount}
              </Text>
            </Text>
            <Text variant="labelMedium" color="textSecondary">
              {text.stamps.title}
            </Text>
          </View>
          <ElapsedTime walk={walk} label={text.home.elapsed} />
          <Metric
            label={text.home.distance}
            {...formatKilometers(walk.distanceM)}
          />
        </View>
      </View>
      <NextStationBand station={nextStation} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.panel,
    marginHorizontal: spacing.large,
    marginVertical: spacing.small,
    overflow: 'hidden',
  },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.large,
    padding: spacing.medium,
    paddingVertical: spacing.large,
  },
  metrics: { flex: 1, gap: spacing.medium },
}));
