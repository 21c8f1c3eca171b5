// expo-router/testing-library installs Reanimated's mock, which the bottom
// sheet cannot run on. This restores the real library.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);
