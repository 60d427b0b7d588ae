import type { LocalDate } from '../calendar/local-date';
import type { StorageLocation } from '../catalogue/storage-location';

/** The day of an opening, freezing or thawing, and the last day estimated from it; `null` when unknown. */
export type StorageChange = { date: LocalDate; estimatedDate: LocalDate | null };

export type Placement = { location: StorageLocation; date: LocalDate };

/**
 * Each field is one dated fact and merges on its own. None holds a result that depends on another,
 * so `getEffectiveExpiry` can judge any combination that a merge produces.
 */
export type PackageStorage = {
  /** `null` until the user chooses a location. */
  placement: Placement | null;
  opening: StorageChange | null;
  freezing: StorageChange | null;
  thawing: StorageChange | null;
};

export const DEFAULT_STORAGE: PackageStorage = {
  placement: null,
  opening: null,
  freezing: null,
  thawing: null,
};

/** A phone that did not know of the freezing records only the move, which then counts as a thawing without an estimate. */
export function getThawing({ placement, freezing, thawing }: PackageStorage): StorageChange | null {
  if (thawing) return thawing;
  if (!freezing || placement?.location === 'freezer') return null;
  return { date: placement?.date ?? freezing.date, estimatedDate: null };
}
