import { deriveNamedProduct } from './named-product';

test('a catalogue name gives the catalogue product', () => {
  expect(deriveNamedProduct('SUT')).toMatchObject({
    id: expect.stringMatching(/^generic:/),
    name: 'Süt',
    allergens: ['milk'],
  });
});

test('a synonym keeps its wording and takes the figures of the catalogue', () => {
  expect(deriveNamedProduct('ithal muz')).toEqual({
    ...deriveNamedProduct('muz'),
    id: 'name:ithal muz',
    name: 'İthal muz',
  });
});

test('another name gets a category and no nutrients or allergens', () => {
  expect(deriveNamedProduct('Yaylabaşı ayran')).toEqual({
    id: 'name:yaylabasi ayran',
    name: 'Yaylabaşı ayran',
    category: 'dairy',
    genericFoodId: deriveNamedProduct('ayran').genericFoodId,
  });
});
