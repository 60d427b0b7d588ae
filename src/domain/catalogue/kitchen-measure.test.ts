import { convertKitchenMeasure } from './kitchen-measure';

const bread = { unit: 'pcs', gramsPerSlice: 25, gramsPerMl: null } as const;
const flour = { unit: 'g', gramsPerSlice: null, gramsPerMl: 0.55 } as const;
const oil = { unit: 'ml', gramsPerSlice: null, gramsPerMl: 0.92 } as const;

test('slices convert through the slice weight', () => {
  expect(convertKitchenMeasure('slice', 2, bread)).toEqual({ amountMilli: 50_000, unit: 'g' });
});

test('a volume of a solid converts to grams through its density', () => {
  expect(convertKitchenMeasure('waterGlass', 1.5, flour)).toEqual({ amountMilli: 165_000, unit: 'g' });
});

test.each([
  ['waterGlass', 200_000],
  ['teaGlass', 100_000],
  ['tablespoon', 15_000],
  ['bowl', 250_000],
] as const)('one %s of a liquid stays in millilitres', (measure, amountMilli) => {
  expect(convertKitchenMeasure(measure, 1, oil)).toEqual({ amountMilli, unit: 'ml' });
});

test('a slice of unknown weight has no conversion', () => {
  expect(convertKitchenMeasure('slice', 1, flour)).toBeNull();
});

test('a volume of a solid of unknown density has no conversion', () => {
  expect(convertKitchenMeasure('bowl', 1, bread)).toBeNull();
});
