import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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

import { isCurrentWalk } from '../../../domain/walk';
import { hasUnshownArrivals, type WalkSnapshot } from '../../walk-snapshot';
import { MapControls } from './_map-controls';
import { MetricsPanel } from './_metrics-panel';
import { StatusBanner } from './_status-banner';
import { useWalkDialog } from './_use-walk-dialog';
import { useFocusPoints, useWalkScene } from './_use-walk-scene';
import { WalkOverlays } from './_walk-overlays';
import { WalkSheet } from './_walk-sheet';
import { useWalkingHint, WalkingHint } from './_walking-hint';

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
  const [{ height: bottom }, handleSheetLayout] = useLayoutSize();
  const padding = useMemo(() => ({ top, bottom }), [top, bottom]);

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
        <View
          style={[styles.panels, { opacity: hasUnshownArrivals(walk) ? 0 : 1 }]}
        >
          <ScrollView
            bounces={false}
            onLayout={handleTopLayout}
            style={styles.top}
            contentContainerStyle={[
              styles.topContent,
              { paddingTop: insets.top },
            ]}
          >
            <MetricsPanel walk={walk} />
            <StatusBanner walk={walk} isHidden={dialog.dialogProps !== null} />
          </ScrollView>
          <View style={styles.middle}>{isHintVisible && <WalkingHint />}</View>
          <MapControls
            walk={walk}
            isFollowing={isFollowing}
            onRecenter={() => setIsFollowing(true)}
          />
          <WalkSheet
            walk={walk}
            onFinish={dialog.requestFinish}
            onLayout={handleSheetLayout}
          />
        </View>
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
  top: { flexGrow: 0 },
  topContent: { gap: spacing.small, padding: spacing.large },
  middle: { flex: 1, pointerEvents: 'none' },
});
