import { correctProduct } from '../../src/commands/correct-product';
import { deletePackage } from '../../src/commands/delete-package';
import { toggleRestriction } from '../../src/commands/diet-profiles';
import { queueLookup } from '../../src/commands/lookup-queue';
import { saveReminderSettings } from '../../src/commands/save-reminder-settings';
import { addScan, assignInStoreBarcode } from '../../src/commands/scan-batch';
import { movePackage, setPackageOpened } from '../../src/commands/store-package';
import { updateBackupState } from '../../src/commands/update-backup-state';
import { budgets, itemCategoryCorrections } from '../../src/storage/schema/expenses';
import { PROFILE_ROW_ID, profiles } from '../../src/storage/schema/profiles';
import { insertRow } from '../../src/storage/write-rows';
import { buildItem, recordExpense } from '../support/expense-builders';
import { buildProductRecord, consumeStock, stockProduct } from '../support/stock-builders';
import { stockFromList } from '../support/stocking-builders';
import { addTestHome, type TestHome } from '../support/test-database';
import { writeHome } from '../support/transfer';

/** Writes at least one row to every user table, a tombstone and a second home included. */
export async function fillEveryTable(home: TestHome): Promise<void> {
  const { homeId } = home;
  const { productId, packageId } = stockProduct(home, {
    product: {
      kind: 'record',
      record: buildProductRecord({ ingredientsText: 'İnek sütü "pastörize" \\ 🥛' }),
    },
    expiry: { date: '2027-01-20', kind: 'useBy' },
    priceKurus: 4250,
  });
  home.run(setPackageOpened, { packageId, isOpened: true });
  home.run(movePackage, { packageId, location: 'freezer' });
  home.run(movePackage, { packageId, location: 'fridge' });
  home.run(correctProduct, {
    productId,
    correction: { gramsPerPiece: 1000 / 3, per100: { kcal: 64 } },
    isContributed: true,
  });
  consumeStock(home, productId, { amountMilli: 300_000, outcome: 'eaten' });
  consumeStock(home, stockProduct(home, { name: 'Un' }).productId);
  home.run(deletePackage, stockProduct(home, { name: 'Çay' }));
  stockProduct(addTestHome(home.connection, { name: 'Yazlık' }), { name: 'Zeytin' });
  recordExpense(home, { items: [buildItem('dairy', 100_00, 'BEYAZ PEYNIR')] });
  stockFromList(home, 'pirinç');
  home.run(assignInStoreBarcode, { barcode: '2812345007501', product: { kind: 'name', name: 'Kıyma' } });
  home.run(addScan, { homeId, barcode: '2812345007501' });
  home.run(toggleRestriction, { profileId: 'self', restriction: { kind: 'allergy', allergen: 'nuts' } });
  home.run(queueLookup, { barcode: '8690000000029', hasFailed: true });
  home.run(saveReminderSettings, { reminderDays: 5, reminderMinuteOfDay: 600 });
  home.run(updateBackupState, { promptDismissedOn: home.today });
  home.run((context) => {
    insertRow(context, budgets, { id: homeId, homeId, monthlyKurus: 9000_00 });
    insertRow(context, itemCategoryCorrections, { id: 'poset', category: 'other' });
    insertRow(context, profiles, {
      id: PROFILE_ROW_ID,
      heightCm: 180,
      weightKg: 80.3,
      age: 30,
      sex: 'male',
      goal: 'maintain',
      activity: 'moderate',
    });
  }, undefined);
  await writeHome(home);
}
