import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import initSqlJs from 'sql.js';
import { createFakeDatabase } from '../../dev/fakes/fake-database';
import type { FixtureExpectations } from '../../scripts/freeze-fixtures';
import type { Connection } from '../../src/storage/connection';
import { prepareDatabase } from '../../src/storage/prepare-database';
import { listPantry } from '../../src/storage/queries/pantry';
import { consumeStock } from '../support/stock-builders';
import { createTestDatabase, getTestHome, type TestHome } from '../support/test-database';
import { restoreBytes } from '../support/transfer';
import { readContents } from './support/read-contents';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');
const VERSIONS = readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name));

function readSchema(connection: Connection) {
  return connection.all(sql`select name, sql from sqlite_master order by name`);
}

describe.each(VERSIONS)('version %s', (version) => {
  const readFixture = (name: string) => readFileSync(join(FIXTURES_DIRECTORY, version, name));
  const { homeId, recoveryCode, pantries, tables }: FixtureExpectations = JSON.parse(
    readFixture('expected.json').toString(),
  );

  async function openFrozenDatabase(): Promise<TestHome> {
    const { connection } = createFakeDatabase(await initSqlJs(), readFixture('database.sqlite'));
    await prepareDatabase(connection, 'b');
    return getTestHome(connection, homeId);
  }

  test('the fixture has rows in each of its tables', () => {
    expect(Object.keys(tables).filter((name) => tables[name]!.length === 0)).toEqual([]);
  });

  test('the database migrates to the schema of a fresh install', async () => {
    const { connection } = await openFrozenDatabase();

    expect(readSchema(connection)).toEqual(readSchema(await createTestDatabase()));
  });

  test('the database keeps its contents', async () => {
    expect(readContents(await openFrozenDatabase())).toMatchObject({ pantries, tables });
  });

  test('the stock in the database can be consumed', async () => {
    const home = await openFrozenDatabase();

    for (const { product } of listPantry(home.connection, home)) consumeStock(home, product.id);

    expect(listPantry(home.connection, home)).toEqual([]);
  });

  test('the backup restores its contents', async () => {
    const home = getTestHome(await createTestDatabase('b'), homeId);
    // A restore records its own code and date.
    const { backup_state, ...restoredTables } = tables;

    await restoreBytes(home, {
      kind: 'backup',
      code: recoveryCode,
      bytes: new Uint8Array(readFixture('backup.kiler')),
    });

    expect(readContents(home)).toMatchObject({ pantries, tables: restoredTables });
  });
});
