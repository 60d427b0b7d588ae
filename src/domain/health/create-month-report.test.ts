import { buildIntake } from '../../../tests/support/food-log-builders';
import { createMonthReport } from './create-month-report';

const SCOPE = { month: '2026-12', today: '2027-01-08', targetKcal: 2000 };

test('a month without entries has no report', () => {
  expect(createMonthReport([], SCOPE)).toBeNull();
});

test.each([
  [1799, 0],
  [1800, 1],
  [2200, 1],
  [2201, 0],
])('a day of %i kcal counts as %i days on a target of 2,000', (kcal, onTargetDayCount) => {
  const report = createMonthReport([buildIntake('2026-12-31', { kcal })], SCOPE);

  expect(report?.targetDays).toEqual({ assessedDayCount: 1, onTargetDayCount });
});

test('a day with an entry of unknown energy is not assessed', () => {
  const entries = [buildIntake('2026-12-01', { kcal: 2000 }), buildIntake('2026-12-01', {})];

  expect(createMonthReport(entries, SCOPE)?.targetDays?.assessedDayCount).toBe(0);
});

test('the macro split is by energy, over the entries that have all three', () => {
  const entries = [
    buildIntake('2026-12-01', { protein: 9, carbs: 18, fat: 4 }),
    buildIntake('2026-12-01', { protein: 80 }),
  ];

  expect(createMonthReport(entries, SCOPE)?.macroShares).toEqual([
    { key: 'protein', fraction: 0.25 },
    { key: 'carbs', fraction: 0.5 },
    { key: 'fat', fraction: 0.25 },
  ]);
});

test.each([
  ['nutriScoreShares', 'E'],
  ['novaShares', 4],
] as const)('%s gives entries without a score their own share', (field, key) => {
  const entries = [
    buildIntake('2026-12-01', { kcal: 100 }, { nutriScore: 'E', novaGroup: 4 }),
    buildIntake('2026-12-02', { kcal: 300 }),
  ];

  expect(createMonthReport(entries, SCOPE)?.[field].filter(({ fraction }) => fraction > 0)).toEqual([
    { key, fraction: 0.25 },
    { key: null, fraction: 0.75 },
  ]);
});

test('top foods are ranked by their total energy', () => {
  const entries = [
    buildIntake('2026-12-01', { kcal: 500 }, { name: 'Pide' }),
    buildIntake('2026-12-01', { kcal: 300 }, { name: 'Simit' }),
    buildIntake('2026-12-02', { kcal: 300 }, { name: 'Simit' }),
  ];

  expect(createMonthReport(entries, SCOPE)?.topFoods).toMatchObject([
    { name: 'Simit', value: 600, entryCount: 2 },
    { name: 'Pide', value: 500, entryCount: 1 },
  ]);
});
