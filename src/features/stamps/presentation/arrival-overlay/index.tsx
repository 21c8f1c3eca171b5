import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/core/i18n/translation-context';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import type { LoopProgress } from '@/features/lines/domain/loop-progress';

import type { EarnedStamp } from '../../domain/earned-stamp';
import { TicketOverlay } from '../ticket/ticket-overlay';
import { LoopTicket } from './_loop-ticket';
import { StampCount } from './_stamp-count';
import { StampTicket } from './_stamp-ticket';

interface ArrivalOverlayProps {
  /** The stamps that the walker has not seen yet, oldest first. */
  readonly stamps: readonly EarnedStamp[];
  readonly progress: LoopProgress;
  /** Shown beside the count: the next station, or a closed loop's totals. */
  readonly detail: string;
  readonly onClose: () => void;
}

/** Presents the new stamps, and then the closed loop if there is one. */
export function ArrivalOverlay({
  stamps,
  progress,
  detail,
  onClose,
}: ArrivalOverlayProps): ReactNode {
  const { text } = useTranslation();
  const [areStampsSeen, setAreStampsSeen] = useState(false);
  const latestStamp = areStampsSeen ? undefined : stamps.at(-1);
  const line = getLine(getStation(progress.startStationId).lineId);
  const footer = (
    <StampCount
      stampCount={progress.stampedStationIds.length}
      stationCount={line.stationIds.length}
      detail={detail}
    />
  );

  if (latestStamp === undefined) {
    return (
      <TicketOverlay
        label={text.stamps.loopClosedTitle}
        action={{ label: text.stamps.seeResult, onPress: onClose }}
      >
        <LoopTicket progress={progress} footer={footer} />
      </TicketOverlay>
    );
  }

  const hasEnded = progress.nextStationId === null;
  const closeLabel = hasEnded ? text.stamps.seeResult : text.stamps.keepWalking;
  const action = progress.isLoopClosed
    ? { label: text.stamps.continue, onPress: () => setAreStampsSeen(true) }
    : { label: closeLabel, onPress: onClose };
  return (
    <TicketOverlay label={text.stamps.title} action={action}>
      <StampTicket
        key={latestStamp.station.id}
        stamps={stamps}
        latestStamp={latestStamp}
        footer={footer}
      />
    </TicketOverlay>
  );
}
