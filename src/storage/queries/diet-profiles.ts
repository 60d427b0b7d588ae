import { isDietWarning } from '../../domain/diet/diet-result';
import { type DietPerson, evaluateForPeople, type PersonResult } from '../../domain/diet/evaluate-for-people';
import { findBundledProduct } from '../../domain/health/create-food';
import { isFoodCategory } from '../../domain/product/category';
import { findUnstoredNamedProduct } from '../../domain/product/unstored-product';
import type { Connection } from '../connection';
import { dietProfiles, OWN_DIET_PROFILE_ID } from '../schema/diet-profiles';
import { matchUndeleted } from '../schema/mergeable-columns';
import { findProduct, PRODUCT_TABLES } from './products';
import { defineQuery } from './storage-query';

export type DietProfile = DietPerson & { id: string };

/** Returns the user's own profile, stored or not, and then the members in the order in which they were added. */
export function listDietProfiles(connection: Connection): [DietProfile, ...DietProfile[]] {
  const profiles = connection
    .select()
    .from(dietProfiles)
    .where(matchUndeleted(dietProfiles))
    .orderBy(dietProfiles.createdTimestamp)
    .all()
    .map(({ id, name, diets, allergens }) => ({ id, name, diets: diets ?? [], allergens: allergens ?? [] }));
  const ownProfile = profiles.find(({ id }) => id === OWN_DIET_PROFILE_ID);
  return [
    ownProfile ?? { id: OWN_DIET_PROFILE_ID, name: null, diets: [], allergens: [] },
    ...profiles.filter((profile) => profile !== ownProfile),
  ];
}

/** Returns the most serious result first. A product that is not food has only its warnings. */
export function listDietResults(
  connection: Connection,
  { productId, people }: { productId: string; people: DietPerson[] },
): PersonResult[] {
  if (people.length === 0) return [];
  const product =
    findProduct(connection, productId) ??
    findBundledProduct(productId) ??
    findUnstoredNamedProduct(productId);
  if (!product) return [];
  const results = evaluateForPeople(product, people);
  // A category can be a wrong guess, so evidence counts outside the food categories too.
  return isFoodCategory(product.category) ? results : results.filter(isDietWarning);
}

export const dietProfilesQuery = defineQuery('dietProfiles', [dietProfiles], listDietProfiles);

export const dietResultsQuery = {
  ...defineQuery('dietResults', PRODUCT_TABLES, listDietResults),
  getRowId: ({ productId }: { productId: string }) => productId,
};
