import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import type { Station } from '@/features/lines/domain/line';
import { StationBadge } from '@/features/lines/presentation/station-badge';
import { getEtaMinutes } from '@/features/walk/domain/forecast';
import { useRouteGuidance } from '@/features/walk/presentation/walk-context';

const MIN_TEXT_WIDTH = 140;

export function NextStationBand({
  station,
}: {
  readonly station: Station;
}): ReactNode {
  const styles = useStyles();
  const { text, formatDistance, formatDuration, getName } = useTranslation();
  const guidance = useRouteGuidance();
  const details = [text.stamps.next];
  if (guidance !== null) {
    const distance = joinQuantity(formatDistance(guidance.distanceM));
    details.push(
      guidance.isApproximate
        ? `${text.walk.sign.approximate} ${distance}`
        : distance,
      formatDuration(minutesToMilliseconds(getEtaMinutes(guidance.distanceM)))
    );
  }

  return (
    <View style={styles.band}>
      <StationBadge station={station} variant="onLine" />
      <View style={styles.texts}>
        <Text variant="headingSmall" color="textOnLine">
          {getName(station)}
        </Text>
        <Text variant="labelMediumStrong" color="textOnLine" isTabular>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.pill}>
        <Text variant="bodyMediumStrong" color="textOnLine">
          {text.home.map}
        </Text>
        <Icon icon={ChevronRight} size="small" color="textOnLine" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: {
    alignItems: 'center',
    backgroundColor: colors.line,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1, minWidth: MIN_TEXT_WIDTH },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: spacing.xxSmall,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.large,
    paddingRight: spacing.medium,
  },
}));
