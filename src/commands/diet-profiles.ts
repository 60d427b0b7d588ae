import { toggleItem } from '../domain/collections/toggle-item';
import type { Restriction } from '../domain/diet/evaluate-for-people';
import { dietProfiles } from '../storage/schema/diet-profiles';
import { deleteRow, findRow, insertRow, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Returns the id of the member's profile. */
export function addDietMember(context: CommandContext, name: string): string {
  if (name.trim() === '') throw new RangeError('name must not be blank');
  return insertRow(context, dietProfiles, { name });
}

export function deleteDietMember(context: CommandContext, profileId: string): void {
  deleteRow(context, dietProfiles, profileId);
}

export function toggleRestriction(
  context: CommandContext,
  { profileId, restriction }: { profileId: string; restriction: Restriction },
): void {
  const row = findRow(context.transaction, dietProfiles, profileId);
  const values =
    restriction.kind === 'diet'
      ? { diets: toggleItem(row?.diets ?? [], restriction.diet) }
      : { allergens: toggleItem(row?.allergens ?? [], restriction.allergen) };
  upsertFields(context, dietProfiles, profileId, values);
}
