import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SheetSurface } from '@/core/components/sheet-chrome';
import { useContentInsets } from '@/core/react/use-content-insets';
import { spacing } from '@/core/theme/tokens';

import type { CurrentWalk } from '../../../domain/walk';
import { useRecordingHealth } from '../../use-recording-health';
import { isLocationProblem } from './_location-banner';
import { RemainingRoute } from './_remaining-route';
import { StationBand } from './_station-band';
import { StationSign } from './_station-sign';
import { useIsWindowShort } from './_use-is-window-short';
import { WalkActions } from './_walk-actions';

interface WalkSheetProps {
  readonly walk: CurrentWalk;
  readonly onFinish: () => void;
}

/** With large text the sign scrolls, and the actions stay in reach. */
export function WalkSheet({ walk, onFinish }: WalkSheetProps): ReactNode {
  const insets = useContentInsets();
  const health = useRecordingHealth(walk);
  // A banner with actions is tall, so the sheet makes room for the map.
  const isCollapsed =
    useIsWindowShort() &&
    (walk.recording.offer !== null || isLocationProblem(health));

  return (
    <SheetSurface style={[styles.sheet, { paddingBottom: insets.bottom }]}>
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.guidance}
      >
        <StationSign walk={walk} />
        {!isCollapsed && (
          <>
            <StationBand walk={walk} />
            <RemainingRoute walk={walk} />
          </>
        )}
      </ScrollView>
      <WalkActions isPaused={walk.state === 'paused'} onFinish={onFinish} />
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: spacing.medium, paddingTop: spacing.large },
  guidance: { gap: spacing.small },
});
