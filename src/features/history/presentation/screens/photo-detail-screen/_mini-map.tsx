import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { radii } from '@/core/theme/tokens';
import type { MapScene } from '@/features/map/domain/map-scene';
import { MapView } from '@/features/map/presentation/map-view';
import { findNearestStation } from '@/features/photos/domain/nearest-station';
import type { Photo } from '@/features/photos/domain/photo';
import { useMapPhotos } from '@/features/photos/presentation/use-map-photos';
import type { Walk } from '@/features/walk/domain/walk';

const MAP_HEIGHT = 190;

interface MiniMapProps {
  readonly photo: Photo;
  readonly walk: Walk;
}

/** The photo's pin with its nearest station. It does not read the track. */
export function MiniMap({ photo, walk }: MiniMapProps): ReactNode {
  const { detail } = useTranslation().text.photos;
  const { lineId, stampedStationIds } = walk;
  const { position } = photo;
  const photos = useMapPhotos(useMemo(() => [photo], [photo]));
  const scene = useMemo<MapScene>(
    () => ({
      lineId,
      stampedStationIds,
      photos,
      nextStationId: null,
      route: null,
      track: [],
      walker: null,
    }),
    [lineId, photos, stampedStationIds]
  );
  const focusPoints = useMemo(() => {
    const nearest = findNearestStation(lineId, position);
    return position && nearest && [position, nearest.station];
  }, [lineId, position]);

  if (focusPoints === null) {
    return <Text color="textSecondary">{detail.noPositionHint}</Text>;
  }
  return (
    <View style={styles.frame}>
      <MapView
        scene={scene}
        label={detail.mapLabel}
        focusPoints={focusPoints}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel, height: MAP_HEIGHT, overflow: 'hidden' },
});
