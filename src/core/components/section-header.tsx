import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './text';

interface SectionHeaderProps {
  readonly title: string;
  readonly detail?: string;
}

export function SectionHeader({
  title,
  detail,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headingMedium">
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="textSecondary" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: spacing.medium,
    paddingTop: spacing.section,
  },
});
