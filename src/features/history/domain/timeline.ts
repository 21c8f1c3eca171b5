import type { Photo } from '@/features/photos/domain/photo';
import { listSegments, type Segment } from '@/features/walk/domain/segments';
import type { Arrival } from '@/features/walk/domain/walk';

import { getJapanDate } from './japan-date';
import type { WalkHistory } from './walk-history';

export type TimelineEntry =
  | {
      readonly kind: 'day';
      readonly dayNumber: number;
      readonly timeMs: number;
    }
  | {
      readonly kind: 'arrival';
      readonly arrival: Arrival;
      readonly isClosing: boolean;
    }
  | { readonly kind: 'segment'; readonly segment: Segment }
  | { readonly kind: 'photo'; readonly photo: Photo }
  /** The part of an open loop after its last arrival. */
  | {
      readonly kind: 'remainder';
      readonly photoCount: number;
      readonly pausedMs: number;
    }
  /** `timeMs` is null while the walk is in progress. */
  | { readonly kind: 'end'; readonly timeMs: number | null };

function getEntryTimeMs(entry: TimelineEntry): number | null {
  switch (entry.kind) {
    case 'arrival':
      return entry.arrival.arrivedAtMs;
    case 'photo':
      return entry.photo.takenAtMs;
    case 'end':
      return entry.timeMs;
    default:
      return null;
  }
}

/** Inserts a heading before each date's first entry, unless there is one date. */
function insertDayEntries(entries: TimelineEntry[]): TimelineEntry[] {
  const dates = new Set<string>();
  const groupedEntries = entries.flatMap((entry): TimelineEntry[] => {
    const timeMs = getEntryTimeMs(entry);
    if (timeMs === null || dates.has(getJapanDate(timeMs))) return [entry];
    dates.add(getJapanDate(timeMs));
    return [{ kind: 'day', dayNumber: dates.size, timeMs }, entry];
  });
  return dates.size > 1 ? groupedEntries : entries;
}

/** Arrivals, with the segment and its photos between each two. */
export function listTimelineEntries(
  { walk, arrivals, intervals }: WalkHistory,
  photos: readonly Photo[]
): TimelineEntry[] {
  function listPhotoEntries(fromMs: number, toMs: number): TimelineEntry[] {
    return photos
      .filter(({ takenAtMs }) => takenAtMs >= fromMs && takenAtMs < toMs)
      .map((photo) => ({ kind: 'photo', photo }));
  }

  const segments = listSegments(walk, arrivals, intervals);
  const entries = arrivals.slice(0, 1).map((arrival): TimelineEntry => ({
    kind: 'arrival',
    arrival,
    isClosing: false,
  }));

  // The outer bounds are open, so that no photo falls outside the timeline.
  let fromMs = -Infinity;
  for (const segment of segments) {
    const isClosing = walk.isLoopClosed && segment === segments.at(-1);
    const toMs = isClosing ? Infinity : segment.to.arrivedAtMs;
    entries.push(
      { kind: 'segment', segment },
      ...listPhotoEntries(fromMs, toMs),
      {
        kind: 'arrival',
        arrival: segment.to,
        isClosing,
      }
    );
    fromMs = toMs;
  }

  if (!walk.isLoopClosed) {
    const photoEntries = listPhotoEntries(fromMs, Infinity);
    const pausedMs = segments.reduce(
      (remainingMs, segment) => remainingMs - segment.pausedMs,
      walk.pausedMs
    );
    entries.push(
      { kind: 'remainder', photoCount: photoEntries.length, pausedMs },
      ...photoEntries,
      { kind: 'end', timeMs: walk.endedAtMs }
    );
  }
  return insertDayEntries(entries);
}
