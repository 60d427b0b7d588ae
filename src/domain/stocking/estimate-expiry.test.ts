import type { DateKind } from '../calendar/date-kind';
import { addDays } from '../calendar/local-date';
import { findGenericFood } from '../catalogue/generic-foods';
import { type DatedPurchase, type EstimatedProduct, estimateExpiry } from './estimate-expiry';

const TODAY = '2027-01-08';
const MILK: EstimatedProduct = { id: 'milk', barcode: null, genericFoodId: 'sut', category: 'dairy' };
const BRANDED_MILK = { ...MILK, barcode: '8690000000012' };
const CATALOGUE_DATE = addDays(TODAY, findGenericFood('sut')!.shelfLifeDays.fridge!);

function buildPurchase(dayCount: number, kind: DateKind = 'useBy'): DatedPurchase {
  return { purchasedOn: '2026-12-01', expiry: { date: addDays('2026-12-01', dayCount), kind } };
}

test('a first purchase takes the shelf life of the catalogue', () => {
  expect(estimateExpiry(MILK, [], TODAY)).toEqual({ date: CATALOGUE_DATE, kind: 'estimated' });
});

test('the shortest of the earlier printed dates applies, as an estimate', () => {
  const purchases = [buildPurchase(90), buildPurchase(20), buildPurchase(60)];
  expect(estimateExpiry(BRANDED_MILK, purchases, TODAY)).toEqual({ date: '2027-01-28', kind: 'estimated' });
});

test('without a barcode an earlier long-life package does not extend the estimate', () => {
  expect(estimateExpiry(MILK, [buildPurchase(90)], TODAY)?.date).toBe(CATALOGUE_DATE);
});

test('an earlier estimate does not extend the shelf life of the catalogue', () => {
  expect(estimateExpiry(BRANDED_MILK, [buildPurchase(90, 'estimated')], TODAY)?.date).toBe(CATALOGUE_DATE);
});

test('a package that was entered past its date is ignored', () => {
  expect(estimateExpiry(BRANDED_MILK, [buildPurchase(-3)], TODAY)?.date).toBe(CATALOGUE_DATE);
});

test('a perishable product does not take the date of a preserved food', () => {
  expect(estimateExpiry({ ...BRANDED_MILK, genericFoodId: 'pirinc' }, [], TODAY)).toBeNull();
});

test('an unknown product has no estimate', () => {
  expect(estimateExpiry({ ...MILK, genericFoodId: null }, [], TODAY)).toBeNull();
});
