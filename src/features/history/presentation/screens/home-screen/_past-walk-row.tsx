import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { useCore } from '@/core/react/core-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { ThemeScope } from '@/core/theme/theme-scope';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';
import type { Walk } from '@/features/walk/domain/walk';
import { getElapsedMs } from '@/features/walk/domain/walk-clock';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';

import { getWalkTitle } from '../../get-walk-title';

export const PAST_WALK_ROW_HEIGHT = 72;
const DIAGRAM_SIZE = 48;
const DIAGRAM_STROKE_WIDTH = 3.5;

export const PastWalkRow = memo(function PastWalkRow({
  walk,
}: {
  readonly walk: Walk;
}) {
  const styles = useStyles();
  const translation = useTranslation();
  const { text, formatCompactDate, formatDuration, formatKilometers } =
    translation;
  const timeMs = useCore().clock.getTimeMs();
  const title = getWalkTitle(walk, translation);
  const stampCount = walk.stampedStationIds.length;
  const stationCount = getLine(walk.lineId).stationIds.length;
  const status = walk.state === 'abandoned' ? text.home.abandoned : null;
  const totals = [
    formatCompactDate(walk.startedAtMs, timeMs),
    joinQuantity(formatKilometers(walk.distanceM)),
    formatDuration(getElapsedMs(walk, timeMs)),
  ];

  return (
    <View style={styles.background}>
      <Touchable
        onPress={() => router.navigate(paths.getResult(walk.id))}
        style={styles.row}
      >
        <View style={styles.tile}>
          <LoopDiagram
            lineId={walk.lineId}
            width={DIAGRAM_SIZE}
            height={DIAGRAM_SIZE}
            strokeWidth={DIAGRAM_STROKE_WIDTH}
            progress={getLoopProgress(walk)}
          />
        </View>
        <View style={styles.body}>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="bodyLargeStrong">{title}</Text>
              <ThemeScope lineId={walk.lineId}>
                {/* A screen reader would speak the bare fraction as a date. */}
                <View
                  role="img"
                  aria-label={text.stamps.formatStampCount(
                    stampCount,
                    stationCount
                  )}
                >
                  <Text variant="bodyMediumStrong" color="accent" isTabular>
                    {stampCount}/{stationCount}
                  </Text>
                </View>
              </ThemeScope>
            </View>
            <Text color="textSecondary">{totals.join(' · ')}</Text>
            {status !== null && (
              <Text variant="labelMediumStrong" color="warning">
                {status}
              </Text>
            )}
          </View>
          <Icon icon={ChevronRight} color="controlBorder" />
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  background: { backgroundColor: colors.surface },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.xLarge,
  },
  tile: {
    backgroundColor: colors.background,
    borderRadius: radii.thumbnail,
    padding: spacing.xSmall,
  },
  body: {
    alignItems: 'center',
    borderBottomColor: colors.separator,
    borderBottomWidth: borderWidths.thin,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xSmall,
    minHeight: PAST_WALK_ROW_HEIGHT,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1, gap: spacing.xxSmall },
  titleRow: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
}));
