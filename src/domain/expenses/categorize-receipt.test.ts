import { buildDiscount, buildItem } from '../../../tests/support/expense-builders';
import { categorizeItems, getItemKey, inferReceiptCategory, setItemCategory } from './categorize-receipt';

test.each([
  [buildItem('other', 100, 'BEYAZ PEYNIR 500G'), 'dairy'],
  [buildItem('other', 100, 'XQZ 12'), 'groceries'],
  [{ ...buildItem('other', 50, 'POŞET'), kind: 'bag' as const }, 'other'],
  [buildDiscount(-10, 'PEYNIR INDIRIMI'), null],
])('item %# gets its default category', (item, expected) => {
  expect(categorizeItems([item], new Map())[0]?.category).toBe(expected);
});

test('two readings of one name have the same key', () => {
  expect(getItemKey('T.YAĞLI YOĞURT 1L')).toBe(getItemKey('T. YAGLI Y0GURT IL'));
});

test.each([
  ['Çınar Lokantası', 'dining'],
  ['Usta Döner', 'dining'],
  ['Dönerler Market', 'groceries'],
  ['Sofra Meyhanesi', 'dining'],
  ['LC Waikiki', 'other'],
  ['Şifa Eczanesi', 'other'],
  [null, 'groceries'],
])('the merchant %s suggests %s', (merchantName, expected) => {
  expect(inferReceiptCategory(merchantName, [])).toBe(expected);
});

test.each([
  ['YİYECEK', 'dining'],
  ['OTOGAZ LPG', 'other'],
  ['ÇAKMAK BENZİNİ', 'groceries'],
  ['YEMEKLİK TUZ', 'groceries'],
])('the item %s from an unknown merchant suggests %s', (name, expected) => {
  expect(inferReceiptCategory('Çınar Gıda', [buildItem('other', 100, name)])).toBe(expected);
});

test.each([
  ['every item of that name', 'MAMA', ['pet', 'pet', 'baby']],
  ['one item when its name is unread', '', ['pet', 'baby', 'baby']],
])('a correction applies to %s', (_, name, expected) => {
  const target = buildItem('baby', 100, name);
  const items = setItemCategory(
    [target, buildItem('baby', 100, name), buildItem('baby', 100, 'BEZ')],
    target,
    'pet',
  );
  expect(items.map((item) => item.category)).toEqual(expected);
});
