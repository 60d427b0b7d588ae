import { and, between, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { DateRange, LocalMonth } from '../../domain/calendar/local-month';
import type { Expense } from '../../domain/expenses/expense';
import type { Connection } from '../connection';
import { budgets, expenses } from '../schema/expenses';
import { matchUndeleted } from '../schema/mergeable-columns';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

const month = sql<LocalMonth>`substr(${expenses.date}, 1, 7)`;

function matchExpenses(homeId: string, range?: DateRange): SQL | undefined {
  return and(
    eq(expenses.homeId, homeId),
    matchUndeleted(expenses),
    range && between(expenses.date, range.startDate, range.endDate),
  );
}

/** Newest first. */
export function listExpenses(connection: Connection, homeId: string, range: DateRange): Expense[] {
  return connection
    .select()
    .from(expenses)
    .where(matchExpenses(homeId, range))
    .orderBy(desc(expenses.date), desc(expenses.createdTimestamp))
    .all();
}

export function listDayExpenses(connection: Connection, homeId: string, date: LocalDate): Expense[] {
  return listExpenses(connection, homeId, { startDate: date, endDate: date });
}

/** Returns the months that have expenses, oldest first. */
export function listExpenseMonths(connection: Connection, homeId: string): LocalMonth[] {
  return connection
    .selectDistinct({ month })
    .from(expenses)
    .where(matchExpenses(homeId))
    .orderBy(month)
    .all()
    .map((row) => row.month);
}

/** Returns the total in kuruş of each month that has expenses in `range`. */
export function sumExpensesByMonth(
  connection: Connection,
  homeId: string,
  range: DateRange,
): Map<LocalMonth, number> {
  const rows = connection
    .select({ month, totalKurus: sql<number>`sum(${expenses.amountKurus})` })
    .from(expenses)
    .where(matchExpenses(homeId, range))
    .groupBy(month)
    .all();
  return new Map(rows.map((row) => [row.month, row.totalKurus]));
}

export const expenseQuery = defineQuery(
  'expense',
  [expenses],
  (connection, expenseId: string): Expense | null => {
    const row = findRow(connection, expenses, expenseId);
    return row && !row.isDeleted ? row : null;
  },
);

export const monthlyBudgetQuery = defineQuery(
  'monthlyBudget',
  [budgets],
  (connection, homeId: string): number | null => {
    const row = findRow(connection, budgets, homeId);
    return row && !row.isDeleted ? row.monthlyKurus : null;
  },
);
