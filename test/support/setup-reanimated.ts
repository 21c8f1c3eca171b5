// expo-router/testing-library installs Reanimated's mock, which the bottom
// sheet cannot run on. This restores the real library.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);

// Metro bundles the sheet's source. Jest would load its CommonJS build, whose
// worklets do not work.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src')
);

// The test renderer has no native handles, and the sheet warns about a null one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
