import { getTableColumns } from 'drizzle-orm';
import { createTestHome } from '../../tests/support/test-database';
import { aggregateRows } from './aggregate-rows';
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
