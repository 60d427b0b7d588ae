import { splitLines } from '../../../tests/support/ocr-layout';
import { findDate, findReceiptNumber, findTime } from './find-identifiers';
import { readRows } from './read-rows';

const TODAY = '2027-01-08';

function createRows(text: string) {
  return readRows(splitLines(text));
}

test.each([
  'TARİH: 24/09/2026',
  '24-09-2026',
  '24.09.26 18:42',
  '2026-09-24',
  '24.9.2026',
  '24 Eylül 2026 18:42',
  '24-EYL-2026',
  '24.09.202618:42',
  '24. O9. 2O26',
  '24/09/2826',
  '24/89/2026',
  '24.03.2026\n24.09.2026 18:42\n24/09/2026',
  'Kampanya 01.10.2026 tarihine kadar\n24.09.2026',
])('reads the date in %j', (text) => {
  expect(findDate(createRows(text), TODAY)).toBe('2026-09-24');
});

test.each(['09.01.2027', '31.02.2026', 'NO:14/10-11-22', 'VER:1.02.21', '2 ADET 2026'])(
  'finds no date in %j',
  (text) => {
    expect(findDate(createRows(text), TODAY)).toBeNull();
  },
);

test.each(['SAAT : 09:05:31', 'SAAT.09 05', '24.09.202609:05', '09:05:31', 'Açılış 08:00\nSAAT 09:05'])(
  'reads the time in %j',
  (text) => {
    expect(findTime(createRows(text))).toBe('09:05');
  },
);

test.each(['FİŞ NO: 0073', 'F1S N0 OO73', '24.09.2026 18:42 Sıra No : 73', '24.09.2026 18:42 NO:73'])(
  'reads the receipt number in %j',
  (text) => {
    expect(findReceiptNumber(createRows(text))).toBe('73');
  },
);

test('does not take the street number for the receipt number', () => {
  expect(findReceiptNumber(createRows('LALE SOK. NO:4'))).toBeNull();
});
