import { describeNamedProduct } from './named-product';

test('a catalogue name gives the catalogue product', () => {
  expect(describeNamedProduct('SUT')).toMatchObject({
    id: expect.stringMatching(/^generic:/),
    name: 'Süt',
    allergens: ['milk'],
  });
});

test('a synonym keeps its wording and takes the figures of the catalogue', () => {
  expect(describeNamedProduct('ithal muz')).toEqual({
    ...describeNamedProduct('muz'),
    id: 'name:ithal muz',
    name: 'İthal muz',
  });
});

test('another name gets a category and no nutrients or allergens', () => {
  expect(describeNamedProduct('Yaylabaşı ayran')).toEqual({
    id: 'name:yaylabasi ayran',
    name: 'Yaylabaşı ayran',
    category: 'dairy',
    genericFoodId: describeNamedProduct('ayran').genericFoodId,
  });
});
