import { getInstant } from '../calendar/local-date';
import { getDefaultMeal } from './meal';

test.each([
  [3, 'snack'],
  [4, 'breakfast'],
  [10, 'breakfast'],
  [11, 'lunch'],
  [15, 'snack'],
  [17, 'dinner'],
  [22, 'snack'],
])('the default meal at hour %i is %s', (hour, expectedMeal) => {
  expect(getDefaultMeal(getInstant('2027-01-08', hour))).toBe(expectedMeal);
});
