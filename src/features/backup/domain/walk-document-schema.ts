import * as v from 'valibot';

import { DIRECTIONS, LINE_IDS } from '@/features/lines/domain/line';
import { isCommentTooLong } from '@/features/photos/domain/comment';
import {
  DISTANCE_SOURCES,
  TRACK_LINKS,
  WALK_STATES,
} from '@/features/walk/domain/walk';

import { idSchema } from './backup-format';
import {
  hasConsistentArrivals,
  hasKnownStations,
  hasOrderedTimes,
} from './walk-consistency';
import type { WalkDocument } from './walk-document';

/** The latest time that GPX can write with a four-digit year. */
const MAX_TIME_MS = Date.UTC(9999, 0);

const finiteSchema = v.pipe(v.number(), v.finite());
const integerSchema = v.pipe(v.number(), v.safeInteger());
const countSchema = v.pipe(integerSchema, v.minValue(0));
const timeSchema = v.pipe(countSchema, v.maxValue(MAX_TIME_MS));
const distanceSchema = v.pipe(finiteSchema, v.minValue(0));
const pixelCountSchema = v.pipe(integerSchema, v.minValue(1));
const md5Schema = v.pipe(v.string(), v.regex(/^[\da-f]{32}$/));

const coordinatesSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

const walkSchema = v.object({
  id: idSchema,
  lineId: v.picklist(LINE_IDS),
  startStationId: v.string(),
  direction: v.picklist(DIRECTIONS),
  state: v.picklist(WALK_STATES),
  startedAtMs: timeSchema,
  endedAtMs: v.nullable(timeSchema),
  pausedMs: countSchema,
  movingMs: countSchema,
  distanceM: distanceSchema,
  distanceSource: v.picklist(DISTANCE_SOURCES),
  trackDistanceM: distanceSchema,
  steps: v.nullable(countSchema),
  nextStationId: v.string(),
  stampedStationIds: v.array(v.string()),
  isLoopClosed: v.boolean(),
});

const arrivalSchema = v.object({
  seq: countSchema,
  stationId: v.string(),
  arrivedAtMs: timeSchema,
  trackDistanceM: distanceSchema,
  isAddedByWalker: v.boolean(),
});

const intervalSchema = v.object({
  startedAtMs: timeSchema,
  endedAtMs: v.nullable(timeSchema),
  steps: v.nullable(integerSchema),
  distanceM: finiteSchema,
});

const pointSchema = v.object({
  timeMs: timeSchema,
  ...coordinatesSchema.entries,
  accuracyM: finiteSchema,
  speedMps: v.nullable(finiteSchema),
  trackDistanceM: distanceSchema,
  link: v.picklist(TRACK_LINKS),
});

const photoSchema = v.object({
  id: idSchema,
  width: pixelCountSchema,
  height: pixelCountSchema,
  takenAtMs: timeSchema,
  position: v.nullable(coordinatesSchema),
  comment: v.pipe(
    v.string(),
    v.check((comment) => !isCommentTooLong(comment), 'comment is too long')
  ),
  song: v.nullable(
    v.object({ title: v.string(), artist: v.nullable(v.string()) })
  ),
  savedToLibrary: v.boolean(),
  originalMd5: v.nullable(md5Schema),
  thumbnailMd5: v.nullable(md5Schema),
});

const structureSchema: v.GenericSchema<WalkDocument> = v.object({
  walk: walkSchema,
  arrivals: v.array(arrivalSchema),
  intervals: v.array(intervalSchema),
  points: v.array(pointSchema),
  photos: v.array(photoSchema),
});

/** Drops unknown fields, such as the recording state and local file paths. */
export const walkDocumentSchema = v.pipe(
  structureSchema,
  v.check(hasKnownStations, 'A station ID is not on the line lineId'),
  v.check(hasConsistentArrivals, 'arrivals contradicts stampedStationIds'),
  v.check(hasOrderedTimes, 'The timestamps are not in order')
);
