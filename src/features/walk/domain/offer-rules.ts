import { getStation } from '@/features/lines/domain/line-catalog';
import { sortStationsByDistance } from '@/features/lines/domain/station-distance';

import type { CloseLoopOffer, Offer, StationVisit } from './offer';
import {
  hasStampPastHalfway,
  listPlannedStationIds,
  listSkippedStationIds,
} from './station-sequence';
import { type CurrentWalk, updateRecording } from './walk';
import type { WalkStep } from './walk-change';

/** The closest approach to the next station, if the walker may have been there. */
export function findMissedVisit(walk: CurrentWalk): StationVisit | null {
  const { closestApproach } = walk.recording;
  if (closestApproach === null) return null;
  return { stationId: walk.nextStationId, timeMs: closestApproach.timeMs };
}

/**
 * Only "I was here" gives way, and only to another kind. The other offers stay,
 * since accepting one also recovers the stations passed after it.
 */
export function raiseOffer(walk: CurrentWalk, offer: Offer | null): WalkStep {
  const pendingKind = walk.recording.offer?.kind;
  const isVacant = pendingKind === undefined || pendingKind === 'missedStation';
  if (offer === null || offer.kind === pendingKind || !isVacant) {
    return { walk };
  }
  const offeredWalk = updateRecording(walk, { offer });
  return {
    walk: offeredWalk,
    event: { kind: 'offer', offer, walk: offeredWalk },
  };
}

/** The offer for reaching a station that gave no stamp. */
export function findVisitOffer(
  walk: CurrentWalk,
  visit: StationVisit
): Offer | null {
  if (visit.stationId === walk.startStationId) {
    return findCloseLoopOffer(walk, visit);
  }
  const isOppositeNeighbor =
    visit.stationId === listPlannedStationIds(walk).at(-1);
  if (isOppositeNeighbor && walk.stampedStationIds.length === 1) {
    return { kind: 'switchDirection', visit };
  }
  const skippedStationIds = listSkippedStationIds(walk, visit.stationId);
  if (skippedStationIds.length === 0) return null;
  const missedVisit = findMissedVisit(walk);
  return { kind: 'skip', visit, skippedStationIds, missedVisit };
}

function findCloseLoopOffer(
  walk: CurrentWalk,
  visit: StationVisit
): CloseLoopOffer | null {
  const isStartNext = walk.nextStationId === walk.startStationId;
  const nearestMissing = sortStationsByDistance(
    walk.lineId,
    getStation(walk.startStationId)
  ).find(({ station }) => !walk.stampedStationIds.includes(station.id));
  if (nearestMissing === undefined || !hasStampPastHalfway(walk)) return null;
  return {
    kind: 'closeLoop',
    visit,
    nearestMissingStationId: nearestMissing.station.id,
    missedVisit: isStartNext ? null : findMissedVisit(walk),
  };
}
