// Stand-ins for the native side of the libraries, where jest-expo has none or one that does nothing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { complaints } from './complaints.js';
import { keychain } from './keychain.js';
import { resetNotifier } from './notifier.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./keychain.js').nativeModule);
jest.mock('expo-notifications/build/NotificationChannelManager', () => require('./notifier.js').nativeModule);
jest.mock(
  'expo-notifications/build/NotificationPermissionsModule',
  () => require('./notifier.js').nativeModule,
);
jest.mock(
  'expo-notifications/build/NotificationPresenterModule',
  () => require('./notifier.js').nativeModule,
);
jest.mock('expo-notifications/build/NotificationScheduler', () => require('./notifier.js').nativeModule);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('expo-video/build/NativeVideoModule', () => require('./video.js').nativeModule);
jest.mock('expo-audio/build/AudioModule', () => require('./audio.js').nativeModule);
// jest-expo passes for Expo Go, and these tests are of the built app.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../../app.json').expo }));

const INTL_IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const part of Object.getOwnPropertyNames(Intl)) {
  if (!INTL_IN_HERMES.includes(part)) delete Intl[part];
}

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // A real server answers when it likes, so React renders as it does on a phone, and not only within `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  globalThis.outside.setDeviceZone('Pacific/Kiritimati');
  keychain.clear();
  resetNotifier();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterEach(() => {
  cleanup();
  expect(complaints.splice(0)).toEqual([]);
});
