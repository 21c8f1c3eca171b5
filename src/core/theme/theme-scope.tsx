import { createContext, type ReactNode, use } from 'react';

import { type Scheme, type Theme, type ThemedLineId, THEMES } from './theme';

const ThemeContext = createContext<Theme>(THEMES.yamanote.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeScopeProps {
  readonly scheme?: Scheme;
  readonly lineId?: ThemedLineId;
  readonly children: ReactNode;
}

/** Changes the scheme or the line colours for a subtree, and inherits the rest. */
export function ThemeScope({
  scheme,
  lineId,
  children,
}: ThemeScopeProps): ReactNode {
  const parent = useTheme();
  const theme = THEMES[lineId ?? parent.lineId][scheme ?? parent.scheme];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
