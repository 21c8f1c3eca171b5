import type { Translation } from '@/core/i18n/translation';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';

import { getMissingStampCount } from '../domain/walk';
import type {
  ArrivalEvent,
  OfferEvent,
  WalkEvent,
} from '../domain/walk-change';
import type { NotificationContent } from '../domain/walk-services';

export function describeEvent(
  event: WalkEvent,
  translation: Translation
): NotificationContent {
  return event.kind === 'arrival'
    ? describeArrival(event, translation)
    : describeOffer(event, translation);
}

function describeArrival(
  { arrival, walk, isBreakDue }: ArrivalEvent,
  { text: { recording: text }, getName }: Translation
): NotificationContent {
  const line = getLine(walk.lineId);
  const count = text.formatStampCount(
    walk.stampedStationIds.length,
    line.stationIds.length
  );
  const station = getName(getStation(arrival.stationId));
  if (walk.isLoopClosed) {
    return text.describeClosedLoop(getName(line), station, count);
  }

  const nextStation = getName(getStation(walk.nextStationId));
  const progress =
    getMissingStampCount(walk) === 0
      ? text.formatReturnToStart(count, nextStation)
      : text.formatNextStation(count, nextStation);
  return {
    title: text.formatArrivalTitle(station),
    body: isBreakDue ? `${progress}\n${text.breakAdvice}` : progress,
  };
}

function describeOffer(
  { offer, walk }: OfferEvent,
  { text: { recording: text }, getName }: Translation
): NotificationContent {
  const getStationName = (id: string): string => getName(getStation(id));
  switch (offer.kind) {
    case 'missedStation':
      return text.describeMissedStation(
        getStationName(offer.missedVisit.stationId)
      );
    case 'skip':
      return text.describeSkip(
        getStationName(offer.visit.stationId),
        getStationName(walk.nextStationId)
      );
    case 'switchDirection':
      return text.describeSwitchDirection(
        getStationName(offer.visit.stationId)
      );
    case 'closeLoop':
      return text.describeCloseLoop(
        getStationName(offer.visit.stationId),
        getStationName(offer.nearestMissingStationId)
      );
  }
}
