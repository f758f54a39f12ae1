import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

/** An Android dialog module whose dialog stays open. */
function mockDialogModule() {
  return { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn() };
}

// Each mock replaces a native module, with the library's own mock where it ships one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockDialogModule(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockDialogModule(),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'America/Chicago' }]),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => AsyncStorage.clear());
