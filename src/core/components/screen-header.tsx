import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { navigateBack } from '../navigation/navigate-back';
import { useContentInsets } from '../react/use-content-insets';
import { sizes, spacing } from '../theme/tokens';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  readonly title?: string;
  /** A small centred title, for a screen whose content has the headline. */
  readonly isCompact?: boolean;
  readonly action?: ReactNode;
}

export function ScreenHeader({
  title,
  isCompact = false,
  action,
}: ScreenHeaderProps): ReactNode {
  const { text } = useTranslation();
  const insets = useContentInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        icon={ChevronLeft}
        label={text.common.back}
        onPress={navigateBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isCompact ? 'bodyMediumStrong' : 'headingXLarge'}
            align={isCompact ? 'center' : 'auto'}
            isSingleLine
          >
            {title}
          </Text>
        )}
      </View>
      <View style={isCompact && styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    paddingBottom: spacing.small,
    paddingHorizontal: spacing.large,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.iconButton },
});
