import type { CategoryAmount } from './split-expense';
import { getComparisonRange, groupSmallestCategories } from './summarize-month';

const OTHER: CategoryAmount = { category: 'other', amountKurus: 50 };
const MEAT: CategoryAmount = { category: 'meat', amountKurus: 40 };
const DAIRY: CategoryAmount = { category: 'dairy', amountKurus: 30 };
const PET: CategoryAmount = { category: 'pet', amountKurus: 20 };

test('categories that fit keep their names', () => {
  expect(groupSmallestCategories([MEAT, DAIRY, PET], 3)).toEqual([MEAT, DAIRY, PET]);
});

test('the smallest categories join an existing `other`', () => {
  expect(groupSmallestCategories([OTHER, MEAT, DAIRY, PET], 3)).toEqual([
    MEAT,
    DAIRY,
    { category: 'other', amountKurus: 70 },
  ]);
});

test.each([
  ['a running month with the same days', '2027-01', '2027-01-08', '2026-12-01', '2026-12-08'],
  ['30 March with all of February', '2027-03', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['a past month with a whole month', '2026-11', '2027-01-08', '2026-10-01', '2026-10-31'],
])('getComparisonRange compares %s', (_, month, today, startDate, endDate) => {
  expect(getComparisonRange(month, today)).toEqual({ startDate, endDate });
});
