import fc from 'fast-check';
import { addShoppingItems } from '../../src/commands/add-shopping-items';
import { checkShoppingItem } from '../../src/commands/check-shopping-item';
import { correctProduct } from '../../src/commands/correct-product';
import { deletePackage } from '../../src/commands/delete-package';
import { editPackage } from '../../src/commands/edit-package';
import { removeShoppingItems } from '../../src/commands/remove-shopping-items';
import { renameHome } from '../../src/commands/rename-home';
import { ALLERGENS } from '../../src/domain/product/allergen';
import { deriveNamedProduct } from '../../src/domain/product/named-product';
import { UNITS } from '../../src/domain/quantity/quantity';
import { createProductDraft } from '../../src/domain/shopping/shopping-item';
import { rebuildStockProjection } from '../../src/storage/projection/rebuild-stock-projection';
import { getProduct, hasPackages } from '../../src/storage/queries/products';
import { products } from '../../src/storage/schema/products';
import { shoppingItems } from '../../src/storage/schema/shopping-items';
import { packages, stockEvents } from '../../src/storage/schema/stock';
import { stockMovements } from '../../src/storage/schema/stock-projection';
import { consumeStock, listRemainingAmounts, listRows, stockProduct } from '../support/stock-builders';
import { addTestHome, createTestHome, getTestHome, type TestHome } from '../support/test-database';
import {
  joinHome,
  readChunks,
  readDerivedTables,
  sendFile,
  sendQrFrames,
  writeHome,
} from '../support/transfer';

const NAMES = ['Süt', 'Un', 'Tarhana'];
const DAY_MS = 86_400_000;

type Phone = TestHome & { privateHomeId: string };

function pickItem<Item>(items: readonly Item[], seed: number): Item | undefined {
  return items[seed % items.length];
}

function stockAnyProduct(home: TestHome, seed: number) {
  const name = pickItem(NAMES, seed)!;
  const { id } = deriveNamedProduct(name);
  const unit = hasPackages(home.connection, id)
    ? getProduct(home.connection, id).unit
    : pickItem(UNITS, seed >> 2)!;
  return stockProduct(home, { name, size: { amountMilli: 4000, unit }, priceKurus: seed });
}

function withRow(table, runAction: (phone: Phone, row, seed: number) => unknown) {
  return (phone: Phone, seed: number) => {
    const row = pickItem(
      listRows(phone, table).filter(({ homeId }) => homeId !== phone.privateHomeId),
      seed,
    );
    return row && runAction(phone, row, seed);
  };
}

function consumeIfStocked(phone: Phone, productId: string, amountMilli: number | 'all') {
  const isStocked = listRemainingAmounts(phone, productId).length > 0;
  return isStocked && consumeStock(phone, productId, { amountMilli, outcome: 'eaten' });
}

/** Each returns the command's run, or a falsy value when the phone has nothing to apply it to. */
const ACTIONS = {
  stock: stockAnyProduct,
  stockInPrivateHome: (phone: Phone, seed: number) =>
    stockAnyProduct(getTestHome(phone.connection, phone.privateHomeId, phone.now), seed),
  consume: withRow(packages, (phone, row, seed) => consumeIfStocked(phone, row.productId, 1 + seed * 5)),
  finish: withRow(packages, (phone, row) => consumeIfStocked(phone, row.productId, 'all')),
  setRemaining: withRow(packages, (phone, row, seed) =>
    phone.run(editPackage, { packageId: row.id, remainingMilli: seed }),
  ),
  setExpiry: withRow(packages, (phone, row, seed) =>
    phone.run(editPackage, {
      packageId: row.id,
      expiry: seed % 4 ? { date: `${2030 + seed}-01-01`, kind: 'useBy' } : null,
    }),
  ),
  deletePackage: withRow(packages, (phone, row) => phone.run(deletePackage, { packageId: row.id })),
  correctProduct: withRow(products, (phone, row, seed) =>
    phone.run(correctProduct, {
      productId: row.id,
      correction: seed % 2 ? { brand: `Marka ${seed}` } : { allergens: [pickItem(ALLERGENS, seed)!] },
    }),
  ),
  addItem: (phone: Phone, seed: number) =>
    phone.run(addShoppingItems, {
      homeId: phone.homeId,
      drafts: [createProductDraft(deriveNamedProduct(pickItem(NAMES, seed)!))],
    }),
  checkItem: withRow(shoppingItems, (phone, row) =>
    phone.run(checkShoppingItem, { itemId: row.id, isChecked: !row.isChecked }),
  ),
  removeItem: withRow(shoppingItems, (phone, row) => phone.run(removeShoppingItems, { itemIds: [row.id] })),
  renameHome: (phone: Phone, seed: number) =>
    phone.run(renameHome, { homeId: phone.homeId, name: `Ev ${seed}` }),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  clockSkewMs: fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
  action: fc.constantFrom('file', 'qr', 'qr', 'qr', 'stock', 'consume', ...Object.keys(ACTIONS)),
  seed: fc.nat(999),
  isUndone: fc.nat(5).map((value) => value === 5),
});

/** Runs random steps on three phones, exchanges by QR until nothing is left, and passes the result to `checkResult`. */
function assertAfterExchanges(
  seed: number,
  checkResult: (phones: Phone[], writtenEventIds: Set<string>) => void | Promise<void>,
): Promise<void> {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 50, size: 'max' }),
    async (steps) => {
      const home = await createTestHome();
      const phones = [home, await joinHome(home, 'b'), await joinHome(home, 'c')].map((phone) => ({
        ...phone,
        privateHomeId: addTestHome(phone.connection).homeId,
      }));
      const writtenEventIds = new Set<string>();

      for (const { phoneIndex, clockSkewMs, action, seed, isUndone } of steps) {
        const phone = {
          ...phones[phoneIndex]!,
          ...phones[phoneIndex]!.atTime(new Date(home.now.getTime() + clockSkewMs)),
        };
        const sender = phones[(phoneIndex + 1 + (seed % 2)) % 3]!;
        if (action === 'file') await sendFile(sender, phone, { includesFinances: seed % 3 === 0 });
        if (action === 'qr') await sendQrFrames(sender, phone);

        const commandRun = ACTIONS[action]?.(phone, seed);
        if (!commandRun) continue;
        if (isUndone) phone.undo(commandRun);
        else
          for (const { table, row } of commandRun.changes)
            if (table === stockEvents) writtenEventIds.add(row.id);
      }

      // A merge can itself write, so one round is not enough.
      for (let index = 0; index < 9; index += 1)
        await sendQrFrames(phones[index % 3]!, phones[(index + 1) % 3]!);
      await checkResult(phones, writtenEventIds);
    },
  );
  // A bias towards small numbers would make the phones pick the same units.
  return fc.assert(property, { seed, numRuns: 8, unbiased: true, endOnFailure: true });
}

test('three phones converge to the same shared rows', () =>
  assertAfterExchanges(1, async (phones) => {
    const [first, second, third] = await Promise.all(
      phones.map(async (phone) => (await readChunks(await writeHome(phone))).slice(1)),
    );
    expect(second).toEqual(first);
    expect(third).toEqual(first);
  }));

test('every phone has every consumption, with the same effect', () =>
  assertAfterExchanges(2, (phones, writtenEventIds) => {
    const listMovements = ({ connection }: Phone) =>
      connection
        .select()
        .from(stockMovements)
        .orderBy(stockMovements.packageId, stockMovements.eventTimestamp)
        .all();
    for (const phone of phones) {
      expect(new Set(listRows(phone, stockEvents).map(({ id }) => id))).toEqual(writtenEventIds);
      expect(listMovements(phone)).toEqual(listMovements(phones[0]!));
    }
  }));

test('every package is in the unit of its product', () =>
  assertAfterExchanges(3, (phones) => {
    for (const phone of phones) {
      const rows = listRows(phone, packages);
      expect(rows.map((row) => getProduct(phone.connection, row.productId).unit)).toEqual(
        rows.map((row) => row.unit),
      );
    }
  }));

test('the projection that merges updated equals a rebuilt one', () =>
  assertAfterExchanges(4, (phones) => {
    for (const phone of phones) {
      const projection = readDerivedTables(phone);
      for (const homeId of [phone.homeId, phone.privateHomeId])
        rebuildStockProjection(phone.connection, homeId);
      expect(projection).toEqual(readDerivedTables(phone));
    }
  }));
