import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { spacing } from '@/core/theme/tokens';

interface TimelineNoteProps {
  readonly icon: LucideIcon;
  readonly message: string;
}

export function TimelineNote({ icon, message }: TimelineNoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size="small" color="textSecondary" />
      <Text variant="labelMedium" color="textSecondary">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', flexDirection: 'row', gap: spacing.xSmall },
});
