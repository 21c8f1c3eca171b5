import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FontScaleLimit } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useContentInsets } from '@/core/react/use-content-insets';
import { useLayoutSize } from '@/core/react/use-layout-size';
import { spacing } from '@/core/theme/tokens';
import { MapView } from '@/features/map/presentation/map-view';
import { usePhotoPinNavigation } from '@/features/photos/presentation/use-photo-pin-navigation';
import {
  getLoadedPhotos,
  useWalkPhotos,
} from '@/features/photos/presentation/use-walk-photos';

import {
  hasUnshownArrivals,
  type WalkSnapshot,
} from '../../../data/walk-snapshot';
import { isCurrentWalk } from '../../../domain/walk';
import { FadingPanel } from './_fading-panel';
import { MapControls } from './_map-controls';
import { MetricsPanel } from './_metrics-panel';
import { StatusBanner } from './_status-banner';
import { useWalkDialog } from './_use-walk-dialog';
import { useFocusPoints, useWalkScene } from './_use-walk-scene';
import { WalkOverlays } from './_walk-overlays';
import { WalkSheet } from './_walk-sheet';
import { useWalkingHint, WalkingHint } from './_walking-hint';

/** Larger text would leave no map between the panels. */
const MAX_PANEL_FONT_SCALE = 1.4;
/** With the margin that the map adds, this keeps its focus above the controls. */
const CONTROLS_CLEARANCE = spacing.xxLarge;

/** An ended walk keeps only its map, behind the arrivals not yet shown. */
export function WalkView({
  snapshot,
}: {
  readonly snapshot: WalkSnapshot;
}): ReactNode {
  const { walk } = snapshot;
  const { text } = useTranslation();
  const insets = useContentInsets();
  const photos = getLoadedPhotos(useWalkPhotos(walk.id));
  const { openPhotoPin, photoChooser } = usePhotoPinNavigation(photos);
  const scene = useWalkScene(snapshot, photos);
  const focusPoints = useFocusPoints(walk, scene.walker);
  const { isHintVisible, reportMapTouch } = useWalkingHint();
  const dialog = useWalkDialog(walk);
  const [isFollowing, setIsFollowing] = useState(true);
  const [{ height: top }, handleTopLayout] = useLayoutSize();
  const [{ height: sheetHeight }, handleSheetLayout] = useLayoutSize();
  const padding = useMemo(
    () => ({ top, bottom: sheetHeight + CONTROLS_CLEARANCE }),
    [top, sheetHeight]
  );
  const arePanelsVisible = !hasUnshownArrivals(walk);

  const handleCameraGesture = useCallback(() => {
    setIsFollowing(false);
    reportMapTouch();
  }, [reportMapTouch]);

  return (
    <>
      <MapView
        scene={scene}
        label={text.walk.map.label}
        focusPoints={isFollowing ? focusPoints : null}
        padding={padding}
        onCameraGesture={handleCameraGesture}
        onPhotoPinPress={openPhotoPin}
        onPress={reportMapTouch}
      />
      {isCurrentWalk(walk) && (
        <FontScaleLimit value={MAX_PANEL_FONT_SCALE}>
          <View style={styles.panels}>
            <FadingPanel
              isVisible={arePanelsVisible}
              style={styles.top}
              onLayout={handleTopLayout}
            >
              <ScrollView
                bounces={false}
                contentContainerStyle={[
                  styles.topContent,
                  { paddingTop: insets.top },
                ]}
              >
                <MetricsPanel walk={walk} />
                <StatusBanner
                  walk={walk}
                  isHidden={dialog.dialogProps !== null}
                />
              </ScrollView>
            </FadingPanel>
            <View style={styles.middle}>
              {isHintVisible && <WalkingHint />}
            </View>
            <FadingPanel isVisible={arePanelsVisible} style={styles.controls}>
              <MapControls
                walk={walk}
                isFollowing={isFollowing}
                onRecenter={() => setIsFollowing(true)}
              />
            </FadingPanel>
            <FadingPanel
              isVisible={arePanelsVisible}
              style={styles.sheet}
              onLayout={handleSheetLayout}
            >
              <WalkSheet walk={walk} onFinish={dialog.requestFinish} />
            </FadingPanel>
          </View>
        </FontScaleLimit>
      )}
      <WalkOverlays
        snapshot={snapshot}
        dialogProps={dialog.dialogProps}
        photoChooser={photoChooser}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panels: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  // Scrolls only when large text leaves too little room.
  top: { flexShrink: 1 },
  topContent: { gap: spacing.small, padding: spacing.large },
  middle: { flex: 1, pointerEvents: 'none' },
  controls: { alignSelf: 'flex-end' },
  sheet: { maxHeight: '55%' },
});
