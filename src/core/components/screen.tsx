import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/theme';
import { useTheme } from '../theme/theme-scope';

interface ScreenProps {
  readonly background?: ColorName;
  readonly children: ReactNode;
}

/** The root of every route. It matches the status bar to the screen's scheme. */
export function Screen({
  background = 'surface',
  children,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isFocused = useIsFocused();

  return (
    <View style={{ backgroundColor: colors[background], flex: 1 }}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}
