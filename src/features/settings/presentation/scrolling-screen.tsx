import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';

interface ScrollingScreenProps {
  readonly title: string;
  readonly children: ReactNode;
}

export function ScrollingScreen({
  title,
  children,
}: ScrollingScreenProps): ReactNode {
  const { bottom } = useContentInsets();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xLarge, paddingTop: spacing.small },
});
