import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { usePermissionStore } from '@/core/react/core-context';
import { useClockTime } from '@/core/react/use-clock-time';
import type { ColorName } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { DIRECTION_ICONS } from '@/features/lines/presentation/direction-icons';
import { getRecordingHealth } from '@/features/walk/domain/recording-health';
import type { CurrentWalk } from '@/features/walk/domain/walk';

const HEALTH_CHECK_INTERVAL_MS = 15_000;

function renderStatus(
  icon: LucideIcon,
  color: ColorName,
  label: string
): ReactNode {
  return (
    <View style={styles.status}>
      <Icon icon={icon} size="small" color={color} />
      <Text variant="labelMediumStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** Flags a recording problem. Walk map says how to mend it. */
export function WalkStatus({
  walk,
}: {
  readonly walk: CurrentWalk;
}): ReactNode {
  const { home } = useTranslation().text;
  const deviceTimeMs = useClockTime(HEALTH_CHECK_INTERVAL_MS);
  const locationStatus = usePermissionStore((state) => state.statuses.location);

  switch (getRecordingHealth(walk, { deviceTimeMs, locationStatus })) {
    case 'good':
    case 'searching':
      return renderStatus(
        DIRECTION_ICONS[walk.direction],
        'accent',
        home.walking[walk.direction]
      );
    case 'paused':
      return renderStatus(Pause, 'warning', home.paused);
    default:
      return renderStatus(TriangleAlert, 'warning', home.notRecording);
  }
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xSmall },
});
