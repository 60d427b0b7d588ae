import { calculateIntake } from './calculate-intake';
import { UNKNOWN_NUTRIENTS } from './nutrients';

const per100 = { ...UNKNOWN_NUTRIENTS, kcal: 143 };
const twoPieces = { amountMilli: 2000, unit: 'pcs' };

test('two eggs of 50 g at 143 kcal per 100 g are 143 kcal', () => {
  expect(calculateIntake({ per100, gramsPerPiece: 50 }, twoPieces).kcal).toBe(143);
});

test('intake is unknown when the piece weight is', () => {
  expect(calculateIntake({ per100, gramsPerPiece: null }, twoPieces).kcal).toBeNull();
});

test('an unknown nutrient stays unknown', () => {
  expect(
    calculateIntake({ per100, gramsPerPiece: null }, { amountMilli: 300_000, unit: 'ml' }),
  ).toMatchObject({ kcal: 429, protein: null });
});
