import fc from 'fast-check';

import { layOutLines, splitLines, tiltLines } from '../../../tests/support/ocr-layout';
import { receiptArbitrary } from '../../../tests/support/receipt-arbitrary';
import { parseReceipt } from './parse-receipt';

const TODAY = '2027-01-08';

function parseTotal(rows: string[]): number | null {
  return parseReceipt(splitLines(rows.join('\n')), TODAY).totalKurus;
}

test.each([
  'TOPLAM',
  'TOP',
  'TOPLAH',
  'T0PL.AM',
  'ТОРLАМ',
  'Toplam Tutar:',
  'GENEL TOPLAM',
  'Hesap Toplamı',
  'Grand Total',
  'Ödenecek KDV Dahil Tutar',
])('reads the total labelled %j', (label) => {
  expect(parseTotal([`${label} *240,00`])).toBe(24_000);
});

test.each([
  ['a VAT label that contains TOPLAM', ['TOPLAM KDV *40,00', 'Ödenecek KDV Dahil Tutar *240,00']],
  ['a larger cash payment', ['TOPLAM *240,00', 'NAKİT *500,00', 'PARA ÜSTÜ *260,00']],
  ['a cash payment whose change is unread', ['TOPLAM *240,00', 'NAKİT *250,00']],
  ['a split payment', ['TOPLAM *240,00', 'NAKİT *100,00', 'KREDİ KARTI *140,00']],
  [
    'the slip of a split payment',
    ['TOPLAM *240,00', 'NAKİT *100,00', 'KREDİ KARTI *140,00', 'TUTAR 140,00 TL'],
  ],
  [
    'a subtotal before a discount',
    ['ÇAY %1 *300,00', 'ARA TOPLAM *300,00', 'İNDİRİM *-60,00', 'TOPLAM *240,00'],
  ],
  ['a TOPLAM without VAT', ['TOPLAM  200,00', 'KDV  40,00', 'GENEL TOPLAM  240,0']],
  [
    'a points balance',
    ['TOPLAM *240,00', 'TOPLAM PUAN 812,40 TL', 'KULLANILABİLİR PUAN', 'TOPLAM: 812,40 TL'],
  ],
  ['a price per kilogram', ['0,250 KG X 960,00', 'PASTIRMA %1 *240,00', 'TOPLAM *240,00']],
  ['an item count beside the label', ['ÇAY %1 *240,00', 'TOPLAM  1  *240,00', 'NAKİT *480,00']],
  ['a part paid with points', ['TOPLAM *240,00', 'PUAN *40,00', 'KREDİ *200,00', 'TUTAR 200,00 TL']],
  ['a part paid from a wallet', ['TOPLAM *240,00', 'CÜZDAN *40,00', 'KREDİ *200,00', 'TUTAR 200,00 TL']],
  [
    'a net total above two VAT rates',
    ['UN  109,90', 'HAVLU  107,50', 'NET TOPLAM  217,40', 'KDV %1  1,10', 'KDV %20  21,50', 'TOPLAM  240,00'],
  ],
  ['a TOPLAM above a discount', ['PİDE  300,00', 'TOPLAM  300,00', 'İSKONTO  60,00', 'TOPLAM  240,00']],
  ['a TOPLAM above a service charge', ['PİDE  200,00', 'TOPLAM  200,00', 'KUVER  40,00', 'TOPLAM  240,00']],
  ['an unread item', ['ÇAY %1 *95,50', 'TOPLAM *240,00']],
])('is not misled by %s', (_, rows) => {
  expect(parseTotal(rows)).toBe(24_000);
});

test.each([
  ['the items and the payment', ['ÇAY %1 *240,00', 'TOPLAM 1240,00', 'KREDİ *240,00']],
  ['the VAT and the card slip', ['TOPKDV *40,00', 'TOPLAM *248,00', 'TUTAR 240,00 TL']],
  [
    'the VAT table and the payment',
    ['TOPLAM *248,00', 'KREDİ *240,00', '%1 *1,19 *120,00', '%20 *20,00 *120,00'],
  ],
])('corrects a misread total from %s', (_, rows) => {
  expect(parseTotal(rows)).toBe(24_000);
});

test('reads a total whose thousands separator is a space', () => {
  expect(parseTotal(['TOPLAM 1 240,00'])).toBe(124_000);
});

test.each(['1.240 TL', '₺1240'])('reads the total %j of a bill in whole lira', (amountText) => {
  expect(parseTotal([`TOPLAM ${amountText}`])).toBe(124_000);
});

test("reads a bank's slip without its receipt", () => {
  expect(parseTotal(['GÜVEN KASAP', 'SATIŞ', 'TUTAR', '240,00 TL'])).toBe(24_000);
});

test('finds the total by its position when the labels are illegible', () => {
  expect(parseTotal(['SABUN %20 *240,00', 'IQFKQY *40,00', 'IQFLRH *240,00', 'XRFQJ *240,00'])).toBe(24_000);
});

test.each([
  ['the card payment differs', ['TOPLAM *248,00', 'KREDİ KARTI *240,00']],
  ['the items differ by one digit', ['ÇAY %1 *240,00', 'TOPLAM 1240,00']],
  ['the VAT is too large for it', ['TOPKDV *40,00', 'TOPLAM *24,00']],
  ['only the cash handed over is read', ['NAKİT *500,00']],
  ['the grand total is illegible', ['TOPLAM 200,00', 'GENEL TOPLAM']],
  ['the items are returned', ['GÖMLEK %10 *-240,00', 'TOPLAM *-240,00', 'KREDİ *-240,00']],
  ['the receipt is a refund', ['İADE FİŞİ', 'GÖMLEK %10 *240,00', 'TOPLAM *240,00']],
  ['the slip is a refund', ['İADE', 'TUTAR 240,00 TL']],
  ['two stars are read as the same digit', ['ÇAY %1 *240,00', 'TOPLAM 1240,00', 'KREDİ 1240,00']],
  ['only the parts of a split payment are read', ['NAKİT *100,00', 'KREDİ *140,00', 'TUTAR 140,00 TL']],
  ['the photo ends above the total', ['SU *10,00', 'KÖFTE *200,00', 'PİDE *200,00']],
])('leaves the total empty when %s', (_, rows) => {
  expect(parseTotal(rows)).toBeNull();
});

test('shuffling the lines and tilting the boxes by up to 4° changes no total', () => {
  const photoArbitrary = receiptArbitrary.chain(({ rows, totalKurus }) => {
    const lines = layOutLines(rows.join('\n'));
    return fc.record({
      totalKurus: fc.constant(totalKurus),
      lines: fc.shuffledSubarray(lines, { minLength: lines.length }),
      tenthsOfDegree: fc.integer({ min: -40, max: 40 }),
    });
  });
  fc.assert(
    fc.property(photoArbitrary, ({ totalKurus, lines, tenthsOfDegree }) => {
      expect(parseReceipt(tiltLines(lines, tenthsOfDegree / 10), TODAY).totalKurus).toBe(totalKurus);
    }),
    { seed: 20_270_108, numRuns: 150 },
  );
});
