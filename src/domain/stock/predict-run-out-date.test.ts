import { addDays, countDaysBetween } from '../calendar/local-date';
import { predictRunOutDate } from './predict-run-out-date';

const today = '2027-01-08';

function predictDayCount({ eventAges, amountMilli = 100, remainingMilli = 700, outOfStockDayCount }) {
  const events = eventAges.map((ageDays) => ({ date: addDays(today, -ageDays), amountMilli }));
  const date = predictRunOutDate({ events, remainingMilli, today, outOfStockDayCount });
  return date && countDaysBetween(today, date);
}

test('100 on three consecutive days with 700 remaining gives 7 days', () => {
  expect(predictDayCount({ eventAges: [2, 1, 0] })).toBe(7);
});

test('500 on two Sundays with 4,000 remaining gives 56 days', () => {
  expect(predictDayCount({ eventAges: [12, 5], amountMilli: 500, remainingMilli: 4000 })).toBe(56);
});

test('one event gives no prediction', () => {
  expect(predictDayCount({ eventAges: [1] })).toBeNull();
});

test('an event 28 days old is outside the window', () => {
  expect(predictDayCount({ eventAges: [28, 0] })).toBeNull();
});

test('two events on one day count as one day', () => {
  expect(predictDayCount({ eventAges: [0, 0], remainingMilli: 800 })).toBe(4);
});

test('days without consumption lower the rate', () => {
  expect(predictDayCount({ eventAges: [20, 19] })).toBe(70);
});

test('days out of stock do not lower the rate', () => {
  expect(predictDayCount({ eventAges: [20, 19], outOfStockDayCount: 18 })).toBe(7);
});

test('a prediction is at most ten years ahead', () => {
  expect(predictDayCount({ eventAges: [1, 0], amountMilli: 1, remainingMilli: 1e12 })).toBe(3650);
});
