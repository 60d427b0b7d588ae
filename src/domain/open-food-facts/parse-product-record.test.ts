import fc from 'fast-check';
import { analyzeIngredients } from '../ingredients/analyze-ingredients';

import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { parseProductRecord } from './parse-product-record';
import { parseProductFields } from './product-fields';

const BARCODE = '8690000000012';

function parseProduct(product: unknown) {
  return parseProductRecord(BARCODE, product);
}

test.each([[{}], [null], [undefined], ['süt'], [[1]]])('every value of %j is unknown', (product) => {
  expect(parseProduct(product)).toEqual({
    barcode: BARCODE,
    name: null,
    brand: null,
    category: null,
    categoryTags: [],
    packageSize: null,
    nutriScore: null,
    novaGroup: null,
    per100: UNKNOWN_NUTRIENTS,
    allergens: [],
    traces: [],
    dietTags: [],
    ingredientsText: null,
  });
});

test('any JSON value in one field leaves the other fields readable', () => {
  const fieldNames = Object.keys(parseProductFields({}));
  fc.assert(
    fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (fieldName, value) => {
      expect(parseProduct({ [fieldName]: value, product_name_tr: 'Süt' }).name).toBe('Süt');
    }),
    { numRuns: 1000 },
  );
});

describe('name and brand', () => {
  test.each([
    [{ product_name: 'Milk', product_name_tr: 'Süt' }, 'Süt'],
    [{ product_name: 'Milk', product_name_tr: ' ' }, 'Milk'],
    [{ product_name: '', generic_name: 'Ayran' }, 'Ayran'],
  ])('the name of %j is %s', (product, expectedName) => {
    expect(parseProduct(product).name).toBe(expectedName);
  });

  test.each([
    ['KIRMIZI MERCİMEK 1 KG', 'Kırmızı Mercimek 1 kg'],
    ['UHT SÜT 1L', 'UHT Süt 1L'],
    ['incir ve fındık ezmesi', 'İncir ve Fındık Ezmesi'],
    ['ICE TEA', 'ICE TEA'],
    ['ŞEKERLI SU', 'ŞEKERLI SU'],
    ['nutBar mini', 'nutBar mini'],
    ['Tuz &amp; Sirke  &quot;Acı&quot;', 'Tuz & Sirke "Acı"'],
    ['Gofret\n5&#39;li', "Gofret 5'li"],
    ['Kek &#9999999;', 'Kek &#9999999;'],
  ])('%j is shown as %j', (name, expectedName) => {
    expect(parseProduct({ product_name: name }).name).toBe(expectedName);
  });

  test('a name is cut to 200 characters', () => {
    expect(parseProduct({ product_name: 'Su'.repeat(500) }).name).toHaveLength(200);
  });

  test('the brand is the first entry of the list', () => {
    expect(parseProduct({ brands: ' ,SERİNOLUK, Yayla Holding' }).brand).toBe('Serinoluk');
  });
});

describe('package size', () => {
  test.each([
    [{ quantity: '1lt' }, 1000, 'ml'],
    [{ quantity: '1 adet 450 g', product_quantity: 450 }, 450, 'g'],
    [{ quantity: '1.000 g', product_quantity: 1 }, 1000, 'g'],
    [{ quantity: "10'lu L 63-72 g", product_quantity: 72 }, 10, 'pcs'],
    [{ product_quantity: '330', product_quantity_unit: 'ml' }, 330, 'ml'],
    [{ quantity: '8 fl oz', product_quantity: 237 }, 237, 'ml'],
    [{ quantity: '1 lb', product_quantity: 454 }, 454, 'g'],
    [{ product_name: 'Süt 1L' }, 1000, 'ml'],
    [{ product_name: 'Soda 6 x 200 ml' }, 1200, 'ml'],
    [{ product_name: 'Devam Sütü 2 400 g' }, 400, 'g'],
  ])('%j is %d %s', (product, amount, unit) => {
    expect(parseProduct(product).packageSize).toEqual({ amountMilli: amount * 1000, unit });
  });

  test.each([
    { quantity: '500' },
    { product_quantity: 0 },
    { product_quantity: 1e12 },
    { product_name: '20 g Protein Bar' },
    { product_name: 'Altın Üçlü' },
    { product_name: 'C Vitamini 1000 mg' },
  ])('%j has none', (product) => {
    expect(parseProduct(product).packageSize).toBeNull();
  });
});

describe('nutrients', () => {
  test.each([
    ['converts kilojoules when kcal is missing', { energy_100g: 1046 }, { kcal: 250 }],
    ['leaves missing energy unknown', { fat_100g: 3.3 }, { fat: 3.3 }],
    ['keeps a zero', { 'energy-kcal_100g': 0 }, { kcal: 0 }],
    [
      'reads numeric strings and ignores empty ones',
      { proteins_100g: '3,1', fat_100g: '' },
      { protein: 3.1 },
    ],
    ['derives salt from sodium', { sodium_100g: 0.4 }, { salt: 1 }],
    ['ignores values of the prepared product', { 'energy-kcal_prepared_100g': 22 }, {}],
    [
      'drops impossible values only',
      { 'energy-kcal_100g': 1761, fat_100g: 120, salt_100g: -1, proteins_100g: 7 },
      { protein: 7 },
    ],
  ])('%s', (_title, nutriments, expected) => {
    expect(parseProduct({ nutriments }).per100).toEqual({ ...UNKNOWN_NUTRIENTS, ...expected });
  });
});

test.each([
  ['b', 'B'],
  ['unknown', null],
  ['not-applicable', null],
])('the grade "%s" is read as %s', (grade, expectedGrade) => {
  expect(parseProduct({ nutriscore_grade: grade }).nutriScore).toBe(expectedGrade);
});

test.each([
  [1, 1],
  ['4', 4],
  [5, null],
])('the NOVA group %j is read as %s', (group, expectedGroup) => {
  expect(parseProduct({ nova_group: group }).novaGroup).toBe(expectedGroup);
});

test.each([
  [['en:beverages', 'en:dairies'], 'dairy'],
  [['en:vegetables', 'en:frozen-foods'], 'frozen'],
  [['en:pickles', 'en:olives'], 'breakfast'],
  [['en:fruits', 'en:dried-fruits'], 'snacks'],
  [['en:plant-based-foods-and-beverages'], null],
])('the category of %j is %s', (tags, expectedCategory) => {
  expect(parseProduct({ categories_tags: tags }).category).toBe(expectedCategory);
});

test('the name decides the category of a record without a usable tag', () => {
  expect(parseProduct({ product_name: 'Beyaz Peynir', categories_tags: ['tr:yöresel'] }).category).toBe(
    'dairy',
  );
});

test('diet tags keep contradictions and omit other labels', () => {
  const product = { labels_tags: ['en:organic', 'en:vegan'], ingredients_analysis_tags: ['en:non-vegan'] };
  expect(parseProduct(product).dietTags).toEqual(['en:vegan', 'en:non-vegan']);
});

test('the Turkish ingredient text is preferred', () => {
  expect(parseProduct({ ingredients_text: 'Salt', ingredients_text_tr: 'Tuz' }).ingredientsText).toBe('Tuz');
});

test('ingredient text is cut to 10,000 characters', () => {
  expect(parseProduct({ ingredients_text: 'tuz,'.repeat(5000) }).ingredientsText).toHaveLength(10_000);
});

test('an ingredient list that is truncated at a space is not verified', () => {
  const { ingredientsText } = parseProductRecord('8690000000012', { ingredients_text: 'tuz, '.repeat(2500) });
  expect(analyzeIngredients(ingredientsText).isVerified).toBe(false);
});
