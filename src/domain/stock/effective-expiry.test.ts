import fc from 'fast-check';
import { DATE_KINDS } from '../calendar/date-kind';
import { addDays } from '../calendar/local-date';
import { STORAGE_LOCATIONS } from '../catalogue/storage-location';
import { getEffectiveExpiry } from './effective-expiry';
import { compareExpiries, isPastUseBy } from './expiry';

// Every field is drawn on its own, as a merge can combine any of them.
const dateArbitrary = fc.integer({ min: 0, max: 12 }).map((dayCount) => addDays('2027-01-01', dayCount));
const changeArbitrary = fc
  .tuple(dateArbitrary, fc.option(fc.constantFrom(0, 1, 3, 90)))
  .map(([date, dayCount]) => ({ date, estimatedDate: dayCount === null ? null : addDays(date, dayCount) }));
const packageArbitrary = fc.record({
  expiry: fc.option(fc.record({ date: dateArbitrary, kind: fc.constantFrom(...DATE_KINDS) })),
  placement: fc.option(fc.record({ date: dateArbitrary, location: fc.constantFrom(...STORAGE_LOCATIONS) })),
  opening: fc.option(changeArbitrary, { freq: 2 }),
  freezing: fc.option(changeArbitrary, { freq: 2 }),
  thawing: fc.option(changeArbitrary, { freq: 2 }),
});

function assertForAnyPackage(assertPackage) {
  fc.assert(fc.property(packageArbitrary, changeArbitrary, dateArbitrary, assertPackage), {
    seed: 1,
    numRuns: 2000,
  });
}

test('opening never gives a later date', () => {
  assertForAnyPackage((stock, opening) => {
    const closedExpiry = getEffectiveExpiry({ ...stock, opening: null });
    expect(compareExpiries(getEffectiveExpiry({ ...stock, opening }), closedExpiry)).toBeLessThanOrEqual(0);
  });
});

test('opening never removes the use-by warning', () => {
  assertForAnyPackage((stock, opening, today) => {
    fc.pre(isPastUseBy(getEffectiveExpiry({ ...stock, opening: null }), today));
    expect(isPastUseBy(getEffectiveExpiry({ ...stock, opening }), today)).toBe(true);
  });
});

test('a package that was frozen after its use-by date stays past it', () => {
  assertForAnyPackage((stock, freezing) => {
    const expiry = { date: addDays(freezing.date, -1), kind: 'useBy' };
    expect(isPastUseBy(getEffectiveExpiry({ ...stock, expiry, freezing }), freezing.date)).toBe(true);
  });
});

test('a thawed package never outlasts its thawing estimate', () => {
  assertForAnyPackage((stock, thawing) => {
    expect(getEffectiveExpiry({ ...stock, thawing }).date <= (thawing.estimatedDate ?? thawing.date)).toBe(
      true,
    );
  });
});

test('a frozen package that another phone put in the fridge expires by that day', () => {
  assertForAnyPackage((stock, freezing, date) => {
    const placement = { location: 'fridge', date };
    expect(getEffectiveExpiry({ ...stock, freezing, placement, thawing: null }).date <= date).toBe(true);
  });
});

test('a date other than the entered one is an estimate', () => {
  assertForAnyPackage((stock) => {
    const expiry = getEffectiveExpiry(stock);
    fc.pre(expiry?.date !== stock.expiry?.date);
    expect(expiry.kind).toBe('estimated');
  });
});
