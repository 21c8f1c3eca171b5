import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components/text';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import { Perforation } from './_perforation';

/** A longer title takes the smaller style, to stay on one line. */
const MAX_LARGE_TITLE_LENGTH = 13;

interface TicketCardProps {
  readonly caption: string;
  readonly title: string;
  readonly subtitle: string;
  readonly artwork: ReactNode;
  /** The stub below the perforation. */
  readonly children: ReactNode;
}

export function TicketCard({
  caption,
  title,
  subtitle,
  artwork,
  children,
}: TicketCardProps): ReactNode {
  const styles = useStyles();
  const isLongTitle = title.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <View>
      <View style={styles.face}>
        <Text
          variant="bodyMediumStrong"
          color="accent"
          align="center"
          isTabular
        >
          {caption}
        </Text>
        <Text
          role="heading"
          variant={isLongTitle ? 'headingLarge' : 'headingXLarge'}
          align="center"
          isSingleLine
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {subtitle}
        </Text>
        <View style={styles.artwork}>{artwork}</View>
      </View>
      <Perforation />
      <View style={styles.stub}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    padding: spacing.xLarge,
    paddingBottom: spacing.xSmall,
    zIndex: 1,
  },
  artwork: { alignItems: 'center', marginTop: spacing.medium },
  stub: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    gap: spacing.small,
    padding: spacing.xLarge,
    paddingTop: spacing.xSmall,
  },
}));
