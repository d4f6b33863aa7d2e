import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { TextDecoder } from 'node:util';

// Expo's TextDecoder reads only UTF-8, and the WebAssembly test oracles need UTF-16.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, writable: true, configurable: true });
// The first render of a screen includes transforming its modules.
configure({ asyncUtilTimeout: 30_000 });
// The library's own cleanup yields to the event loop first, where a pending autosave would update outside `act`.
afterEach(cleanupAsync);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  // react-native-reorderable-list needs this hook, and calls an animated ref as a function.
  useComposedEventHandler: () => undefined,
  useAnimatedRef: () => Object.assign(() => undefined, { current: null }),
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 170, height: 60 }),
}));
