import { ALLERGENS } from '../product/allergen';
import { parseProductFields } from './product-fields';
import { parseAllergens } from './record-allergens';

test.each([
  [
    'maps canonical tags',
    { allergens_tags: ['en:sesame-seeds', 'en:none'], traces_tags: ['en:eggs'] },
    ['sesame'],
    ['eggs'],
  ],
  ['reads a Turkish tag', { allergens_tags: ['tr:Süt'] }, ['milk'], []],
  ['reads a hyphenated trace tag', { traces_tags: ['en:yer-fıstığı'] }, [], ['peanuts']],
  ['reads tags that were joined into one', { traces_tags: ['en:en-eggs-en-milk'] }, [], ['eggs', 'milk']],
  [
    'reads a trace statement among the allergen tags',
    { allergens_tags: ['tr:Hardal içerebilir.'] },
    [],
    ['mustard'],
  ],
  ['does not read a free-from claim as an allergen', { allergens_tags: ['tr:gluten-içermez'] }, [], []],
  [
    'omits a trace that the product contains',
    { allergens_tags: ['en:milk'], traces_tags: ['en:milk'] },
    ['milk'],
    [],
  ],
  [
    'finds a trace that only the text declares',
    { allergens_tags: [], ingredients_text: 'Eser miktarda fındık içerebilir.' },
    [],
    ['nuts'],
  ],
  [
    'reads the text in both languages',
    { ingredients_text_tr: 'Şeker, tuz', ingredients_text: 'Sugar, salt, egg' },
    ['eggs'],
    [],
  ],
  ['reads text past the length limit', { ingredients_text: `${'tuz, '.repeat(3000)}susam` }, ['sesame'], []],
  [
    'reads a word that spans the length limit',
    { ingredients_text: `${'tuz, '.repeat(1999)}yumurta` },
    ['eggs'],
    [],
  ],
])('%s', (_title, product, allergens, traces) => {
  expect(parseAllergens(parseProductFields(product))).toEqual({ allergens, traces });
});

test.each([
  ['ingredient text', { ingredients_text: `süt, ${'tuz, '.repeat(5000)}` }],
  ['tag text', { allergens_tags: ['tuz, '.repeat(5000), 'en:milk'] }],
])('%s that is too long to read may contain every allergen', (_title, product) => {
  expect(parseAllergens(parseProductFields(product))).toEqual({
    allergens: ['milk'],
    traces: ALLERGENS.filter((allergen) => allergen !== 'milk'),
  });
});
