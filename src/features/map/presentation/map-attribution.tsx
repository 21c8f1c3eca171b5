import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

export const ATTRIBUTION_HEIGHT_PT = 22;

interface MapAttributionProps {
  readonly bottom: number;
  /** Shown above the attribution. */
  readonly children?: ReactNode;
}

/** Credits the source of the railway and the exits. */
export function MapAttribution({
  bottom,
  children,
}: MapAttributionProps): ReactNode {
  const { text } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.corner, { bottom }]}>
      {children}
      <Text
        variant="attribution"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.credit}
      >
        {text.map.attribution}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    left: spacing.medium,
    alignItems: 'flex-start',
    gap: spacing.xxSmall,
    paddingBottom: spacing.small,
    pointerEvents: 'none',
  },
  credit: {
    backgroundColor: colors.mapLand,
    borderRadius: radii.small,
    paddingHorizontal: spacing.xSmall,
  },
}));
