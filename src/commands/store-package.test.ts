import { listItems } from '../../tests/support/shopping-builders';
import { consumeStock, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome, type TestHome } from '../../tests/support/test-database';
import { planReminders } from '../domain/reminders/plan-reminders';
import { isPastUseBy } from '../domain/stock/expiry';
import { listDatedPackages } from '../storage/queries/dated-packages';
import { findPackage, listActivePackages } from '../storage/queries/packages';
import { listPantry } from '../storage/queries/pantry';
import { movePackage, resetPackageStorage, setPackageOpened } from './store-package';

// In the catalogue, milk keeps 3 days once opened, and mince 90 days in the freezer and 1 day in the fridge.

let home: TestHome;

beforeEach(async () => {
  home = await createTestHome();
});

const stockDated = (name: string, date: string, values = {}) =>
  stockProduct(home, { name, expiry: { date, kind: 'useBy' }, ...values });
const moveAfterDays = (dayCount: number, packageId: string, location) =>
  home.afterDays(dayCount).run(movePackage, { packageId, location });
const openPackage = (packageId: string) => home.run(setPackageOpened, { packageId, isOpened: true });
const getExpiry = (packageId: string) => findPackage(home.connection, packageId).expiry;
const listPackageIds = (productId: string) =>
  listActivePackages(home.connection, { homeId: home.homeId, productId }).map(({ id }) => id);

function listReminderDates() {
  const { packages } = listDatedPackages(home.connection);
  const settings = { reminderDays: 1, reminderMinuteOfDay: 540 };
  return planReminders({ ...settings, packages, deliveredRecords: [], now: home.now }).map(
    ({ date }) => date,
  );
}

describe('opening', () => {
  test('brings a later date forward, as an estimate', () => {
    const { packageId } = stockDated('Süt', '2027-01-20');
    openPackage(packageId);
    expect(getExpiry(packageId)).toEqual({ date: '2027-01-11', kind: 'estimated', useByDate: '2027-01-20' });
  });

  test('keeps an earlier printed date', () => {
    const { packageId } = stockDated('Süt', '2027-01-09');
    openPackage(packageId);
    expect(getExpiry(packageId)).toEqual({ date: '2027-01-09', kind: 'useBy' });
  });

  test('a second time keeps the first estimate', () => {
    const { packageId } = stockProduct(home);
    openPackage(packageId);
    home.afterDays(2).run(setPackageOpened, { packageId, isOpened: true });
    expect(getExpiry(packageId).date).toBe('2027-01-11');
  });

  test('adds a reminder and keeps those of the use-by date', () => {
    openPackage(stockDated('Süt', '2027-01-20').packageId);
    expect(listReminderDates()).toEqual(['2027-01-10', '2027-01-19', '2027-01-20']);
  });

  test('puts the package before others of the same date', () => {
    const { productId, packageIds } = stockDated('Süt', '2027-01-09', { packageCount: 2 });
    openPackage(packageIds[1]);
    expect(listPackageIds(productId)).toEqual([packageIds[1], packageIds[0]]);
  });

  test('changes the forecast', () => {
    const { productId, packageId } = stockDated('Süt', '2027-02-20', { purchasedOn: '2027-01-07' });
    for (const dayCount of [-1, 0])
      consumeStock(home.afterDays(dayCount), productId, { amountMilli: 100_000 });
    openPackage(packageId);
    expect(listPantry(home.connection, home)[0].forecast).toMatchObject({
      kind: 'expiresFirst',
      expiry: { date: '2027-01-11' },
    });
  });
});

describe('freezing', () => {
  test('gives an estimate and keeps the printed date', () => {
    const { packageId } = stockDated('Kıyma', '2027-01-08');
    moveAfterDays(0, packageId, 'freezer');
    expect(findPackage(home.connection, packageId)).toMatchObject({
      expiry: { date: '2027-04-08', kind: 'estimated' },
      enteredExpiry: { date: '2027-01-08', kind: 'useBy' },
    });
  });

  test.each([
    ['past its use-by date', 'Kıyma', '2027-01-07'],
    ['that does not freeze', 'Ayran', '2027-01-10'],
    ['that is sold frozen', 'Dondurma', '2027-01-10'],
    ['whose printed date is later than the estimate', 'Kıyma', '2027-12-01'],
  ])('keeps the date of a package %s', (_description, name, date) => {
    const { packageId } = stockDated(name, date);
    moveAfterDays(0, packageId, 'freezer');
    expect(getExpiry(packageId)).toEqual({ date, kind: 'useBy' });
  });

  test('does not extend an opening estimate that has passed', () => {
    const { packageId } = stockDated('Süt', '2027-01-20');
    openPackage(packageId);
    moveAfterDays(4, packageId, 'freezer');
    expect(getExpiry(packageId).date).toBe('2027-01-11');
  });

  test('moves the reminder to the estimate', () => {
    moveAfterDays(0, stockDated('Kıyma', '2027-01-10').packageId, 'freezer');
    expect(listReminderDates()).toEqual(['2027-04-07']);
  });

  test('removes the automatic list item, and undo restores it', () => {
    const commandRun = moveAfterDays(0, stockDated('Kıyma', '2027-01-10').packageId, 'freezer');
    expect(listItems(home)).toEqual([]);
    home.undo(commandRun);
    expect(listItems(home)).toMatchObject([{ automaticReason: 'expiring' }]);
  });

  test('puts the package after a chilled one', () => {
    const { productId, packageIds } = stockDated('Kıyma', '2027-01-10', { packageCount: 2 });
    moveAfterDays(0, packageIds[0], 'freezer');
    expect(listPackageIds(productId)).toEqual([packageIds[1], packageIds[0]]);
  });
});

describe('thawing', () => {
  function thawMince(useByDate: string, dayCount: number, location = 'fridge') {
    const { packageId } = stockDated('Kıyma', useByDate);
    moveAfterDays(0, packageId, 'freezer');
    moveAfterDays(dayCount, packageId, location);
    return packageId;
  }

  test.each([
    ['in the fridge gives one day', '2027-01-12', 30, 'fridge', '2027-02-08'],
    ['in the cupboard gives that day', '2027-01-12', 30, 'pantry', '2027-02-07'],
    ['gives no more days than were left at freezing', '2027-01-08', 30, 'fridge', '2027-02-07'],
    ['keeps a freezer estimate that has passed', '2027-01-12', 120, 'fridge', '2027-04-08'],
  ])('%s', (_description, useByDate, dayCount, location, expectedDate) => {
    expect(getExpiry(thawMince(useByDate, dayCount, location))).toMatchObject({
      date: expectedDate,
      kind: 'estimated',
    });
  });

  test('brings the use-by warning back once its estimate has passed', () => {
    const expiry = getExpiry(thawMince('2027-01-12', 30));
    expect(['2027-02-08', '2027-02-09'].map((today) => isPastUseBy(expiry, today))).toEqual([false, true]);
  });

  test('is not reversed by freezing again', () => {
    const packageId = thawMince('2027-01-12', 30);
    moveAfterDays(31, packageId, 'freezer');
    expect(getExpiry(packageId).date).toBe('2027-02-08');
  });

  test('shortens the date of a product that is sold frozen', () => {
    const { packageId } = stockDated('Dondurulmuş bezelye', '2028-01-01');
    moveAfterDays(0, packageId, 'fridge');
    expect(getExpiry(packageId).date).toBe('2027-01-09');
  });

  test('is removed by a reset', () => {
    const packageId = thawMince('2027-01-12', 0);
    home.run(resetPackageStorage, { packageId });
    expect(getExpiry(packageId)).toEqual({ date: '2027-01-12', kind: 'useBy' });
  });
});

test.each([
  ['fridge', [{ packageCount: 2, remainingMilli: 2_000_000, expiry: { date: '2027-01-10' } }]],
  ['freezer', [{ packageCount: 1, remainingMilli: 1_000_000, expiry: { date: '2027-04-08' } }]],
  ['pantry', []],
])('the pantry for location %s counts only the packages there', (location, expectedItems) => {
  moveAfterDays(0, stockDated('Süt', '2027-01-10', { packageCount: 3 }).packageId, 'freezer');
  expect(listPantry(home.connection, { ...home, location })).toMatchObject(expectedItems);
});
