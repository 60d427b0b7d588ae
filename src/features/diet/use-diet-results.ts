import type { DietPerson, PersonResult } from '../../domain/diet/evaluate-for-people';
import { dietProfilesQuery, dietResultsQuery } from '../../storage/queries/diet-profiles';
import { useStorageQuery } from '../data-access';
import { useIsPremium } from '../premium';

/** Returns the people who have a restriction. Allergies count without Premium too: silence would be read as safety. */
export function useAlertedPeople(): DietPerson[] {
  const isPremium = useIsPremium();
  return useStorageQuery(dietProfilesQuery)
    .map((profile) => (isPremium ? profile : { ...profile, diets: [] }))
    .filter(({ diets, allergens }) => diets.length + allergens.length > 0);
}

export function useDietResults(productId: string): PersonResult[] {
  const results = useStorageQuery(dietResultsQuery, { productId, people: useAlertedPeople() });
  // Without Premium the diets are not evaluated, so "no conflict with your preferences" could be false.
  return useIsPremium() ? results : results.filter(({ status }) => status !== 'noConflictListed');
}
