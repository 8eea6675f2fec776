/// <reference types="jest" />
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// A screen's modules are compiled and loaded when it first renders, which can be during a wait.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-enriched-html', () => ({
  EnrichedTextInput: require('./MockRichTextInput').MockRichTextInput,
}));
// `createTestApp` reads the results of the real function.
jest.mock('@waxwing/client/sync/collection', () => {
  const collectionModule = jest.requireActual('@waxwing/client/sync/collection');
  return { ...collectionModule, createCollection: jest.fn(collectionModule.createCollection) };
});
// Without the steps a screen is complete after its first render. `List.test.tsx` tests them.
jest.mock('@waxwing/mobile/hooks/useMountStep', () => ({ useMountStep: (lastStep: number) => lastStep }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
// Without transitions a screen is shown, or gone, as soon as the navigation state changes.
jest.mock('react-native-reanimated', () =>
  // Spreading the exports would load every one of them.
  Object.create(jest.requireActual('react-native-reanimated'), { useReducedMotion: { value: () => true } }),
);

// Where Buffer exists, the library takes Expo's UTF-8-only TextDecoder for Node's. Hermes has no Buffer.
// It detects the engine once, for all of its modules.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

// FlashList's own jestSetup refers to an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = (): object => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

beforeEach(() => {
  const { Dimensions } = require('react-native') as typeof import('react-native');
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
});

// React Navigation causes both: it reads a deprecated export, and ends a transition on a timer of its own.
const LIBRARY_WARNING =
  /^InteractionManager has been deprecated|not wrapped in act[^]* (BottomTabView|StackView|Animated\(\w+\))$/;
for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...parts: unknown[]) => {
    const text = parts.filter((part) => typeof part === 'string').join(' ');
    if (!LIBRARY_WARNING.test(text)) log(...parts);
  };
}

// Node's default instead of Jest's 100: React's development build captures a stack for each element.
Error.stackTraceLimit = 10;
