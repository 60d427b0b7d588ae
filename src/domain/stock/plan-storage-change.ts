import { addDays, type LocalDate } from '../calendar/local-date';
import type { StorageLocation } from '../catalogue/storage-location';
import { getThawing, type PackageStorage, type StorageChange } from './package-storage';
import { getPackageLocation, type StorageProfile } from './storage-profile';

const MAX_THAWED_DAYS = 2;
const DEFAULT_THAWED_DAYS = { fridge: 1, pantry: 0 };

function createChange(today: LocalDate, dayCount: number | null): StorageChange {
  return { date: today, estimatedDate: dayCount === null ? null : addDays(today, dayCount) };
}

/** Chilled food without an `opened` figure keeps as long as when it is bought loose. */
export function planOpening(
  { shelfLifeDays, storageLocation }: StorageProfile,
  today: LocalDate,
): StorageChange {
  return createChange(
    today,
    shelfLifeDays.opened ?? (storageLocation === 'fridge' ? shelfLifeDays.fridge : null),
  );
}

/** Returns the fields that a move to `location` changes. */
export function planMove(
  storage: PackageStorage,
  profile: StorageProfile,
  location: StorageLocation,
  today: LocalDate,
): Partial<PackageStorage> {
  const previousLocation = getPackageLocation(storage, profile);
  if (location === previousLocation) return {};

  const placement = { location, date: today };
  const thawing = getThawing(storage);
  // A package thaws once. No later move, back into the freezer included, gives it a new estimate.
  if (thawing) return { placement, thawing };

  const { shelfLifeDays } = profile;
  if (location === 'freezer') return { placement, freezing: createChange(today, shelfLifeDays.freezer) };
  if (previousLocation !== 'freezer') return { placement };

  const thawedDays = Math.min(
    shelfLifeDays[location] ?? DEFAULT_THAWED_DAYS[location],
    shelfLifeDays.opened ?? MAX_THAWED_DAYS,
    MAX_THAWED_DAYS,
  );
  return { placement, thawing: createChange(today, thawedDays) };
}
