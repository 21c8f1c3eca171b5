import { type ReactNode, useState } from 'react';
import Animated from 'react-native-reanimated';

import { useTranslation } from '@/core/i18n/translation-context';
import { useAnnouncement } from '@/core/react/use-announcement';

import type { EarnedStamp } from '../../domain/earned-stamp';
import { StampImage } from '../stamp-image';
import { StampDescription } from '../ticket/stamp-description';
import { TicketCard } from '../ticket/ticket-card';
import { useArtworkSize } from '../ticket/ticket-overlay';
import { STAMP_STRIP_HEIGHT, StampStrip } from './_stamp-strip';
import { useStampPress } from './_use-stamp-press';

interface StampTicketProps {
  readonly stamps: readonly EarnedStamp[];
  readonly latestStamp: EarnedStamp;
  readonly footer: ReactNode;
}

export function StampTicket({
  stamps,
  latestStamp,
  footer,
}: StampTicketProps): ReactNode {
  const { text, formatTime, getName, getAlternateName } = useTranslation();
  const [selectedStationId, setSelectedStationId] = useState<string>();
  const { stampStyle, cardStyle } = useStampPress();
  const hasSeveralStamps = stamps.length > 1;
  const size = useArtworkSize(hasSeveralStamps ? STAMP_STRIP_HEIGHT : 0);
  const stamp =
    stamps.find(({ station }) => station.id === selectedStationId) ??
    latestStamp;
  useAnnouncement(
    text.stamps.formatArrivalAnnouncement(
      stamps.map(({ station }) => getName(station))
    )
  );

  return (
    <>
      {hasSeveralStamps && (
        <StampStrip
          stamps={[...stamps].reverse()}
          selectedStamp={stamp}
          onSelect={setSelectedStationId}
        />
      )}
      <Animated.View style={cardStyle}>
        <TicketCard
          caption={text.stamps.formatArrivedAt(formatTime(stamp.arrivedAtMs))}
          title={getName(stamp.station)}
          subtitle={getAlternateName(stamp.station)}
          artwork={
            <Animated.View style={stampStyle}>
              <StampImage station={stamp.station} size={size} />
            </Animated.View>
          }
        >
          <StampDescription
            station={stamp.station}
            isAddedByWalker={stamp.isAddedByWalker}
          />
          {footer}
        </TicketCard>
      </Animated.View>
    </>
  );
}
