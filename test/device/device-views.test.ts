import { Platform } from 'react-native';

const mockConfig = { extra: {} };

jest.mock('expo-constants', () => ({ expoConfig: mockConfig }));
jest.mock('@/features/map/presentation/google-map', () => ({
  GoogleMap: 'GoogleMap',
}));
jest.mock('@/features/map/presentation/grid-map', () => ({
  GridMap: 'GridMap',
}));
jest.mock('@/features/photos/presentation/camera-viewfinder', () => ({}));

function loadMap(extra) {
  mockConfig.extra = extra;
  jest.resetModules();
  return jest.requireActual('@/bootstrap/device-views').deviceViews.Map;
}

const platform = Platform.OS;

test('uses the Google map when this platform has a key', () => {
  expect(loadMap({ hasGoogleMapsKey: { [platform]: true } })).toBe('GoogleMap');
});

test('uses the grid map when only the other platform has a key', () => {
  const hasGoogleMapsKey = { ios: true, android: true, [platform]: false };

  expect(loadMap({ hasGoogleMapsKey })).toBe('GridMap');
});

test('uses the grid map when the config has no extra', () => {
  expect(loadMap(undefined)).toBe('GridMap');
});
