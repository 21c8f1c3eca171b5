import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/core/i18n/translation-context';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { spacing } from '@/core/theme/tokens';
import { getLine } from '@/features/lines/domain/line-catalog';

import { SHARE_CARD_SIZE } from '../../../domain/share-layout';
import { formatWalkDateRange } from '../../format-walk-date-range';
import { getWalkHeadline } from '../../get-walk-headline';
import { CardArtwork, type CardArtworkProps } from './_card-artwork';
import { CardText } from './_card-text';
import { CardTotals } from './_card-totals';

/** The share image. It draws no track, so it cannot reveal a home. */
export function ShareCard({
  history,
  onStampLoad,
}: CardArtworkProps): ReactNode {
  const styles = useStyles();
  const translation = useTranslation();
  const { text, formatDate, getName } = translation;
  const { walk } = history;
  const { title, distance, detail } = getWalkHeadline(walk, translation);

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.caption}>
          <CardText variant="bodyMediumStrong" color="accent">
            {text.history.share.formatCaption(
              getName(getLine(walk.lineId)),
              detail
            )}
          </CardText>
          <CardText
            variant="bodyMediumStrong"
            color="textSecondary"
            style={styles.date}
          >
            {formatWalkDateRange(walk, translation) ??
              formatDate(walk.startedAtMs)}
          </CardText>
        </View>
        <CardText variant="displayLarge">
          {distance === null
            ? title
            : text.history.headline.formatOneLine(title, distance)}
        </CardText>
      </View>
      <CardArtwork history={history} onStampLoad={onStampLoad} />
      <CardText
        variant="attribution"
        color="textSecondary"
        align="right"
        style={styles.attribution}
      >
        {text.map.attribution}
      </CardText>
      <CardTotals walk={walk} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { ...SHARE_CARD_SIZE, backgroundColor: colors.surface },
  heading: {
    flex: 1,
    gap: spacing.xSmall,
    justifyContent: 'center',
    paddingHorizontal: spacing.section,
    paddingTop: spacing.medium,
  },
  caption: {
    flexDirection: 'row',
    gap: spacing.large,
    justifyContent: 'space-between',
  },
  date: { flexShrink: 0 },
  attribution: {
    paddingHorizontal: spacing.section,
    paddingVertical: spacing.small,
  },
}));
