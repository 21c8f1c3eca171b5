import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { LoadState } from '../errors/load-state';
import { useTranslation } from '../i18n/translation-context';
import { useTheme } from '../theme/theme-scope';
import { StateMessage } from './state-message';

interface PendingStateViewProps {
  readonly state: Exclude<LoadState<unknown>, { status: 'loaded' }>;
  readonly onRetry: () => void;
}

/** Fills a screen whose content is loading or failed to load. */
export function PendingStateView({
  state,
  onRetry,
}: PendingStateViewProps): ReactNode {
  const { text } = useTranslation();
  const { colors } = useTheme();

  if (state.status === 'loading') {
    return (
      <ActivityIndicator
        aria-label={text.common.loading}
        color={colors.accent}
        size="large"
        style={styles.indicator}
      />
    );
  }
  return (
    <StateMessage
      icon={TriangleAlert}
      title={text.common.loadFailedTitle}
      message={text.failures[state.failure.code]}
      actions={[{ label: text.common.tryAgain, onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
