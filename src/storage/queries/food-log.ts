import { and, between, desc, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { DateRange } from '../../domain/calendar/local-month';
import type { FoodLogEntry, Intake } from '../../domain/health/food-log-entry';
import type { Connection } from '../connection';
import { defineStatement } from '../define-statement';
import { foodLogEntries } from '../schema/food-log';
import { matchUndeleted } from '../schema/mergeable-columns';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

const isNotDeleted = matchUndeleted(foodLogEntries);

export function findFoodLogEntry(connection: Connection, entryId: string): FoodLogEntry | null {
  const row = findRow(connection, foodLogEntries, entryId);
  return row && !row.isDeleted ? row : null;
}

const selectDayEntries = defineStatement((connection) =>
  connection
    .select()
    .from(foodLogEntries)
    .where(and(isNotDeleted, eq(foodLogEntries.date, sql.placeholder('date'))))
    .orderBy(foodLogEntries.id),
);

/** In the order in which they were logged. */
export function listDayEntries(connection: Connection, date: LocalDate): FoodLogEntry[] {
  return selectDayEntries(connection).all({ date });
}

/** Newest first. The order is that of the index, so only `entryCount` rows are read. */
export function listLatestEntries(connection: Connection, entryCount: number): FoodLogEntry[] {
  return connection
    .select()
    .from(foodLogEntries)
    .where(isNotDeleted)
    .orderBy(desc(foodLogEntries.date), desc(foodLogEntries.id))
    .limit(entryCount)
    .all();
}

export function listEntriesWithoutPieceSize(connection: Connection, productId: string): FoodLogEntry[] {
  return connection
    .select()
    .from(foodLogEntries)
    .where(and(isNotDeleted, eq(foodLogEntries.productId, productId)))
    .all()
    .filter(({ unitSizes }) => unitSizes.pcs === undefined);
}

/** Oldest first. */
export function listIntakes(connection: Connection, { startDate, endDate }: DateRange): Intake[] {
  const { id, date, foodKey, name, nutrients, nutriScore, novaGroup } = foodLogEntries;
  return connection
    .select({ date, foodKey, name, nutrients, nutriScore, novaGroup })
    .from(foodLogEntries)
    .where(and(isNotDeleted, between(date, startDate, endDate)))
    .orderBy(date, id)
    .all();
}

export const dayEntriesQuery = defineQuery('dayEntries', [foodLogEntries], listDayEntries);
