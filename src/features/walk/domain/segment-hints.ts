import { getLastStationId, type WalkRecord } from './walk';

const SEGMENT_HINTS = [
  { id: 'ajiRiver', stationIds: ['nishikujo', 'bentencho'] },
  { id: 'gotenyamaHill', stationIds: ['shinagawa', 'osaki'] },
  { id: 'noTracksideRoad', stationIds: ['otsuka', 'ikebukuro'] },
  { id: 'branchingRailways', stationIds: ['tennoji', 'teradacho'] },
] as const;

export type SegmentHintId = (typeof SEGMENT_HINTS)[number]['id'];

/** The hint for the segment being walked, in either direction. */
export function findSegmentHintId(walk: WalkRecord): SegmentHintId | null {
  const endIds = [getLastStationId(walk), walk.nextStationId];
  const hint = SEGMENT_HINTS.find(({ stationIds }) =>
    stationIds.every((stationId) => endIds.includes(stationId))
  );
  return hint?.id ?? null;
}
