import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import type { PermissionStatus } from '@/core/permissions/permissions';
import type { ColorName } from '@/core/theme/theme';
import { useTheme } from '@/core/theme/theme-scope';
import { radii, spacing } from '@/core/theme/tokens';

const MIN_WIDTH = 56;

type ChangeableStatus = Exclude<PermissionStatus, 'unavailable'>;

const STATUS_COLORS: Record<
  ChangeableStatus,
  Record<'fill' | 'content', ColorName>
> = {
  granted: { fill: 'selection', content: 'accent' },
  undetermined: { fill: 'surfaceSecondary', content: 'textPrimary' },
  denied: { fill: 'surfaceSecondary', content: 'textSecondary' },
  approximate: { fill: 'surfaceSecondary', content: 'warning' },
  servicesDisabled: { fill: 'surfaceSecondary', content: 'warning' },
};

export function StatusBadge({
  status,
}: {
  readonly status: ChangeableStatus;
}): ReactNode {
  const { colors } = useTheme();
  const { text } = useTranslation();
  const { fill, content } = STATUS_COLORS[status];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="labelMediumStrong" color={content} align="center">
        {text.settings.statuses[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.full,
    minWidth: MIN_WIDTH,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.xSmall,
  },
});
