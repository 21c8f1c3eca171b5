import { millisecondsInMinute } from 'date-fns/constants';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';
import type { Segment } from '@/features/walk/domain/segments';

import { TimelineNote } from './_timeline-note';
import { TimelineRow } from './_timeline-row';

/** A shorter pause would read "0 min". */
const MIN_SHOWN_PAUSE_MS = millisecondsInMinute / 2;

export function SegmentRow({
  segment,
}: {
  readonly segment: Segment;
}): ReactNode {
  const { text, formatDuration, formatKilometers, getName } = useTranslation();
  const route = [segment.from, segment.to]
    .map(({ stationId }) => getName(getStation(stationId)))
    .join(' → ');
  const duration = formatDuration(segment.durationMs);
  const distance = joinQuantity(formatKilometers(segment.distanceM));
  const pause =
    segment.pausedMs < MIN_SHOWN_PAUSE_MS
      ? null
      : text.history.timeline.formatPause(formatDuration(segment.pausedMs));

  return (
    <TimelineRow
      label={[route, duration, distance, pause].filter(Boolean).join(', ')}
    >
      <View style={styles.details}>
        <Text color="textSecondary">
          <Text variant="bodyMediumStrong" color="accent">
            {duration}
          </Text>
          {` · ${distance}`}
        </Text>
        {pause !== null && <TimelineNote icon={Pause} message={pause} />}
      </View>
    </TimelineRow>
  );
}

interface RemainderRowProps {
  readonly photoCount: number;
  readonly pausedMs: number;
  readonly nextStationId: string;
}

export function RemainderRow({
  photoCount,
  pausedMs,
  nextStationId,
}: RemainderRowProps): ReactNode {
  const { text, formatDuration, getName } = useTranslation();
  const { timeline } = text.history;
  return (
    <TimelineRow>
      <View style={styles.details}>
        {photoCount > 0 && (
          <Text color="textSecondary">
            {timeline.formatPhotosOnTheWay(
              photoCount,
              getName(getStation(nextStationId))
            )}
          </Text>
        )}
        {pausedMs >= MIN_SHOWN_PAUSE_MS && (
          <TimelineNote
            icon={Pause}
            message={timeline.formatFinalPause(formatDuration(pausedMs))}
          />
        )}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xSmall, paddingVertical: spacing.medium },
});
