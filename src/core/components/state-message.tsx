import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentInsets } from '../react/use-content-insets';
import { createThemedStyles } from '../theme/create-themed-styles';
import { radii, spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface StateMessageProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly actions?: readonly ButtonProps[];
}

/** Fills a screen that is empty, denied or failed, and says what to do next. */
export function StateMessage({
  icon,
  title,
  message,
  actions = [],
}: StateMessageProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useContentInsets();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <View style={styles.badge}>
        <Icon icon={icon} size="xLarge" color="accent" />
      </View>
      <Text role="heading" variant="headingMedium" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.small,
    justifyContent: 'center',
    paddingHorizontal: spacing.section,
  },
  badge: {
    backgroundColor: colors.selection,
    borderRadius: radii.full,
    marginBottom: spacing.small,
    padding: spacing.xLarge,
  },
  actions: {
    alignSelf: 'stretch',
    gap: spacing.small,
    marginTop: spacing.large,
  },
}));
