import type { DietPerson, PersonResult } from '../../domain/diet/evaluate-for-people';
import { dietProfilesQuery, dietResultsQuery } from '../../storage/queries/diet-profiles';
import { useStorageQuery } from '../data-access';
import { useIsPremium } from '../premium';

/** Returns the people who have a restriction, and nobody without Premium. */
export function useAlertedPeople(): DietPerson[] {
  const profiles = useStorageQuery(dietProfilesQuery);
  return useIsPremium() ? profiles.filter(({ diets, allergens }) => diets.length + allergens.length > 0) : [];
}

export function useDietResults(productId: string): PersonResult[] {
  return useStorageQuery(dietResultsQuery, { productId, people: useAlertedPeople() });
}
