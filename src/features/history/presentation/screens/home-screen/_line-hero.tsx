import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import { getLine } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';

/** Well-known stations, far enough apart for their labels not to collide. */
const LABELED_STATION_IDS: Record<LineId, readonly string[]> = {
  yamanote: [
    'tokyo',
    'shimbashi',
    'shinagawa',
    'meguro',
    'shibuya',
    'shinjuku',
    'ikebukuro',
    'sugamo',
    'nippori',
    'ueno',
  ],
  'osaka-loop': [
    'osaka',
    'kyobashi',
    'tsuruhashi',
    'tennoji',
    'taisho',
    'noda',
  ],
};

/** Where the loop is widest, as fractions of the hero's size from its centre. */
const CAPTION_OFFSETS: Record<LineId, { x: number; y: number }> = {
  yamanote: { x: -0.005, y: -0.12 },
  'osaka-loop': { x: 0.07, y: 0 },
};

const LABEL_INSETS: Record<LineId, { x: number; y: number }> = {
  yamanote: { x: 58, y: spacing.large },
  'osaka-loop': { x: 68, y: spacing.xxLarge },
};
const STROKE_WIDTHS = { large: 13, small: 10 };
const MIN_LARGE_HEIGHT = 400;
/** A smaller loop has no room for labels or the caption. */
const MIN_LABELED_HEIGHT = 270;

interface LineHeroProps {
  readonly lineId: LineId;
  readonly height: number;
}

export function LineHero({ lineId, height }: LineHeroProps): ReactNode {
  const { text, getAlternateName } = useTranslation();
  const { width } = useWindowDimensions();
  const line = getLine(lineId);
  const isLarge = height >= MIN_LARGE_HEIGHT;
  const isLabeled = height >= MIN_LABELED_HEIGHT;
  const offset = CAPTION_OFFSETS[lineId];
  const transform = [
    { translateX: offset.x * width },
    { translateY: offset.y * height },
  ];
  const length = text.lines.formatLength(line.lengthKm);

  return (
    <View
      accessible
      role="img"
      aria-label={`${text.lines.formatStationCount(line.stationIds.length)}, ${length}`}
    >
      <LoopDiagram
        lineId={lineId}
        width={width}
        height={height}
        strokeWidth={isLarge ? STROKE_WIDTHS.large : STROKE_WIDTHS.small}
        labeledStationIds={isLabeled ? LABELED_STATION_IDS[lineId] : undefined}
        labelInset={isLabeled ? LABEL_INSETS[lineId] : undefined}
      />
      {/* The caption is part of the drawing, so it ignores the text size. */}
      {isLabeled && (
        <View aria-hidden style={[styles.caption, { transform }]}>
          {isLarge && (
            <Text
              variant="bodyMediumStrong"
              color="textSecondary"
              allowFontScaling={false}
            >
              {getAlternateName(line)}
            </Text>
          )}
          <Text
            variant={isLarge ? 'displayLarge' : 'headingLarge'}
            allowFontScaling={false}
          >
            {line.stationIds.length}
          </Text>
          <Text
            variant={isLarge ? 'bodyLargeStrong' : 'labelMediumStrong'}
            allowFontScaling={false}
          >
            {text.lines.stationsUnit}
          </Text>
          {isLarge && (
            <Text color="textSecondary" allowFontScaling={false}>
              {length}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
