import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTranslation } from '@/core/i18n/translation-context';
import { spacing } from '@/core/theme/tokens';

import type { StampSlot } from '../../domain/stamp-slot';
import { StampImage } from '../stamp-image';
import { StampOutline } from '../stamp-outline';

interface StampCellProps {
  readonly slot: StampSlot;
  readonly stampSize: number;
  readonly onPress: () => void;
}

export function StampCell({
  slot,
  stampSize,
  onPress,
}: StampCellProps): ReactNode {
  const { text, getName } = useTranslation();
  const { station, status, isAddedByWalker = false } = slot;
  const name = getName(station);
  const isNext = status === 'next';
  const isMissing = status === 'missing';
  const caption = isNext ? text.stamps.next : slot.caption;
  const label = [
    text.stamps.formatStampLabel(name),
    isMissing ? text.stamps.notCollected : caption,
    isAddedByWalker && text.stamps.addedByWalker,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable onPress={onPress}>
      {/* The artwork and its lettering are one image, which names the button. */}
      <View role="img" aria-label={label} style={styles.cell}>
        {status === 'collected' ? (
          <StampImage station={station} size={stampSize} />
        ) : (
          <StampOutline
            station={station}
            size={stampSize}
            isHighlighted={isNext}
          />
        )}
        <Text
          variant={isMissing ? 'labelMedium' : 'labelMediumStrong'}
          color={isMissing ? 'textSecondary' : 'textPrimary'}
          align="center"
          isSingleLine
          // Breaks between words, and shrinks a word that is too long.
          numberOfLines={name.split(' ').length}
          style={styles.name}
        >
          {name}
        </Text>
        {caption !== undefined && (
          <View style={styles.caption}>
            {isAddedByWalker && (
              <Icon icon={Hand} size="small" color="textSecondary" />
            )}
            <Text
              variant={isNext ? 'labelMediumStrong' : 'labelMedium'}
              color={isNext ? 'accent' : 'textSecondary'}
              align="center"
              isTabular
            >
              {caption}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
  name: { marginTop: spacing.xSmall, maxWidth: '100%' },
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xSmall,
    maxWidth: '100%',
  },
});
