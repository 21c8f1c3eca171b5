import { act, screen } from '@testing-library/react-native';

import { GoogleMap } from '@/features/map/presentation/google-map';

import { renderMap, TOKYO } from './render-map';

export function getNativeProps() {
  return screen.getByTestId('google-map').props;
}

export function reportReady() {
  act(() => getNativeProps().onMapReady());
}

export function reportRegion(longitudeDelta: number) {
  const region = { latitude: TOKYO.lat, longitude: TOKYO.lon, longitudeDelta };
  act(() => getNativeProps().onRegionChangeComplete(region));
}

/** Sends the marker's bubbling press event, then the map's `onMarkerPress`. */
export function pressMarker(marker) {
  const stopPropagation = jest.fn();
  act(() => {
    marker.props.onPress?.({ stopPropagation });
    if (stopPropagation.mock.calls.length === 0) getNativeProps().onPress?.();
    getNativeProps().onMarkerPress?.();
  });
}

export async function renderReadyMap(props = {}) {
  const result = await renderMap(GoogleMap, props);
  reportReady();
  return result;
}
