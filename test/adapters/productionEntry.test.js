import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index.js';
import { createPhoneAdapters } from '../../src/adapters/createPhoneAdapters.js';
import { createViewFakes } from '../fakes/viewFakes.js';
import { fillField, pressControl } from '../support/renderApp.js';
import { createTestAdapters } from '../support/testLibrary.js';

// Only the libraries that bind to native code are replaced; every phone adapter is the real one.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireNativeModule: (name) =>
    name === 'StoreBilling' ? {} : jest.requireActual('expo').requireNativeModule(name),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: require('../fakes/expoSqlite.js').openDatabaseAsync }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
}));
jest.mock('expo-ai-kit', () => ({ isAvailable: async () => false }));
jest.mock('@react-native-ai/apple', () => ({ AppleFoundationModels: { isAvailable: () => false } }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: async () => {} } }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-pdf', () => () => null);
jest.mock('react-native-quick-crypto', () => require('node:crypto'));
jest.mock('rn-mlkit-ocr', () => ({}));
jest.mock('fast-mlkit-translate-text', () => ({}));
// In a build, Expo replaces this module with a WebView.
jest.mock('../../src/adapters/pdf/PdfEnginePage.js', () => () => null);

// App adds translateMessage itself; the others let a test steer the fakes.
const TEST_ONLY_KEYS = ['translateMessage', 'controls', 'rootDirectory', 'camera'];

function listFunctionNames(adapter) {
  return Object.keys(adapter ?? {}).filter((key) => typeof adapter[key] === 'function');
}

test('the production entry saves a product through the phone adapters', async () => {
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);

  await pressControl('Add product');
  await fillField('Name', 'Oven');
  await pressControl('Save product');

  expect(await screen.findByRole('button', { name: 'Ask about this product' })).toBeOnTheScreen();
});

test('the phone has every adapter that the tests hand in', () => {
  const testAdapters = createTestAdapters();
  const fakeNames = Object.keys({ ...testAdapters, ...createViewFakes(testAdapters) });
  const phoneAdapters = createPhoneAdapters();

  expect(fakeNames.filter((name) => !(name in phoneAdapters))).toEqual(TEST_ONLY_KEYS);
});

test('each fake has every function of its phone adapter', () => {
  const fakes = createTestAdapters();
  // AsyncStorage and axios are libraries, with more functions than the app calls.
  const { keyValueStore, httpClient, ...phoneAdapters } = createPhoneAdapters();

  const missingFunctions = Object.entries(phoneAdapters)
    .filter(([name]) => name in fakes)
    .flatMap(([name, adapter]) =>
      listFunctionNames(adapter)
        .filter((key) => !fakes[name][key])
        .map((key) => `${name}.${key}`),
    );

  expect(missingFunctions).toEqual([]);
});
