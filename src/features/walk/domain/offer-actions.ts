import { reverseDirection } from '@/features/lines/domain/station-order';

import { addArrival } from './arrival';
import { getMissedVisit, type Offer, type StationVisit } from './offer';
import { findVisitOffer, raiseOffer } from './offer-rules';
import { evaluateStations, isArrivalExpected } from './station-rules';
import { type CurrentWalk, type TrackPoint, updateRecording } from './walk';
import { collectSteps, type WalkChange, type WalkStep } from './walk-change';

/** The actions that record an arrival for a past visit. */
export type OfferAction =
  'claimMissedStamp' | 'skip' | 'switchDirection' | 'closeLoop';

export interface OfferAcceptance {
  readonly action: OfferAction;
  readonly visit: StationVisit;
  /** The stored points from the time of `visit` onwards. */
  readonly points: readonly TrackPoint[];
}

/** Null when `offer` does not have `action`. */
export function findOfferedVisit(
  offer: Offer | null,
  action: OfferAction
): StationVisit | null {
  if (action === 'claimMissedStamp') return getMissedVisit(offer);
  return offer?.kind === action ? offer.visit : null;
}

/** Records the arrival, then evaluates the later points again. */
export function acceptOffer(
  walk: CurrentWalk,
  acceptance: OfferAcceptance
): WalkChange {
  const { points } = acceptance;
  const change = collectSteps(
    recordVisit(dismissOffer(walk), acceptance),
    points,
    (currentWalk, point, index) =>
      evaluateStations(currentWalk, point, points[index - 1] ?? null)
  );
  // An offer that a later point resolved is not announced.
  const events = change.events.filter(
    (event) =>
      event.kind === 'arrival' || event.offer === change.walk.recording.offer
  );
  return { walk: change.walk, events };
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

export function goBackForStamp(walk: CurrentWalk): CurrentWalk {
  const { offer } = walk.recording;
  if (offer?.kind !== 'closeLoop') return walk;
  return updateRecording(
    { ...walk, nextStationId: offer.nearestMissingStationId },
    { offer: null, isNearNextStation: false, closestApproach: null }
  );
}

export function dismissOffer(walk: CurrentWalk): CurrentWalk {
  return updateRecording(walk, { offer: null });
}
