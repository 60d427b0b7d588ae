import type { SeededRandom } from '../../../bench/seeded-random';
import { addPackages, type AddPackagesInput } from '../../../src/commands/add-packages';
import { addPackagesWithExpense } from '../../../src/commands/add-packages-with-expense';
import { addTripPackages } from '../../../src/commands/add-trip-packages';
import { checkStock } from '../../../src/commands/check-stock';
import { consumeProduct } from '../../../src/commands/consume-product';
import { deletePackage } from '../../../src/commands/delete-package';
import { editPackage } from '../../../src/commands/edit-package';
import { logFoods } from '../../../src/commands/food-log';
import {
  stockListItems,
  stockProposals,
  stockReceipt,
  stockScanBatch,
} from '../../../src/commands/stock-proposals';
import { movePackage, resetPackageStorage, setPackageOpened } from '../../../src/commands/store-package';
import { takeStock, type StockWithdrawal } from '../../../src/commands/take-stock';
import { addDays } from '../../../src/domain/calendar/local-date';
import { STORAGE_LOCATIONS } from '../../../src/domain/catalogue/storage-location';
import type { Quantity } from '../../../src/domain/quantity/quantity';
import { CONSUMPTION_OUTCOMES } from '../../../src/domain/stock/consumption';
import type { Expiry } from '../../../src/domain/stock/expiry';
import { createDraft, type StockingSource } from '../../../src/domain/stocking/stocking-draft';
import type { StockingProposal } from '../../../src/domain/stocking/stocking-proposal';
import { listScanBatch } from '../../../src/storage/queries/scan-batch';
import { shoppingItems } from '../../../src/storage/schema/shopping-items';
import { packages } from '../../../src/storage/schema/stock';
import type { RowChange } from '../../../src/storage/write-rows';
import { proposeDrafts } from '../../support/stocking-builders';
import type { TestHome } from '../../support/test-database';
import {
  createFoodChoice,
  createReceipt,
  createSlot,
  defineCase,
  listHomePackages,
  listHomeRows,
  listNonEmptyPackages,
} from './command-case';
import { getPackage, removePackage, takeAmount, type StockModel } from './stock-model';

const PRODUCT_NAMES = ['Pirinç', 'Kıyma', 'Beyaz peynir'];

export function createSize(random: SeededRandom): Quantity {
  return { amountMilli: random.getInteger(1, 1000) * 1000, unit: 'g' };
}

export function createExpiry({ today }: TestHome, random: SeededRandom): Expiry | null {
  const date = addDays(today, random.getInteger(-2, 6));
  return random.pickItem([null, { date, kind: 'useBy' }, { date, kind: 'bestBefore' }]);
}

function listPurchases(home: TestHome, random: SeededRandom): AddPackagesInput[] {
  return PRODUCT_NAMES.map((name) => ({
    homeId: home.homeId,
    product: { kind: 'name', name },
    size: createSize(random),
    packageCount: random.getInteger(1, 3),
    expiry: createExpiry(home, random),
    priceKurus: random.getInteger(1, 500_00),
    purchasedOn: home.today,
  }));
}

function listWithdrawals(home: TestHome, random: SeededRandom): StockWithdrawal[] {
  return listNonEmptyPackages(home).map(({ homeId, productId, packageId }) => ({
    homeId,
    productId,
    packageId: random.getFraction() < 0.5 ? packageId : undefined,
    amountMilli: random.pickItem(['all', 1, 100_000, random.getInteger(1, 2_000_000)] as const),
    outcome: random.pickItem(CONSUMPTION_OUTCOMES),
  }));
}

function createProposals(home: TestHome, random: SeededRandom, source: StockingSource, id = 'draft') {
  const product = { kind: 'name', name: random.pickItem(PRODUCT_NAMES) } as const;
  return proposeDrafts(home, source, [
    createDraft({ id, product, size: createSize(random), isSeparatePurchase: true }),
  ]);
}

type Purchase = Pick<AddPackagesInput, 'size' | 'packageCount' | 'expiry'>;

/** Only the ids, which the command generates, come from `changes`. */
function addPurchases(model: StockModel, purchases: Purchase[], { changes }: { changes: RowChange[] }): void {
  const newRows = changes.filter(({ table }) => table === packages).map(({ row }) => row);
  for (const { size, packageCount, expiry } of purchases) {
    for (let index = 0; index < packageCount; index += 1) {
      const { id, productId } = newRows.shift()!;
      const amounts = { initialMilli: size.amountMilli, remainingMilli: size.amountMilli };
      model.push({ id, productId: String(productId), ...amounts, date: expiry?.date, isMarkedOpened: false });
    }
  }
}

function addPurchase(model: StockModel, purchase: Purchase, commandRun: { changes: RowChange[] }): void {
  addPurchases(model, [purchase], commandRun);
}

function addProposals(
  model: StockModel,
  { proposals }: { proposals: StockingProposal[] },
  commandRun: { changes: RowChange[] },
): void {
  const purchases = proposals.map(({ draft, size, estimatedExpiry }) => ({
    size,
    packageCount: draft.packageCount,
    expiry: estimatedExpiry,
  }));
  addPurchases(model, purchases, commandRun);
}

/** The date rules have their own tests, so the model takes the date in effect from the command's `result`. */
function updateDate(
  model: StockModel,
  { packageId }: { packageId: string },
  { result }: { result: Expiry | null },
): void {
  getPackage(model, packageId).date = result?.date;
}

/** Undo keeps the product that these commands store, because later packages may depend on it. */
export const PURCHASE_CASES = [
  defineCase(addPackages, listPurchases, addPurchase),
  defineCase(addPackagesWithExpense, listPurchases, addPurchase),
  defineCase(
    addTripPackages,
    (home, random) =>
      listPurchases(home, random).map((purchase) => ({
        ...purchase,
        source: 'list' as const,
        tripMatches: [],
      })),
    addPurchase,
  ),
  defineCase(
    stockProposals,
    (home, random) => [
      { homeId: home.homeId, source: 'manual' as const, proposals: createProposals(home, random, 'manual') },
    ],
    addProposals,
  ),
  defineCase(
    stockListItems,
    (home, random) =>
      listHomeRows(home, shoppingItems)
        .slice(0, 1)
        .map(({ id }) => ({
          homeId: home.homeId,
          source: 'list' as const,
          proposals: createProposals(home, random, 'list', id),
        })),
    addProposals,
  ),
  defineCase(
    stockReceipt,
    (home, random) => [
      {
        receipt: createReceipt(home),
        proposals: createProposals(home, random, 'receipt'),
        initialDrafts: [],
      },
    ],
    addProposals,
  ),
  defineCase<{ homeId: string; proposals: StockingProposal[] }, number>(
    stockScanBatch,
    (home) => [{ homeId: home.homeId, proposals: listScanBatch(home.connection, home) }],
    addProposals,
  ),
];

export const STOCK_CHANGE_CASES = [
  defineCase(consumeProduct, listWithdrawals, takeAmount),
  defineCase(takeStock, listWithdrawals, takeAmount),
  defineCase(
    logFoods,
    (home, random) =>
      listWithdrawals(home, random).map((withdrawal) => ({
        slot: createSlot(home),
        items: [{ ...createFoodChoice(random), withdrawal }],
      })),
    (model, { items }) => takeAmount(model, items[0]!.withdrawal!),
  ),
  defineCase(deletePackage, listHomePackages, (model, { packageId }) => removePackage(model, packageId)),
  defineCase(
    editPackage,
    (home, random) =>
      listHomeRows(home, packages).map(({ id, initialMilli }) => ({
        packageId: id,
        priceKurus: random.getInteger(1, 500_00),
        remainingMilli: random.getInteger(0, initialMilli),
      })),
    (model, { packageId, remainingMilli }) => {
      getPackage(model, packageId).remainingMilli = remainingMilli!;
    },
  ),
  defineCase(
    checkStock,
    (home, random) =>
      listNonEmptyPackages(home).map(({ homeId, productId, packageId }) => ({
        homeId,
        productId,
        packageIds: [packageId],
        answer: random.pickItem(['full', 'half', 'empty', 'unchanged'] as const),
      })),
    (model, { packageIds, answer }) => {
      const stock = getPackage(model, packageIds[0]!);
      if (answer === 'full') stock.remainingMilli = stock.initialMilli;
      if (answer === 'half') stock.remainingMilli = stock.initialMilli / 2;
      if (answer === 'empty') stock.remainingMilli = 0;
    },
  ),
  defineCase(
    movePackage,
    (home, random) =>
      listNonEmptyPackages(home).map(({ packageId }) => ({
        packageId,
        location: random.pickItem(STORAGE_LOCATIONS),
      })),
    updateDate,
  ),
  defineCase(
    setPackageOpened,
    (home, random) =>
      listNonEmptyPackages(home).map(({ packageId }) => ({
        packageId,
        isOpened: random.pickItem([true, false]),
      })),
    (model, input, commandRun) => {
      getPackage(model, input.packageId).isMarkedOpened = input.isOpened;
      updateDate(model, input, commandRun);
    },
  ),
  defineCase(resetPackageStorage, listNonEmptyPackages, (model, input, commandRun) => {
    getPackage(model, input.packageId).isMarkedOpened = false;
    updateDate(model, input, commandRun);
  }),
];
