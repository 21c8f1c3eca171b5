import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { useTheme } from '@/core/theme/theme-scope';
import { radii, spacing } from '@/core/theme/tokens';
import { getStation } from '@/features/lines/domain/line-catalog';

import { findNextStationId } from '../../../domain/station-sequence';
import { getLastStationId, type Walk } from '../../../domain/walk';

const BAND_HEIGHT = 36;
const TIP_WIDTH = 16;
/** Two names share one row. */
const MAX_NAME_FONT_SCALE = 1.25;
const DOT_SIZE = 20;
const DOT_BORDER_WIDTH = 3.5;

/** The last stamp, the next station as a dot, and the station after it. */
export function StationBand({ walk }: { readonly walk: Walk }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { text, getName } = useTranslation();
  const { sign } = text.walk;
  const isPaused = walk.state === 'paused';
  const fill = isPaused ? colors.progressTrack : colors.line;
  const color = isPaused ? 'textPrimary' : 'textOnLine';
  const isStartNext = walk.nextStationId === walk.startStationId;
  const previousName = getName(getStation(getLastStationId(walk)));
  const followingName = isStartNext
    ? sign.goal
    : getName(getStation(findNextStationId(walk, walk.nextStationId)));

  return (
    <View
      accessible
      role="group"
      aria-label={sign.formatBandLabel(previousName, followingName)}
      style={styles.band}
    >
      <View style={[styles.body, { backgroundColor: fill }]}>
        <View style={styles.side}>
          <Icon icon={Check} size="small" color={color} />
          <Text
            variant="bodyMediumStrong"
            color={color}
            isSingleLine
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          >
            {previousName}
          </Text>
        </View>
        <View style={styles.dot} />
        <View style={[styles.side, styles.followingSide]}>
          {isStartNext && <Icon icon={Flag} size="small" color={color} />}
          <Text
            variant="bodyMediumStrong"
            color={color}
            isSingleLine
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          >
            {followingName}
          </Text>
        </View>
      </View>
      <View style={styles.tip}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 2 2"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 0L2 1L0 2Z" fill={fill} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  band: { flexDirection: 'row', marginRight: spacing.small },
  body: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.small,
    minHeight: BAND_HEIGHT,
    paddingLeft: spacing.xLarge,
  },
  side: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xSmall,
  },
  followingSide: { justifyContent: 'flex-end' },
  dot: {
    backgroundColor: colors.white,
    borderColor: colors.textOnLine,
    borderRadius: radii.full,
    borderWidth: DOT_BORDER_WIDTH,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
  tip: { width: TIP_WIDTH },
}));
