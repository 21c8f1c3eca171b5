import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import type { Coordinates } from '@/core/geo/coordinates';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useContentInsets } from '@/core/react/use-content-insets';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { MapView } from '@/features/map/presentation/map-view';
import { usePhotoPinNavigation } from '@/features/photos/presentation/use-photo-pin-navigation';

import { getWalkTitle } from '../../get-walk-title';
import { listFocusPoints, useResultScene } from '../../use-result-scene';
import { type WalkContentProps, WalkRoute } from '../../walk-route';

/** Larger, the title would not fit between the two buttons. */
const MAX_TITLE_FONT_SCALE = 1.3;

function ResultMapContent({ result, photos }: WalkContentProps): ReactNode {
  const translation = useTranslation();
  const { common, history } = translation.text;
  const { top, bottom } = useContentInsets();
  const padding = useMemo(
    () => ({ top: top + sizes.iconButton, bottom }),
    [top, bottom]
  );
  const scene = useResultScene(result, photos);
  // Null after the walker's pan or zoom, so that nothing undoes it.
  const [focusPoints, setFocusPoints] = useState<Coordinates[] | null>(() =>
    listFocusPoints(scene)
  );
  const clearFocus = useCallback(() => setFocusPoints(null), []);
  const { openPhotoPin, photoChooser } = usePhotoPinNavigation(photos);

  return (
    <>
      <MapView
        scene={scene}
        label={history.map.label}
        focusPoints={focusPoints}
        padding={padding}
        onCameraGesture={clearFocus}
        onPhotoPinPress={openPhotoPin}
      />
      <View style={[styles.bar, { top }]}>
        <IconButton
          icon={ChevronLeft}
          label={common.back}
          variant="floating"
          onPress={navigateBack}
        />
        <FrostedPanel radius={radii.full} style={styles.title}>
          <Text
            role="heading"
            variant="bodyMediumStrong"
            isSingleLine
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {getWalkTitle(result.walk, translation)}
          </Text>
        </FrostedPanel>
        <IconButton
          icon={Scan}
          label={history.map.showWholeWalk}
          variant="floating"
          onPress={() => setFocusPoints(listFocusPoints(scene))}
        />
      </View>
      {photoChooser}
    </>
  );
}

export function ResultMapScreen(): ReactNode {
  return <WalkRoute Content={ResultMapContent} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.small,
    justifyContent: 'space-between',
    left: spacing.large,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.large,
  },
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.large,
  },
});
