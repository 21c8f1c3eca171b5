import {
  findNearestPolylinePosition,
  getPolylineLengthM,
} from '@/core/geo/polyline';
import { unprojectPoint } from '@/core/geo/projection';
import {
  appendTrackPoints,
  EMPTY_TRACK,
  type MapTrackPoint,
} from '@/features/map/domain/map-track';

import { generateFixes } from '../../../dev/tracks/generate-fixes';
import { createLoopPath } from '../../../dev/tracks/loop-path';

const ORIGIN = { lat: 35.68, lon: 139.76 };
const MAX_STORED_ACCURACY_M = 100;

function createPoint(
  x: number,
  link: MapTrackPoint['link'] = 'continuous'
): MapTrackPoint {
  return { ...unprojectPoint({ x, y: 0 }, ORIGIN), link };
}

function generateLoopPoints(seed: number): MapTrackPoint[] {
  const path = createLoopPath({
    lineId: 'yamanote',
    startStationId: 'tokyo',
    direction: 'cw',
  });
  return generateFixes(path, { startTimeMs: 0, intervalMs: 7000, seed })
    .filter(({ accuracyM }) => accuracyM <= MAX_STORED_ACCURACY_M)
    .map(({ lat, lon }) => ({ lat, lon, link: 'continuous' }));
}

describe('appendTrackPoints', () => {
  it('draws nothing for a single point', () => {
    expect(
      appendTrackPoints(EMPTY_TRACK, [createPoint(0, 'break')]).polylines
    ).toEqual([]);
  });

  it('returns the same track when no point is new', () => {
    const track = appendTrackPoints(EMPTY_TRACK, [
      createPoint(0),
      createPoint(10),
    ]);

    expect(appendTrackPoints(track, [])).toBe(track);
  });

  it('joins the ends of a gap with a gap polyline', () => {
    const points = [
      createPoint(0),
      createPoint(10),
      createPoint(510, 'gap'),
      createPoint(530),
    ];

    const { polylines } = appendTrackPoints(EMPTY_TRACK, points);

    expect(
      polylines.map(({ isGap, points }) => [
        isGap,
        Math.round(getPolylineLengthM(points)),
      ])
    ).toEqual([
      [false, 10],
      [true, 500],
      [false, 20],
    ]);
  });

  it('draws nothing across a break', () => {
    const points = [
      createPoint(0),
      createPoint(10),
      createPoint(510, 'break'),
      createPoint(530),
    ];

    const { polylines } = appendTrackPoints(EMPTY_TRACK, points);

    expect(
      polylines.map(({ points }) => Math.round(getPolylineLengthM(points)))
    ).toEqual([10, 20]);
  });

  it('gives consecutive gaps distinct IDs', () => {
    const points = [
      createPoint(0),
      createPoint(100, 'gap'),
      createPoint(200, 'gap'),
    ];

    const { polylines } = appendTrackPoints(EMPTY_TRACK, points);

    expect(new Set(polylines.map(({ id }) => id)).size).toBe(2);
  });

  it('leaves no hole between chunks', () => {
    const points = Array.from({ length: 501 }, (_, index) =>
      createPoint(index * 10)
    );

    const { polylines } = appendTrackPoints(EMPTY_TRACK, points);

    const lengthM = polylines.reduce(
      (sum, { points }) => sum + getPolylineLengthM(points),
      0
    );
    expect(lengthM).toBeCloseTo(5000, 1);
  });

  it('replaces only the last polyline when a point arrives', () => {
    const points = Array.from({ length: 1100 }, (_, index) =>
      createPoint(index * 10)
    );
    const track = appendTrackPoints(EMPTY_TRACK, points);

    const { polylines } = appendTrackPoints(track, [createPoint(11_000)]);

    expect(
      polylines.filter((polyline) => !track.polylines.includes(polyline))
    ).toEqual([polylines.at(-1)]);
  });

  it('builds the same track from single points as from one batch', () => {
    const points = generateLoopPoints(1).slice(0, 500);

    const track = points.reduce(
      (previous, point) => appendTrackPoints(previous, [point]),
      EMPTY_TRACK
    );

    expect(track).toEqual(appendTrackPoints(EMPTY_TRACK, points));
  });
});

describe.each([1, 2, 3])('a full loop with seed %i', (seed) => {
  const points = generateLoopPoints(seed);
  const { polylines } = appendTrackPoints(EMPTY_TRACK, points);
  const vertices = polylines.flatMap((polyline) => polyline.points);

  it('draws over 4,000 points with at most 1,500 vertices', () => {
    expect(points.length).toBeGreaterThan(4000);
    expect(vertices.length).toBeLessThanOrEqual(1500);
  });

  it('stays within 5 m of every point', () => {
    // Consecutive chunks of 200 points share one.
    const offsetsM = points.map((point, index) => {
      const polyline = polylines[Math.floor(Math.max(0, index - 1) / 199)];
      return findNearestPolylinePosition(polyline.points, point).offsetM;
    });

    expect(Math.max(...offsetsM)).toBeLessThanOrEqual(5);
  });
});
