import 'react-native-gesture-handler/jestSetup';
import { cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { runTeardownTasks } from './teardown.js';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const appStateListeners = new Set();
AppState.emitChange = (state) => [...appStateListeners].forEach((listener) => listener(state));
AppState.addEventListener = (eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

// The real queue, database and timers update screens between a test's steps, where act() cannot wrap them.
const ACT_WARNING_PATTERN = /not wrapped in act|not configured to support act/;
const printError = console.error;
console.error = (message, ...values) => {
  if (!ACT_WARNING_PATTERN.test(message)) printError(message, ...values);
};

// The first render of a file transforms modules, which is slow while Babel's cache is cold.
configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  cleanup();
  await runTeardownTasks();
});
