require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest compiles no CSS, so theme variables have no values.
jest.mock('uniwind', () => ({
  ...jest.requireActual('uniwind'),
  useCSSVariable: (name) => (Array.isArray(name) ? name.map(() => '#808080') : '#808080'),
}));
// A sheet then unmounts within the step that closed it, instead of during a later one.
jest.mock('@/components/overlays/sheetAnimation', () => ({ SHEET_ANIMATION_MS: 0 }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
// The test renderer has no native node handles, so this hook only logs a warning.
jest.mock('@gorhom/bottom-sheet/src/hooks/useScrollableSetter', () => ({
  useScrollableSetter: () => {},
}));

// With Node's Buffer in scope, this library takes Expo's UTF-8-only TextDecoder for a complete one.
// A phone has no Buffer, so the library is loaded without it.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
