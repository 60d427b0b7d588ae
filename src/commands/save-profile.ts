import { type Profile, PROFILE_RANGES } from '../domain/health/profile';
import { PROFILE_ROW_ID, profiles } from '../storage/schema/profiles';
import { upsertRow } from '../storage/write-rows';
import type { CommandContext } from './command';

export function saveProfile(context: CommandContext, profile: Profile): void {
  for (const field of ['heightCm', 'weightKg', 'age'] as const) {
    const { minimum, maximum } = PROFILE_RANGES[field];
    if (!(profile[field] >= minimum && profile[field] <= maximum)) {
      throw new RangeError(`${field} must be from ${minimum} to ${maximum}, received ${profile[field]}`);
    }
  }
  upsertRow(context, profiles, PROFILE_ROW_ID, profile);
}
