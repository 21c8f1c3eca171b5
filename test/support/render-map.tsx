import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AppProviders } from '@/bootstrap/app-providers';
import { unprojectPoint } from '@/core/geo/projection';
import { getStation } from '@/features/lines/domain/line-catalog';
import type { MapScene } from '@/features/map/domain/map-scene';
import type { MapProps } from '@/features/map/presentation/map-contract';
import { MapView } from '@/features/map/presentation/map-view';

import type { FakeDeviceState } from '../../dev/fakes/fake-device';
import { createTestEnvironment } from './test-environment';

export const TOKYO = getStation('tokyo');
export const YURAKUCHO = getStation('yurakucho');

export function createScene(overrides: Partial<MapScene> = {}): MapScene {
  return {
    lineId: 'yamanote',
    stampedStationIds: ['tokyo'],
    nextStationId: 'yurakucho',
    track: [],
    route: null,
    walker: null,
    photos: [],
    ...overrides,
  };
}

/** A photo taken `southM` south of Tokyo Station. */
export function createMapPhoto(id: string, southM = 0) {
  return {
    id,
    thumbnailUri: `file:///${id}.jpg`,
    ...unprojectPoint({ x: 0, y: southM }, TOKYO),
  };
}

export function createRoute(isApproximate: boolean) {
  return { points: [TOKYO, YURAKUCHO], isApproximate };
}

export async function advanceTime(elapsedMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Renders one map alone, laid out at 390 x 600. Turns on jest's fake timers. */
export async function renderMap(
  Map: ComponentType<MapProps>,
  props: Partial<MapProps> = {},
  deviceState: Partial<FakeDeviceState> = {}
) {
  jest.useRealTimers();
  const { dependencies, device } = await createTestEnvironment({ deviceState });
  jest.useFakeTimers();
  const views = { Map, Viewfinder: () => null };
  const initialProps = {
    scene: createScene(),
    label: 'Map',
    focusPoints: [TOKYO, YURAKUCHO],
    ...props,
  };

  render(<MapView {...initialProps} />, {
    wrapper: ({ children }) => (
      <AppProviders dependencies={dependencies} views={views}>
        {children}
      </AppProviders>
    ),
  });
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await advanceTime(0);

  return {
    device,
    updateProps: (changedProps: Partial<MapProps>) =>
      screen.rerender(<MapView {...initialProps} {...changedProps} />),
  };
}
