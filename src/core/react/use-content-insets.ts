import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

export interface ContentInsets {
  readonly top: number;
  readonly bottom: number;
}

/** The padding that keeps content clear of the status bar and the home bar. */
export function useContentInsets(): ContentInsets {
  const { top, bottom } = useSafeAreaInsets();
  return {
    top: Math.max(top + spacing.small, spacing.medium),
    bottom: Math.max(bottom + spacing.small, spacing.large),
  };
}
