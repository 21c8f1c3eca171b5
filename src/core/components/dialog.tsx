import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentInsets } from '../react/use-content-insets';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './button';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { ScreenOverlay } from './screen-overlay';
import { Scrim } from './scrim';
import { Text } from './text';

interface DialogProps {
  readonly icon: LucideIcon;
  readonly isDestructive?: boolean;
  /** Ignores a tap outside the card. The back button still closes it. */
  readonly isBlocking?: boolean;
  readonly title: string;
  readonly message: string;
  readonly actions: readonly ButtonProps[];
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** A question within reach of the thumb, open while it is mounted. */
export function Dialog({
  icon,
  isDestructive = false,
  isBlocking = false,
  title,
  message,
  actions,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useContentInsets();

  return (
    <ScreenOverlay label={title} onClose={onClose}>
      <Scrim onPress={isBlocking ? undefined : onClose} />
      <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
        <FadeIn style={styles.card}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <View style={[styles.badge, isDestructive && styles.neutralBadge]}>
              <Icon
                icon={icon}
                size="large"
                color={isDestructive ? 'danger' : 'accent'}
              />
            </View>
            <Text role="heading" variant="headingMedium">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
            {children}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </FadeIn>
      </View>
    </ScreenOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.medium,
    pointerEvents: 'box-none',
  },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    boxShadow: shadows.panel,
    flexShrink: 1,
    overflow: 'hidden',
  },
  content: { gap: spacing.small, padding: spacing.xLarge },
  badge: {
    alignSelf: 'flex-start',
    backgroundColor: colors.selection,
    borderRadius: radii.full,
    marginBottom: spacing.xSmall,
    padding: spacing.medium,
  },
  neutralBadge: { backgroundColor: colors.surfaceSecondary },
  actions: { gap: spacing.small, marginTop: spacing.medium },
}));
