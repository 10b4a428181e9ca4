import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/adapters/connectivity.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability request', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createConnectivity().isConnected()).toBe(expected);
});

test('notifies only when the connection comes or goes', () => {
  const listener = jest.fn();
  createConnectivity().addConnectionListener(listener);

  [true, true, false, false, true].forEach((isConnected) =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
  );

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
