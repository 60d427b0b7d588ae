import { DEFAULT_STORAGE } from './package-storage';
import { getPackageLocation, getStorageProfile, isStoredTooWarm } from './storage-profile';

const OPENING = { date: '2027-01-08', estimatedDate: null };

test.each([
  ['sut', 'dairy', null, 'fridge'],
  ['uzun-omurlu-sut', 'dairy', null, 'pantry'],
  ['uzun-omurlu-sut', 'dairy', OPENING, 'fridge'],
  ['kiyma', 'frozen', null, 'freezer'],
  ['pizza', 'frozen', null, 'fridge'],
  [null, 'meat', null, 'fridge'],
  [null, 'snacks', OPENING, 'pantry'],
])('%s in %s with opening %j is usually in the %s', (genericFoodId, category, opening, expectedLocation) => {
  expect(getPackageLocation({ opening }, getStorageProfile({ genericFoodId, category }))).toBe(
    expectedLocation,
  );
});

test.each([
  ['sut', null, true],
  ['uzun-omurlu-sut', null, false],
  ['uzun-omurlu-sut', OPENING, true],
])('%s with opening %j is too warm in the cupboard: %s', (genericFoodId, opening, expected) => {
  const storage = { ...DEFAULT_STORAGE, opening, placement: { location: 'pantry', date: '2027-01-08' } };
  expect(isStoredTooWarm(storage, getStorageProfile({ genericFoodId, category: 'dairy' }))).toBe(expected);
});

test('a perishable product does not keep like the dry food that its name suggests', () => {
  expect(getStorageProfile({ genericFoodId: 'makarna', category: 'meat' })).toMatchObject({
    storageLocation: 'fridge',
    shelfLifeDays: { opened: 1 },
  });
});
