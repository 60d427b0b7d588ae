import type { GenericFood } from '../catalogue/generic-food';
import { findGenericFood } from '../catalogue/generic-foods';
import type { StorageLocation } from '../catalogue/storage-location';
import type { Category } from '../product/category';
import type { Product } from '../product/product';
import type { PackageStorage } from './package-storage';

export type StorageProfile = Pick<
  GenericFood,
  'storageLocation' | 'shelfLifeDays' | 'needsFridgeAfterOpening'
>;

const DEFAULT_FREEZER_DAYS = 30;

const CATEGORY_LOCATIONS: Partial<Record<Category, StorageLocation>> = {
  produce: 'fridge',
  dairy: 'fridge',
  meat: 'fridge',
  frozen: 'freezer',
};

const CATEGORY_OPENED_DAYS: Partial<Record<Category, number>> = { dairy: 3, meat: 1 };

const PERISHABLE_CATEGORIES: Category[] = ['produce', 'dairy', 'meat', 'bakery', 'frozen'];

type LinkedProduct = Pick<Product, 'genericFoodId' | 'category'>;

/**
 * Returns the catalogue food whose storage figures hold for the product. The link is guessed from the name, so it
 * can join a perishable product to a preserved food, or a frozen product to the fresh food.
 */
export function findStorageFood({ genericFoodId, category }: LinkedProduct): GenericFood | null {
  const food = genericFoodId === null ? null : findGenericFood(genericFoodId);
  return PERISHABLE_CATEGORIES.includes(category) && food?.category !== category ? null : food;
}

/** Returns the catalogue's figures, or cautious ones by category for a product that the catalogue lacks. */
export function getStorageProfile(product: LinkedProduct): StorageProfile {
  const food = findStorageFood(product);
  if (food) return food;

  const { category } = product;
  const openedDays = CATEGORY_OPENED_DAYS[category] ?? null;
  return {
    storageLocation: CATEGORY_LOCATIONS[category] ?? 'pantry',
    shelfLifeDays: { pantry: null, fridge: null, freezer: DEFAULT_FREEZER_DAYS, opened: openedDays },
    needsFridgeAfterOpening: openedDays !== null,
  };
}

/** Returns the chosen location, or else where such a package is usually kept. */
export function getPackageLocation(
  { placement, opening }: Partial<PackageStorage>,
  profile: StorageProfile,
): StorageLocation {
  if (placement) return placement.location;
  const isChilledOnceOpened = profile.storageLocation === 'pantry' && profile.needsFridgeAfterOpening;
  return opening && isChilledOnceOpened ? 'fridge' : profile.storageLocation;
}

/** Whether the package's date holds only in a colder location than the chosen one. */
export function isStoredTooWarm(
  { placement, opening, thawing }: PackageStorage,
  profile: StorageProfile,
): boolean {
  if (placement?.location === 'fridge') return profile.storageLocation === 'freezer' && !thawing;
  if (placement?.location !== 'pantry') return false;
  if (opening && profile.needsFridgeAfterOpening) return true;
  return profile.storageLocation !== 'pantry' && profile.shelfLifeDays.pantry === null;
}
