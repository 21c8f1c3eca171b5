import type { LucideIcon } from 'lucide-react-native';
import GlassWater from 'lucide-react-native/icons/glass-water';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import type { ColorName } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';

import type { StationChoice } from './_station-row';

const FAR_DISTANCE_M = 300;

interface NoticeRowProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly children: ReactNode;
}

function NoticeRow({ icon, color, children }: NoticeRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} />
      <Text variant="labelMedium" color={color ?? 'textSecondary'}>
        {children}
      </Text>
    </View>
  );
}

export function SafetyNotice({
  choice: { station, distanceM },
}: {
  readonly choice: StationChoice;
}): ReactNode {
  const { text, formatDistance, getName } = useTranslation();
  const { setup } = text.walk;

  return (
    <View style={styles.notice}>
      {distanceM !== null && distanceM > FAR_DISTANCE_M && (
        <NoticeRow icon={MapPin} color="warning">
          {setup.formatFarAway(
            joinQuantity(formatDistance(distanceM)),
            getName(station)
          )}
        </NoticeRow>
      )}
      <NoticeRow icon={GlassWater}>
        <Text variant="labelMediumStrong">
          {setup.formatLoopLength(getLine(station.lineId).lengthKm)}
        </Text>
        {setup.breakAdvice}
      </NoticeRow>
      <NoticeRow icon={Smartphone}>{setup.phoneAdvice}</NoticeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.small, paddingHorizontal: spacing.xSmall },
  row: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.medium },
});
