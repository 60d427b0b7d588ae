import { findGenericFoodByName } from '../catalogue/generic-foods';
import { getGenericProductId } from './product';
import { createProductSuggester } from './suggest-products';

const MILK = { id: 'milk', name: 'Günlük süt', brand: 'Yayla', category: 'dairy', nutriScore: null } as const;

test('lists household products before catalogue foods', () => {
  const suggestions = createProductSuggester([MILK])('SÜT', 2);

  expect(suggestions.map(({ name }) => name)).toEqual(['Günlük süt', 'Süt']);
});

test('finds a household product by its brand', () => {
  expect(createProductSuggester([MILK])('yayla s', 1)).toMatchObject([{ productId: 'milk' }]);
});

test('lists a stocked catalogue food once', () => {
  const id = getGenericProductId(findGenericFoodByName('Domates')!.id);

  const suggestions = createProductSuggester([{ ...MILK, id, name: 'Domates' }])('domates', 10);

  expect(suggestions.filter(({ name }) => name === 'Domates')).toMatchObject([{ productId: id }]);
});
