import type { Meal } from './meal';
import { rankRecentEntries } from './rank-recent-entries';

const NEWEST_FIRST: { id: number; foodKey: string; meal: Meal }[] = [
  { id: 5, foodKey: 'soup', meal: 'dinner' },
  { id: 4, foodKey: 'bread', meal: 'dinner' },
  { id: 3, foodKey: 'egg', meal: 'breakfast' },
  { id: 2, foodKey: 'bread', meal: 'breakfast' },
  { id: 1, foodKey: 'bread', meal: 'breakfast' },
];

test("the meal's most frequent foods come first, each with its latest entry at that meal", () => {
  expect(rankRecentEntries(NEWEST_FIRST, 'breakfast').map(({ id }) => id)).toEqual([2, 3, 5]);
});

test('foods never eaten at the meal are ordered by recency', () => {
  expect(rankRecentEntries(NEWEST_FIRST, 'lunch').map(({ id }) => id)).toEqual([5, 4, 3]);
});
