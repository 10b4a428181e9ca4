import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createSqlite } from '../../src/adapters/sqlite.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

function openConnection(nativeConnection = {}) {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(nativeConnection);
  return createSqlite().openConnection('libraries/a/library.db');
}

test('opens the file in its library directory, without finalizing statements on close', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'library.db',
    expect.objectContaining({ finalizeUnusedStatementsBeforeClosing: false }),
    expect.stringMatching(/\/dogear\/libraries\/a\/?$/),
  );
});

test('excludes the data directory from the device backup on iOS only', async () => {
  await openConnection();

  const expectedCalls = Platform.select({ ios: [[expect.stringMatching(/^\/.*\/dogear\/?$/)]], android: [] });
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

test('maps the result of a statement', async () => {
  const connection = await openConnection({ runAsync: async () => ({ changes: 2, lastInsertRowId: 7 }) });

  expect(await connection.runStatement('DELETE FROM products')).toEqual({ changeCount: 2, lastRowId: 7 });
});

test('finalizes the statement of a batch that fails', async () => {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('constraint')),
    finalizeAsync: jest.fn(),
  };
  const connection = await openConnection({ prepareAsync: async () => statement });

  await expect(connection.runBatch('INSERT INTO products VALUES (?)', [['a']])).rejects.toThrow('constraint');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
