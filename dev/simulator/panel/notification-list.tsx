import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import { formatTime } from './formatters';
import type { SimulatorProps } from './simulator-props';

const DEFAULT_MAX_COUNT = 40;

/** The latest notifications, newest first. Pressing one opens the app. */
export function NotificationList({
  simulator,
  maxCount = DEFAULT_MAX_COUNT,
}: SimulatorProps & { readonly maxCount?: number }): ReactNode {
  const styles = useStyles();
  const notifications = useStore(
    simulator.device,
    (state) => state.notifications
  );

  return (
    <View style={styles.list}>
      {notifications.length === 0 && (
        <Text color="textSecondary" align="center">
          No notifications yet.
        </Text>
      )}
      {[...notifications.entries()]
        .slice(-maxCount)
        .reverse()
        .map(([index, { title, body, timeMs }]) => (
          <Touchable
            key={index}
            onPress={simulator.tapNotification}
            style={styles.notification}
          >
            <View style={styles.header}>
              <Text variant="bodyMediumStrong">{title}</Text>
              <Text color="textSecondary" isTabular style={styles.time}>
                {formatTime(timeMs)}
              </Text>
            </View>
            <Text color="textSecondary">{body}</Text>
          </Touchable>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { alignSelf: 'stretch', gap: spacing.small },
  notification: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.thumbnail,
    gap: spacing.xxSmall,
    padding: spacing.medium,
  },
  header: {
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
  time: { flexShrink: 0 },
}));
