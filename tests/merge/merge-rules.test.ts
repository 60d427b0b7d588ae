import { correctProduct } from '../../src/commands/correct-product';
import { deletePackage } from '../../src/commands/delete-package';
import { editPackage } from '../../src/commands/edit-package';
import { findPackage } from '../../src/storage/queries/packages';
import { getProduct } from '../../src/storage/queries/products';
import { shoppingItems } from '../../src/storage/schema/shopping-items';
import { consumeStock, listRemainingAmounts, listRows, stockProduct } from '../support/stock-builders';
import { addTestHome, createTestHome, type TestHome } from '../support/test-database';
import {
  exchangeFiles,
  joinHome,
  readUserTables,
  receiveHome,
  sendFile,
  writeHome,
} from '../support/transfer';

const EXPIRY = { date: '2027-03-01', kind: 'useBy' } as const;

let first: TestHome, second: TestHome, productId: string, packageId: string;

// Two phones that share a home with one litre of milk.
beforeEach(async () => {
  first = await createTestHome();
  ({ productId, packageId } = stockProduct(first));
  second = await joinHome(first);
});

/** Both phones write their file before either reads the other's. */
function expectOnBothPhones(readValue: (phone: TestHome) => unknown, expected: unknown): void {
  expect([first, second].map(readValue)).toEqual([expected, expected]);
}

const readPackage = (phone: TestHome) => findPackage(phone.connection, packageId);

test('the consumption of both phones counts', async () => {
  consumeStock(first, productId, { amountMilli: 300_000 });
  consumeStock(second, productId, { amountMilli: 200_000 });
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => listRemainingAmounts(phone, productId), [500_000]);
});

test('edits to different fields both survive', async () => {
  first.run(editPackage, { packageId, expiry: EXPIRY });
  second.run(editPackage, { packageId, purchasedOn: '2027-01-02' });
  await exchangeFiles(first, second);
  expectOnBothPhones(readPackage, expect.objectContaining({ expiry: EXPIRY, purchasedOn: '2027-01-02' }));
});

test('an edit made after seeing another wins, although its clock is ten years behind', async () => {
  first.afterDays(3650).run(editPackage, { packageId, purchasedOn: '2027-01-01' });
  await sendFile(first, second);
  second.run(editPackage, { packageId, purchasedOn: '2027-01-02' });
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => readPackage(phone)?.purchasedOn, '2027-01-02');
});

test('of two concurrent edits the later one wins on both phones', async () => {
  first.afterDays(1).run(editPackage, { packageId, purchasedOn: '2027-01-01' });
  second.run(editPackage, { packageId, purchasedOn: '2027-01-02' });
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => readPackage(phone)?.purchasedOn, '2027-01-01');
});

test('a deletion holds against a later concurrent edit', async () => {
  first.run(deletePackage, { packageId });
  second.afterDays(1).run(editPackage, { packageId, expiry: EXPIRY });
  await exchangeFiles(first, second);
  expectOnBothPhones(readPackage, null);
});

test('a product that both phones finish is listed once', async () => {
  for (const phone of [first, second]) consumeStock(phone, productId);
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => listRows(phone, shoppingItems).length, 1);
});

test('a product that only the merged consumption uses up is listed', async () => {
  for (const phone of [first, second]) consumeStock(phone, productId, { amountMilli: 500_000 });
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => listRows(phone, shoppingItems).map((row) => row.automaticReason), ['usedUp']);
});

test('an old or repeated file changes nothing', async () => {
  const oldFile = await writeHome(first);
  first.run(deletePackage, { packageId });
  const newFile = await writeHome(first);
  await receiveHome(second, newFile);
  const expected = readUserTables(second);

  for (const file of [oldFile, newFile]) expect((await receiveHome(second, file)).changeCounts).toEqual({});

  expect(readUserTables(second)).toEqual({ ...expected, home_shares: expect.anything() });
});

test('the preview counts the changes by kind', async () => {
  stockProduct(first, { name: 'Un', packageCount: 2 });
  consumeStock(first, productId);
  first.run(editPackage, { packageId, expiry: EXPIRY });

  expect(await sendFile(first, second)).toEqual({
    homeName: 'Ev',
    isNewHome: false,
    changeCounts: { addedPackage: 2, editedPackage: 1, stockEvent: 1 },
  });
});

test('the receiver calculates the grade from merged nutrients', async () => {
  const readGrade = (phone: TestHome) => getProduct(phone.connection, productId).nutriScore;
  const per100 = {
    kcal: 120,
    protein: 3,
    carbs: 20,
    fat: 3,
    sugar: 20,
    saturatedFat: 2,
    fiber: 0,
    salt: 1,
  };
  first.run(correctProduct, { productId, correction: { per100, ingredientsText: 'Şeker, süt' } });
  await exchangeFiles(first, second);
  expectOnBothPhones(readGrade, 'E');
});

test('a product keeps its allergens when another phone concurrently renames it to another food', async () => {
  ({ productId } = stockProduct(first, { name: 'Un' }));
  stockProduct(second, { name: 'Un' });
  second.afterDays(1).run(correctProduct, { productId, correction: { name: 'Pirinç' } });
  await exchangeFiles(first, second);
  expectOnBothPhones((phone) => getProduct(phone.connection, productId).allergens, ['gluten']);
});

describe('allergens that users entered', () => {
  const setTraces = (phone: TestHome, traces) =>
    phone.run(correctProduct, { productId, correction: { traces } });
  const readTraces = (phone: TestHome) => new Set(getProduct(phone.connection, productId).traces);

  test('merge to their union when they were entered concurrently', async () => {
    setTraces(first, ['nuts']);
    setTraces(second, ['sesame']);
    await exchangeFiles(first, second);
    expectOnBothPhones(readTraces, new Set(['nuts', 'sesame']));
  });

  test('include those of an ingredient list that a concurrent one replaced', async () => {
    first.run(correctProduct, { productId, correction: { ingredientsText: 'Süt. Fındık içerebilir.' } });
    second.afterDays(1).run(correctProduct, { productId, correction: { ingredientsText: 'Süt' } });
    await exchangeFiles(first, second);
    expectOnBothPhones(readTraces, new Set(['nuts']));
  });

  test('stay removed when the other entry had been seen', async () => {
    setTraces(first, ['nuts']);
    await sendFile(first, second);
    setTraces(second, ['sesame']);
    await exchangeFiles(first, second);
    expectOnBothPhones(readTraces, new Set(['sesame']));
  });

  test('merge to their union when one was entered before the product was in the shared home', async () => {
    const privateHome = addTestHome(first.connection);
    ({ productId } = stockProduct(privateHome, { name: 'Helva', correction: { traces: ['nuts'] } }));
    await exchangeFiles(first, second);
    stockProduct(second, { name: 'Helva', correction: { traces: ['peanuts'] } });

    await sendFile(second, first);
    await sendFile(first, second);

    expectOnBothPhones(readTraces, new Set(['nuts', 'peanuts']));
  });

  test('merge to their union when the product has only been sent in one direction', async () => {
    const privateHome = addTestHome(first.connection);
    ({ productId } = stockProduct(privateHome, { name: 'Helva', correction: { traces: ['nuts'] } }));
    await exchangeFiles(first, second);
    stockProduct(second, { name: 'Helva' });
    await sendFile(second, first);
    setTraces(second, ['peanuts']);

    await sendFile(second, first);

    expect(readTraces(first)).toEqual(new Set(['nuts', 'peanuts']));
  });
});
