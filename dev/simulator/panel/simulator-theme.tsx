import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeScope } from '@/core/theme/theme-scope';

/** The simulator renders outside the app's providers. */
export function SimulatorTheme({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeScope scheme={scheme}>{children}</ThemeScope>;
}
