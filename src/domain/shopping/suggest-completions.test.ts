import { createProductSuggester } from '../product/suggest-products';
import { formatShoppingAmount } from './format-shopping-list-text';
import { createCompletedDrafts, suggestCompletions } from './suggest-completions';

const suggestProducts = createProductSuggester([
  { id: 'barcode:1', name: 'Kefir Sade 1 L', brand: 'Ova', category: 'dairy', nutriScore: null },
]);

function completeText(text) {
  return createCompletedDrafts(suggestCompletions(text, suggestProducts)[0]);
}

test.each([
  ['doma', [['Domates', null]]],
  ['1,5 kilo beyaz pe', [['Beyaz peynir', '1,5 kg']]],
  [
    '2 ekmek,yumu',
    [
      ['Ekmek', '2 adet'],
      ['Yumurta', null],
    ],
  ],
  [
    'ekmek yumu',
    [
      ['Ekmek', null],
      ['Yumurta', null],
    ],
  ],
  ['kef', [['Kefir Sade 1 L', null]]],
  ['2 şişe kef', [['Kefir Sade 1 L', '2 şişe']]],
])('the first suggestion for "%s" gives %j', (text, expectedItems) => {
  expect(
    completeText(text).map(({ name, amount }) => [name, amount && formatShoppingAmount(amount)]),
  ).toEqual(expectedItems);
});

test('a completed household product keeps its id', () => {
  expect(completeText('ekmek, ova ke').at(-1).productId).toBe('barcode:1');
});

test.each(['', '2', 'ekmek,', 'ekmek\ndoma', 'qqq'])('%j has no suggestions', (text) => {
  expect(suggestCompletions(text, suggestProducts)).toEqual([]);
});
