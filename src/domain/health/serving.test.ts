import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { calculateServingNutrients, type Food, type Serving } from './food';
import { convertServing, getDefaultServing, listServingUnits } from './serving';

const TWO_PIECES: Serving = { amountMilli: 2000, unit: 'pcs' };
const EGG_PER_100 = { ...UNKNOWN_NUTRIENTS, kcal: 143 };

test('two eggs of 50 g at 143 kcal per 100 g have 143 kcal', () => {
  expect(
    calculateServingNutrients({ per100: EGG_PER_100, unitSizes: { g: 1, pcs: 50 } }, TWO_PIECES),
  ).toEqual(EGG_PER_100);
});

test('pieces of unknown size have unknown nutrients', () => {
  expect(calculateServingNutrients({ per100: EGG_PER_100, unitSizes: { g: 1 } }, TWO_PIECES)).toEqual(
    UNKNOWN_NUTRIENTS,
  );
});

test('a serving converts through the sizes of both units', () => {
  expect(
    convertServing({ unitSizes: { pcs: 250, slice: 25 } }, { amountMilli: 2000, unit: 'slice' }, 'pcs'),
  ).toBe(200);
});

test('a serving does not convert without the size of its unit', () => {
  expect(convertServing({ unitSizes: { g: 1 } }, TWO_PIECES, 'g')).toBeNull();
});

test.each<[Food['unitSizes'], Serving]>([
  [
    { g: 1, portion: 250, pcs: 40 },
    { amountMilli: 1000, unit: 'portion' },
  ],
  [
    { g: 1, pcs: 250, slice: 25 },
    { amountMilli: 1000, unit: 'slice' },
  ],
  [
    { g: 1, pcs: 50 },
    { amountMilli: 1000, unit: 'pcs' },
  ],
  [
    { ml: 1, pcs: 1000, waterGlass: 200 },
    { amountMilli: 1000, unit: 'waterGlass' },
  ],
  [
    { g: 1, pcs: 6000 },
    { amountMilli: 100_000, unit: 'g' },
  ],
])('the default serving for the sizes %j is %j', (unitSizes, expectedServing) => {
  expect(getDefaultServing({ unitSizes })).toEqual(expectedServing);
});

test('pieces are offered without a size', () => {
  expect(listServingUnits({ unitSizes: { g: 1 } })).toEqual(['g', 'pcs']);
});
