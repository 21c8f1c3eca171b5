import { unprojectPoint } from '@/core/geo/projection';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import {
  containsBounds,
  createSquareBounds,
  hasOverlap,
} from '@/features/map/domain/bounds';
import { getLineOrigin } from '@/features/map/domain/camera';
import { groupPhotoPins } from '@/features/map/domain/photo-pins';
import { placeStationLabels } from '@/features/map/domain/station-labels';
import {
  createStationMarkers,
  getDetailLevel,
} from '@/features/map/domain/station-markers';

const STREET_SCALE = 0.3;
const LOOP_SCALE = 0.02;
const UNLIMITED_BOUNDS = createSquareBounds({ x: 0, y: 0 }, 1e6);
const tokyo = getStation('tokyo');

function createMarkers(scale: number) {
  return createStationMarkers(
    {
      lineId: 'yamanote',
      stampedStationIds: ['tokyo', 'kanda'],
      nextStationId: 'tokyo',
    },
    scale
  );
}

function findMarker(markers, stationId: string) {
  return markers.find(({ station }) => station.id === stationId);
}

function countOverlaps(items, markers) {
  const stationBounds = markers.map(({ point, diameter }) =>
    createSquareBounds(point, diameter)
  );
  const itemBounds = items.map(({ bounds }) => bounds);
  return itemBounds.filter((bounds) =>
    [...itemBounds, ...stationBounds].some(
      (other) => other !== bounds && hasOverlap(other, bounds)
    )
  ).length;
}

describe('createStationMarkers', () => {
  it('shows a stamped start as next when the loop returns to it', () => {
    expect(findMarker(createMarkers(STREET_SCALE), 'tokyo').status).toBe(
      'next'
    );
  });

  it('shrinks the markers at whole-loop zoom', () => {
    expect(
      findMarker(createMarkers(LOOP_SCALE), 'kanda').diameter
    ).toBeLessThan(findMarker(createMarkers(STREET_SCALE), 'kanda').diameter);
  });
});

describe('placeStationLabels', () => {
  function placeLabels(scale: number, overrides = {}) {
    return placeStationLabels({
      markers: createMarkers(scale),
      detailLevel: getDetailLevel(scale),
      measureLabel: ({ name }) => ({ width: name.length * 7, height: 16 }),
      obstacles: [],
      visibleBounds: UNLIMITED_BOUNDS,
      walkerPoint: null,
      ...overrides,
    });
  }

  function findLabel(labels, stationId: string) {
    return labels.find(({ marker }) => marker.station.id === stationId);
  }

  it('labels every station at street zoom', () => {
    expect(placeLabels(STREET_SCALE)).toHaveLength(30);
  });

  it('omits labels at whole-loop zoom', () => {
    expect(placeLabels(LOOP_SCALE).length).toBeLessThan(30);
  });

  it.each([LOOP_SCALE, 0.05])(
    'covers no label or station at scale %d',
    (scale) => {
      expect(countOverlaps(placeLabels(scale), createMarkers(scale))).toBe(0);
    }
  );

  it.each([LOOP_SCALE, 0.035])(
    'does not cover the midpoint between two stations at scale %d',
    (scale) => {
      const points = createMarkers(scale).map(({ point }) => point);
      const midpoints = points.map((point, index) => {
        const previous = points.at(index - 1);
        return { x: (point.x + previous.x) / 2, y: (point.y + previous.y) / 2 };
      });

      const coveringLabels = placeLabels(scale).filter(({ bounds }) =>
        midpoints.some((point) =>
          hasOverlap(bounds, createSquareBounds(point, 1))
        )
      );

      expect(coveringLabels).toEqual([]);
    }
  );

  it('keeps only the next station’s label when every side is occupied', () => {
    const labels = placeLabels(STREET_SCALE, { obstacles: [UNLIMITED_BOUNDS] });

    expect(labels.map(({ marker }) => marker.station.id)).toEqual(['tokyo']);
  });

  it('labels the next station on the side away from the walker', () => {
    const { point } = findMarker(createMarkers(STREET_SCALE), 'tokyo');

    const labels = placeLabels(STREET_SCALE, {
      walkerPoint: { x: point.x, y: point.y - 200 },
    });

    expect(findLabel(labels, 'tokyo').side).toBe('bottom');
  });

  it('moves a label that the edge of the map would cut', () => {
    const { point } = findMarker(createMarkers(STREET_SCALE), 'tokyo');
    const visibleBounds = { ...UNLIMITED_BOUNDS, right: point.x + 14 };

    const { bounds } = findLabel(
      placeLabels(STREET_SCALE, { visibleBounds }),
      'tokyo'
    );

    expect(containsBounds(visibleBounds, bounds)).toBe(true);
  });
});

describe('groupPhotoPins', () => {
  function createPhotos(positions) {
    return positions.map(({ lat, lon }, index) => ({
      id: `photo-${index}`,
      thumbnailUri: '',
      lat,
      lon,
    }));
  }

  function groupPins(photos, scale: number) {
    return groupPhotoPins({
      photos,
      markers: createMarkers(scale),
      origin: getLineOrigin('yamanote'),
      scale,
    });
  }

  const photoPair = createPhotos([
    tokyo,
    unprojectPoint({ x: 0, y: 400 }, tokyo),
  ]);
  const { railway } = getLine('yamanote');
  const loopPhotos = createPhotos([...railway, ...railway]);

  it('gives photos 400 m apart separate pins at street zoom', () => {
    expect(
      groupPins(photoPair, STREET_SCALE).map(({ photoIds }) => photoIds)
    ).toEqual([['photo-0'], ['photo-1']]);
  });

  it('gives photos 400 m apart one pin at whole-loop zoom', () => {
    expect(
      groupPins(photoPair, LOOP_SCALE).map(({ photoIds }) => photoIds)
    ).toEqual([['photo-0', 'photo-1']]);
  });

  it.each([LOOP_SCALE, STREET_SCALE])(
    'puts each of 300 photos in one pin at scale %d',
    (scale) => {
      const photoIds = groupPins(loopPhotos, scale).flatMap(
        (pin) => pin.photoIds
      );

      expect(photoIds.sort()).toEqual(loopPhotos.map(({ id }) => id).sort());
    }
  );

  it.each([LOOP_SCALE, 0.05, STREET_SCALE])(
    'covers no pin or station at scale %d',
    (scale) => {
      expect(
        countOverlaps(groupPins(loopPhotos, scale), createMarkers(scale))
      ).toBe(0);
    }
  );

  it.each([0.016, LOOP_SCALE])(
    'covers no station with a single pin anywhere on the line at scale %d',
    (scale) => {
      const markers = createMarkers(scale);

      const coveringPhotos = createPhotos(railway).filter(
        (photo) => countOverlaps(groupPins([photo], scale), markers) > 0
      );

      expect(coveringPhotos).toEqual([]);
    }
  );

  it('moves no pin when photos are appended', () => {
    const earlierPins = groupPins(loopPhotos.slice(0, 40), 0.05);

    const pins = groupPins(loopPhotos, 0.05).slice(0, earlierPins.length);

    expect(pins.map(({ bounds }) => bounds)).toEqual(
      earlierPins.map(({ bounds }) => bounds)
    );
  });
});
