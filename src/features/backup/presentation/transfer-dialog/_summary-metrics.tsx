import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Metric } from '@/core/components/metric';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAnnouncement } from '@/core/react/use-announcement';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import type { BackupSummary, RestoreSummary } from '../../domain/transfer';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** Rounds up to one decimal, so that a small file is not "0.0". */
function formatSize(sizeBytes: number, unitBytes: number): string {
  return (Math.ceil((sizeBytes * 10) / unitBytes) / 10).toFixed(1);
}

export function BackupMetrics({
  summary: { walkCount, photoCount, missingPhotoCount, sizeBytes },
}: {
  readonly summary: BackupSummary;
}): ReactNode {
  const styles = useStyles();
  const { text, formatCount } = useTranslation();
  const { metrics, gigabytes, megabytes } = text.backup;
  const [unitBytes, unit] =
    sizeBytes < BYTES_PER_GIGABYTE
      ? [BYTES_PER_MEGABYTE, megabytes]
      : [BYTES_PER_GIGABYTE, gigabytes];
  useAnnouncement(text.backup.readyTitle);

  return (
    <>
      <View style={styles.panel}>
        <Metric
          label={metrics.formatWalks(walkCount)}
          value={formatCount(walkCount)}
          style={styles.metric}
        />
        <Metric
          label={metrics.formatPhotos(photoCount)}
          value={formatCount(photoCount)}
          style={styles.metric}
        />
        <Metric
          label={metrics.size}
          value={formatSize(sizeBytes, unitBytes)}
          unit={unit}
          style={styles.metric}
        />
      </View>
      {missingPhotoCount > 0 && (
        <Text variant="labelMedium" color="warning">
          {text.backup.formatMissingPhotos(missingPhotoCount)}
        </Text>
      )}
    </>
  );
}

export function RestoreMetrics({
  summary: { addedWalkCount, addedPhotoCount, existingWalkCount },
}: {
  readonly summary: RestoreSummary;
}): ReactNode {
  const styles = useStyles();
  const { text, formatCount } = useTranslation();
  const { metrics } = text.backup;
  useAnnouncement(text.backup.formatRestoredTitle(addedWalkCount));

  return (
    <View style={styles.panel}>
      <Metric
        label={metrics.formatWalks(addedWalkCount)}
        value={formatCount(addedWalkCount)}
        style={styles.metric}
      />
      <Metric
        label={metrics.formatPhotos(addedPhotoCount)}
        value={formatCount(addedPhotoCount)}
        style={styles.metric}
      />
      {existingWalkCount > 0 && (
        <Metric
          label={metrics.existingWalks}
          value={formatCount(existingWalkCount)}
          style={styles.metric}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.panel,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.large,
    marginTop: spacing.small,
    padding: spacing.large,
  },
  metric: { flexGrow: 1 },
}));
