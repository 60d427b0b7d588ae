import { router, useLocalSearchParams } from 'expo-router';

export const PANTRY_FILTERS = ['all', 'expiring', 'finished'] as const;

export type PantryFilter = (typeof PANTRY_FILTERS)[number];

/** The filter is a route parameter, so that a notification can open it. */
export function usePantryFilter(): [PantryFilter, (filter: PantryFilter) => void] {
  const params = useLocalSearchParams<{ filter?: string }>();
  return [
    PANTRY_FILTERS.find((filter) => filter === params.filter) ?? 'all',
    (filter) => router.setParams({ filter }),
  ];
}
