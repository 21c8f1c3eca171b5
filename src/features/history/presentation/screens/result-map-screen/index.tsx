import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrostedPanel } from '@/core/components/frosted-panel';
import { IconButton } from '@/core/components/icon-button';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useContentInsets } from '@/core/react/use-content-insets';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { MapView } from '@/features/map/presentation/map-view';
import { usePhotoPinNavigation } from '@/features/photos/presentation/use-photo-pin-navigation';

import { getWalkTitle } from '../../get-walk-title';
import { listFocusPoints, useResultScene } from '../../use-result-scene';
import { type WalkContentProps, WalkRoute } from '../../walk-route';

function ResultMapContent({ result, photos }: WalkContentProps): ReactNode {
  const translation = useTranslation();
  const { common, history } = translation.text;
  const { top, bottom } = useContentInsets();
  const padding = useMemo(
    () => ({ top: top + sizes.iconButton, bottom }),
    [top, bottom]
  );
  const scene = useResultScene(result, photos);
  // State, so that a new point does not undo the walker's pan or zoom.
  const [focusPoints, setFocusPoints] = useState(() => listFocusPoints(scene));
  const { openPhotoPin, photoChooser } = usePhotoPinNavigation(photos);

  return (
    <>
      <MapView
        scene={scene}
        label={history.map.label}
        focusPoints={focusPoints}
        padding={padding}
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
          <Text role="heading" variant="bodyMediumStrong" isSingleLine>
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
