import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Metric } from '@/core/components/metric';
import { FontScaleLimit, Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';
import type { CurrentWalk } from '@/features/walk/domain/walk';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';
import { ElapsedTime } from '@/features/walk/presentation/elapsed-time';
import { IconLabel } from '@/features/walk/presentation/icon-label';
import { useCurrentWalk } from '@/features/walk/presentation/walk-context';

import { NextStationBand } from './_next-station-band';
import { useWalkStatus } from './_use-walk-status';

const DIAGRAM_WIDTH_RATIO = 0.4;
const DIAGRAM_HEIGHT = 250;
const DIAGRAM_STROKE_WIDTH = 9;
/** A taller card would push the past walks out of view. */
const MAX_CARD_FONT_SCALE = 1.4;

/** Its content is its accessible name. */
function CardButton({ walk }: { readonly walk: CurrentWalk }): ReactNode {
  const styles = useStyles();
  const { text, formatKilometers } = useTranslation();
  const { width } = useWindowDimensions();
  const status = useWalkStatus(walk);
  const nextStation = getStation(walk.nextStationId);
  const stampCount = walk.stampedStationIds.length;
  const stationCount = getLine(walk.lineId).stationIds.length;

  return (
    <Touchable
      accessibilityHint={text.home.openWalkHint}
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
          <IconLabel {...status} variant="labelMediumStrong" />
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

/** Subscribes to the walk, so that a fix renders the card and not the list. */
export function WalkCard(): ReactNode {
  const walk = useCurrentWalk();
  return (
    walk && (
      <FontScaleLimit value={MAX_CARD_FONT_SCALE}>
        <CardButton walk={walk} />
      </FontScaleLimit>
    )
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
