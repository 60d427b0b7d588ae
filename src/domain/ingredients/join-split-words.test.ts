import { analyzeIngredients } from './analyze-ingredients';

test.each([
  ['su-\nsam', 'sesame'],
  ['sü-\nt tozu', 'milk'],
  ['fın- dık püresi', 'nuts'],
  ['ke reviz', 'celery'],
  ['bal-\nık', 'fish'],
  ['s0ya lesitini', 'soybeans'],
  ['bu9day nişastası', 'gluten'],
  ['yu1af', 'gluten'],
  ['f1nd1k', 'nuts'],
  ['ac1 bakla', 'lupin'],
])('%j is read as %s', (words, allergen) => {
  expect(analyzeIngredients(`Şeker, ${words}, tuz`).allergens).toEqual([allergen]);
});

test('a hyphen between two whole words keeps both', () => {
  expect(analyzeIngredients('Şeker, soya-\nsüt proteini').allergens).toEqual(['soybeans', 'milk']);
});

test('a word that looks like a suffix stays a word', () => {
  expect(analyzeIngredients('şeker süt un').allergens).toEqual(['gluten', 'milk']);
});
