import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { NoticeHost } from '@/core/components/notice-host';
import { useTheme } from '@/core/theme/theme-scope';
import { useWalkMapNavigation } from '@/features/walk/presentation/use-walk-map-navigation';

export function RootLayout(): ReactNode {
  const { background } = useTheme().colors;
  const isMotionReduced = useReducedMotion();
  useWalkMapNavigation();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <NoticeHost>
      <Stack
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: background },
          headerShown: false,
        }}
      />
    </NoticeHost>
  );
}
