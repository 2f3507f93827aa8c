import initSqlJs from 'sql.js';

import { SqlJsClient } from './sql-js-client';

async function createClient() {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  database.run('CREATE TABLE item (id UNIQUE)');
  const client = new SqlJsClient(database);
  const executeQuery = (query, parameters = []) =>
    client.prepareSync(query).executeSync(parameters).getAllSync();
  return { database, client, executeQuery };
}

it('prepares a statement once for repeated executions', async () => {
  const { database, executeQuery } = await createClient();
  const prepare = jest.spyOn(database, 'prepare');

  executeQuery('INSERT INTO item VALUES (?)', [1]);
  executeQuery('INSERT INTO item VALUES (?)', [2]);

  expect(prepare).toHaveBeenCalledTimes(1);
});

it('executes a statement again after it has failed', async () => {
  const { executeQuery } = await createClient();
  executeQuery('INSERT INTO item VALUES (?)', [1]);
  expect(() => executeQuery('INSERT INTO item VALUES (?)', [1])).toThrow('UNIQUE');

  executeQuery('INSERT INTO item VALUES (?)', [2]);

  expect(executeQuery('SELECT id FROM item')).toEqual([{ id: 1 }, { id: 2 }]);
});

it('keeps pragmas across an export', async () => {
  const { client, executeQuery } = await createClient();
  executeQuery('PRAGMA foreign_keys = ON');

  client.exportBytes();

  expect(executeQuery('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});
