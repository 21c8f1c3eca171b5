import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme-scope';
import { BLUR_INTENSITY, borderWidths, radii } from '../theme/tokens';

interface FrostedPanelProps extends ViewProps {
  readonly radius?: number;
}

/** A panel that floats over a map or a photo. */
export function FrostedPanel({
  radius = radii.panel,
  style,
  children,
  ...viewProps
}: FrostedPanelProps): ReactNode {
  const { colors, shadows, isDark } = useTheme();
  // Android cannot blur the surface of a map or a camera, so it stays opaque.
  const isBlurred = Platform.OS !== 'android';
  const layerStyle = [styles.layer, { borderRadius: radius }];

  return (
    <View
      {...viewProps}
      style={[{ borderRadius: radius, boxShadow: shadows.panel }, style]}
    >
      {isBlurred && (
        <BlurView
          intensity={BLUR_INTENSITY}
          tint={
            isDark
              ? 'systemUltraThinMaterialDark'
              : 'systemUltraThinMaterialLight'
          }
          style={layerStyle}
        />
      )}
      <View
        style={[
          layerStyle,
          {
            backgroundColor: isBlurred ? colors.frostedFill : colors.surface,
            borderColor: colors.frostedEdge,
            borderWidth: borderWidths.thin,
          },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
