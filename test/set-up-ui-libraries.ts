// Registers the router's own mocks, which must precede the first import of expo-router.
import 'expo-router/testing-library';
import 'react-native-gesture-handler/jestSetup';
import '@shopify/react-native-skia/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// React Native defines `self`. Without it, echarts assumes a browser and reads `document`.
Object.assign(globalThis, { self: globalThis });

// The chart library builds its paths with methods that Skia reports as deprecated.
const SKIA_DEPRECATION_PATTERN = /^\[react-native-skia\] SkPath\.\w+\(\) is deprecated/;
const printWarning = console.warn;
console.warn = (...values) => {
  if (!SKIA_DEPRECATION_PATTERN.test(String(values[0]))) {
    printWarning(...values);
  }
};
