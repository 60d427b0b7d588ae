import { addDays } from '../calendar/local-date';
import { findDuePurchaseDate, getPurchaseCycle } from './purchase-cycle';

const getDate = (dayCount: number) => addDays('2027-01-01', dayCount);

test.each([
  [[0, 7], undefined],
  [[0, 7, 7, 7], undefined],
  [[14, 0, 7], 7],
  [[0, 7, 40, 46], 7],
  [[0, 30, 60, 90, 120, 150, 180, 183, 186, 189, 192], 3],
])('purchases on days %j give an interval of %s days', (dayCounts, expectedDays) => {
  expect(getPurchaseCycle(dayCounts.map(getDate))?.intervalDays).toBe(expectedDays);
});

test.each([
  [7, 3, null],
  [7, 4, getDate(7)],
  [7, 28, getDate(7)],
  [7, 29, null],
  [60, 52, null],
  [60, 53, getDate(60)],
  [1, 0, null],
])(
  'with an interval of %d days, the purchase due after %d days is %s',
  (intervalDays, elapsedDays, expectedDate) => {
    expect(findDuePurchaseDate({ lastPurchasedOn: getDate(0), intervalDays }, getDate(elapsedDays))).toBe(
      expectedDate,
    );
  },
);
