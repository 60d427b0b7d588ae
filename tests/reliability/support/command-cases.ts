import type { SeededRandom } from '../../../bench/seeded-random';
import { activateHome } from '../../../src/commands/activate-home';
import { addShoppingItems } from '../../../src/commands/add-shopping-items';
import { checkShoppingItem } from '../../../src/commands/check-shopping-item';
import {
  deleteContribution,
  recordContributionAttempt,
  retryContribution,
} from '../../../src/commands/contribution-queue';
import { correctProduct } from '../../../src/commands/correct-product';
import { createHome } from '../../../src/commands/create-home';
import { deleteHome } from '../../../src/commands/delete-home';
import { addDietMember, deleteDietMember, toggleRestriction } from '../../../src/commands/diet-profiles';
import { editShoppingItem } from '../../../src/commands/edit-shopping-item';
import { ensureProduct } from '../../../src/commands/ensure-product';
import {
  addExpense,
  deleteExpense,
  editExpense,
  saveReceipt,
  setBudget,
} from '../../../src/commands/expenses';
import { deleteFoodLogEntry, editFoodLogEntry } from '../../../src/commands/food-log';
import { recordHomeSent, startSharing } from '../../../src/commands/home-shares';
import { completeLookup, queueLookup } from '../../../src/commands/lookup-queue';
import { reconcileAllHomes } from '../../../src/commands/reconcile-automatic-items';
import { removeShoppingItems } from '../../../src/commands/remove-shopping-items';
import { renameHome } from '../../../src/commands/rename-home';
import { saveProfile } from '../../../src/commands/save-profile';
import { saveReminderSettings } from '../../../src/commands/save-reminder-settings';
import {
  addScan,
  assignInStoreBarcode,
  removeScanDrafts,
  updateScanDraft,
} from '../../../src/commands/scan-batch';
import { updateBackupState } from '../../../src/commands/update-backup-state';
import { ALLERGENS } from '../../../src/domain/product/allergen';
import { parseShoppingItems } from '../../../src/domain/shopping/parse-shopping-items';
import { createTextDraft } from '../../../src/domain/shopping/shopping-item';
import { listScanBatch } from '../../../src/storage/queries/scan-batch';
import { OWN_DIET_PROFILE_ID, dietProfiles } from '../../../src/storage/schema/diet-profiles';
import { expenses } from '../../../src/storage/schema/expenses';
import { foodLogEntries } from '../../../src/storage/schema/food-log';
import { homes } from '../../../src/storage/schema/homes';
import { pendingContributions } from '../../../src/storage/schema/pending-contributions';
import { products } from '../../../src/storage/schema/products';
import { homeShares } from '../../../src/storage/schema/sharing';
import { scanDrafts } from '../../../src/storage/schema/stocking';
import { buildExpenseFields } from '../../support/expense-builders';
import { buildProfile } from '../../support/food-log-builders';
import { listItems } from '../../support/shopping-builders';
import { buildProductRecord, listRows } from '../../support/stock-builders';
import {
  BARCODES,
  createFoodChoice,
  createReceipt,
  createSlot,
  defineCase,
  listHomeRows,
} from './command-case';
import { HISTORY_EDIT_CASES } from './history-edit-cases';
import { PURCHASE_CASES, STOCK_CHANGE_CASES } from './stock-cases';

const ITEM_TEXTS = ['pirinç', '2 kilo kıyma', 'beyaz peynir, ekmek'];

function createName(random: SeededRandom): string {
  return `Ad ${random.getInteger(1, 999)}`;
}

const HOME_CASES = [
  defineCase(createHome, (_, random) => [{ name: createName(random) }]),
  defineCase(renameHome, ({ homeId }, random) => [{ homeId, name: createName(random) }]),
  defineCase(activateHome, (home) => listRows(home, homes).map(({ id }) => ({ homeId: id }))),
  defineCase(deleteHome, (home, random) =>
    listRows(home, homes)
      .filter(({ id }) => id !== home.homeId)
      .map(({ id }) => ({ homeId: id, newDeviceId: random.getInteger(1, 2 ** 30).toString(16) })),
  ),
  defineCase(recordHomeSent, (home) => listRows(home, homeShares)),
  defineCase(startSharing, (home) =>
    listRows(home, homes).map(({ id }) => ({ homeId: id, pairingCode: '0'.repeat(26) })),
  ),
];

const PRODUCT_CASES = [
  defineCase(ensureProduct, () => BARCODES.map((barcode) => ({ kind: 'barcode' as const, barcode }))),
  defineCase(correctProduct, (home, random) =>
    listRows(home, products).map(({ id }) => ({
      productId: id,
      correction: { per100: { kcal: random.getInteger(1, 900) }, allergens: [random.pickItem(ALLERGENS)] },
    })),
  ),
  defineCase(correctProduct, (home) =>
    listRows(home, products)
      .filter(({ barcode }) => barcode !== null)
      .map(({ id }) => ({ productId: id, correction: { brand: 'Yayla' }, isContributed: true })),
  ),
  defineCase(queueLookup, () => BARCODES.map((barcode) => ({ barcode, hasFailed: true }))),
  defineCase(completeLookup, () =>
    BARCODES.map((barcode) => ({ barcode, record: buildProductRecord({ barcode }) })),
  ),
  defineCase(retryContribution, (home) => listRows(home, pendingContributions).map(({ id }) => id)),
  defineCase(deleteContribution, (home) => listRows(home, pendingContributions).map(({ id }) => id)),
  defineCase(recordContributionAttempt, (home, random) =>
    listRows(home, pendingContributions).map(({ contribution }) => ({
      contribution,
      outcome: random.pickItem(['accepted', 'unavailable'] as const),
    })),
  ),
];

const SCAN_CASES = [
  defineCase(addScan, ({ homeId }) => BARCODES.map((barcode) => ({ homeId, barcode }))),
  defineCase(updateScanDraft, (home, random) =>
    listScanBatch(home.connection, home).map(({ draft }) => ({
      ...draft,
      packageCount: random.getInteger(2, 3),
    })),
  ),
  defineCase(removeScanDrafts, (home) =>
    listHomeRows(home, scanDrafts).map(({ id }) => ({ draftIds: [id] })),
  ),
  defineCase(assignInStoreBarcode, () => [
    { barcode: '2712345003506', product: { kind: 'name' as const, name: 'Pastırma' } },
  ]),
];

const LIST_CASES = [
  defineCase(addShoppingItems, ({ homeId }) =>
    ITEM_TEXTS.map((text) => ({ homeId, drafts: parseShoppingItems(text).map(createTextDraft) })),
  ),
  defineCase(checkShoppingItem, (home) =>
    listItems(home).map(({ id, isChecked }) => ({ itemId: id, isChecked: !isChecked })),
  ),
  defineCase(editShoppingItem, (home, random) =>
    listItems(home).map(({ id, name, category, amount }) => ({
      itemId: id,
      name: random.pickItem([name, 'Ekmek']),
      category,
      amount,
      note: createName(random),
    })),
  ),
  defineCase(removeShoppingItems, (home) => listItems(home).map(({ id }) => ({ itemIds: [id] }))),
  defineCase(reconcileAllHomes, () => [null]),
];

const EXPENSE_CASES = [
  defineCase(addExpense, ({ homeId, today }) => [{ homeId, ...buildExpenseFields({ date: today }) }]),
  defineCase(saveReceipt, (home) =>
    listHomeRows(home, expenses).map(({ id }) => ({ ...createReceipt(home), replacedExpenseIds: [id] })),
  ),
  defineCase(editExpense, (home, random) =>
    listHomeRows(home, expenses).map(({ id }) => ({
      expenseId: id,
      amountKurus: random.getInteger(1, 900_00),
    })),
  ),
  defineCase(deleteExpense, (home) => listHomeRows(home, expenses).map(({ id }) => ({ expenseId: id }))),
  defineCase(setBudget, ({ homeId }, random) =>
    [null, random.getInteger(1, 9000_00)].map((monthlyKurus) => ({ homeId, monthlyKurus })),
  ),
];

const PERSONAL_CASES = [
  defineCase(editFoodLogEntry, (home, random) =>
    listRows(home, foodLogEntries).map(({ id }) => ({
      ...createFoodChoice(random),
      entryId: id,
      slot: createSlot(home),
      changesStock: false,
    })),
  ),
  defineCase(deleteFoodLogEntry, (home) =>
    listRows(home, foodLogEntries).map(({ id }) => ({ entryId: id, returnsStock: false })),
  ),
  defineCase(saveProfile, (_, random) => [buildProfile({ weightKg: random.getInteger(50, 120) })]),
  defineCase(addDietMember, (_, random) => [createName(random)]),
  defineCase(deleteDietMember, (home) =>
    listRows(home, dietProfiles)
      .map(({ id }) => id)
      .filter((id) => id !== OWN_DIET_PROFILE_ID),
  ),
  defineCase(toggleRestriction, () =>
    ALLERGENS.map((allergen) => ({
      profileId: OWN_DIET_PROFILE_ID,
      restriction: { kind: 'allergy' as const, allergen },
    })),
  ),
  defineCase(saveReminderSettings, (_, random) => [
    { reminderDays: random.getInteger(1, 14), reminderMinuteOfDay: random.getInteger(0, 1439) },
  ]),
  defineCase(updateBackupState, ({ today }) => [{ lastBackupOn: today }]),
];

/** One case for each command that runs in a single step. */
export const COMMAND_CASES = [
  ...PURCHASE_CASES,
  ...STOCK_CHANGE_CASES,
  ...HISTORY_EDIT_CASES,
  ...HOME_CASES,
  ...PRODUCT_CASES,
  ...SCAN_CASES,
  ...LIST_CASES,
  ...EXPENSE_CASES,
  ...PERSONAL_CASES,
];
