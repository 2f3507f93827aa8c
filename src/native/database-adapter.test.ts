import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { requireNativeModule } from 'expo';
import { openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { MAX_STATEMENT_COUNT } from '@/services/statement-cache';

import { createDatabaseAdapter } from './database-adapter';

jest.mock('expo', () => {
  const plannerNative = { excludeFromBackup: jest.fn() };
  return { requireNativeModule: () => plannerNative };
});
jest.mock('expo-file-system', () => ({ Directory: jest.fn(() => ({ create: jest.fn() })) }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseSync: jest.fn(),
}));

function buildStatement() {
  const result = { changes: 1, getAllSync: jest.fn(() => [{ id: 1 }, { id: 2 }]) };
  return { result, executeSync: jest.fn(() => result), finalizeSync: jest.fn() };
}

function openClient(firstStatement = buildStatement()) {
  const prepareSync = jest.fn(buildStatement).mockReturnValueOnce(firstStatement);
  jest.mocked(openDatabaseSync).mockReturnValue({ prepareSync });
  return { client: createDatabaseAdapter().openClient(), prepareSync, firstStatement };
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it('excludes the database directory from iOS backups', () => {
  openClient();

  expect(requireNativeModule().excludeFromBackup).toHaveBeenCalledWith('file:///Documents/SQLite');
});

it('does not call the iOS backup exclusion on Android', () => {
  Platform.OS = 'android';

  openClient();

  expect(requireNativeModule().excludeFromBackup).not.toHaveBeenCalled();
});

it('prepares a statement once for repeated executions', () => {
  const { client, prepareSync } = openClient();
  const insert = client.prepareSync('insert');

  insert.executeSync([1]);
  insert.executeSync([2]);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

it('finalizes the least recently used statement when the cache is full', () => {
  const { client, firstStatement } = openClient();

  client.prepareSync('select 1').executeSync([]);
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
    client.prepareSync(`select 2, ${index}`).executeSync([]);
  }

  expect(firstStatement.finalizeSync).toHaveBeenCalledTimes(1);
});

it('prepares an evicted statement again for a caller that kept it', () => {
  const { client, prepareSync, firstStatement } = openClient();
  const select = client.prepareSync('select 1');
  select.executeSync([]);
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) {
    client.prepareSync(`select 2, ${index}`).executeSync([]);
  }

  select.executeSync([]);

  expect(prepareSync).toHaveBeenLastCalledWith('select 1');
  expect(firstStatement.executeSync).toHaveBeenCalledTimes(1);
});

it('reads every row when only the first is requested', () => {
  const { client, firstStatement } = openClient();

  const row = client.prepareSync('select').executeSync([]).getFirstSync();

  expect(row).toEqual({ id: 1 });
  expect(firstStatement.result.getAllSync).toHaveBeenCalledTimes(1);
});

it('removes NUL characters from bound text', () => {
  const { client, firstStatement } = openClient();

  client.prepareSync('insert').executeSync(['before\0after', 5, null]);

  expect(firstStatement.executeSync).toHaveBeenCalledWith(['beforeafter', 5, null]);
});

it('rolls back although finalizing the failed statement throws again', () => {
  const throwError = () => {
    throw new Error('UNIQUE constraint failed');
  };
  const { client, prepareSync } = openClient();
  prepareSync.mockReturnValueOnce({ executeSync: throwError, finalizeSync: throwError });

  const runTransaction = () => drizzle(client).transaction((database) => database.run(sql`insert`));

  expect(runTransaction).toThrow("Failed to run the query 'insert'");
  expect(prepareSync.mock.calls).toEqual([['begin'], ['insert'], ['rollback']]);
});
