import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';

import type { StampSlot } from '../domain/stamp-slot';
import { StampImage } from './stamp-image';
import { StampOutline } from './stamp-outline';
import { StampDescription } from './ticket/stamp-description';
import { TicketCard } from './ticket/ticket-card';
import { TicketOverlay, useArtworkSize } from './ticket/ticket-overlay';

interface StampDetailProps {
  readonly slot: StampSlot;
  readonly formatCaption?: (caption: string) => string;
  readonly onClose: () => void;
}

/** An uncollected stamp shows only its frame, so the artwork stays a surprise. */
export function StampDetail({
  slot,
  formatCaption,
  onClose,
}: StampDetailProps): ReactNode {
  const { text, getName, getAlternateName } = useTranslation();
  const size = useArtworkSize();
  const { station } = slot;
  const isCollected = slot.status === 'collected';
  const caption =
    slot.caption === undefined
      ? text.stamps.notCollected
      : (formatCaption ?? text.stamps.formatArrivedAt)(slot.caption);
  const Artwork = isCollected ? StampImage : StampOutline;

  return (
    <TicketOverlay
      label={text.stamps.formatStampLabel(getName(station))}
      action={{ label: text.common.close, onPress: onClose }}
    >
      <TicketCard
        caption={caption}
        title={getName(station)}
        subtitle={getAlternateName(station)}
        artwork={<Artwork station={station} size={size} />}
      >
        {isCollected ? (
          <StampDescription
            station={station}
            isAddedByWalker={slot.isAddedByWalker}
          />
        ) : (
          <Text color="textSecondary" align="center">
            {text.stamps.formatUncollectedHint(getName(station))}
          </Text>
        )}
      </TicketCard>
    </TicketOverlay>
  );
}
