import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ACTIVITY_LEVELS, GOALS, SEXES } from '../../domain/health/profile';
import { createMergeableColumns } from './mergeable-columns';

export const PROFILE_ROW_ID = 'profile';

/** At most one row, for this device's user. The calorie target is derived from it. */
export const profiles = sqliteTable('profiles', {
  ...createMergeableColumns(),
  heightCm: real('height_cm').notNull(),
  weightKg: real('weight_kg').notNull(),
  age: integer('age').notNull(),
  sex: text('sex', { enum: SEXES }).notNull(),
  goal: text('goal', { enum: GOALS }).notNull(),
  activity: text('activity', { enum: ACTIVITY_LEVELS }).notNull(),
});
