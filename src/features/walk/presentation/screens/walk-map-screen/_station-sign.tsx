import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';
import { StationBadge } from '@/features/lines/presentation/station-badge';

import type { RecordingHealth } from '../../../domain/recording-health';
import type { CurrentWalk } from '../../../domain/walk';
import { IconLabel } from '../../icon-label';
import { useRecordingHealth } from '../../use-recording-health';
import { useIsOnline } from '../../walk-context';
import { useIsWindowShort } from './_use-is-window-short';

const MAX_LARGE_NAME_LENGTH = 13;
/** A taller name would push the remaining distance out of view. */
const MAX_NAME_FONT_SCALE = 1.25;

const HEALTH_ICONS: Record<Exclude<RecordingHealth, 'good'>, LucideIcon> = {
  paused: Pause,
  searching: SatelliteDish,
  weakSignal: SatelliteDish,
  noSignal: SatelliteDish,
  permissionMissing: MapPinOff,
  approximateLocation: MapPinOff,
  servicesDisabled: MapPinOff,
};

/** Repeats the recording health, since an offer can replace its banner. */
export function StationSign({
  walk,
}: {
  readonly walk: CurrentWalk;
}): ReactNode {
  const { text, getName, getAlternateName } = useTranslation();
  const { sign, healthLabels } = text.walk;
  const health = useRecordingHealth(walk);
  const isOnline = useIsOnline();
  const isCompact = useIsWindowShort();
  const station = getStation(walk.nextStationId);
  const name = getName(station);
  const isNameLarge = !isCompact && name.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <View style={styles.sign}>
      <StationBadge station={station} size={isCompact ? 'list' : 'sign'} />
      <View style={styles.texts}>
        <View style={styles.row}>
          <Text variant="labelMediumStrong" color="accent">
            {station.id === walk.startStationId
              ? sign.returnToStart
              : sign.nextStation}
          </Text>
          {!isOnline && <IconLabel icon={WifiOff} label={sign.offline} />}
          {health !== 'good' && (
            <IconLabel
              icon={HEALTH_ICONS[health]}
              label={healthLabels[health]}
              color={health === 'searching' ? 'textSecondary' : 'warning'}
            />
          )}
        </View>
        <Text
          role="heading"
          variant={isNameLarge ? 'headingXLarge' : 'headingLarge'}
          isSingleLine
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        >
          {name}
        </Text>
        {!isCompact && (
          <View style={styles.row}>
            <Text variant="bodyMediumStrong">{getAlternateName(station)}</Text>
            <Text color="textSecondary">{station.kana}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'center',
    paddingHorizontal: spacing.xLarge,
  },
  texts: { flexShrink: 1 },
  row: { columnGap: spacing.small, flexDirection: 'row', flexWrap: 'wrap' },
});
