import 'react-native-gesture-handler/jestSetup';

import { act, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import {
  GoogleMap,
  READY_TIMEOUT_MS,
} from '@/features/map/presentation/google-map';

import { nativeCommands } from '../support/fake-react-native-maps';
import {
  getNativeProps,
  renderReadyMap,
  reportReady,
  reportRegion,
} from '../support/google-map-actions';
import {
  advanceTime,
  createRoute,
  createScene,
  renderMap,
  TOKYO,
  YURAKUCHO,
} from '../support/render-map';

jest.mock('react-native-maps', () =>
  jest.requireActual('../support/fake-react-native-maps')
);

beforeEach(() => jest.clearAllMocks());

describe('GoogleMap readiness', () => {
  it('shows the grid map when it is not ready within the timeout', async () => {
    await renderMap(GoogleMap);

    await advanceTime(READY_TIMEOUT_MS);

    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(
      screen.getByTestId('map-scale', { includeHiddenElements: true })
    ).toBeOnTheScreen();
  });

  it('does not time out while the app is in the background', async () => {
    await renderMap(GoogleMap, {}, { isForeground: false });

    await advanceTime(READY_TIMEOUT_MS);

    expect(screen.getByTestId('google-map')).toBeOnTheScreen();
  });

  it('starts the timeout when the app enters the foreground', async () => {
    const { device } = await renderMap(GoogleMap, {}, { isForeground: false });

    act(() => device.setState({ isForeground: true }));
    await advanceTime(READY_TIMEOUT_MS);

    expect(screen.queryByTestId('google-map')).toBeNull();
  });

  it('stays after the timeout once it is ready', async () => {
    await renderReadyMap();

    await advanceTime(READY_TIMEOUT_MS);

    expect(getNativeProps().provider).toBe('google');
  });

  it('sends no padding or camera command before it is ready', async () => {
    await renderMap(GoogleMap, { padding: { top: 100, bottom: 300 } });

    expect(getNativeProps().mapPadding).toBeUndefined();
    expect(nativeCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('keeps the logo clear of the panels once it is ready', async () => {
    await renderReadyMap({ padding: { top: 100, bottom: 300 } });

    expect(getNativeProps().mapPadding).toMatchObject({
      top: 100,
      bottom: 300,
    });
  });
});

describe('GoogleMap camera', () => {
  it('centres a new focus at street zoom', async () => {
    const { updateProps } = await renderReadyMap();

    updateProps({ focusPoints: [TOKYO] });

    const [{ center, zoom }] = nativeCommands.animateCamera.mock.lastCall;
    expect(center).toEqual({
      latitude: expect.closeTo(TOKYO.lat, 3),
      longitude: expect.closeTo(TOKYO.lon, 6),
    });
    expect(zoom).toBeCloseTo(16.7, 1);
  });

  it('returns to the focus when Android restores the map', async () => {
    await renderReadyMap();
    nativeCommands.animateCamera.mockClear();

    reportReady();

    expect(nativeCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('stays where it is when the focus is null', async () => {
    await renderReadyMap({ focusPoints: null });

    expect(nativeCommands.animateCamera).not.toHaveBeenCalled();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'reports a camera move with isGesture %s %i times',
    async (isGesture, expectedCount) => {
      const onCameraGesture = jest.fn();
      await renderReadyMap({ onCameraGesture });

      getNativeProps().onRegionChangeStart({}, { isGesture });

      expect(onCameraGesture).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it('uses lite mode for a preview on Android alone', async () => {
    await renderReadyMap({ isInteractive: false });

    expect(getNativeProps().liteMode).toBe(Platform.select({ android: true }));
  });

  it('passes no liteMode prop to an interactive map', async () => {
    await renderReadyMap();

    expect(getNativeProps()).not.toHaveProperty('liteMode');
  });
});

describe('GoogleMap overlays', () => {
  it('dashes an approximate route in the platform’s unit, with a butt cap', async () => {
    await renderReadyMap({ scene: createScene({ route: createRoute(true) }) });

    // 390 points across 750 m, which quantizes to 0.5 points per metre.
    reportRegion(0.0083);

    const unitsPerPoint = Platform.select({
      ios: 2,
      android: PixelRatio.get(),
    });
    expect(screen.getByTestId('map-route-dashed').props).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [7 * unitsPerPoint, 9 * unitsPerPoint],
    });
  });

  it('mounts a new polyline when a dashed route becomes solid', async () => {
    const { updateProps } = await renderReadyMap({
      scene: createScene({ route: createRoute(true) }),
    });
    const dashedPolyline = screen.getByTestId('map-route-dashed');

    updateProps({ scene: createScene({ route: createRoute(false) }) });

    expect(screen.getByTestId('map-route-solid') === dashedPolyline).toBe(
      false
    );
  });

  it('mounts new polylines when Android restores the map', async () => {
    await renderReadyMap({ scene: createScene({ route: createRoute(false) }) });
    const polyline = screen.getByTestId('map-route-solid');

    reportReady();

    expect(screen.getByTestId('map-route-solid') === polyline).toBe(false);
  });

  it('mounts no polyline without coordinates', async () => {
    const route = { points: [], isApproximate: false };

    await renderReadyMap({ scene: createScene({ route }) });

    expect(screen.queryByTestId('map-route-solid')).toBeNull();
  });

  it('does not send a frozen polyline again when the track grows', async () => {
    const frozen = { id: 'frozen', points: [TOKYO, YURAKUCHO], isGap: false };
    const { updateProps } = await renderReadyMap({
      scene: createScene({ track: [frozen] }),
    });
    const { coordinates } = screen.getByTestId('map-track').props;

    updateProps({
      scene: createScene({ track: [frozen, { ...frozen, id: 'open' }] }),
    });

    expect(screen.getAllByTestId('map-track')[0].props.coordinates).toBe(
      coordinates
    );
  });
});
