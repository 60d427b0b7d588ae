import type { LocalDate } from '../../domain/calendar/local-date';
import { addMonths, getMonthRange, type LocalMonth } from '../../domain/calendar/local-month';
import type { Expense } from '../../domain/expenses/expense';
import {
  type CategoryAmount,
  splitExpense,
  sumAmountsKurus,
  sumByCategory,
} from '../../domain/expenses/split-expense';
import { getComparisonRange } from '../../domain/expenses/summarize-month';
import type { Connection } from '../connection';
import { expenses } from '../schema/expenses';
import { listExpenses, sumExpensesByMonth } from './expenses';
import { defineQuery } from './storage-query';

const TREND_MONTH_COUNT = 12;

export type MonthTotal = { month: LocalMonth; amountKurus: number };

export type MonthSummary = {
  expenses: Expense[];
  totalKurus: number;
  categoryAmounts: CategoryAmount[];
  /** The total of `getComparisonRange`. */
  comparisonKurus: number;
  /** Oldest first, ending with the summary's month. */
  trend: MonthTotal[];
};

function listTrend(connection: Connection, homeId: string, lastMonth: LocalMonth): MonthTotal[] {
  const firstMonth = addMonths(lastMonth, 1 - TREND_MONTH_COUNT);
  const totals = sumExpensesByMonth(connection, homeId, {
    startDate: getMonthRange(firstMonth).startDate,
    endDate: getMonthRange(lastMonth).endDate,
  });
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) => {
    const month = addMonths(firstMonth, index);
    return { month, amountKurus: totals.get(month) ?? 0 };
  });
}

export function getMonthSummary(
  connection: Connection,
  { homeId, month, today }: { homeId: string; month: LocalMonth; today: LocalDate },
): MonthSummary {
  const monthExpenses = listExpenses(connection, homeId, getMonthRange(month));
  const [comparisonKurus = 0] = sumExpensesByMonth(
    connection,
    homeId,
    getComparisonRange(month, today),
  ).values();
  return {
    expenses: monthExpenses,
    totalKurus: sumAmountsKurus(monthExpenses),
    categoryAmounts: sumByCategory(monthExpenses.flatMap(splitExpense)),
    comparisonKurus,
    trend: listTrend(connection, homeId, month),
  };
}

export const monthSummaryQuery = defineQuery('monthSummary', [expenses], getMonthSummary);
