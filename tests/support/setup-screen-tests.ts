jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

// react-native-sortables passes dependency arrays to Reanimated's hooks, and observes the scroll offset
// of a ScrollView whose mock has no native tag.
const SORTABLES_WARNING = /^\[Reanimated\] (Dependencies should only be used|animatedRef is not initialized)/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!SORTABLES_WARNING.test(String(values[0]))) printWarning(...values);
};
