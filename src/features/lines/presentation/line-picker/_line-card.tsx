import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioMark } from '@/core/components/radio-mark';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { useLayoutSize } from '@/core/react/use-layout-size';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';

import type { Line } from '../../domain/line';
import { LoopDiagram } from '../loop-diagram';

const DIAGRAM_HEIGHT = 200;
const DIAGRAM_STROKE_WIDTH = 7;

interface LineCardProps {
  readonly line: Line;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function LineCard({
  line,
  isSelected,
  onPress,
}: LineCardProps): ReactNode {
  const styles = useStyles();
  const { text, getName, getAlternateName } = useTranslation();
  const [{ width }, handleLayout] = useLayoutSize();
  const stationCount = text.lines.formatStationCount(line.stationIds.length);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${getName(line)}, ${stationCount}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.diagram} onLayout={handleLayout}>
        <LoopDiagram
          lineId={line.id}
          width={width}
          height={DIAGRAM_HEIGHT}
          strokeWidth={DIAGRAM_STROKE_WIDTH}
        />
      </View>
      <View style={styles.mark}>
        <RadioMark isSelected={isSelected} />
      </View>
      <Text variant="bodyLargeStrong" isSingleLine>
        {getName(line)}
      </Text>
      <Text variant="labelMedium" color="textSecondary" isSingleLine>
        {getAlternateName(line)}
      </Text>
      <Text variant="bodyMediumStrong" color="accent" style={styles.count}>
        {stationCount}
      </Text>
      <Text color="textSecondary">
        {text.lines.formatLength(line.lengthKm)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surfaceSecondary,
    borderColor: colors.surfaceSecondary,
    borderRadius: radii.panel,
    borderWidth: borderWidths.thick,
    flex: 1,
    paddingHorizontal: spacing.medium - borderWidths.thick,
    paddingVertical: spacing.medium,
  },
  selectedCard: {
    backgroundColor: colors.selection,
    borderColor: colors.accent,
  },
  diagram: { marginBottom: spacing.small, marginTop: spacing.large },
  mark: { position: 'absolute', right: spacing.small, top: spacing.small },
  count: { marginTop: spacing.small },
}));
