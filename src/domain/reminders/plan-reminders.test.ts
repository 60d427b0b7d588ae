import { addDays, getInstant } from '../calendar/local-date';
import { createDigestRecord, listDeliveredRecords, planReminders } from './plan-reminders';

const NOON = getInstant('2027-01-08', 12);

function buildPackage(date, kind = 'bestBefore', id = date) {
  return { id, expiry: { date, kind } };
}

function planDigests(packages, values = {}) {
  return planReminders({
    packages,
    deliveredRecords: [],
    restoredOn: null,
    reminderDays: 3,
    reminderMinuteOfDay: 540,
    now: NOON,
    ...values,
  });
}

function listDates(digests) {
  return digests.map(({ date }) => date);
}

test.each([
  ['2027-01-20', 'bestBefore', ['2027-01-17']],
  ['2027-01-20', 'estimated', ['2027-01-17']],
  ['2027-01-20', 'useBy', ['2027-01-17', '2027-01-20']],
  ['2027-01-10', 'bestBefore', ['2027-01-09']],
  ['2027-01-09', 'useBy', ['2027-01-09']],
  ['2027-01-08', 'useBy', ['2027-01-09']],
  ['2027-01-02', 'useBy', ['2027-01-09']],
  ['2027-01-01', 'useBy', []],
  ['2026-11-09', 'useBy', []],
])('a package dated %s (%s) and added on 8 January is announced on %j', (date, kind, expectedDates) => {
  expect(listDates(planDigests([buildPackage(date, kind)]))).toEqual(expectedDates);
});

test.each([
  ['2027-01-05', '2027-01-08', []],
  ['2027-01-08', '2027-01-08', []],
  ['2027-01-10', '2027-01-08', ['2027-01-09', '2027-01-10']],
  ['2027-01-07', '2027-01-06', ['2027-01-09']],
])('a use-by date of %s after a restore on %s is announced on %j', (date, restoredOn, expectedDates) => {
  expect(listDates(planDigests([buildPackage(date, 'useBy')], { restoredOn }))).toEqual(expectedDates);
});

test('the next digest is today while its time is still ahead', () => {
  const [digest] = planDigests([buildPackage('2027-01-10')], { reminderMinuteOfDay: 18 * 60 + 30 });
  expect(digest.deliveryTime).toEqual(getInstant('2027-01-08', 18, 30));
});

test('a digest lists the earliest date first, and a use-by date before an equal one', () => {
  const [digest] = planDigests([
    buildPackage('2027-01-11'),
    buildPackage('2027-01-10'),
    buildPackage('2027-01-10', 'useBy', 'milk'),
  ]);
  expect(digest.packages.map(({ id }) => id)).toEqual(['milk', '2027-01-10', '2027-01-11']);
});

test('200 packages over 120 dates give one digest for each of the nearest 64 days', () => {
  const packages = Array.from({ length: 200 }, (_, index) =>
    buildPackage(addDays('2027-01-12', (199 - index) % 120), 'useBy', String(index)),
  );
  expect(listDates(planDigests(packages))).toEqual(
    Array.from({ length: 64 }, (_, index) => addDays('2027-01-09', index)),
  );
});

describe('after the digest of 9 January', () => {
  const announcedPackage = buildPackage('2027-01-12');
  const now = getInstant('2027-01-09', 10);
  const deliveredRecords = listDeliveredRecords(planDigests([announcedPackage]).map(createDigestRecord), now);

  test.each([{}, { reminderDays: 1 }, { reminderDays: 14 }, { reminderMinuteOfDay: 1080 }])(
    'planning with %j does not repeat the package',
    (values) => {
      expect(planDigests([announcedPackage], { now, deliveredRecords, ...values })).toEqual([]);
    },
  );

  test('a later reminder time gives no second digest that day', () => {
    const digests = planDigests([buildPackage('2027-01-11')], {
      now,
      deliveredRecords,
      reminderMinuteOfDay: 1080,
    });
    expect(listDates(digests)).toEqual(['2027-01-10']);
  });

  test('the package is announced again for an edited date', () => {
    const editedPackage = buildPackage('2027-01-20', 'bestBefore', announcedPackage.id);
    expect(listDates(planDigests([editedPackage], { now, deliveredRecords }))).toEqual(['2027-01-17']);
  });
});

test('a record is not delivered before its time', () => {
  const records = planDigests([buildPackage('2027-01-12')]).map(createDigestRecord);
  expect(listDeliveredRecords(records, getInstant('2027-01-09', 8, 59))).toEqual([]);
});

test('a package that was announced 14 days ahead is not announced again when overdue', () => {
  const packages = [buildPackage('2027-01-23')];
  const records = planDigests(packages, { reminderDays: 14 }).map(createDigestRecord);
  const now = getInstant('2027-01-30', 8);
  expect(planDigests(packages, { now, deliveredRecords: listDeliveredRecords(records, now) })).toEqual([]);
});
