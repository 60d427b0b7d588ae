// React Native defines `self` at run time. Without it zrender reads `navigator`, which Node 20 lacks.
globalThis.self ??= globalThis;

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

// Jest has no layout, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
