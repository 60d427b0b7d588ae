import { splitLines } from '../../../tests/support/ocr-layout';
import { parseReceipt } from './parse-receipt';

function parseItems(...rows: string[]) {
  return parseReceipt(splitLines(rows.join('\n')), '2027-01-08').items;
}

function parsePrices(rows: string[], total: string): number[] {
  return parseItems(...rows, `TOPLAM *${total}`, `KREDİ *${total}`).map((item) => item.priceKurus);
}

describe('names and VAT rates', () => {
  test.each(['%20', '%20.00', '%20.', 'x20', '220', ' Z20'])('reads %j as 20%% VAT', (rateText) => {
    expect(parseItems(`SABUN ${rateText} *24,00`)).toMatchObject([{ name: 'SABUN', vatPercent: 20 }]);
  });

  test.each([
    'UN 5 KG',
    'SODA 6X200ML',
    'SU 6X1,50 LT',
    'KREMA %18 YAĞLI',
    'GAZOZ 1,25 L',
    'TOP',
    'OYUN KARTI',
  ])('keeps the name %j whole', (name) => {
    expect(parseItems(`${name} %1.00 *62,50`)).toMatchObject([{ name, priceKurus: 6250, quantity: null }]);
  });

  test('takes the name from the row above the figures', () => {
    expect(parseItems('AYRAN 1 L', '2 AD X 30,00  %1  *60,00', 'TOPLAM *60,00')).toMatchObject([
      { name: 'AYRAN 1 L', priceKurus: 6000, unitPriceKurus: 3000 },
    ]);
  });

  test('takes the name from the row below the figures of an invoice', () => {
    const items = parseItems(
      'Barkod Miktar Fiyat',
      '1 8690000000012 2 Adet 30,00 %01 60,00',
      'AYRAN 1 L',
      '2 2900014 0,500 Kg 80,00 %01 40,00',
      'ELMA KG',
    );
    expect(items).toMatchObject([
      { name: 'AYRAN 1 L', priceKurus: 6000 },
      { name: 'ELMA KG', priceKurus: 4000 },
    ]);
  });
});

describe('quantities', () => {
  test.each([
    ['3X20,00', 3000, 'pcs'],
    ['3 ad % 20.00', 3000, 'pcs'],
    ['3 ADET x 20,00 TL', 3000, 'pcs'],
    ['1,500 KG X 40,00 TL/KG', 1_500_000, 'g'],
    ['1.5 k9X 40.00', 1_500_000, 'g'],
    ['1,500X40,00', 1_500_000, 'g'],
    ['1,200 LT X 50,00', 1_200_000, 'ml'],
  ])('reads the quantity row %j', (row, amountMilli, unit) => {
    expect(parseItems(row, 'ÜRÜN %1 *60,00')).toMatchObject([{ quantity: { amountMilli, unit } }]);
  });

  test('gives a quantity row to the item above when only that price matches', () => {
    const items = parseItems('AYRAN %1 *60,00', '3 X 20,00', 'EKMEK %1 *15,00');
    expect(items.map((item) => item.unitPriceKurus)).toEqual([2000, null]);
  });

  test('drops a quantity that contradicts the price', () => {
    expect(parseItems('8 X 20,00', 'AYRAN %1 *60,00')).toMatchObject([{ priceKurus: 6000, quantity: null }]);
  });

  test('does not read an illegible quantity row as an item', () => {
    expect(parseItems('?,7J? KG X 48,00 TL/KG', 'DOMATES %1 *36,00')).toMatchObject([{ name: 'DOMATES' }]);
  });
});

describe('kinds', () => {
  test.each([
    ['ALIŞVERİŞ POŞETİ', 'bag'],
    ['PLASTIK POSET', 'bag'],
    ['ÇÖP POŞETİ', 'product'],
    ['DEMLİK POŞET ÇAY', 'product'],
    ['POŞETLİ PİLİÇ', 'product'],
    ['İNDİRİMLİ PEYNİR', 'product'],
    ['KUPON İNDİRİMİ', 'discount'],
  ])('reads %j as a %s', (name, kind) => {
    expect(parseItems(`${name} %20 *1,00`)).toMatchObject([{ kind }]);
  });
});

test.each([
  ['a price from its quantity row', ['2 X 20,00', 'AYRAN %1', 'ÇAY %1 *60,00'], [4000, 6000]],
  ['the only unread price from the total', ['AYRAN %1', 'ÇAY %1 *60,00'], [4000, 6000]],
  ['a misread price from its quantity row', ['2 X 20,00', 'AYRAN %1 *48,00', 'ÇAY %1 *60,00'], [4000, 6000]],
  ['a price whose star was read as 1', ['AYRAN %1 140,00', 'ÇAY %1 *60,00'], [4000, 6000]],
  [
    'no item for an illegible subtotal',
    ['AYRAN %1 *40,00', 'ÇAY %1 *60,00', 'RRR IQFLRH *100,00'],
    [4000, 6000],
  ],
  ['no item for savings that the price includes', ['ÇAY %1 *100,00', 'İNDİRİM 15,00'], [10_000]],
  ['a discount printed only as a sum', ['ÇAY %1 *115,00', 'TOPLAM İNDİRİM *15,00'], [11_500, -1500]],
  [
    'a discount once when its sum is printed too',
    ['ÇAY %1 *115,00', 'KAMPANYA *15,00-', 'TOPLAM İNDİRİM *15,00'],
    [11_500, -1500],
  ],
  ['no guess for two unread prices', ['AYRAN %1', 'EKMEK %1', 'ÇAY %1 *60,00'], [6000]],
])('returns %s', (_, rows, expectedPricesKurus) => {
  expect(parsePrices(rows, '100,00')).toEqual(expectedPricesKurus);
});

test('a discount between two totals is an item', () => {
  const items = parseItems('PARFÜM %20 500,00', 'TOPLAM 500,00', 'İSKONTO 100,00', 'ÖDENECEK 400,00');
  expect(items.map((item) => item.priceKurus)).toEqual([50_000, -10_000]);
});

test('an advertisement in whole lira is not an item', () => {
  expect(parsePrices(['EVE SERVİS ALT SINIRI 500 TL', 'ÇAY *240,00'], '300,00')).toEqual([24_000]);
});
