import {
  createQuantityInput,
  readQuantityInput,
  replaceUnitLabel,
  splitQuantityInput,
} from './quantity-input';

const ONE_KILOGRAM = createQuantityInput({ amountMilli: 1_000_000, unit: 'g' });

test.each([
  ['2', 2_000_000],
  ['1,5', 1_500_000],
  ['yarım', 500_000],
  ['25', 25_000_000],
  ['50', 50_000],
  ['750', 750_000],
  ['1500', 1_500_000],
  ['1.500', 1_500_000],
])('"%s" typed over "1 kg" is %d thousandths of a gram', (text, expectedMilli) => {
  expect(readQuantityInput({ ...ONE_KILOGRAM, text })).toMatchObject({
    value: { amountMilli: expectedMilli },
  });
});

test('a small number takes the chosen unit, not the prefilled one', () => {
  const input = { ...replaceUnitLabel(ONE_KILOGRAM, 'g'), text: '2' };
  expect(readQuantityInput(input)).toMatchObject({ value: { amountMilli: 2000 } });
});

test.each([
  ['1500 g', '1500', 'g'],
  ['1.000 gr', '1.000', 'g'],
  ['0,5 kg', '0,5', 'kg'],
  ['1/2 kilo', '1/2', 'kg'],
  ['0.75lt', '0.75', 'L'],
  ["15'li", '15', 'adet'],
  ['33 cl', '330', 'ml'],
  ['6x200 ml', '1,2', 'L'],
])('"%s" is the number %s in %s', (text, amountText, unitLabel) => {
  expect(splitQuantityInput({ ...ONE_KILOGRAM, text })).toEqual({ amountText, unitLabel });
});

test.each([
  ['0,5 kg', 'kg', { amountMilli: 500_000, unit: 'g' }],
  ['1500 g', 'g', { amountMilli: 1_500_000, unit: 'g' }],
  ['1500 g', 'ml', { amountMilli: 1_500_000, unit: 'ml' }],
] as const)('"%s" keeps its number when %s is chosen', (text, unitLabel, expected) => {
  const input = replaceUnitLabel({ ...ONE_KILOGRAM, text }, unitLabel);
  expect(readQuantityInput(input)).toEqual({ isValid: true, value: expected });
});
