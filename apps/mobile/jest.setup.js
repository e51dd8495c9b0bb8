// Only libraries are faked, and each fake lives in __tests__/fixtures/libraries.
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./__tests__/fixtures/libraries/fileSystem'),
);
jest.mock('@gorhom/bottom-sheet', () =>
  require('./__tests__/fixtures/libraries/bottomSheet'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('./__tests__/fixtures/libraries/netInfo'),
);
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('@shopify/flash-list', () =>
  require('./__tests__/fixtures/libraries/flashList'),
);
jest.mock('react-native-ble-plx', () => {
  const { nativeBlePlx } = require('./__tests__/fixtures/libraries/bluetooth');
  require('react-native').NativeModules.BlePlx = nativeBlePlx;
  return jest.requireActual('react-native-ble-plx');
});
jest.mock('react-native-keychain', () =>
  require('./__tests__/fixtures/libraries/keychain'),
);
jest.mock('react-native-mmkv', () =>
  require('./__tests__/fixtures/libraries/mmkv'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => ({ success: true })) },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () =>
  require('./__tests__/fixtures/libraries/camera'),
);
jest.mock('react-native-webview', () =>
  require('./__tests__/fixtures/libraries/webView'),
);
jest.mock('@notifee/react-native', () =>
  require('./__tests__/fixtures/libraries/notifee'),
);
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  getBuildNumber: () => '45',
}));
jest.mock('zustand', () => require('./__tests__/fixtures/libraries/zustand'));

// Hermes lacks it, so the tests must pass without it.
delete Intl.PluralRules;
