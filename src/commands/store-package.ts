import type { StorageLocation } from '../domain/catalogue/storage-location';
import { getEffectiveExpiry } from '../domain/stock/effective-expiry';
import type { Expiry } from '../domain/stock/expiry';
import { DEFAULT_STORAGE, type PackageStorage } from '../domain/stock/package-storage';
import { planMove, planOpening } from '../domain/stock/plan-storage-change';
import { getStorageProfile, type StorageProfile } from '../domain/stock/storage-profile';
import { getProduct } from '../storage/queries/products';
import { packages } from '../storage/schema/stock';
import { getRow, updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

// Each command returns the package's date in effect after the change.

function updateStorage(
  context: CommandContext,
  packageId: string,
  planChange: (storage: PackageStorage, profile: StorageProfile) => Partial<PackageStorage>,
): Expiry | null {
  const row = getRow(context.transaction, packages, packageId);
  const values = planChange(row, getStorageProfile(getProduct(context.transaction, row.productId)));
  updateRow(context, packages, packageId, values);
  return getEffectiveExpiry({ ...row, ...values });
}

export function movePackage(
  context: CommandContext,
  { packageId, location }: { packageId: string; location: StorageLocation },
): Expiry | null {
  return updateStorage(context, packageId, (storage, profile) =>
    planMove(storage, profile, location, context.today),
  );
}

export function setPackageOpened(
  context: CommandContext,
  { packageId, isOpened }: { packageId: string; isOpened: boolean },
): Expiry | null {
  return updateStorage(context, packageId, ({ opening }, profile) => ({
    opening: isOpened ? (opening ?? planOpening(profile, context.today)) : null,
  }));
}

/** Removes a location, opening, freezing and thawing that were entered by mistake. */
export function resetPackageStorage(
  context: CommandContext,
  { packageId }: { packageId: string },
): Expiry | null {
  return updateStorage(context, packageId, () => DEFAULT_STORAGE);
}
