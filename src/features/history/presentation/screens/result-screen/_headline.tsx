import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';
import type { WalkRecord } from '@/features/walk/domain/walk';
import { getLoopProgress } from '@/features/walk/domain/walk-progress';

import { getWalkHeadline } from '../../get-walk-headline';

/** A narrower window cannot fit "29 stations" in the display size beside the loop. */
const MIN_DISPLAY_WINDOW_WIDTH = 390;
/** Larger, "Hamamatsucho" would break beside the loop. */
const MAX_DETAIL_FONT_SCALE = 1.7;
/** Fractions of the window's width. */
const DIAGRAM_WIDTH_RATIO = 0.245;
const DIAGRAM_HEIGHT_RATIO = 0.35;
const DIAGRAM_STROKE_WIDTH = 6;

export function Headline({ walk }: { readonly walk: WalkRecord }): ReactNode {
  const translation = useTranslation();
  const { text, getName } = translation;
  const { width: windowWidth } = useWindowDimensions();
  const { title, distance, detail } = getWalkHeadline(walk, translation);
  const variant =
    windowWidth >= MIN_DISPLAY_WINDOW_WIDTH ? 'displayLarge' : 'headingXLarge';

  return (
    <View>
      <Text variant="bodyMediumStrong" color="accent">
        {text.lines.formatLineDirection(
          getName(getLine(walk.lineId)),
          text.lines.directions[walk.direction]
        )}
      </Text>
      <View style={styles.row}>
        <View style={styles.texts}>
          <View accessible role="heading" aria-level={1}>
            <Text variant={variant} isSingleLine>
              {title}
            </Text>
            {distance !== null && (
              <Text variant={variant} isSingleLine>
                {distance}
              </Text>
            )}
          </View>
          <Text
            variant="bodyLarge"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
        <LoopDiagram
          lineId={walk.lineId}
          width={windowWidth * DIAGRAM_WIDTH_RATIO}
          height={windowWidth * DIAGRAM_HEIGHT_RATIO}
          strokeWidth={DIAGRAM_STROKE_WIDTH}
          progress={getLoopProgress(walk)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xSmall },
  texts: { flex: 1, gap: spacing.small, paddingTop: spacing.small },
});
