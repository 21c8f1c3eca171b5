import 'react-native-gesture-handler/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { TRACKING_DURATION_MS } from '@/features/map/presentation/google-map/_google-marker';

import { nativeCommands } from '../support/fake-react-native-maps';
import {
  pressMarker,
  renderReadyMap,
  reportRegion,
} from '../support/google-map-actions';
import {
  advanceTime,
  createMapPhoto,
  createScene,
} from '../support/render-map';

jest.mock('react-native-maps', () =>
  jest.requireActual('../support/fake-react-native-maps')
);

beforeEach(() => jest.clearAllMocks());

function countTrackingMarkers() {
  return screen
    .getAllByTestId('marker')
    .filter(({ props }) => props.tracksViewChanges).length;
}

function renderPin(props) {
  return renderReadyMap({
    scene: createScene({ photos: [createMapPhoto('a')] }),
    onPhotoPinPress: jest.fn(),
    ...props,
  });
}

describe('GoogleMap markers', () => {
  it('stops tracking view changes once the markers are drawn', async () => {
    await renderReadyMap();

    await advanceTime(TRACKING_DURATION_MS);

    expect(countTrackingMarkers()).toBe(0);
  });

  it('tracks a pin again when its thumbnail appears', async () => {
    await renderReadyMap({
      scene: createScene({ photos: [createMapPhoto('a')] }),
    });
    await advanceTime(TRACKING_DURATION_MS);

    fireEvent(screen.getByTestId('map-pin-thumbnail'), 'display');

    expect(countTrackingMarkers()).toBe(1);
  });

  it('redraws only the marker whose appearance changed', async () => {
    await renderPin({});
    await advanceTime(TRACKING_DURATION_MS);
    nativeCommands.redraw.mockClear();

    fireEvent(screen.getByTestId('map-pin-thumbnail'), 'display');
    await advanceTime(TRACKING_DURATION_MS);

    expect(nativeCommands.redraw).toHaveBeenCalledTimes(1);
  });

  it('does not report a pressed pin as a tap on the map', async () => {
    const onPress = jest.fn();
    await renderPin({ onPress });

    pressMarker(screen.getByLabelText('Photo near Tokyo'));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports a pressed station as one tap on the map', async () => {
    const onPress = jest.fn();
    await renderReadyMap({ onPress });

    pressMarker(screen.getAllByTestId('marker')[0]);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('returns a preview to its focus after a pin is pressed', async () => {
    await renderPin({ isInteractive: false });
    nativeCommands.setCamera.mockClear();

    pressMarker(screen.getByLabelText('Photo near Tokyo'));

    expect(nativeCommands.setCamera).toHaveBeenCalledTimes(1);
  });

  it('reports every photo of a pressed pin', async () => {
    const onPhotoPinPress = jest.fn();
    const photos = [createMapPhoto('a'), createMapPhoto('b')];
    await renderReadyMap({ scene: createScene({ photos }), onPhotoPinPress });

    pressMarker(screen.getByLabelText('2 photos near Tokyo'));

    expect(onPhotoPinPress).toHaveBeenCalledWith(['a', 'b']);
  });

  it('regroups the pins when the walker zooms out', async () => {
    const photos = [createMapPhoto('a'), createMapPhoto('b', 300)];
    await renderReadyMap({
      scene: createScene({ photos }),
      onPhotoPinPress: jest.fn(),
    });

    reportRegion(0.1);

    expect(screen.getByLabelText('2 photos near Tokyo')).toBeOnTheScreen();
  });
});
