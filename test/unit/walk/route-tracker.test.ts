import { unprojectPoint } from '@/core/geo/projection';
import { straightRouteSource } from '@/features/walk/data/straight-route-source';
import { createRouteTracker } from '@/features/walk/recording/route-tracker';

import { createFakeRouteSource } from '../../support/fake-route-source';
import { getStationPosition } from '../../support/walk-positions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTracker(source = createFakeRouteSource()) {
  const store = createRouteTracker(source);
  const getGuidance = () => store.getState().guidance;
  return {
    source,
    getGuidance,
    async setOnline(isOnline) {
      store.getState().setOnline(isOnline);
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Moves to a position measured from Yurakucho's eastern exit. */
    async moveTo(eastM, northM, stationId = 'yurakucho') {
      const exit = getStationPosition('yurakucho');
      const position = unprojectPoint({ x: eastM, y: -northM }, exit);
      store.getState().followWalker({ position, stationId });
      await jest.advanceTimersByTimeAsync(0);
      return getGuidance()!;
    },
  };
}

test("shows the source's route to the nearest exit", async () => {
  const guidance = await createTracker().moveTo(800, 600);

  expect(guidance.isApproximate).toBe(false);
  expect(guidance.points).toHaveLength(3);
  expect(guidance.distanceM).toBeCloseTo(1400, -2);
});

test('the remaining route follows each fix without a new request', async () => {
  const tracker = createTracker();
  await tracker.moveTo(800, 600);

  const guidance = await tracker.moveTo(300, 0);

  expect(guidance.points).toHaveLength(2);
  expect(guidance.distanceM).toBeCloseTo(300, -2);
  expect(tracker.source.requests).toHaveLength(1);
});

test('the bundled source gives the straight distance, not marked approximate', async () => {
  const tracker = createTracker({
    ...createFakeRouteSource(),
    ...straightRouteSource,
  });

  expect(await tracker.moveTo(500, 0)).toMatchObject({
    distanceM: expect.closeTo(500, 0),
    isApproximate: false,
  });
});

test.each([
  [149, 1],
  [151, 2],
])('drifting %i m off the route makes %i requests', async (driftM, count) => {
  const tracker = createTracker();
  await tracker.moveTo(800, 600);

  await tracker.moveTo(800 + driftM, 400);

  expect(tracker.source.requests).toHaveLength(count);
});

test('a new next station makes a new request', async () => {
  const tracker = createTracker();
  await tracker.moveTo(800, 600);

  await tracker.moveTo(800, 600, 'shimbashi');

  expect(tracker.source.requests).toHaveLength(2);
});

test('a refusal gives an approximate straight line and is not repeated', async () => {
  const tracker = createTracker(createFakeRouteSource('refusing'));
  await tracker.moveTo(500, 0);

  expect(await tracker.moveTo(400, 0)).toMatchObject({
    distanceM: expect.closeTo(400, 0),
    isApproximate: true,
  });
  expect(tracker.source.requests).toHaveLength(1);
});

test('an answer after the 8 s timeout is ignored', async () => {
  const tracker = createTracker(createFakeRouteSource('slow'));
  await tracker.moveTo(800, 600);

  await jest.runAllTimersAsync();

  expect(tracker.getGuidance()?.isApproximate).toBe(true);
});

test('the timeout of an earlier request leaves a newer route in place', async () => {
  const tracker = createTracker(createFakeRouteSource('slow'));
  await tracker.moveTo(800, 600);
  tracker.source.behavior = 'canned';
  await tracker.moveTo(800, 600, 'shimbashi');

  await jest.runAllTimersAsync();

  expect(tracker.getGuidance()?.isApproximate).toBe(false);
});

test('offline, the line is approximate and nothing is requested', async () => {
  const tracker = createTracker();
  await tracker.setOnline(false);

  expect((await tracker.moveTo(800, 600)).isApproximate).toBe(true);
  expect(tracker.source.requests).toEqual([]);
});

test('the route is requested on coming back online', async () => {
  const tracker = createTracker();
  await tracker.setOnline(false);
  await tracker.moveTo(800, 600);

  await tracker.setOnline(true);

  expect(tracker.getGuidance()?.isApproximate).toBe(false);
});
