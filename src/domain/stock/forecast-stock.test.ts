import { forecastStock } from './forecast-stock';

const today = '2027-01-08';
const events = ['2027-01-06', '2027-01-07', '2027-01-08'].map((date) => ({ date, amountMilli: 100 }));

function createStock(values) {
  return { remainingMilli: 700, expiry: null, purchasedOn: '2027-01-01', endedOn: null, ...values };
}

test("shows the run-out date when it is before the last package's expiry", () => {
  const packages = [createStock({ expiry: { date: '2027-01-16', kind: 'useBy' } })];
  expect(forecastStock({ packages, events }, today)).toEqual({ kind: 'runsOut', date: '2027-01-15' });
});

test('shows the expiry when stock will be left over', () => {
  const expiry = { date: '2027-01-12', kind: 'useBy' };
  expect(forecastStock({ packages: [createStock({ expiry })], events }, today)).toEqual({
    kind: 'expiresFirst',
    expiry,
  });
});

test('a package past its use-by date does not count as remaining', () => {
  const packages = [
    createStock({ expiry: { date: '2027-01-07', kind: 'useBy' } }),
    createStock({ remainingMilli: 200 }),
  ];
  expect(forecastStock({ packages, events }, today)).toEqual({ kind: 'runsOut', date: '2027-01-10' });
});

test('a package past its best-before date counts as remaining', () => {
  const packages = [
    createStock({ expiry: { date: '2027-01-07', kind: 'bestBefore' } }),
    createStock({ remainingMilli: 200 }),
  ];
  expect(forecastStock({ packages, events }, today)).toEqual({ kind: 'runsOut', date: '2027-01-17' });
});

test('the days between a finished package and the next purchase do not lower the rate', () => {
  const packages = [
    createStock({ remainingMilli: 0, purchasedOn: '2026-12-20', endedOn: '2026-12-21' }),
    createStock({ purchasedOn: today }),
  ];
  const earlierEvents = ['2026-12-20', '2026-12-21'].map((date) => ({ date, amountMilli: 100 }));
  expect(forecastStock({ packages, events: earlierEvents }, today)).toEqual({
    kind: 'runsOut',
    date: '2027-01-15',
  });
});
