import { correctProduct } from '../../src/commands/correct-product';
import { deleteHome } from '../../src/commands/delete-home';
import { editPackage } from '../../src/commands/edit-package';
import { MAX_QR_TRANSFER_BYTES } from '../../src/domain/transfer/qr-frames';
import { findPackage } from '../../src/storage/queries/packages';
import { listPantry } from '../../src/storage/queries/pantry';
import { getProduct } from '../../src/storage/queries/products';
import { consumeStock, listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { addTestHome, createTestHome, type TestHome } from '../support/test-database';
import {
  answerRequest,
  createEmptyPhone,
  joinHome,
  readChunks,
  readUserTables,
  receiveHome,
  replaceColumn,
  restoreBytes,
  sealChunks,
  type SealedBytes,
  sendFile,
  sendQrFrames,
  writeBackup,
  writeHome,
} from '../support/transfer';

let first: TestHome, second: TestHome, productId: string, packageId: string;

beforeEach(async () => {
  first = await createTestHome();
  ({ productId, packageId } = stockProduct(first, { priceKurus: 4250 }));
  second = await joinHome(first);
});

async function countRowsByTable(sealedBytes: SealedBytes): Promise<Record<string, number>> {
  const chunks = (await readChunks(sealedBytes)).slice(1);
  return Object.fromEntries(chunks.map(({ table, columns }) => [table, columns.id!.length]));
}

const readPrice = (phone: TestHome) => findPackage(phone.connection, packageId)?.priceKurus;

describe('a file', () => {
  test('has no row or product of another home', async () => {
    stockProduct(addTestHome(first.connection), { name: 'Un' });
    expect(await countRowsByTable(await writeHome(first))).toEqual({
      homes: 1,
      products: 1,
      home_products: 1,
      packages: 1,
    });
  });

  test('does not tell who ate a product', async () => {
    consumeStock(first, productId, { amountMilli: 200_000, outcome: 'eaten' });
    const chunks = await readChunks(await writeHome(first, { includesFinances: true }));
    expect(JSON.stringify(chunks)).not.toMatch(/eaten|food_log|"usualOutcome":"/);
  });
});

describe('prices', () => {
  test('stay on the phone unless they are selected', () => {
    expect(readPrice(second)).toBeNull();
  });

  test('are not erased by an exchange without them', async () => {
    second.run(editPackage, { packageId, purchasedOn: '2027-01-02' });
    await sendQrFrames(second, first);
    await sendFile(second, first, { includesFinances: true });
    expect(readPrice(first)).toBe(4250);
  });

  test('arrive in a file after exchanges without them', async () => {
    await sendQrFrames(first, second);
    await sendFile(first, second, { includesFinances: true });
    expect(readPrice(second)).toBe(4250);
  });
});

describe('QR frames', () => {
  test('carry only what the receiver lacks', async () => {
    consumeStock(first, productId, { amountMilli: 200_000 });
    first.run(editPackage, { packageId, priceKurus: 5000 });
    expect(await countRowsByTable(await answerRequest(first, second))).toEqual({ stock_events: 1 });
  });

  test('do not return what the receiver sent', async () => {
    expect(await countRowsByTable(await answerRequest(second, first))).toEqual({});
  });

  test('do not return what the receiver wrote under a former device id', async () => {
    const home = addTestHome(first.connection);
    home.run(editPackage, { packageId: stockProduct(home).packageId, purchasedOn: '2027-01-02' });
    home.run(deleteHome, { homeId: first.homeId, newDeviceId: 'd' });
    expect(await countRowsByTable(await answerRequest(await joinHome(home), home))).toEqual({});
  });

  test('return its own writes to a phone that restored a backup from before it first shared the home', async () => {
    const home = addTestHome(first.connection);
    const flour = stockProduct(home, { name: 'Un' });
    const backup = await writeBackup(home);
    consumeStock(home, flour.productId, { amountMilli: 300_000 });
    const partner = await joinHome(home, 'c');
    await restoreBytes(home, backup);
    await writeHome(home);

    await sendQrFrames(partner, home);

    expect(listRemainingAmounts(home, flour.productId)).toEqual([700_000]);
  });

  test('carry a product that is older than the last exchange and new to the home', async () => {
    stockProduct(addTestHome(first.connection), { name: 'Un' });
    await sendQrFrames(first, second);
    const flour = stockProduct(first, { name: 'Un' });
    await sendQrFrames(first, second);
    expect(getProduct(second.connection, flour.productId).name).toBe('Un');
  });

  test('carry back a correction from before the product was in the home', async () => {
    const flour = stockProduct(addTestHome(second.connection), { name: 'Un' });
    second.run(correctProduct, { productId: flour.productId, correction: { brand: 'Değirmen' } });
    await sendQrFrames(second, first);
    stockProduct(first, { name: 'Un' });
    await sendQrFrames(first, second);
    await sendQrFrames(second, first);
    expect(getProduct(first.connection, flour.productId).brand).toBe('Değirmen');
  });

  test('are refused by a phone that lacks what they leave out', async () => {
    const frames = await answerRequest(first, second);
    await expect(receiveHome(await createEmptyPhone(first, 'c'), frames)).rejects.toMatchObject({
      failure: 'missingChanges',
    });
  });

  test('return its own writes to a phone that deleted the home and joined again', async () => {
    const third = await joinHome(first, 'c');
    consumeStock(second, productId, { amountMilli: 200_000 });
    await sendQrFrames(second, third);
    addTestHome(second.connection);
    second.run(deleteHome, { homeId: second.homeId, newDeviceId: 'd' });

    await sendQrFrames(first, second);
    await sendQrFrames(third, second);

    expect(listRemainingAmounts(second, productId)).toEqual([800_000]);
  });

  test('move a home of 150 packages completely and within the time limit', async () => {
    for (let index = 1; index < 150; index += 1) stockProduct(first, { name: `Ürün ${index}` });
    const third = await createEmptyPhone(first, 'c');

    const frames = await answerRequest(first, third);
    await receiveHome(third, frames);

    expect(frames.bytes.length).toBeLessThan(MAX_QR_TRANSFER_BYTES);
    expect(listPantry(third.connection, third)).toEqual(listPantry(first.connection, first));
  });
});

describe('an authentic file with invalid content', () => {
  async function expectRefusal(sealedBytes: SealedBytes, failure = 'invalidContent'): Promise<void> {
    const expected = readUserTables(second);
    await expect(receiveHome(second, sealedBytes)).rejects.toMatchObject({ failure });
    expect(readUserTables(second)).toEqual(expected);
  }

  test.each([
    ['packages', 'initialMilli', '5'],
    ['packages', 'initialMilli', 0],
    ['packages', 'purchasedOn', '2027-02-30'],
    ['packages', 'expiry', { date: 'yarın', kind: 'useBy' }],
    ['packages', 'productId', 'name:missing'],
    ['packages', 'createdTimestamp', 'zzz'],
    ['products', 'category', 'tools'],
    ['products', 'allergens', ['pollen']],
    ['products', 'per100', { kcal: 5 }],
    ['products', 'name', null],
    ['homes', 'isDeleted', true],
  ])('is refused when %s.%s is %j', async (table, field, value) => {
    await expectRefusal(await replaceColumn(await writeHome(first), table, field, value));
  });

  test('cannot write to another home', async () => {
    const { homeId } = addTestHome(second.connection);
    await expectRefusal(await replaceColumn(await writeHome(first), 'packages', 'homeId', homeId));
  });

  test('cannot write personal tables', async () => {
    const file = await writeHome(first);
    const settingsChunk = (await readChunks(await writeBackup(first))).find(
      ({ table }) => table === 'settings',
    )!;
    await expectRefusal(await sealChunks('home', file.code, [...(await readChunks(file)), settingsChunk]));
  });

  test('asks for an update when it has an unknown column', async () => {
    await expectRefusal(await replaceColumn(await writeHome(first), 'packages', 'shelf', 1), 'newerFormat');
  });
});
