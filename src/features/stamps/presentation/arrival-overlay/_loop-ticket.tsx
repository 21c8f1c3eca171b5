import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { Text } from '@/core/components/text';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAnnouncement } from '@/core/react/use-announcement';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import type { LoopProgress } from '@/features/lines/domain/loop-progress';

import { StampRing } from '../stamp-ring';
import { TicketCard } from '../ticket/ticket-card';
import { useArtworkSize } from '../ticket/ticket-overlay';
import { useStampPress } from './_use-stamp-press';

/** This ticket has less text than a stamp's, so its artwork is larger. */
const RING_SCALE = 1.15;

interface LoopTicketProps {
  readonly progress: LoopProgress;
  readonly footer: ReactNode;
}

export function LoopTicket({ progress, footer }: LoopTicketProps): ReactNode {
  const { text, getName } = useTranslation();
  const { stampStyle, cardStyle } = useStampPress();
  const size = useArtworkSize() * RING_SCALE;
  const start = getStation(progress.startStationId);
  const lineName = getName(getLine(start.lineId));
  useAnnouncement(text.stamps.loopClosedTitle);

  return (
    <Animated.View style={cardStyle}>
      <TicketCard
        caption={text.stamps.formatBackAt(getName(start))}
        title={text.stamps.loopClosedTitle}
        subtitle={text.lines.formatLineDirection(
          lineName,
          text.lines.directions[progress.direction]
        )}
        artwork={
          <Animated.View style={stampStyle}>
            <StampRing progress={progress} size={size} />
          </Animated.View>
        }
      >
        <Text color="textSecondary">
          {text.stamps.formatLoopClosedMessage(lineName)}
        </Text>
        {footer}
      </TicketCard>
    </Animated.View>
  );
}
