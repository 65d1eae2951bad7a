import 'react-native-gesture-handler/jestSetup';
import { readFileSync } from 'node:fs';
import { configure } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

// Each of these libraries has a native side, and ships the mock that is used here.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The source is what Metro bundles. The CommonJS build loads every native module in React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// Mocked views have no native handle, and a sheet warns when its scroll view lacks one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// Nothing is laid out here, and a list with no height draws no rows. FlashList's own jestSetup
// does the same, but also replaces the list with an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Only Metro compiles the theme, and animations refuse a colour that is missing.
const themeCss = ['app/global.css', 'node_modules/heroui-native/src/styles/theme.css']
  .map((path) => readFileSync(path, 'utf8'))
  .join('');
const colours = themeCss.match(/--color-[a-z-]+/g).map((name) => [name, '#808080']);
Uniwind.updateCSSVariables('light', { ...Object.fromEntries(colours), '--theme': 'default' });

// Real replies and timers update the app at any moment, so React can't expect each inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

configure({ asyncUtilTimeout: 15_000 });
