import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { ListRow, type ListRowProps } from '@/core/components/list-row';
import type { Translation } from '@/core/i18n/translation';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';
import {
  getArrivalCount,
  isInProgress,
  type WalkRecord,
} from '@/features/walk/domain/walk';

function describeStatus(
  walk: WalkRecord,
  { text, getName }: Translation
): ListRowProps | null {
  const { status } = text.history;
  const nextName = getName(getStation(walk.nextStationId));
  switch (walk.state) {
    case 'active':
      return {
        icon: Footprints,
        title: status.active,
        detail: status.formatNextStation(nextName),
      };
    case 'paused':
      return {
        icon: Pause,
        title: status.paused,
        detail: status.formatNextStation(nextName),
      };
    case 'abandoned':
      return {
        icon: Flag,
        title: status.abandoned,
        detail: status.abandonedDetail,
      };
    case 'finished':
      return getArrivalCount(walk) > 1
        ? null
        : {
            icon: Footprints,
            title: status.shortWalkTitle,
            detail: status.formatShortWalkDetail(nextName),
          };
  }
}

/** Renders nothing for a finished walk that has a segment. */
export function StatusCard({ walk }: { readonly walk: WalkRecord }): ReactNode {
  const styles = useStyles();
  const translation = useTranslation();
  const status = describeStatus(walk, translation);
  if (status === null) return null;

  return (
    <View style={styles.card}>
      <ListRow {...status} />
      {isInProgress(walk) && (
        <Button
          isCompact
          icon={MapIcon}
          label={translation.text.history.status.backToMap}
          onPress={() => router.dismissTo(paths.walkMap)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderColor: colors.separator,
    borderRadius: radii.panel,
    borderWidth: borderWidths.thin,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.xSmall,
  },
  button: { marginBottom: spacing.small, marginTop: spacing.xSmall },
}));
