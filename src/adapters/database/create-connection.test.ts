import { sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';
import { createConnection, MAX_CACHED_STATEMENT_COUNT } from './create-connection';

const homes = sqliteTable('homes', { name: text('name') });

function createMockConnection(rows: unknown[] = []) {
  const executeSync = jest.fn(() => ({ getAllSync: () => rows }));
  const statement = { executeSync, executeForRawResultSync: executeSync, finalizeSync: jest.fn() };
  const prepareSync = jest.fn(() => statement);
  return {
    connection: createConnection({ prepareSync } as unknown as SQLiteDatabase),
    prepareSync,
    statement,
  };
}

test('a select returns mapped rows', () => {
  const { connection } = createMockConnection([['Ev'], ['Yazlık']]);
  expect(connection.select().from(homes).all()).toEqual([{ name: 'Ev' }, { name: 'Yazlık' }]);
});

test('a raw get returns the first row', () => {
  const { connection } = createMockConnection([{ name: 'Ev' }, { name: 'Yazlık' }]);
  expect(connection.get(sql`select name from homes`)).toEqual({ name: 'Ev' });
});

test('a repeated query is prepared once', () => {
  const { connection, prepareSync } = createMockConnection();
  connection.transaction((transaction) => transaction.delete(homes).run());
  connection.transaction((transaction) => transaction.delete(homes).run());

  expect(prepareSync.mock.calls.flat()).toEqual(['begin', 'delete from "homes"', 'commit']);
});

test('a full cache finalizes one statement for each new one', () => {
  const { connection, statement } = createMockConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT + 3; index += 1) connection.run(`select ${index}`);

  expect(statement.finalizeSync).toHaveBeenCalledTimes(3);
});

test('a full cache keeps a recently used statement', () => {
  const { connection, prepareSync } = createMockConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT * 2; index += 1) {
    connection.run(`select ${index}`);
    connection.run('select null');
  }

  expect(prepareSync.mock.calls.flat().filter((source) => source === 'select null')).toHaveLength(1);
});

test('a statement that throws is finalized', () => {
  const { connection, statement } = createMockConnection();
  statement.executeSync.mockImplementation(() => {
    throw new Error('disk is full');
  });

  expect(() => connection.delete(homes).run()).toThrow('disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('a statement that threw is prepared again', () => {
  const { connection, prepareSync, statement } = createMockConnection();
  statement.executeSync.mockImplementationOnce(() => {
    throw new Error('disk is full');
  });
  expect(() => connection.delete(homes).run()).toThrow('disk is full');

  connection.delete(homes).run();

  expect(prepareSync).toHaveBeenCalledTimes(2);
});
