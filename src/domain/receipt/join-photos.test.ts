import fc from 'fast-check';

import { layOutLines, splitLines, tiltLines } from '../../../tests/support/ocr-layout';
import { receiptArbitrary } from '../../../tests/support/receipt-arbitrary';
import { parseReceipt, parseReceiptPhotos } from './parse-receipt';

const TODAY = '2027-01-08';

const ROWS = [
  'ÇINAR MARKET',
  '05.01.2027 18:42',
  'TAM BUĞDAY EKMEĞİ %1 *25,00',
  'BEYAZ PEYNİR 500 G %1 *142,50',
  'SİYAH ZEYTİN %1 *89,90',
  'AYRAN 1 L %1 *32,00',
  'AYRAN 1 L %1 *32,00',
  'AYRAN 1 L %1 *32,00',
  'SIVI SABUN %20 *46,60',
  'TOPLAM *400,00',
  'KREDİ KARTI *400,00',
];

test.each([
  ['one photo', [ROWS]],
  ['an overlap of three rows', [ROWS.slice(0, 5), ROWS.slice(2)]],
  ['three photos', [ROWS.slice(0, 4), ROWS.slice(2, 9), ROWS.slice(7)]],
  ['no overlap', [ROWS.slice(0, 4), ROWS.slice(4)]],
  ['no overlap, between equal items', [ROWS.slice(0, 6), ROWS.slice(6)]],
  ['an overlap of one of three equal items', [ROWS.slice(0, 7), ROWS.slice(6)]],
  ['the same photo twice', [ROWS, ROWS]],
  ['a photo that shows nothing new', [ROWS, ROWS.slice(1, 5)]],
  ['a photo without text', [ROWS.slice(0, 5), [], ROWS.slice(3)]],
  [
    'rows cut by the edges',
    [
      [...ROWS.slice(0, 5), 'AVDAN 1 I *37,nn'],
      ['IAIVI DUUUAT LN *29,00', ...ROWS.slice(3)],
    ],
  ],
  [
    'letters read differently',
    [
      [...ROWS.slice(0, 4), 'SIYAH ZEYTlN %1 *89.90'],
      ['BEYAZ PEYNIR 5OO G x1 *142,50', ...ROWS.slice(4)],
    ],
  ],
  [
    'a price misread in one photo',
    [ROWS.slice(0, 5), [...ROWS.slice(2, 4), 'SİYAH ZEYTİN %1 *39,90', ...ROWS.slice(5)]],
  ],
  ['a row missed in one photo', [ROWS.slice(0, 6), [...ROWS.slice(1, 3), ...ROWS.slice(4)]]],
])('reads the whole receipt from %s', (_, photos) => {
  const linesByPhoto = photos.map((rows) => splitLines(rows.join('\n')));
  expect(parseReceiptPhotos(linesByPhoto, TODAY)).toEqual(parseReceipt(splitLines(ROWS.join('\n')), TODAY));
});

test('keeps every item exactly once wherever two tilted photos overlap', () => {
  fc.assert(
    fc.property(
      receiptArbitrary,
      fc.nat(),
      fc.integer({ min: 0, max: 8 }),
      (receipt, position, overlapRowCount) => {
        const splitIndex = position % receipt.rows.length;
        const upperPhoto = layOutLines(receipt.rows.slice(0, splitIndex + overlapRowCount).join('\n'));
        const lowerPhoto = layOutLines(receipt.rows.slice(splitIndex).join('\n'));

        const { items } = parseReceiptPhotos([tiltLines(upperPhoto, 2), tiltLines(lowerPhoto, -2)], TODAY);

        expect(items.map((item) => item.priceKurus)).toEqual(receipt.pricesKurus);
      },
    ),
    { seed: 20_270_108, numRuns: 100 },
  );
});
