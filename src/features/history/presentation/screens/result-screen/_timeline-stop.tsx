import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';
import type { Arrival, WalkRecord } from '@/features/walk/domain/walk';

import { TimelineNote } from './_timeline-note';
import { MARKER_SIZE, TimelineRow } from './_timeline-row';

const END_ICONS = {
  active: Footprints,
  paused: Pause,
  finished: Flag,
  abandoned: Flag,
};

interface StopRowProps {
  readonly symbol: ReactNode;
  readonly isEnd: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly timeMs: number | null;
  readonly isAddedByWalker?: boolean;
}

function StopRow({
  symbol,
  isEnd,
  title,
  subtitle,
  timeMs,
  isAddedByWalker = false,
}: StopRowProps): ReactNode {
  const styles = useStyles();
  const { text, formatTime } = useTranslation();
  const time = timeMs === null ? null : formatTime(timeMs);
  const note = isAddedByWalker ? text.stamps.addedByWalker : null;

  return (
    <TimelineRow
      marker={
        <View style={[styles.marker, isEnd && styles.endMarker]}>{symbol}</View>
      }
      isConnected={!isEnd}
      label={[title, time, note].filter(Boolean).join(', ')}
    >
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="bodyLargeStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="labelMedium" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        <Text variant="bodyLarge" isTabular style={styles.time}>
          {time}
        </Text>
      </View>
      {note !== null && <TimelineNote icon={Hand} message={note} />}
    </TimelineRow>
  );
}

interface ArrivalRowProps {
  readonly arrival: Arrival;
  readonly isClosing: boolean;
}

export function ArrivalRow({ arrival, isClosing }: ArrivalRowProps): ReactNode {
  const { text, getName, getAlternateName } = useTranslation();
  const station = getStation(arrival.stationId);
  return (
    <StopRow
      symbol={
        isClosing ? (
          <Icon icon={Flag} color="surface" />
        ) : (
          <Text
            variant="bodyMediumStrong"
            color="textOnLine"
            allowFontScaling={false}
            isTabular
          >
            {arrival.seq + 1}
          </Text>
        )
      }
      isEnd={isClosing}
      title={
        isClosing
          ? text.stamps.formatBackAt(getName(station))
          : getName(station)
      }
      subtitle={isClosing ? undefined : getAlternateName(station)}
      timeMs={arrival.arrivedAtMs}
      isAddedByWalker={arrival.isAddedByWalker}
    />
  );
}

export function EndRow({ walk }: { readonly walk: WalkRecord }): ReactNode {
  const { status } = useTranslation().text.history;
  return (
    <StopRow
      symbol={<Icon icon={END_ICONS[walk.state]} color="surface" />}
      isEnd
      title={status[walk.state]}
      timeMs={walk.endedAtMs}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    alignItems: 'center',
    backgroundColor: colors.line,
    borderRadius: radii.full,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  endMarker: { backgroundColor: colors.textPrimary },
  heading: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    minHeight: MARKER_SIZE,
  },
  names: {
    alignItems: 'baseline',
    columnGap: spacing.small,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  time: { flexShrink: 0 },
}));
