import { getStation } from '@/features/lines/domain/line-catalog';
import { reverseDirection } from '@/features/lines/domain/station-order';

import { addArrival } from './arrival';
import { getMissedVisit, type Offer, type StationVisit } from './offer';
import { findVisitOffer, raiseOffer } from './offer-rules';
import { evaluateStations, isArrivalExpected } from './station-rules';
import { type CurrentWalk, type TrackPoint, updateRecording } from './walk';
import { collectSteps, type WalkChange, type WalkStep } from './walk-change';

export type OfferAction =
  'claimMissedStamp' | 'skip' | 'switchDirection' | 'closeLoop' | 'goBack';

export interface OfferAcceptance {
  readonly action: OfferAction;
  readonly visit: StationVisit;
  /** The stored points from the time of `visit` onwards. */
  readonly points: readonly TrackPoint[];
}

/** The visit that `action` continues from. Null when `offer` lacks `action`. */
export function findOfferedVisit(
  offer: Offer | null,
  action: OfferAction
): StationVisit | null {
  if (action === 'claimMissedStamp') return getMissedVisit(offer);
  const offerKind = action === 'goBack' ? 'closeLoop' : action;
  return offer?.kind === offerKind ? offer.visit : null;
}

export function dismissOffer(walk: CurrentWalk): CurrentWalk {
  return updateRecording(walk, { offer: null });
}

/** Applies the action at the time of its visit, then replays the later points. */
export function acceptOffer(
  walk: CurrentWalk,
  acceptance: OfferAcceptance
): WalkChange {
  if (acceptance.action === 'goBack') return goBackForStamp(walk, acceptance);
  return evaluatePoints(
    recordVisit(dismissOffer(walk), acceptance),
    acceptance
  );
}

function evaluatePoints(
  firstStep: WalkStep,
  { visit, points }: OfferAcceptance
): WalkChange {
  const { lat, lon } = getStation(visit.stationId);
  const visitPosition = { lat, lon, timeMs: visit.timeMs };
  const { walk, events } = collectSteps(
    firstStep,
    points,
    (currentWalk, point, index) =>
      evaluateStations(currentWalk, point, points[index - 1] ?? visitPosition)
  );
  // An offer that a later point resolved is not announced.
  const remainingEvents = events.filter(
    (event) => event.kind === 'arrival' || event.offer === walk.recording.offer
  );
  return { walk, events: remainingEvents };
}

function recordVisit(
  walk: CurrentWalk,
  { action, visit, points }: OfferAcceptance
): WalkStep {
  const isAddedByWalker = action === 'claimMissedStamp';
  if (isAddedByWalker && !isArrivalExpected(walk, visit.stationId)) {
    // The start was claimed with stamps missing, which is a further choice.
    return raiseOffer(walk, findVisitOffer(walk, visit));
  }
  const direction =
    action === 'switchDirection'
      ? reverseDirection(walk.direction)
      : walk.direction;
  return addArrival(
    { ...walk, direction },
    {
      stationId: visit.stationId,
      arrivedAtMs: visit.timeMs,
      trackDistanceM: (points[0] ?? walk).trackDistanceM,
      isAddedByWalker,
    }
  );
}

/** The later points matter only if the walker has already been back there. */
function goBackForStamp(
  walk: CurrentWalk,
  acceptance: OfferAcceptance
): WalkChange {
  const { offer } = walk.recording;
  if (offer?.kind !== 'closeLoop') return { walk };

  const redirectedWalk = updateRecording(
    { ...walk, nextStationId: offer.nearestMissingStationId },
    { offer: null, isNearNextStation: false, closestApproach: null }
  );
  const change = evaluatePoints({ walk: redirectedWalk }, acceptance);
  const hasArrival = change.events?.some(({ kind }) => kind === 'arrival');
  return hasArrival ? change : { walk: redirectedWalk };
}
