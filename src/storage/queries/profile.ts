import { calculateCalorieTarget } from '../../domain/health/calorie-target';
import type { Profile } from '../../domain/health/profile';
import type { Connection } from '../connection';
import { PROFILE_ROW_ID, profiles } from '../schema/profiles';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

function findProfile(connection: Connection): Profile | null {
  const row = findRow(connection, profiles, PROFILE_ROW_ID);
  return row && !row.isDeleted ? row : null;
}

export function findCalorieTarget(connection: Connection): number | null {
  const profile = findProfile(connection);
  return profile && calculateCalorieTarget(profile);
}

export const profileQuery = defineQuery('profile', [profiles], findProfile);

export const calorieTargetQuery = defineQuery('calorieTarget', [profiles], findCalorieTarget);
