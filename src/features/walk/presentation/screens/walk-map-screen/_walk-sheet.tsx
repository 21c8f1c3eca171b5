import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { SheetSurface } from '@/core/components/sheet-chrome';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';

import type { CurrentWalk } from '../../../domain/walk';
import { RemainingWay } from './_remaining-way';
import { StationBand } from './_station-band';
import { StationSign } from './_station-sign';
import { useIsWindowShort } from './_use-is-window-short';
import { WalkActions } from './_walk-actions';

interface WalkSheetProps extends Pick<ViewProps, 'onLayout'> {
  readonly walk: CurrentWalk;
  readonly onFinish: () => void;
}

/** With large text the sign scrolls, and the actions stay in reach. */
export function WalkSheet({
  walk,
  onFinish,
  onLayout,
}: WalkSheetProps): ReactNode {
  const insets = useContentInsets();
  // An offer's banner is tall, so the sheet makes room for the map.
  const isCollapsed = useIsWindowShort() && walk.recording.offer !== null;

  return (
    <SheetSurface
      onLayout={onLayout}
      style={[styles.sheet, { paddingBottom: insets.bottom }]}
    >
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.guidance}
      >
        <StationSign walk={walk} />
        {!isCollapsed && (
          <>
            <StationBand walk={walk} />
            <RemainingWay walk={walk} />
          </>
        )}
      </ScrollView>
      <WalkActions isPaused={walk.state === 'paused'} onFinish={onFinish} />
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.medium, maxHeight: '50%', paddingTop: spacing.large },
  guidance: { gap: spacing.small },
});
