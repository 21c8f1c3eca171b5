import { getDistanceM } from '@/core/geo/coordinates';
import {
  findNearestPolylinePosition,
  getPolylineLengthM,
} from '@/core/geo/polyline';
import {
  getBearingDegrees,
  projectCoordinates,
  unprojectPoint,
} from '@/core/geo/projection';

const ORIGIN = { lat: 35.68, lon: 139.76 };
const getPosition = (eastM, northM) =>
  unprojectPoint({ x: eastM, y: -northM }, ORIGIN);
const CORNER = [ORIGIN, getPosition(0, 300), getPosition(400, 300)];

test('a degree of latitude is 111.2 km', () => {
  expect(
    getDistanceM({ lat: 35, lon: 139 }, { lat: 36, lon: 139 })
  ).toBeCloseTo(111_195, 0);
});

test('a degree of longitude at latitude 60 is half as long', () => {
  expect(getDistanceM({ lat: 60, lon: 0 }, { lat: 60, lon: 1 })).toBeCloseTo(
    55_597,
    0
  );
});

test('projecting reverses unprojecting', () => {
  expect(projectCoordinates(getPosition(300, 400), ORIGIN)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(-400),
  });
});

test.each([
  [0, 100, 0],
  [100, 0, 90],
  [0, -100, 180],
  [-100, 0, 270],
])('%i m east and %i m north is bearing %i', (eastM, northM, degrees) => {
  expect(getBearingDegrees(ORIGIN, getPosition(eastM, northM))).toBeCloseTo(
    degrees
  );
});

test("a polyline's length is the sum of its edges", () => {
  expect(getPolylineLengthM(CORNER)).toBeCloseTo(700, 0);
});

test.each([
  ['beside an edge', getPosition(200, 350), 1, 50],
  ['before the start', getPosition(0, -80), 0, 80],
])('finds the nearest position %s', (_name, position, edgeIndex, offsetM) => {
  expect(findNearestPolylinePosition(CORNER, position)).toMatchObject({
    edgeIndex,
    offsetM: expect.closeTo(offsetM, 0),
  });
});

test('an empty polyline has no nearest position', () => {
  expect(findNearestPolylinePosition([], ORIGIN)).toBeNull();
});
