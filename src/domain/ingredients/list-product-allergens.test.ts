import { listProductAllergens } from './list-product-allergens';

const product = { name: 'Ürün', category: 'other', allergens: [], traces: [], ingredientsText: null };

test('a trace statement is reported when the record declares nothing', () => {
  const { allergens } = listProductAllergens({
    ...product,
    ingredientsText: 'Eser miktarda fındık içerebilir.',
  });
  expect(allergens).toEqual([
    { allergen: 'nuts', presence: 'mayContain', cause: { kind: 'ingredient', words: 'fındık' } },
  ]);
});

test.each(['Şeker. Süt içermez.', 'Şeker. Süt içerebilir.'])(
  '"%s" does not weaken declared milk',
  (ingredientsText) => {
    const { allergens } = listProductAllergens({ ...product, allergens: ['milk'], ingredientsText });
    expect(allergens).toEqual([{ allergen: 'milk', presence: 'contains', cause: { kind: 'declared' } }]);
  },
);

test('an ingredient outranks a declared trace', () => {
  const { allergens } = listProductAllergens({ ...product, traces: ['sesame'], ingredientsText: 'Tahin' });
  expect(allergens).toMatchObject([{ allergen: 'sesame', presence: 'contains' }]);
});

test('contained allergens come before traces', () => {
  const { allergens } = listProductAllergens({ ...product, allergens: ['sesame'], traces: ['gluten'] });
  expect(allergens.map(({ allergen }) => allergen)).toEqual(['sesame', 'gluten']);
});

test('the name is evidence when there is no ingredient list', () => {
  expect(listProductAllergens({ ...product, name: 'Tam yağlı süt' })).toEqual({
    allergens: [{ allergen: 'milk', presence: 'contains', cause: { kind: 'name', words: 'süt' } }],
    ingredientsStatus: 'missing',
    unnamedSources: [],
  });
});

test('the name is a possibility when a legible list omits what it names', () => {
  const { allergens } = listProductAllergens({
    ...product,
    name: 'Fındıklı lokum',
    ingredientsText: 'Şeker, su',
  });
  expect(allergens).toEqual([
    { allergen: 'nuts', presence: 'mayContain', cause: { kind: 'name', words: 'Fındıklı' } },
  ]);
});

test('the name of a non-food product is no evidence', () => {
  expect(
    listProductAllergens({ ...product, name: 'Vücut sütü', category: 'personalCare' }).allergens,
  ).toEqual([]);
});

test('an unnamed source is left out when its allergen is already listed', () => {
  const { unnamedSources } = listProductAllergens({
    ...product,
    ingredientsText: 'Buğday unu, nişasta, lesitin',
  });
  expect(unnamedSources).toEqual([{ allergen: 'soybeans', words: 'lesitin' }]);
});
