import type { LocalDate } from '../../domain/calendar/local-date';
import { getMonthRange, type LocalMonth } from '../../domain/calendar/local-month';
import { createMonthReport } from '../../domain/health/create-month-report';
import { getFortnightRange, summarizeWeek } from '../../domain/health/summarize-week';
import type { Connection } from '../connection';
import { foodLogEntries } from '../schema/food-log';
import { profiles } from '../schema/profiles';
import { listIntakes } from './food-log';
import { findCalorieTarget } from './profile';
import { defineQuery } from './storage-query';

function getWeekSummary(
  connection: Connection,
  { endDate, today }: { endDate: LocalDate; today: LocalDate },
) {
  return summarizeWeek(listIntakes(connection, getFortnightRange(endDate)), endDate, today);
}

function findMonthReport(connection: Connection, scope: { month: LocalMonth; today: LocalDate }) {
  const entries = listIntakes(connection, getMonthRange(scope.month));
  return createMonthReport(entries, { ...scope, targetKcal: findCalorieTarget(connection) });
}

export const nutritionWeekQuery = defineQuery('nutritionWeek', [foodLogEntries], getWeekSummary);

export const nutritionReportQuery = defineQuery(
  'nutritionReport',
  [foodLogEntries, profiles],
  findMonthReport,
);
