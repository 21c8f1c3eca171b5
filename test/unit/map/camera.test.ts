import { projectCoordinates } from '@/core/geo/projection';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import {
  containsBounds,
  getEnclosingBounds,
} from '@/features/map/domain/bounds';
import {
  fitCamera,
  getCameraBounds,
  getLineOrigin,
  getVisibleSize,
  quantizeScale,
  scalePoint,
} from '@/features/map/domain/camera';
import { getDashPatternM } from '@/features/map/domain/dash-pattern';
import { getGridSpacingM } from '@/features/map/domain/grid-spacing';

const visibleSize = { width: 390, height: 400 };
const tokyo = getStation('tokyo');

function fitPoints(points) {
  return fitCamera({ lineId: 'yamanote', points, visibleSize });
}

function isVisible(camera, points) {
  const origin = getLineOrigin('yamanote');
  return containsBounds(
    getCameraBounds(camera, visibleSize),
    getEnclosingBounds(
      points.map((point) =>
        scalePoint(projectCoordinates(point, origin), camera.scale)
      )
    )
  );
}

describe('fitCamera', () => {
  it('shows every point', () => {
    const points = [tokyo, getStation('shinjuku'), getStation('ueno')];

    expect(isVisible(fitPoints(points), points)).toBe(true);
  });

  it('shows a few hundred metres around a single point', () => {
    const heightM = visibleSize.height / fitPoints([tokyo]).scale;

    expect(heightM).toBeGreaterThan(300);
    expect(heightM).toBeLessThan(600);
  });

  it.each([[null], [[]]])(
    'shows the whole line when points is %j',
    (points) => {
      expect(isVisible(fitPoints(points), getLine('yamanote').railway)).toBe(
        true
      );
    }
  );
});

it('keeps a visible area when panels cover the whole map', () => {
  const { height } = getVisibleSize(visibleSize, { top: 200, bottom: 300 });

  expect(height).toBeGreaterThan(0);
});

it('quantizes two nearly equal scales to the same step', () => {
  expect([0.26, 0.27].map(quantizeScale)).toEqual([0.25, 0.25]);
});

it.each([
  [1, 50],
  [0.4, 100],
  [0.3, 200],
  [0.02, 2000],
])('spaces the grid at scale %d by %i m', (scale, expectedM) => {
  expect(getGridSpacingM(scale)).toBe(expectedM);
});

describe('getDashPatternM', () => {
  it('converts a pattern from points to metres', () => {
    const points = [tokyo, getStation('kanda')];

    expect(getDashPatternM({ patternPt: [7, 9], points, scale: 0.5 })).toEqual([
      14, 18,
    ]);
  });

  it('limits a 400 km line to 400 dashes', () => {
    const points = [tokyo, getStation('osaka')];

    const [dashM, gapM] = getDashPatternM({
      patternPt: [7, 9],
      points,
      scale: 1,
    });

    expect(dashM + gapM).toBeGreaterThanOrEqual(1000);
  });
});
