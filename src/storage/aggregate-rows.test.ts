import { getTableColumns } from 'drizzle-orm';
import { createTestHome } from '../../tests/support/test-database';
import { renameHome } from '../commands/rename-home';
import { aggregateRows } from './aggregate-rows';
import { homes } from './schema/homes';
import { products } from './schema/products';
import { insertRow } from './write-rows';

test('returns the same values as a plain select', async () => {
  const { connection, run } = await createTestHome();
  const values = {
    name: '"Süt" \\ [1]',
    gramsPerPiece: 100 / 3,
    allergens: ['milk' as const],
    novaGroup: 1 as const,
  };
  run((context) => [values, {}].map((row) => insertRow(context, products, row)), undefined);

  const result = connection
    .select({ rows: aggregateRows(getTableColumns(products)) })
    .from(products)
    .get();

  expect(result?.rows).toEqual(connection.select().from(products).all());
  expect(result?.rows[0]).toMatchObject(values);
});

async function prepareNameList() {
  const home = await createTestHome();
  const statement = home.connection
    .select({ rows: aggregateRows({ name: homes.name }) })
    .from(homes)
    .prepare();
  return { home, listNames: () => statement.get()?.rows };
}

test('a prepared statement returns the same rows while they are unchanged', async () => {
  const { listNames } = await prepareNameList();

  expect(listNames()).toBe(listNames());
});

test('a prepared statement returns a changed row', async () => {
  const { home, listNames } = await prepareNameList();
  listNames();

  home.run(renameHome, { homeId: home.homeId, name: 'Yazlık' });

  expect(listNames()).toEqual([{ name: 'Yazlık' }]);
});
