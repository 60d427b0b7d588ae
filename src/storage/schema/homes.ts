import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createMergeableColumns } from './mergeable-columns';

export const homes = sqliteTable('homes', {
  ...createMergeableColumns(),
  name: text('name').notNull(),
});

/** Removing a home's row removes every row that has this column. */
export function createHomeIdColumn() {
  return text('home_id')
    .notNull()
    .references(() => homes.id, { onDelete: 'cascade' });
}
