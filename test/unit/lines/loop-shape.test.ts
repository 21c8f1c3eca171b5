import { getLoopShape, getWalkedArc } from '@/features/lines/domain/loop-shape';

const shape = getLoopShape('yamanote');

function getArc(progress) {
  return getWalkedArc(shape, {
    startStationId: 'tokyo',
    direction: 'cw',
    nextStationId: null,
    isLoopClosed: false,
    ...progress,
  });
}

test('the outline is as long as the railway', () => {
  expect(shape.lengthM / 1000).toBeCloseTo(34.5, 0);
});

test('the arc extends to the farthest stamp across a skipped station', () => {
  const arc = getArc({ stampedStationIds: ['tokyo', 'shimbashi'] });

  expect(arc.lengthM / 1000).toBeCloseTo(1.9, 0);
});

test('a counter-clockwise arc ends at the start station', () => {
  const arc = getArc({
    direction: 'ccw',
    stampedStationIds: ['tokyo', 'kanda'],
  });

  expect(arc.lengthM / 1000).toBeCloseTo(1.3, 0);
  expect(arc.offsetM + arc.lengthM).toBeCloseTo(shape.stops[0].offsetM);
});

test('a closed loop is filled completely', () => {
  const arc = getArc({ stampedStationIds: ['tokyo'], isLoopClosed: true });

  expect(arc.lengthM).toBe(shape.lengthM);
});
