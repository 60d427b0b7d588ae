import { getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { listSharedTables, LOCAL_TABLES, USER_TABLES } from '../../src/storage/transfer/table-registry';
import { createTestDatabase } from '../support/test-database';

test('the registry classifies every table of the database once', async () => {
  const tableNames = (await createTestDatabase())
    .values<[string]>(
      sql`select name from sqlite_master where type = 'table' and name <> '__drizzle_migrations'`,
    )
    .flat();
  const registeredTables = [...USER_TABLES.map(({ table }) => table), ...Object.values(LOCAL_TABLES).flat()];
  expect(registeredTables.map(getTableName).sort()).toEqual(tableNames.sort());
});

test.each(USER_TABLES)('every column of $name has a schema', ({ getRowSchema }) => {
  expect(getRowSchema).not.toThrow();
});

test('a table follows the tables that it references', () => {
  const tables = USER_TABLES.map(({ table }) => table);
  const misplacedTables = tables.filter((table, index) =>
    getTableConfig(table).foreignKeys.some(
      (key) => !tables.slice(0, index).includes(key.reference().foreignTable),
    ),
  );
  expect(misplacedTables.map(getTableName)).toEqual([]);
});

test('a home shared without finances consists of these tables', () => {
  expect(listSharedTables(false).map(({ name }) => name)).toEqual([
    'homes',
    'products',
    'product_corrections',
    'home_products',
    'packages',
    'stock_events',
    'shopping_items',
  ]);
});
