import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii } from '@/core/theme/tokens';
import type { Station } from '@/features/lines/domain/line';

import type { Size } from '../../domain/bounds';
import type { Side } from '../../domain/marker-side';
import type { DetailLevel, StationStatus } from '../../domain/station-markers';
import {
  LABEL_PADDING_PT,
  LABEL_VARIANTS,
  MAX_LABEL_FONT_SCALE,
} from './label-metrics';
import {
  getSideFrame,
  MARKER_Z_INDEXES,
  type MarkerComponent,
  SIDE_FLEX_DIRECTIONS,
} from './marker-contract';

/** Keeps a name whole when it is wider than its estimate. */
const WIDTH_MARGIN_PT = 40;

const TEXT_COLORS = {
  next: 'surface',
  stamped: 'textPrimary',
  unvisited: 'textSecondary',
} as const;

interface StationNameProps extends Size {
  readonly Marker: MarkerComponent;
  readonly station: Station;
  readonly status: StationStatus;
  readonly detailLevel: DetailLevel;
  readonly side: Side;
  readonly offset: number;
}

export const StationName = memo(function StationName({
  Marker,
  station,
  status,
  detailLevel,
  side,
  offset,
  width,
  height,
}: StationNameProps): ReactNode {
  const name = useTranslation().getName(station);
  const styles = useStyles();
  const size = { width: width + WIDTH_MARGIN_PT, height };

  return (
    <Marker
      {...getSideFrame({ side, size, offset })}
      coordinates={station}
      zIndex={MARKER_Z_INDEXES.label}
      appearanceKey={`${name} ${status} ${detailLevel} ${side} ${offset} ${height}`}
    >
      <View
        style={[styles.frame, { flexDirection: SIDE_FLEX_DIRECTIONS[side] }]}
      >
        <View style={{ flexBasis: offset }} />
        <Text
          variant={LABEL_VARIANTS[detailLevel]}
          color={TEXT_COLORS[status]}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          numberOfLines={1}
          style={[styles.name, status === 'next' && styles.nextName]}
        >
          {name}
        </Text>
      </View>
    </Marker>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, alignItems: 'center' },
  name: {
    backgroundColor: colors.mapLand,
    borderRadius: radii.small,
    paddingHorizontal: LABEL_PADDING_PT,
  },
  nextName: { backgroundColor: colors.textPrimary },
}));
