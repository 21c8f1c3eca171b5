import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

const MAX_DOT_SIZE = 9;

interface StampProgressDotsProps {
  readonly stampCount: number;
  readonly stationCount: number;
}

/** Decorative: nearby text states the count. */
export function StampProgressDots({
  stampCount,
  stationCount,
}: StampProgressDotsProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: stationCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < stampCount && styles.filledDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxSmall,
    justifyContent: 'space-between',
  },
  dot: {
    aspectRatio: 1,
    backgroundColor: colors.progressTrack,
    borderRadius: radii.full,
    flex: 1,
    maxWidth: MAX_DOT_SIZE,
  },
  filledDot: { backgroundColor: colors.accent },
}));
