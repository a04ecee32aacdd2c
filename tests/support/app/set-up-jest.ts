import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Gesture Handler requests the UI runtime on load, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: undefined,
}));

configure({ asyncUtilTimeout: 20_000 });

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Responses and socket events from the real server arrive outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
