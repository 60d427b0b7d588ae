import { checkStock } from '../../src/commands/check-stock';
import { editPackage } from '../../src/commands/edit-package';
import { movePackage, setPackageOpened } from '../../src/commands/store-package';
import { findPackage } from '../../src/storage/queries/packages';
import { findProductStock } from '../../src/storage/queries/product-stock';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestHome, type TestHome } from '../support/test-database';
import { joinHome, sendFile } from '../support/transfer';

let firstPhone: TestHome, secondPhone: TestHome, productId: string, packageId: string, packageIds: string[];

// On 8 January, two phones share three litres of milk with a use-by date of 20 January.
beforeEach(async () => {
  firstPhone = await createTestHome();
  ({ productId, packageId, packageIds } = stockProduct(firstPhone, {
    packageCount: 3,
    expiry: { date: '2027-01-20', kind: 'useBy' },
  }));
  secondPhone = await joinHome(firstPhone);
});

async function getMergedExpiry() {
  await sendFile(secondPhone, firstPhone);
  return findPackage(firstPhone.connection, packageId)?.expiry;
}

test('a freezing does not rescue a use-by date that the other phone corrected to an earlier day', async () => {
  firstPhone.afterDays(3).run(movePackage, { packageId, location: 'freezer' });
  secondPhone.run(editPackage, { packageId, expiry: { date: '2027-01-10', kind: 'useBy' } });
  expect(await getMergedExpiry()).toEqual({ date: '2027-01-10', kind: 'useBy' });
});

test('a freezing does not rescue a package that the other phone opened too long before', async () => {
  firstPhone.afterDays(6).run(movePackage, { packageId, location: 'freezer' });
  secondPhone.run(setPackageOpened, { packageId, isOpened: true });
  expect(await getMergedExpiry()).toMatchObject({ date: '2027-01-11' });
});

test('a thawing survives a later freezing on the other phone', async () => {
  firstPhone.run(movePackage, { packageId, location: 'freezer' });
  firstPhone.afterDays(1).run(movePackage, { packageId, location: 'fridge' });
  secondPhone.afterDays(2).run(movePackage, { packageId, location: 'freezer' });
  expect(await getMergedExpiry()).toMatchObject({ date: '2027-01-11' });
});

test('a freezer estimate ends when the other phone later moves the package', async () => {
  firstPhone.run(movePackage, { packageId, location: 'freezer' });
  secondPhone.afterDays(2).run(movePackage, { packageId, location: 'pantry' });
  expect(await getMergedExpiry()).toMatchObject({ date: '2027-01-10' });
});

test('two phones that both answer "half" merge to half, and count it once in the rate', async () => {
  for (const phone of [firstPhone, secondPhone]) {
    phone.afterDays(10).run(checkStock, { homeId: phone.homeId, productId, packageIds, answer: 'half' });
  }
  await sendFile(secondPhone, firstPhone);
  expect(findProductStock(firstPhone.connection, { ...firstPhone.afterDays(10), productId })).toMatchObject({
    packages: [{ remainingMilli: 500_000 }, { remainingMilli: 1_000_000 }],
    dailyRateMilli: 150_000,
  });
});

test('opening a package does not move a merged overflow into it', async () => {
  for (const phone of [firstPhone, secondPhone]) consumeStock(phone, productId, { amountMilli: 700_000 });
  await sendFile(secondPhone, firstPhone);
  firstPhone.run(setPackageOpened, { packageId: packageIds[2]!, isOpened: true });
  expect(packageIds.map((id) => findPackage(firstPhone.connection, id)?.remainingMilli)).toEqual([
    0, 600_000, 1_000_000,
  ]);
});
