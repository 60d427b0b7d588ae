import { addDays } from '../calendar/local-date';
import { predictLeftovers } from './predict-leftovers';

const TODAY = '2027-01-08';
const EVENTS_OF_100_A_DAY = [-2, -1, 0].map((dayCount) => ({
  date: addDays(TODAY, dayCount),
  amountMilli: 100,
}));

/** Each package is a pair of its amount and the days until its date. */
function listLeftoverAmounts(packages: number[][], { events = EVENTS_OF_100_A_DAY, kind = 'useBy' } = {}) {
  const stock = {
    events,
    packages: packages.map(([remainingMilli, dayCount]) => ({
      remainingMilli,
      expiry: { date: addDays(TODAY, dayCount), kind },
      purchasedOn: '2027-01-01',
      endedOn: null,
    })),
  };
  return predictLeftovers(stock, TODAY, 3).map(({ leftoverMilli }) => leftoverMilli);
}

test('a package that is used in time is not listed', () => {
  expect(listLeftoverAmounts([[700, 7]])).toEqual([]);
});

test('the leftover is what the rate does not use by the date', () => {
  expect(listLeftoverAmounts([[700, 4]])).toEqual([300]);
});

test('a later package waits for the earlier one', () => {
  expect(
    listLeftoverAmounts([
      [500, 6],
      [300, 4],
    ]),
  ).toEqual([200]);
});

test('an earlier leftover does not delay the next package', () => {
  expect(
    listLeftoverAmounts([
      [900, 2],
      [400, 6],
    ]),
  ).toEqual([700]);
});

test('packages with the same date share an entry', () => {
  expect(
    listLeftoverAmounts([
      [500, 2],
      [500, 2],
    ]),
  ).toEqual([800]);
});

test.each(['useBy', 'bestBefore', 'estimated'])('a package past its %s date is not listed', (kind) => {
  expect(listLeftoverAmounts([[700, -1]], { kind })).toEqual([]);
});

test('a date more than 30 days away is not listed', () => {
  expect(listLeftoverAmounts([[9000, 31]])).toEqual([]);
});

test('without a rate, only a package within the reminder days is listed, without an amount', () => {
  expect(
    listLeftoverAmounts(
      [
        [500, 3],
        [500, 4],
      ],
      { events: [] },
    ),
  ).toEqual([null]);
});
