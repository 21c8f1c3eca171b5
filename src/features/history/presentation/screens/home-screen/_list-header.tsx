import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SheetSurface } from '@/core/components/sheet-chrome';
import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useLayoutSize } from '@/core/react/use-layout-size';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';
import type { LineId } from '@/features/lines/domain/line';

import { LineHero } from './_line-hero';
import { PAST_WALK_ROW_HEIGHT } from './_past-walk-row';
import { WalkCard } from './_walk-card';

/** Part of a row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 2.5;
const MIN_HERO_HEIGHT = 170;

interface ListHeaderProps {
  readonly lineId: LineId;
  readonly hasCurrentWalk: boolean;
  readonly pastWalkCount: number;
  readonly listHeight: number;
}

export function ListHeader({
  lineId,
  hasCurrentWalk,
  pastWalkCount,
  listHeight,
}: ListHeaderProps): ReactNode {
  const styles = useStyles();
  const { home } = useTranslation().text;
  const [titleSize, handleTitleLayout] = useLayoutSize();
  const rowsHeight =
    Math.min(pastWalkCount, VISIBLE_ROW_COUNT) * PAST_WALK_ROW_HEIGHT;
  const heroHeight = Math.max(
    MIN_HERO_HEIGHT,
    listHeight - titleSize.height - rowsHeight - spacing.medium
  );
  const isFirstLaunch = pastWalkCount === 0 && !hasCurrentWalk;

  return (
    <View style={styles.header}>
      {hasCurrentWalk ? (
        <WalkCard />
      ) : (
        <LineHero lineId={lineId} height={heroHeight} />
      )}
      <SheetSurface style={styles.title} onLayout={handleTitleLayout}>
        <Text role="heading" variant="headingLarge">
          {isFirstLaunch ? home.emptyTitle : home.pastWalks}
        </Text>
        {pastWalkCount === 0 && (
          <Text color="textSecondary">
            {isFirstLaunch ? home.emptyMessage : home.firstWalkMessage}
          </Text>
        )}
      </SheetSurface>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Clips the title's shadow, which would otherwise fall on the first row.
  header: {
    backgroundColor: colors.background,
    gap: spacing.medium,
    overflow: 'hidden',
  },
  title: {
    gap: spacing.xSmall,
    paddingBottom: spacing.xSmall,
    paddingHorizontal: spacing.xLarge,
    paddingTop: spacing.xxLarge,
  },
}));
