import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import '@/locales/i18n';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetInternal: () => null,
}));
// The app renders nothing until its fonts have loaded.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

setUpTests();

// The default of 1 s fails on a loaded machine; a passing query returns as soon as it matches.
configure({ asyncUtilTimeout: 20_000 });
