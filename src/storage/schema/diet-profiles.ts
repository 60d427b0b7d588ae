import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Diet } from '../../domain/diet/diet';
import type { Allergen } from '../../domain/product/allergen';
import { createMergeableColumns } from './mergeable-columns';

export const OWN_DIET_PROFILE_ID = 'self';

/** The restrictions of the user, whose `name` is `null`, and of named members. Health data: never part of a shared home. */
export const dietProfiles = sqliteTable('diet_profiles', {
  ...createMergeableColumns(),
  name: text('name'),
  diets: text('diets', { mode: 'json' }).$type<Diet[]>(),
  allergens: text('allergens', { mode: 'json' }).$type<Allergen[]>(),
});
