import { buildIntake } from '../../../tests/support/food-log-builders';
import { addDays } from '../calendar/local-date';
import type { Nutrients } from '../product/nutrients';
import type { Intake } from './food-log-entry';
import { summarizeWeek } from './summarize-week';

const TODAY = '2027-01-08';

function buildDays(daysAgo: number[], nutrients: Partial<Nutrients>, name?: string): Intake[] {
  return daysAgo.map((dayCount) => buildIntake(addDays(TODAY, -dayCount), nutrients, { name }));
}

function summarizeDays(...entries: Intake[][]) {
  return summarizeWeek(entries.flat(), TODAY, TODAY);
}

test('a day without entries has no total', () => {
  const { days } = summarizeDays(buildDays([6, 1, 1], { kcal: 500 }));

  expect(days.map(({ totals }) => totals.kcal.value)).toEqual([500, null, null, null, null, 1000, null]);
});

test('an average covers only the days with entries', () => {
  const { averages } = summarizeDays(buildDays([1], { kcal: 2000 }), buildDays([4], { kcal: 1000 }));

  expect(averages.kcal).toEqual({ value: 1500, dayCount: 2, unknownEntryCount: 0 });
});

test("a day on which a nutrient is unknown is left out of that nutrient's average", () => {
  const { averages } = summarizeDays(buildDays([1], { sugar: 40 }), buildDays([2], { kcal: 1000 }));

  expect(averages.sugar).toMatchObject({ value: 40, dayCount: 1 });
});

test('an average counts the entries that lack the nutrient', () => {
  const { averages } = summarizeDays(buildDays([1], { sugar: 40 }), buildDays([1], { kcal: 100 }));

  expect(averages.sugar).toMatchObject({ value: 40, unknownEntryCount: 1 });
});

test('the unfinished day does not lower the average', () => {
  expect(
    summarizeDays(buildDays([1], { kcal: 2000 }), buildDays([0], { kcal: 300 })).averages.kcal.value,
  ).toBe(2000);
});

test('today is averaged when no other day has entries', () => {
  expect(summarizeDays(buildDays([0], { kcal: 300 })).averages.kcal.value).toBe(300);
});

test('only days of this week with more than 50 g count as high in sugar', () => {
  const { insights } = summarizeDays(
    buildDays([0, 1, 3, 6, 7], { sugar: 51 }),
    buildDays([2], { sugar: 50 }),
  );

  expect(insights).toContainEqual({ kind: 'highSugarDays', dayCount: 4 });
});

test("this week's sources of sugar are ranked by their share", () => {
  const { insights } = summarizeDays(
    buildDays([1], { sugar: 10 }, 'Elma'),
    buildDays([1, 2], { sugar: 15 }, 'Bal'),
    buildDays([7], { sugar: 45 }, 'Kola'),
  );

  expect(insights).toMatchObject([
    {
      kind: 'sugarSources',
      sources: [
        { name: 'Bal', share: 0.75 },
        { name: 'Elma', share: 0.25 },
      ],
    },
  ]);
});

test('the change from last week compares daily averages, not sums', () => {
  const { insights } = summarizeDays(
    buildDays([1, 2, 3], { kcal: 1800 }),
    buildDays([7, 8, 9, 10, 13], { kcal: 2000 }),
  );

  expect(insights).toEqual([{ kind: 'change', nutrient: 'kcal', percent: -10, hasUnknownEntries: false }]);
});

test('a week with fewer than three logged days is not compared', () => {
  expect(
    summarizeDays(buildDays([1, 2, 3], { kcal: 1800 }), buildDays([7, 8], { kcal: 900 })).insights,
  ).toEqual([]);
});
