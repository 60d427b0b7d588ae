import fc from 'fast-check';
import { CATEGORIES } from '../product/category';
import { MAX_AMOUNT_MILLI } from '../quantity/parse-quantity';
import { UNITS } from '../quantity/quantity';
import { collapseWhitespace, formatShoppingListText } from './format-shopping-list-text';
import { UNIT_LABELS } from './parse-shopping-amount';
import { parseShoppingItems } from './parse-shopping-items';
import type { ShoppingItemText } from './shopping-item-text';

const SYNTAX_WORDS = [
  'süt',
  've',
  ',',
  '2',
  '1,5 kg',
  '—',
  '— 2 kg',
  '(az)',
  'Not:',
  '▢',
  'Temizlik:',
  '1.',
  '[x]',
];

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...SYNTAX_WORDS), fc.string({ unit: 'grapheme' })), {
    minLength: 1,
    maxLength: 5,
  })
  .map((words) => collapseWhitespace(words.join(' ')))
  .filter((text) => text !== '');

const quantityArbitrary = fc
  .constantFrom(...UNITS)
  .chain((unit) =>
    fc.integer({ min: 1, max: MAX_AMOUNT_MILLI[unit] }).map((amountMilli) => ({ amountMilli, unit })),
  );

const itemArbitrary = fc
  .record({
    name: textArbitrary,
    quantity: fc.option(quantityArbitrary),
    unitLabel: fc.option(fc.constantFrom(...UNIT_LABELS)),
    note: fc.option(textArbitrary),
    category: fc.constantFrom(...CATEGORIES),
  })
  .map((item) => ({ ...item, unitLabel: item.quantity?.unit === 'pcs' ? item.unitLabel : null }));

const milk: ShoppingItemText = {
  name: 'Süt',
  quantity: null,
  unitLabel: null,
  note: null,
  category: 'dairy',
};

test('items are listed under their categories in aisle order', () => {
  const text = formatShoppingListText([
    milk,
    {
      name: 'Domates',
      quantity: { amountMilli: 1_500_000, unit: 'g' },
      unitLabel: null,
      note: 'salkım',
      category: 'produce',
    },
    {
      name: 'Roka',
      quantity: { amountMilli: 2000, unit: 'pcs' },
      unitLabel: 'demet',
      note: null,
      category: 'produce',
    },
  ]);

  expect(text.split('\n')).toEqual([
    'Alışveriş listesi',
    '',
    'Meyve ve sebze:',
    '▢ Domates — 1,5 kg',
    '    Not: salkım',
    '▢ Roka — 2 demet',
    '',
    'Süt ürünleri ve yumurta:',
    '▢ Süt',
  ]);
});

test.each([
  ['unchanged', (text: string) => text],
  ['with CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
  ['without indentation and blank lines', (text: string) => text.replace(/\n\s+/g, '\n')],
  ['with non-breaking spaces', (text: string) => text.replaceAll(' ', '\u00A0')],
  ['with the sender before it', (text: string) => `[08.01 10:15] Annem: ${text}`],
])('parsing the text %s gives the same items', (_change, changeText) => {
  fc.assert(
    fc.property(fc.array(itemArbitrary), (items) => {
      const itemsInAisleOrder = CATEGORIES.flatMap((category) =>
        items.filter((item) => item.category === category),
      );
      expect(parseShoppingItems(changeText(formatShoppingListText(items)))).toMatchObject(itemsInAisleOrder);
    }),
  );
});

test('a whole number of grams survives being written in kilograms', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 1_000_000 }), (grams) => {
      const item: ShoppingItemText = { ...milk, quantity: { amountMilli: grams * 1000, unit: 'g' } };
      expect(parseShoppingItems(formatShoppingListText([item]))).toMatchObject([item]);
    }),
  );
});

test('a line typed under the shared text is read as free text', () => {
  const items = parseShoppingItems(`${formatShoppingListText([milk])}\n2 ekmek`);
  expect(items).toMatchObject([milk, { name: 'ekmek', category: 'bakery' }]);
});
