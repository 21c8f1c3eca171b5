import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { spacing } from '@/core/theme/tokens';
import { MapView } from '@/features/map/presentation/map-view';
import { usePhotoPinNavigation } from '@/features/photos/presentation/use-photo-pin-navigation';

import { listFocusPoints, useResultScene } from '../../use-result-scene';
import type { WalkContentProps } from '../../walk-route';

const MAP_HEIGHT = 380;

export function MapPreview({ result, photos }: WalkContentProps): ReactNode {
  const { map } = useTranslation().text.history;
  const scene = useResultScene(result, photos);
  const { stampedStationIds, track } = scene;
  const focusPoints = useMemo(
    () => listFocusPoints({ stampedStationIds, track }),
    [stampedStationIds, track]
  );
  const { openPhotoPin, photoChooser } = usePhotoPinNavigation(photos);
  const walkId = result.walk.id;
  const openMap = useCallback(
    () => router.navigate(paths.getResultMap(walkId)),
    [walkId]
  );

  return (
    <View style={styles.frame}>
      <MapView
        scene={scene}
        label={map.label}
        focusPoints={focusPoints}
        isInteractive={false}
        onPhotoPinPress={openPhotoPin}
        onPress={openMap}
      />
      <View style={styles.button}>
        <IconButton
          icon={Maximize}
          label={map.open}
          variant="floating"
          onPress={openMap}
        />
      </View>
      {photoChooser}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT },
  button: { position: 'absolute', right: spacing.large, bottom: spacing.large },
});
