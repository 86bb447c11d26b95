import { StorageFullError } from '@domain/storage-full-error';
import { requireNativeModule } from 'expo';

import { createDatabase } from '../database';
import { openExpoSqlConnection } from '../expo-sql-connection';

const mockDatabase = {
  initAsync: jest.fn(),
  execAsync: jest.fn(),
  prepareAsync: jest.fn(),
  closeAsync: jest.fn(),
};
const mockStatement = {
  runAsync: jest.fn(),
  getColumnNamesAsync: jest.fn(),
  getAllAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};

// Only the native module is replaced, so expo-sqlite's own JavaScript runs.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const sqliteModule = {
    defaultDatabaseDirectory: '/documents/SQLite',
    ensureDatabasePathExistsAsync: jest.fn(),
    NativeDatabase: jest.fn(() => mockDatabase),
    NativeStatement: jest.fn(() => mockStatement),
  };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoSQLite' ? sqliteModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener: jest.fn() }),
}));

describe('openExpoSqlConnection', () => {
  it('opens the file that every release stores the collection in', async () => {
    await openExpoSqlConnection();

    expect(requireNativeModule('ExpoSQLite').NativeDatabase).toHaveBeenLastCalledWith(
      '/documents/SQLite/keepspoon.db',
      {},
    );
  });

  it('binds parameters by index, including null, zero and the empty string', async () => {
    mockStatement.runAsync.mockResolvedValueOnce({ changes: 1, firstRowValues: [] });
    const connection = await openExpoSqlConnection();

    await connection.runAsync('INSERT INTO items VALUES (?, ?, ?, ?)', [null, 0, '', 0.25]);

    const [, boundValues] = mockStatement.runAsync.mock.lastCall;
    expect(boundValues).toEqual({ 0: null, 1: 0, 2: '', 3: 0.25 });
  });

  it.each([
    { firstRowValues: [], laterRows: [], expected: [] },
    { firstRowValues: [null], laterRows: [], expected: [{ value: null }] },
    { firstRowValues: ['a'], laterRows: [['b']], expected: [{ value: 'a' }, { value: 'b' }] },
  ])('returns the rows $expected', async ({ firstRowValues, laterRows, expected }) => {
    mockStatement.runAsync.mockResolvedValueOnce({ changes: 0, firstRowValues });
    mockStatement.getColumnNamesAsync.mockResolvedValue(['value']);
    mockStatement.getAllAsync.mockResolvedValue(laterRows);
    const connection = await openExpoSqlConnection();

    expect(await connection.getAllAsync('SELECT value FROM items', [])).toEqual(expected);
  });

  it('reports a full disk, which fails both the statement and its finalization', async () => {
    const nativeError = new Error('Call rejected.\n→ Caused by: Error code 13: database or disk is full');
    mockStatement.runAsync.mockRejectedValueOnce(nativeError);
    mockStatement.finalizeAsync.mockRejectedValueOnce(nativeError);
    const database = createDatabase(await openExpoSqlConnection());

    const write = database.runTask((connection) => connection.runAsync('DELETE FROM items', []));

    await expect(write).rejects.toBeInstanceOf(StorageFullError);
  });

  it('closes the native database', async () => {
    const connection = await openExpoSqlConnection();

    await connection.closeAsync();

    expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
  });
});
