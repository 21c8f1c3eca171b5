import { Profiler as MockProfiler } from 'react';

import type { TextProps } from '@/core/components/text';
import type { MapProps } from '@/features/map/presentation/map-contract';

import { flushUpdates } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { MINUTE_MS, SECOND_MS } from '../support/walk-driver';
import { getOpenPosition } from '../support/walk-positions';
import {
  applyChange,
  openWalk,
  setForeground,
} from '../support/walk-screen-actions';

/** The content of each `Text` that React committed. */
const mockRenderedTexts: string[] = [];

jest.mock('@/core/components/text', () => {
  const { FontScaleLimit, Text } = jest.requireActual('@/core/components/text');
  return {
    FontScaleLimit,
    Text: (props: TextProps) => (
      <MockProfiler
        id="text"
        onRender={() =>
          mockRenderedTexts.push(
            [props.children].flat().filter(Boolean).join('')
          )
        }
      >
        <Text {...props} />
      </MockProfiler>
    ),
  };
});

async function openProfiledWalk() {
  const Map = jest.fn((_props: MapProps) => null);
  const { driver } = await openWalk({
    views: { Map },
    prepareWalk: (walker) =>
      walker.walkAlong([getOpenPosition(), getOpenPosition(100)]),
  });
  function resetRenders() {
    mockRenderedTexts.length = 0;
    Map.mockClear();
  }
  return { driver, Map, resetRenders };
}

test('a clock tick renders the elapsed time alone', async () => {
  const { driver, Map, resetRenders } = await openProfiledWalk();
  resetRenders();

  for (let tickCount = 0; tickCount < 10; tickCount += 1) {
    driver.advanceClock(SECOND_MS);
    await flushUpdates(SECOND_MS);
  }

  const otherTexts = mockRenderedTexts.filter((text) => text !== 'Elapsed');
  expect(otherTexts).toEqual(Array(10).fill(expect.stringMatching(/^1:\d\d$/)));
  expect(Map).not.toHaveBeenCalled();
});

test('nothing renders in the background', async () => {
  const { driver, Map, resetRenders } = await openProfiledWalk();
  await setForeground(driver, false);
  resetRenders();

  await applyChange(() => driver.visitStations('yurakucho'));
  await applyChange(() => driver.device.setState({ isOnline: false }));
  driver.advanceClock(2 * MINUTE_MS);
  await flushUpdates(2 * MINUTE_MS);

  expect(mockRenderedTexts).toEqual([]);
  expect(Map).not.toHaveBeenCalled();
});

test('a fix keeps the identity of the scene fields that it does not change', async () => {
  const { driver, Map } = await openProfiledWalk();
  const previousScene = Map.mock.lastCall![0].scene;

  await applyChange(() => driver.deliverFix(getOpenPosition(120), 15));

  const { scene } = Map.mock.lastCall![0];
  expect(scene.track).not.toBe(previousScene.track);
  expect(scene.stampedStationIds).toBe(previousScene.stampedStationIds);
  expect(scene.photos).toBe(previousScene.photos);
});

test('a fix does not render the stamp book', async () => {
  const { driver, resetRenders } = await openProfiledWalk();
  await pressButton('Stamps');
  resetRenders();

  await applyChange(() => driver.deliverFix(getOpenPosition(120), 15));

  expect(mockRenderedTexts).not.toContain('Ueno');
});
