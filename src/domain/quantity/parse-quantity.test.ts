import fc from 'fast-check';

import { parseQuantity, parseQuantityInput } from './parse-quantity';

test.each([
  ['1,5 L', 1500, 'ml'],
  ['1.5 L', 1500, 'ml'],
  ['1.5lt', 1500, 'ml'],
  ['1\u00a0LİTRE', 1000, 'ml'],
  ['1 LITRE', 1000, 'ml'],
  ['33 cl', 330, 'ml'],
  ['250cc', 250, 'ml'],
  ['5 litrelik', 5000, 'ml'],
  ['1.000 g', 1000, 'g'],
  ['0.750 kg', 750, 'g'],
  ['1.250 kg', 1250, 'g'],
  ['1,250 kg', 1250, 'g'],
  ['12,125 g', 12.125, 'g'],
  ['500 gr.', 500, 'g'],
  ['Net: 400 g ℮', 400, 'g'],
  ['1 kg 250 g', 1250, 'g'],
  ['yarım kilo', 500, 'g'],
  ['bir buçuk litre', 1500, 'ml'],
  ['2 buçuk kg', 2500, 'g'],
  ['iki yüz elli gram', 250, 'g'],
  ['1/2 kg', 500, 'g'],
  ['1½ kg', 1500, 'g'],
  ["15'li", 15, 'pcs'],
  ['30’LU', 30, 'pcs'],
  ['6 lı paket', 6, 'pcs'],
  ['onlu', 10, 'pcs'],
  ['20 Adet', 20, 'pcs'],
  ['2 demet', 2, 'pcs'],
  ['yarım düzine', 6, 'pcs'],
  ['6x200 ml', 1200, 'ml'],
  ['6 × 200ml', 1200, 'ml'],
  ['200 ml X 6', 1200, 'ml'],
  ['4*6*200 ml', 4800, 'ml'],
  ['20x11,5 G', 230, 'g'],
  ["2x15'li", 30, 'pcs'],
])('reads "%s" as %d %s', (text, amount, unit) => {
  expect(parseQuantity(text)).toEqual({ amountMilli: amount * 1000, unit });
});

test.each([
  ['250', 250],
  ['elli', 50],
  ['6x200', 1200],
])('gives "%s" the default unit', (text, amount) => {
  expect(parseQuantityInput(text, 'ml')).toEqual({
    isValid: true,
    value: { amountMilli: amount * 1000, unit: 'ml' },
  });
});

test.each(['yarım', '1/2', 'bir buçuk'])('does not read the fraction "%s" as grams', (text) => {
  expect(parseQuantityInput(text, 'g')).toEqual({ isValid: false, cause: 'missingUnit' });
});

test('a written unit wins over the default unit', () => {
  expect(parseQuantityInput('2 adet', 'g')).toEqual({
    isValid: true,
    value: { amountMilli: 2000, unit: 'pcs' },
  });
});

test.each([
  ['', 'empty'],
  ['500', 'missingUnit'],
  ['2 avuç', 'unknownUnit'],
  ['kg', 'unrecognized'],
  ['1-2 kg', 'unrecognized'],
  ['11/2 kg', 'unrecognized'],
  ['6x', 'unrecognized'],
  ["6'lı 200 ml", 'unrecognized'],
  ['2 kg x 3 L', 'unrecognized'],
  ['1 kg 250 ml', 'unrecognized'],
  ['1,500 g', 'ambiguous'],
  ['0 g', 'zero'],
  ['0x200 ml', 'zero'],
  ['-1 kg', 'negative'],
  ['1500 kg', 'tooLarge'],
  ['9999x9999x9999 kg', 'tooLarge'],
])('refuses "%s" as %s', (text, cause) => {
  expect(parseQuantityInput(text, null)).toEqual({ isValid: false, cause });
});

test('decimal kilograms add up exactly', () => {
  const parts = ['1,28', '0,57', '0,34', '0,73', '1,61', '0,48', '0,42', '0,79', '0,79'];
  const totalMilli = parts.reduce((sum, part) => sum + parseQuantity(`${part} kg`)!.amountMilli, 0);
  expect(totalMilli).toBe(parseQuantity('7,01 kg')!.amountMilli);
});

test('reads back every gram amount in Turkish format', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (amountMilli) => {
      expect(parseQuantity(`${(amountMilli / 1000).toLocaleString('tr-TR')} g`)).toEqual({
        amountMilli,
        unit: 'g',
      });
    }),
  );
});

test.each(['0,750 gr', '0.500 g', '0,330 ml'])(
  '"%s" is refused, because the larger unit is meant',
  (text) => {
    expect(parseQuantityInput(text, null)).toEqual({ isValid: false, cause: 'tooSmall' });
  },
);
