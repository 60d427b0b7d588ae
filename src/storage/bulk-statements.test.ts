import { isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { createTestDatabase } from '../../tests/support/test-database';
import { insertInBatches, matchAnyValue } from './bulk-statements';
import { products } from './schema/products';

let connection;
beforeEach(async () => {
  connection = await createTestDatabase();
});

function insertProducts(valuesList) {
  const rows = valuesList.map((values, index) => ({
    id: String(index),
    createdTimestamp: '1',
    fieldTimestamps: {},
    isDeleted: false,
    ...values,
  }));
  insertInBatches(connection, products, rows);
  return connection.select().from(products).all();
}

test('text, JSON, boolean and integer values round-trip', () => {
  const values = {
    barcode: '0042',
    name: 'Şef\'in "sütü" \\ 🥛\n',
    allergens: ['milk'],
    isDeleted: true,
    fetchedAtMs: Number.MAX_SAFE_INTEGER,
  };
  expect(insertProducts([values])).toMatchObject([values]);
});

test('real values round-trip exactly', () => {
  const sizes = fc.sample(fc.tuple(fc.integer({ min: 1 }), fc.integer({ min: 1, max: 99_000 })), {
    seed: 1,
    numRuns: 2000,
  });
  const weights = sizes.map(([measuredMilli, piecesMilli]) => measuredMilli / piecesMilli);
  const rows = insertProducts(weights.map((gramsPerPiece) => ({ gramsPerPiece })));
  expect(rows.map((row) => row.gramsPerPiece)).toEqual(weights);
});

test('a null or omitted JSON field is SQL NULL', () => {
  insertProducts([{ allergens: null }, {}]);
  expect(connection.select().from(products).where(isNull(products.allergens)).all()).toHaveLength(2);
});

test('inserts every row of several batches', () => {
  expect(insertProducts(Array(2001).fill({}))).toHaveLength(2001);
});

test("matches more values than SQLite's parameter limit", () => {
  insertProducts([{}, {}]);
  const ids = Array.from({ length: 40_000 }, (_, index) => String(index + 1));
  expect(connection.select().from(products).where(matchAnyValue(products.id, ids)).all()).toMatchObject([
    { id: '1' },
  ]);
});
