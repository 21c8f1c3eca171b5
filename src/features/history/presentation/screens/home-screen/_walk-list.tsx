import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { useTranslation } from '@/core/i18n/translation-context';
import { paths } from '@/core/navigation/paths';
import { useContentInsets } from '@/core/react/use-content-insets';
import { useLayoutSize } from '@/core/react/use-layout-size';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';
import type { Walk } from '@/features/walk/domain/walk';

import { ListHeader } from './_list-header';
import { PastWalkRow } from './_past-walk-row';

interface WalkListProps {
  readonly lineId: LineId;
  readonly hasCurrentWalk: boolean;
  readonly pastWalks: readonly Walk[];
  readonly onEndReached: () => void;
}

/** The line or the current walk, with the past walks on a sheet that scrolls up. */
export function WalkList({
  lineId,
  hasCurrentWalk,
  pastWalks,
  onEndReached,
}: WalkListProps): ReactNode {
  const styles = useStyles();
  const { text } = useTranslation();
  const insets = useContentInsets();
  const [{ height }, handleLayout] = useLayoutSize();

  return (
    <>
      <View style={styles.list} onLayout={handleLayout}>
        <View style={styles.overscrollFill} />
        <FlashList
          data={pastWalks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PastWalkRow walk={item} />}
          ListHeaderComponent={
            <ListHeader
              lineId={lineId}
              hasCurrentWalk={hasCurrentWalk}
              pastWalkCount={pastWalks.length}
              listHeight={height}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingBottom: hasCurrentWalk ? insets.bottom : 0,
          }}
          onEndReached={onEndReached}
          onEndReachedThreshold={0.1}
        />
      </View>
      {!hasCurrentWalk && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <Button
            icon={Footprints}
            label={text.home.startWalk}
            onPress={() => router.navigate(paths.startSetup)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  // Continues the sheet below the last row.
  overscrollFill: {
    backgroundColor: colors.surface,
    bottom: 0,
    height: '60%',
    position: 'absolute',
    width: '100%',
  },
  footer: {
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.xLarge,
    paddingTop: spacing.medium,
  },
}));
