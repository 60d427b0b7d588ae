import { addDietMember, toggleRestriction } from '../../src/commands/diet-profiles';
import type { Restriction } from '../../src/domain/diet/evaluate-for-people';
import { OWN_DIET_PROFILE_ID } from '../../src/storage/schema/diet-profiles';
import type { TestHome } from './test-database';

/** Gives `restriction` to the user, or to a new member called `memberName`. */
export function addRestriction(home: TestHome, restriction: Restriction, memberName?: string): void {
  const profileId = memberName ? home.run(addDietMember, memberName).result : OWN_DIET_PROFILE_ID;
  home.run(toggleRestriction, { profileId, restriction });
}
