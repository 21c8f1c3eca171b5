import XmlBuilder from 'fast-xml-builder';

import type { Coordinates } from '@/core/geo/coordinates';
import type { Translation } from '@/core/i18n/translation';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import type { Photo } from '@/features/photos/domain/photo';
import type {
  ActiveInterval,
  Arrival,
  TrackPoint,
} from '@/features/walk/domain/walk';

import type { WalkContents } from './walk-history';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
/** About 0.1 m. `toFixed` writes no exponent and ignores the locale. */
const COORDINATE_FRACTION_DIGITS = 6;
/** The complement of XML 1.0's Char production, which includes lone surrogates. */
const FORBIDDEN_XML_CHARACTERS =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Keys are in the order that the schema requires. An undefined value is omitted. */
type XmlElement = Record<string, unknown>;

function createPoint({ lat, lon }: Coordinates, timeMs: number): XmlElement {
  return {
    '@_lat': lat.toFixed(COORDINATE_FRACTION_DIGITS),
    '@_lon': lon.toFixed(COORDINATE_FRACTION_DIGITS),
    time: new Date(timeMs).toISOString(),
  };
}

function createArrivalWaypoint(
  arrival: Arrival,
  { text, getName }: Translation
): XmlElement {
  const station = getStation(arrival.stationId);
  return {
    ...createPoint(station, arrival.arrivedAtMs),
    name: getName(station),
    desc: arrival.isAddedByWalker ? text.stamps.addedByWalker : undefined,
    type: 'arrival',
  };
}

/** Returns no waypoint for a photo without a position. */
function createPhotoWaypoints(
  { position, takenAtMs, comment }: Photo,
  { text, formatTime }: Translation
): XmlElement[] {
  if (position === null) return [];
  const description = comment.replace(FORBIDDEN_XML_CHARACTERS, '');
  return [
    {
      ...createPoint(position, takenAtMs),
      name: text.photos.formatPhotoLabel(formatTime(takenAtMs), ''),
      desc: description === '' ? undefined : description,
      type: 'photo',
    },
  ];
}

/** One list per interval that has a point. */
function splitByInterval(
  points: readonly TrackPoint[],
  intervals: readonly ActiveInterval[]
): TrackPoint[][] {
  const pointLists: TrackPoint[][] = [[]];
  for (const point of points) {
    while (
      point.timeMs >= (intervals[pointLists.length]?.startedAtMs ?? Infinity)
    ) {
      pointLists.push([]);
    }
    pointLists.at(-1)?.push(point);
  }
  return pointLists.filter((pointList) => pointList.length > 0);
}

/** A GPX 1.1 document, with names in the language of `translation`. */
export function buildGpx(
  { walk, arrivals, intervals, points, photos }: WalkContents,
  translation: Translation
): string {
  const { text, getName, formatDate } = translation;
  const name = text.history.share.formatTrackName(
    getName(getLine(walk.lineId)),
    formatDate(walk.startedAtMs)
  );
  return new XmlBuilder({ format: true, ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': text.common.appName,
      '@_xmlns': GPX_NAMESPACE,
      metadata: { name, time: new Date(walk.startedAtMs).toISOString() },
      wpt: [
        ...arrivals.map((arrival) =>
          createArrivalWaypoint(arrival, translation)
        ),
        ...photos.flatMap((photo) => createPhotoWaypoints(photo, translation)),
      ],
      trk: {
        name,
        type: 'walking',
        trkseg: splitByInterval(points, intervals).map((pointList) => ({
          trkpt: pointList.map((point) => createPoint(point, point.timeMs)),
        })),
      },
    },
  });
}
