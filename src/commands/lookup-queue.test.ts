import {
  buildProductRecord,
  listRemainingAmounts,
  listRows,
  stockProduct,
} from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { listPendingLookups } from '../storage/queries/pending-lookups';
import { getProduct } from '../storage/queries/products';
import { products } from '../storage/schema/products';
import { completeLookup, queueLookup } from './lookup-queue';

const record = buildProductRecord();
const { barcode } = record;

let home;
beforeEach(async () => {
  home = await createTestHome();
});

function listDelaysMs() {
  return listPendingLookups(home.connection).map(
    ({ nextAttemptAtMs }) => nextAttemptAtMs - home.now.getTime(),
  );
}

test('a lookup queued without a failure is due at once', () => {
  home.run(queueLookup, { barcode, hasFailed: false });
  expect(listDelaysMs()).toEqual([0]);
});

test('a second failure doubles the delay of the same entry', () => {
  home.run(queueLookup, { barcode, hasFailed: true });
  home.run(queueLookup, { barcode, hasFailed: true });
  expect(listDelaysMs()).toEqual([30_000]);
});

test('the queue lists the next attempt first', () => {
  home.run(queueLookup, { barcode, hasFailed: true });
  home.run(queueLookup, { barcode: '8690000000029', hasFailed: false });
  expect(listPendingLookups(home.connection)).toMatchObject([{ barcode: '8690000000029' }, { barcode }]);
});

test('a lookup that finds nothing leaves the queue', () => {
  home.run(queueLookup, { barcode, hasFailed: false });
  home.run(completeLookup, { barcode, record: null });
  expect(listPendingLookups(home.connection)).toEqual([]);
});

test('a barcode queued after a completed lookup starts with the first delay', () => {
  home.run(queueLookup, { barcode, hasFailed: true });
  home.run(completeLookup, { barcode, record: null });
  home.run(queueLookup, { barcode, hasFailed: true });
  expect(listDelaysMs()).toEqual([15_000]);
});

test('completing a lookup that was never queued stores the record', () => {
  home.run(completeLookup, { barcode, record });
  expect(listRows(home, products)).toMatchObject([record]);
});

describe('a late lookup', () => {
  function stockPieceAndCompleteLookup(correction) {
    const { productId } = stockProduct(home, {
      product: { kind: 'barcode', barcode },
      size: { amountMilli: 1000, unit: 'pcs' },
      correction,
    });
    home.run(queueLookup, { barcode, hasFailed: false });
    home.run(completeLookup, { barcode, record });
    return getProduct(home.connection, productId);
  }

  test('fills the piece weight and keeps the unit and the amount', () => {
    const product = stockPieceAndCompleteLookup({});
    expect(product).toMatchObject({ unit: 'pcs', gramsPerPiece: 1000 });
    expect(listRemainingAmounts(home, product.id)).toEqual([1000]);
  });

  test('keeps the name and piece weight that the user entered', () => {
    const correction = { name: 'Köy sütü', gramsPerPiece: 500 };
    expect(stockPieceAndCompleteLookup(correction)).toMatchObject({ ...correction, nutriScore: 'B' });
  });
});
