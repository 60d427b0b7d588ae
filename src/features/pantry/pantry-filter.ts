import { router, useLocalSearchParams } from 'expo-router';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import { DISPLAYED_LOCATIONS } from '../../ui/location-icons';

export const PANTRY_FILTERS = ['all', 'expiring', 'finished', ...DISPLAYED_LOCATIONS] as const;

export type PantryFilter = (typeof PANTRY_FILTERS)[number];

export function isLocationFilter(filter: PantryFilter): filter is StorageLocation {
  return DISPLAYED_LOCATIONS.some((location) => location === filter);
}

/** The filter is a route parameter, so that a notification can open it. */
export function usePantryFilter(): [PantryFilter, (filter: PantryFilter) => void] {
  const params = useLocalSearchParams<{ filter?: string }>();
  return [
    PANTRY_FILTERS.find((filter) => filter === params.filter) ?? 'all',
    (filter) => router.setParams({ filter }),
  ];
}
