import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { useAnnouncement } from '../react/use-announcement';
import type { ColorName } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './button';
import { FadeIn } from './fade-in';
import { FrostedPanel } from './frosted-panel';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface BannerProps {
  readonly icon: LucideIcon;
  readonly iconColor?: ColorName;
  readonly title: string;
  readonly message?: string;
  /** The first action is the prominent one. */
  readonly actions?: readonly ButtonProps[];
  readonly onDismiss?: () => void;
}

/** A floating message that screen readers announce when it appears. */
export function Banner({
  icon,
  iconColor = 'accent',
  title,
  message,
  actions = [],
  onDismiss,
}: BannerProps): ReactNode {
  const { text } = useTranslation();
  useAnnouncement(title);

  return (
    <FadeIn>
      <FrostedPanel role="alert" style={styles.panel}>
        <View style={styles.summary}>
          <Icon icon={icon} color={iconColor} />
          <View style={styles.texts}>
            <Text variant="bodyMediumStrong">{title}</Text>
            {message !== undefined && (
              <Text variant="labelMedium" color="textSecondary">
                {message}
              </Text>
            )}
          </View>
          {onDismiss && (
            <View style={styles.dismiss}>
              <IconButton
                icon={X}
                label={text.common.dismiss}
                variant="plain"
                onPress={onDismiss}
              />
            </View>
          )}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action.label}
                variant={index === 0 ? 'inverse' : 'secondary'}
                isCompact
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </FrostedPanel>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  summary: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  texts: { flex: 1, gap: spacing.xxSmall },
  dismiss: { margin: -spacing.medium, marginLeft: -spacing.small },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1, flexShrink: 1 },
});
