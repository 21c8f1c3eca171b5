import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton } from '@/core/components/icon-button';
import { useContentInsets } from '@/core/react/use-content-insets';
import { useTheme } from '@/core/theme/theme-scope';
import { spacing } from '@/core/theme/tokens';

const GRADIENT_OPACITY = 0.45;

interface FloatingControlsProps {
  readonly closeLabel: string;
  readonly onClose: () => void;
  /** A control at the trailing edge. */
  readonly children?: ReactNode;
}

/** The top row over an image. Its gradient keeps a light status bar legible. */
export function FloatingControls({
  closeLabel,
  onClose,
  children,
}: FloatingControlsProps): ReactNode {
  const { black } = useTheme().colors;
  const { top } = useContentInsets();
  const gradientId = useId();

  return (
    <View style={[styles.row, { paddingTop: top }]}>
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x2="0" y2="1">
              <Stop
                stopColor={black}
                stopOpacity={GRADIENT_OPACITY}
                offset="0"
              />
              <Stop stopColor={black} stopOpacity={0} offset="1" />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <IconButton
        icon={X}
        label={closeLabel}
        variant="floating"
        onPress={onClose}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: spacing.medium,
    justifyContent: 'space-between',
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.large,
    pointerEvents: 'box-none',
  },
  gradient: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
