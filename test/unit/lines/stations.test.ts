import { getDistanceM } from '@/core/geo/coordinates';
import {
  getLineStations,
  getStation,
  LINES,
  STATIONS,
} from '@/features/lines/domain/line-catalog';
import {
  ARRIVAL_RADIUS_M,
  findNearestExit,
  getArrivalPoints,
  sortStationsByDistance,
} from '@/features/lines/domain/station-distance';
import {
  getAdjacentStation,
  listStationsFrom,
} from '@/features/lines/domain/station-order';

import { getStationPosition } from '../../support/walk-positions';

describe('bundled data', () => {
  test('the lines have 30 and 19 stations', () => {
    expect(LINES.map(({ stationIds }) => stationIds.length)).toEqual([30, 19]);
  });

  test.each(LINES)('each station of $id knows its line and index', ({ id }) => {
    const stations = getLineStations(id);

    expect(stations).toMatchObject(
      stations.map((_station, order) => ({ lineId: id, order }))
    );
  });

  test('no two stations have overlapping arrival circles', () => {
    const overlappingIds = STATIONS.filter((station) =>
      STATIONS.some(
        (other) =>
          other !== station &&
          getArrivalPoints(other).some(
            (exit) =>
              findNearestExit(station, exit).distanceM <= 2 * ARRIVAL_RADIUS_M
          )
      )
    ).map(({ id }) => id);

    expect(overlappingIds).toEqual([]);
  });

  test('an unknown station ID is an error that names it', () => {
    expect(() => getStation('atlantis')).toThrow('atlantis');
  });
});

describe('order', () => {
  test.each([
    ['kanda', 'cw', 'tokyo'],
    ['tokyo', 'ccw', 'kanda'],
    ['tokyo', 'cw', 'yurakucho'],
  ] as const)('after %s going %s comes %s', (stationId, direction, nextId) => {
    expect(getAdjacentStation(getStation(stationId), direction).id).toBe(
      nextId
    );
  });

  test.each(['cw', 'ccw'] as const)(
    'a %s listing visits every station by its neighbour',
    (direction) => {
      const stations = listStationsFrom(getStation('ueno'), direction);

      expect(stations).toHaveLength(30);
      expect(
        stations.map((station) => getAdjacentStation(station, direction))
      ).toEqual([...stations.slice(1), getStation('ueno')]);
    }
  );
});

describe('distance', () => {
  test('stations are sorted by their nearest exit', () => {
    const [nearest, second] = sortStationsByDistance(
      'yamanote',
      getStationPosition('shibuya', 50)
    );

    expect(nearest.station.id).toBe('shibuya');
    expect(nearest.distanceM).toBeCloseTo(50, 0);
    expect(second.distanceM).toBeGreaterThan(nearest.distanceM);
  });

  test('a station without exits is measured to its centre', () => {
    const station = { ...getStation('tokyo'), exits: [] };
    const position = getStationPosition('tokyo');

    expect(findNearestExit(station, position).distanceM).toBe(
      getDistanceM(position, station)
    );
  });
});
