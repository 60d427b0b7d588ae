import fc from 'fast-check';

import { parseMoney, parseMoneyInput } from './parse-money';

test.each([
  ['1.234,56', 123456],
  ['1.234,56 TL', 123456],
  ['1,234.56', 123456],
  ['1\u00a0234,56\u00a0₺', 123456],
  ['₺19,99', 1999],
  ['19.99', 1999],
  ['19,9tl', 1990],
  ['TRY 20', 2000],
  ['1.250', 125000],
  ['0,07', 7],
  ['19 lira 99 kuruş', 1999],
  ['50 KURUŞ', 50],
  ['YİRMİ BEŞ LİRA', 2500],
  ['kırk kuruş', 40],
])('reads "%s" as %d kuruş', (text, expectedKurus) => {
  expect(parseMoney(text)).toBe(expectedKurus);
});

test.each([
  ['', 'empty'],
  ['TL', 'unrecognized'],
  ['1.23.456', 'unrecognized'],
  ['19 99', 'unrecognized'],
  ['10 TL 20 TL', 'unrecognized'],
  ['1,250', 'ambiguous'],
  ['19,999', 'tooPrecise'],
  ['5 lira 150 kuruş', 'tooPrecise'],
  ['-5', 'negative'],
  ['-₺5', 'negative'],
  ['0,00', 'zero'],
  ['8690000000012', 'tooLarge'],
  ['10.000.001', 'tooLarge'],
  ['5 €', 'foreignCurrency'],
])('refuses "%s" as %s', (text, cause) => {
  expect(parseMoneyInput(text)).toEqual({ isValid: false, cause });
});

test('parseMoney returns null for refused text', () => {
  expect(parseMoney('ucuz')).toBeNull();
});

test.each(['tr-TR', 'en-US'])('reads back every amount formatted for %s', (locale) => {
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'TRY' });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), (amountKurus) => {
      expect(parseMoney(formatter.format(amountKurus / 100))).toBe(amountKurus);
    }),
  );
});
