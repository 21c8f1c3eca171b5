import {
  ARTWORK_SIZE,
  createShareLayout,
} from '@/features/history/domain/share-layout';
import { LINES } from '@/features/lines/domain/line-catalog';

const TOLERANCE = 1e-6;

/** One walk per possible stamp count. */
function listWalks({ id, stationIds }) {
  return stationIds.map((_, index) => ({
    lineId: id,
    startStationId: stationIds[0],
    stampedStationIds: stationIds.slice(0, index + 1),
    isLoopClosed: false,
  }));
}

function hasOverlap(first, second) {
  const distance = Math.max(
    Math.abs(first.x - second.x),
    Math.abs(first.y - second.y)
  );
  return distance < (first.cellSize + second.cellSize) / 2 - TOLERANCE;
}

describe.each(LINES)('for any stamp count on $id', (line) => {
  const walks = listWalks(line);

  test('every collected stamp is placed once', () => {
    for (const walk of walks) {
      const stationIds = createShareLayout(walk).stamps.map(
        ({ stationId }) => stationId
      );

      expect(stationIds.sort()).toEqual([...walk.stampedStationIds].sort());
    }
  });

  test('every stamp is inside the artwork', () => {
    const { width, height } = ARTWORK_SIZE;
    const stamps = walks.flatMap((walk) => createShareLayout(walk).stamps);

    const outsideStamps = stamps.filter(
      ({ x, y, cellSize }) =>
        Math.min(x, y, width - x, height - y) < cellSize / 2 - TOLERANCE
    );

    expect(outsideStamps).toEqual([]);
  });

  test('no two stamps overlap', () => {
    for (const { stamps } of walks.map(createShareLayout)) {
      const overlappingStamps = stamps.filter((stamp, index) =>
        stamps.slice(0, index).some((other) => hasOverlap(stamp, other))
      );

      expect(overlappingStamps).toEqual([]);
    }
  });
});

test('the third of three stamps is centred below the first two', () => {
  const [first, second, third] = createShareLayout(
    listWalks(LINES[0])[2]
  ).stamps;

  expect(third.x).toBeCloseTo((first.x + second.x) / 2);
});

describe('the station labels', () => {
  function listLabels(stampedStationIds: string[]) {
    const [startStationId] = stampedStationIds;
    return createShareLayout({
      lineId: 'yamanote',
      startStationId,
      stampedStationIds,
    }).labeledStationIds;
  }

  test('name every station of a short walk', () => {
    const stationIds = ['tokyo', 'yurakucho', 'shimbashi', 'hamamatsucho'];

    expect(listLabels(stationIds).sort()).toEqual([...stationIds].sort());
  });

  test('omit a name that would cross the loop', () => {
    expect(listLabels(['takanawa-gateway'])).toEqual([]);
  });
});
