import { sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SQLiteDatabase } from 'expo-sqlite';
import { createConnection } from './create-connection';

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

test('every statement of a transaction is finalized', () => {
  const { connection, prepareSync, statement } = createMockConnection();
  connection.transaction((transaction) => transaction.delete(homes).run());

  expect(prepareSync.mock.calls.flat()).toEqual(['begin', 'delete from "homes"', 'commit']);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(3);
});

test('a statement that throws is finalized', () => {
  const { connection, statement } = createMockConnection();
  statement.executeSync.mockImplementation(() => {
    throw new Error('disk is full');
  });

  expect(() => connection.delete(homes).run()).toThrow('disk is full');
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
