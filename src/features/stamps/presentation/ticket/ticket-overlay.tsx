import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Button, type ButtonProps } from '@/core/components/button';
import { FadeIn } from '@/core/components/fade-in';
import { ScreenOverlay } from '@/core/components/screen-overlay';
import { Scrim } from '@/core/components/scrim';
import { useContentInsets } from '@/core/react/use-content-insets';
import { ThemeScope } from '@/core/theme/theme-scope';
import { spacing } from '@/core/theme/tokens';

const MAX_ARTWORK_SIZE = 272;
const MIN_ARTWORK_SIZE = 124;
/** The height of a ticket's text and of the button beneath it. */
const RESERVED_HEIGHT = 385;

/** The largest artwork that leaves the ticket on screen without scrolling. */
export function useArtworkSize(extraReservedHeight = 0): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useContentInsets();
  const available =
    height - top - bottom - RESERVED_HEIGHT - extraReservedHeight;
  return Math.max(MIN_ARTWORK_SIZE, Math.min(MAX_ARTWORK_SIZE, available));
}

interface TicketOverlayProps {
  readonly label: string;
  /** Android's back button runs it too. */
  readonly action: ButtonProps;
  readonly children: ReactNode;
}

/** Shows paper content over a dark scrim, with one button beneath it. */
export function TicketOverlay({
  label,
  action,
  children,
}: TicketOverlayProps): ReactNode {
  const { top, bottom } = useContentInsets();
  return (
    <ScreenOverlay label={label} onClose={action.onPress}>
      <StatusBar style="light" />
      <Scrim color="scrimStrong" />
      <ThemeScope scheme="paper">
        <FadeIn
          style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            <Button variant="line" {...action} />
          </View>
        </FadeIn>
      </ThemeScope>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.medium },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    justifyContent: 'center',
    paddingHorizontal: spacing.xLarge,
  },
  footer: { paddingHorizontal: spacing.xLarge },
});
