jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
