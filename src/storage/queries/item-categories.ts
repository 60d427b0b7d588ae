import { and } from 'drizzle-orm';
import {
  categorizeItems,
  getItemKey,
  type UncategorizedItem,
} from '../../domain/expenses/categorize-receipt';
import type { ExpenseItem } from '../../domain/expenses/expense';
import { matchAnyValue } from '../bulk-statements';
import type { Connection } from '../connection';
import { itemCategoryCorrections } from '../schema/expenses';
import { matchUndeleted } from '../schema/mergeable-columns';

/** Gives each item the category that the user last chose for its name, or else a guess. */
export function suggestItemCategories(connection: Connection, items: UncategorizedItem[]): ExpenseItem[] {
  const itemKeys = items.map((item) => getItemKey(item.name));
  const corrections = connection
    .select()
    .from(itemCategoryCorrections)
    .where(and(matchAnyValue(itemCategoryCorrections.id, itemKeys), matchUndeleted(itemCategoryCorrections)))
    .all();
  return categorizeItems(items, new Map(corrections.map(({ id, category }) => [id, category])));
}
