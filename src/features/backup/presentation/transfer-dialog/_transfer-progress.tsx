import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import type { RunningTransfer } from '../transfer-store';

const BAR_HEIGHT = 10;

export function TransferProgress({
  transfer: { status, phase, percent },
}: {
  readonly transfer: RunningTransfer;
}): ReactNode {
  const styles = useStyles();
  const { backup } = useTranslation().text;
  const label =
    status === 'cancelling' ? backup.cancelling : backup.phases[phase];
  // A locked screen suspends the transfer. On Android, deactivation rejects
  // once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="bodyMediumStrong" style={styles.phase}>
          {label}
        </Text>
        <Text color="textSecondary" isTabular>
          {backup.formatPercent(percent)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: spacing.small, paddingVertical: spacing.medium },
  labels: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.medium },
  phase: { flex: 1 },
  track: { backgroundColor: colors.progressTrack, borderRadius: radii.full },
  fill: {
    backgroundColor: colors.accent,
    borderRadius: radii.full,
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
  },
}));
