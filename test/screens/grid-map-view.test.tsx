import 'react-native-gesture-handler/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import { GridMap } from '@/features/map/presentation/grid-map';

import {
  advanceTime,
  createMapPhoto,
  createRoute,
  createScene,
  renderMap,
  TOKYO,
  YURAKUCHO,
} from '../support/render-map';

const DECORATIVE = { includeHiddenElements: true };
const SETTLE_MS = 2000;
const ANDROID_MIN_DETERMINANT = 1e-5;

function getScaleBarLengthM() {
  const [value, unit] = screen
    .getByTestId('map-scale', DECORATIVE)
    .props.children.split(' ');
  return Number(value) * (unit === 'km' ? 1000 : 1);
}

describe('GridMap overlays', () => {
  it('marks the stamped, next and unvisited stations', async () => {
    await renderMap(GridMap);

    for (const suffix of [
      'tokyo-stamped',
      'yurakucho-next',
      'kanda-unvisited',
    ]) {
      expect(
        screen.getByTestId(`map-station-${suffix}`, DECORATIVE)
      ).toBeOnTheScreen();
    }
  });

  it('labels stations in the walker’s language', async () => {
    await renderMap(GridMap, {}, { language: 'ja' });

    expect(screen.getByText('有楽町', DECORATIVE)).toBeOnTheScreen();
  });

  it('draws one arrival circle for each exit of the next station', async () => {
    await renderMap(GridMap);

    expect(screen.getAllByTestId('map-arrival-circle')).toHaveLength(
      YURAKUCHO.exits.length
    );
  });

  it('dashes an approximate route', async () => {
    await renderMap(GridMap, {
      scene: createScene({ route: createRoute(true) }),
    });

    expect(
      screen.getByTestId('map-route-dashed').props.strokeDasharray
    ).toHaveLength(2);
  });

  it('draws an exact route solid', async () => {
    await renderMap(GridMap, {
      scene: createScene({ route: createRoute(false) }),
    });

    expect(screen.getByTestId('map-route-solid')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-route-dashed')).toBeNull();
  });

  it('credits OpenStreetMap', async () => {
    await renderMap(GridMap);

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('reads no vertex of a frozen polyline when a fix moves the camera', async () => {
    const getLatitude = jest.fn(() => TOKYO.lat);
    const vertex = Object.defineProperty({ lat: 0, lon: TOKYO.lon }, 'lat', {
      get: getLatitude,
    });
    const frozen = { id: 'frozen', points: [vertex, YURAKUCHO], isGap: false };
    const { updateProps } = await renderMap(GridMap, {
      scene: createScene({ track: [frozen] }),
    });
    getLatitude.mockClear();

    const open = { id: 'open', points: [YURAKUCHO, TOKYO], isGap: false };
    updateProps({
      scene: createScene({ track: [frozen, open] }),
      focusPoints: [YURAKUCHO],
    });
    await advanceTime(SETTLE_MS);

    expect(getLatitude).not.toHaveBeenCalled();
  });
});

describe('GridMap pins', () => {
  it('reports every photo of a pressed pin', async () => {
    const onPhotoPinPress = jest.fn();
    const photos = [
      createMapPhoto('a'),
      createMapPhoto('b', 5),
      createMapPhoto('c', 600),
    ];
    await renderMap(GridMap, {
      scene: createScene({ photos }),
      onPhotoPinPress,
    });

    fireEvent.press(
      screen.getByRole('button', { name: '2 photos near Tokyo' })
    );

    expect(onPhotoPinPress).toHaveBeenCalledWith(['a', 'b']);
  });

  it('keeps the pin of a missing thumbnail, without the image', async () => {
    const scene = createScene({ photos: [createMapPhoto('a')] });
    await renderMap(GridMap, { scene, onPhotoPinPress: jest.fn() });

    fireEvent(screen.getByTestId('map-pin-thumbnail'), 'error', {
      nativeEvent: { error: 'ENOENT' },
    });

    expect(screen.queryByTestId('map-pin-thumbnail')).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Photo near Tokyo' })
    ).toBeOnTheScreen();
  });

  it('mounts no pin far outside the view', async () => {
    const scene = createScene({ photos: [createMapPhoto('a', 5000)] });

    await renderMap(GridMap, { scene, onPhotoPinPress: jest.fn() });

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('GridMap camera', () => {
  it('fits new focus points', async () => {
    const { updateProps } = await renderMap(GridMap);

    updateProps({ focusPoints: getLine('yamanote').railway });
    await advanceTime(SETTLE_MS);

    expect(getScaleBarLengthM()).toBeGreaterThanOrEqual(1000);
  });

  it('stays where it is when the focus becomes null', async () => {
    const { updateProps } = await renderMap(GridMap);
    const initialLengthM = getScaleBarLengthM();

    updateProps({ focusPoints: null });
    await advanceTime(SETTLE_MS);

    expect(getScaleBarLengthM()).toBe(initialLengthM);
  });

  it('keeps each transform invertible on Android for a 400 km fit', async () => {
    await renderMap(GridMap, { focusPoints: [TOKYO, getStation('osaka')] });

    const scales = screen
      .getAllByTestId('map-drawing-layer')
      .flatMap(({ props }) => StyleSheet.flatten(props.style).transform)
      .flatMap(({ scale }) => scale ?? []);

    expect(scales).toHaveLength(2);
    expect(Math.min(...scales) ** 2).toBeGreaterThan(ANDROID_MIN_DETERMINANT);
  });

  it('zooms in on a double tap', async () => {
    await renderMap(GridMap, { focusPoints: null });
    const initialLengthM = getScaleBarLengthM();

    fireGestureHandler(getByGestureTestId('map-double-tap'), [
      { x: 195, y: 300 },
    ]);
    await advanceTime(SETTLE_MS);

    expect(getScaleBarLengthM()).toBeLessThan(initialLengthM);
  });

  it('reports a pan', async () => {
    const onCameraGesture = jest.fn();
    await renderMap(GridMap, { onCameraGesture });

    fireGestureHandler(getByGestureTestId('map-pan'), [{ translationX: 20 }]);
    await advanceTime(SETTLE_MS);

    expect(onCameraGesture).toHaveBeenCalledTimes(1);
  });

  it('ignores a pan when it is not interactive', async () => {
    const onCameraGesture = jest.fn();
    await renderMap(GridMap, { onCameraGesture, isInteractive: false });

    fireGestureHandler(getByGestureTestId('map-pan'), [{ translationX: 20 }]);
    await advanceTime(SETTLE_MS);

    expect(onCameraGesture).not.toHaveBeenCalled();
  });

  it('reports a tap', async () => {
    const onPress = jest.fn();
    await renderMap(GridMap, { onPress });

    fireGestureHandler(getByGestureTestId('map-tap'));
    await advanceTime(SETTLE_MS);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
