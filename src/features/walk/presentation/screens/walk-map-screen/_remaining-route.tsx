import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimit, Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { useClockTime } from '@/core/react/use-clock-time';
import { spacing, typography } from '@/core/theme/tokens';

import {
  forecastFinishTimeMs,
  getEtaMinutes,
  getRemainingLoopDistanceM,
} from '../../../domain/forecast';
import type { CurrentWalk } from '../../../domain/walk';
import { getWalkTimeMs } from '../../../domain/walk-clock';
import { useRouteGuidance } from '../../walk-context';

/** Two figures share one row. */
const MAX_FIGURE_FONT_SCALE = 1.1;

interface WalkProps {
  readonly walk: CurrentWalk;
}

interface FigureProps {
  readonly prefix?: string;
  readonly value: string;
  readonly children: ReactNode;
}

function Figure({ prefix, value, children }: FigureProps): ReactNode {
  return (
    <FontScaleLimit value={MAX_FIGURE_FONT_SCALE}>
      <Text
        variant="bodyMediumStrong"
        color="textSecondary"
        isTabular
        style={styles.figure}
      >
        {prefix}
        <Text variant="headingLarge" isTabular>
          {value}
        </Text>{' '}
        {children}
      </Text>
    </FontScaleLimit>
  );
}

function ArrivalTime({
  walk,
  etaMinutes,
}: WalkProps & { readonly etaMinutes: number }): ReactNode {
  const { text, formatTime } = useTranslation();
  const timeMs = getWalkTimeMs(walk, useClockTime(millisecondsInMinute));
  const arrivalTime = formatTime(timeMs + etaMinutes * millisecondsInMinute);
  return ` · ${text.walk.sign.formatEta(arrivalTime)}`;
}

function FinishForecast({ walk }: WalkProps): ReactNode {
  const { text, formatRelativeTime } = useTranslation();
  const timeMs = useClockTime(millisecondsInMinute);
  const finishTimeMs = forecastFinishTimeMs(walk, timeMs);
  if (finishTimeMs === null) return null;
  return (
    <Text variant="labelMedium" color="textSecondary" isTabular>
      {text.walk.sign.formatForecast(formatRelativeTime(finishTimeMs, timeMs))}
    </Text>
  );
}

/** A paused walk shows no times of day, since they depend on when it resumes. */
export function RemainingRoute({ walk }: WalkProps): ReactNode {
  const { text, formatDistance } = useTranslation();
  const { sign } = text.walk;
  const guidance = useRouteGuidance();
  if (guidance === null) return null;

  const { distanceM, isApproximate } = guidance;
  const { value, unit } = formatDistance(distanceM);
  const etaMinutes = getEtaMinutes(distanceM);
  const isActive = walk.state === 'active';

  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Figure
          prefix={isApproximate ? `${sign.approximate} ` : sign.remainingPrefix}
          value={value}
        >
          {isApproximate ? unit : `${unit}${sign.remainingSuffix}`}
        </Figure>
        <Figure value={String(etaMinutes)}>
          {sign.minutesUnit}
          {isActive && <ArrivalTime walk={walk} etaMinutes={etaMinutes} />}
        </Figure>
      </View>
      {walk.nextStationId !== walk.startStationId && (
        <View style={styles.row}>
          <Text variant="labelMedium" color="textSecondary" isTabular>
            {sign.formatLoopRemaining(
              joinQuantity(formatDistance(getRemainingLoopDistanceM(walk)))
            )}
          </Text>
          {isActive && <FinishForecast walk={walk} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.xLarge },
  row: {
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // Android clips nested text to the line height of its parent.
  figure: { lineHeight: typography.headingLarge.lineHeight },
});
