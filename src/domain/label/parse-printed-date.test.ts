import { layOutLines, splitLines, tiltLines } from '../../../tests/support/ocr-layout';
import { parsePrintedDate } from './parse-printed-date';

const TODAY = '2027-01-08';

function parseText(text: string) {
  return parsePrintedDate(splitLines(text), TODAY);
}

test.each([
  ['SKT: 15.03.2027', 'useBy'],
  ['S.T.T. 15.03.2027', 'useBy'],
  ['5KT15.03.2027', 'useBy'],
  ['Son Tüketim Tarihi (STT):\n15.03.2027', 'useBy'],
  ['Son Kul. Tar. 15.03.2027', 'useBy'],
  ['EXP 15.03.2027', 'useBy'],
  ['15.03.2027 SKT', 'useBy'],
  ['T.E.T.T.: 15.03.2027', 'bestBefore'],
  ['TAVSIYE EDILEN\nTUKETIM TARIHI 15.03.2027', 'bestBefore'],
  ['Tavsiye edilen son tüketim tarihi 15.03.2027', 'bestBefore'],
  ['BBE: 15.03.2027', 'bestBefore'],
  ['TETT/EXP: 15.03.2027', 'bestBefore'],
  ['STT/TETT: 15.03.2027', null],
  ['15.03.2027 14:32 L4', null],
])('reads the kind of %j as %s', (text, kind) => {
  expect(parseText(text)).toEqual({ date: '2027-03-15', kind });
});

test.each([
  '15/03/27',
  '15-03-2027',
  '15 03 27',
  '15. 03. 2027',
  '15.O3.2O27',
  '150327',
  '15032027',
  '2027-03-15',
  '15 MAR 2027',
  '15MAR27',
  '15 Mart 2027',
  '15.03',
  '15.03 06:45',
  '15.03.27 21:10',
])('reads the date in %j', (dateText) => {
  expect(parseText(`SKT: ${dateText}`)?.date).toBe('2027-03-15');
});

test.each(['02.2028', '02/28', 'ŞUBAT 2028', '02.2028-09:41/5512'])(
  'reads %j as the last day of the month',
  (dateText) => {
    expect(parseText(`TETT ${dateText}`)?.date).toBe('2028-02-29');
  },
);

test.each([
  'ÜT: 15.12.2026 TETT: 15.06.2027',
  'TETT: 15.06.2027\nÜRT: 15.12.2026',
  'ÜT:\nTETT:\nParti No:\n15.12.2026\n15.06.2027\n280412',
  'Ü.T. / T.E.T.T. / P.No\n15.12.26 / 15.06.27 / 0412',
  '15.12.2026\nÜT: 15.06.2027\nTETT:',
  '15.06.2027 TETT\n15.12.2026 ÜT',
  'Üretim tarihi, TETT ve parti no kapak üzerindedir.\nSerin yerde saklayınız.\n15.12.26 08:15\n15.06.27 A3',
  'TETT / Parti No: 15.06.2027 / 120928',
  'Parti No: 20.11.28\nTETT: 15.06.2027',
  'TETT kapaktadır\nParti No: 4471\n15.06.2027',
  'Kampanya 31.12.2027 tarihine kadar geçerlidir.\nÜT 15.12.2026\nTETT 15.06.2027',
])('tells the expiry date from the other numbers in %j', (text) => {
  expect(parseText(text)).toEqual({ date: '2027-06-15', kind: 'bestBefore' });
});

test('pairs labels and dates by their boxes', () => {
  const lines = layOutLines('Parti No    20.11.28\nSKT         15.06.27');
  expect(parsePrintedDate(tiltLines(lines, 4).reverse(), TODAY)).toEqual({
    date: '2027-06-15',
    kind: 'useBy',
  });
});

test.each(['SKT 02.01.2027', 'ÜT/SKT\n20.12.2026\n02.01.2027', '20.12.2026\n02.01.2027'])(
  'reads the passed date in %j',
  (text) => {
    expect(parseText(text)?.date).toBe('2027-01-02');
  },
);

test.each([
  ['a production date', 'Üretim Tarihi: 15.12.2026'],
  ['a production month that has not ended', 'ÜRT 01.2027'],
  ['one past date under both labels', 'ÜT / SKT\n15.12.2026'],
  ['one past date without a label', '15.12.2026 10:20'],
  ['a lot number', 'LOT 150327'],
  ['six digits without a label', '150327'],
  ['an impossible date', 'SKT 31.02.2027'],
  ['a date with an illegible day', 'SKT 1?.03.2027'],
  ['a date with an illegible year', 'SKT 15.03.2?27'],
  ['an implausible year', 'SKT 15.03.2037'],
  ['a nutrition table', 'Yağ 12.05 g\nProtein 10.27 g\nNet 2027 g'],
  ['a phone number', 'TETT kapaktadır. Tel: 0212 555 12 03 28'],
])('returns null for %s', (_, text) => {
  expect(parseText(text)).toBeNull();
});
