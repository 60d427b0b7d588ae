import { findUnexpiredPackage, planConsumption } from './consumption';

function createStock(id, date, remainingMilli = 1000) {
  return { id, initialMilli: 1000, remainingMilli, expiry: date && { date, kind: 'useBy' } };
}

function getAllocations(packages, request) {
  return planConsumption(packages, request).map(({ stock, amountMilli }) => [stock.id, amountMilli]);
}

const packages = [
  createStock('undated', null),
  createStock('late', '2027-02-01'),
  createStock('early', '2027-01-10'),
];

test('draws from the earliest expiry first and from undated packages last', () => {
  expect(getAllocations(packages, { amountMilli: 2200 })).toEqual([
    ['early', 1000],
    ['late', 1000],
    ['undated', 200],
  ]);
});

test('prefers the opened package on equal dates', () => {
  const equalPackages = [createStock('a', '2027-01-10'), createStock('b', '2027-01-10', 400)];
  expect(getAllocations(equalPackages, { amountMilli: 100 })).toEqual([['b', 100]]);
});

test('starts with the chosen package and carries into the next', () => {
  expect(getAllocations(packages, { amountMilli: 1200, packageId: 'late' })).toEqual([
    ['late', 1000],
    ['early', 200],
  ]);
});

test('"all" with a chosen package empties only that package', () => {
  expect(getAllocations(packages, { amountMilli: 'all', packageId: 'late' })).toEqual([['late', 1000]]);
});

test('"all" without a chosen package empties every package', () => {
  expect(getAllocations(packages, { amountMilli: 'all' })).toHaveLength(3);
});

test('an unexpired package is no alternative when the amount would overflow into an expired one', () => {
  const stock = [createStock('expired', '2027-01-07'), createStock('unexpired', '2027-02-01', 100)];
  expect(findUnexpiredPackage(stock, { amountMilli: 200 }, '2027-01-08')).toBeUndefined();
});
