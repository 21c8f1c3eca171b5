import { router } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { FontScaleLimit, Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { radii, sizes, spacing, typography } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';

import type { Walk } from '../../../domain/walk';
import { getLoopProgress } from '../../../domain/walk-progress';

const LOOP_SIZE = { width: 30, height: 38, strokeWidth: 3 };
/** A wider chip would cover the map's attribution. */
const MAX_CHIP_FONT_SCALE = 1.1;

interface MapControlsProps {
  readonly walk: Walk;
  readonly isFollowing: boolean;
  readonly onRecenter: () => void;
}

export function MapControls({
  walk,
  isFollowing,
  onRecenter,
}: MapControlsProps): ReactNode {
  const { text } = useTranslation();
  const { map } = text.walk;
  const stationCount = getLine(walk.lineId).stationIds.length;
  const stampFraction = `${walk.stampedStationIds.length}/${stationCount}`;

  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={map.formatProgressLabel(stampFraction)}
        onPress={() => router.navigate(paths.getResult(walk.id))}
      >
        <FrostedPanel radius={radii.full} style={styles.chip}>
          <LoopDiagram
            lineId={walk.lineId}
            progress={getLoopProgress(walk)}
            {...LOOP_SIZE}
          />
          <FontScaleLimit value={MAX_CHIP_FONT_SCALE}>
            <Text
              variant="labelSmall"
              color="textSecondary"
              style={styles.count}
            >
              <Text variant="bodyMediumStrong" isTabular>
                {stampFraction}
              </Text>
              {`\n${map.stamps}`}
            </Text>
          </FontScaleLimit>
        </FrostedPanel>
      </Touchable>
      <IconButton
        icon={isFollowing ? LocateFixed : Locate}
        label={map.recenter}
        variant="floating"
        onPress={onRecenter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    marginBottom: spacing.medium,
    marginRight: spacing.large,
  },
  chip: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxSmall,
    minHeight: sizes.iconButton,
    paddingLeft: spacing.xSmall,
    paddingRight: spacing.medium,
  },
  // Android clips nested text to the line height of its parent.
  count: { lineHeight: typography.labelMedium.lineHeight },
});
