import { groupBy } from '../../domain/collections/group-by';
import { productStrings } from '../../i18n/product';
import type { Package } from '../../storage/queries/packages';
import type { ProductStock } from '../../storage/queries/product-stock';
import type { Action } from '../../ui/button';
import { createCardEntries, createHeadingEntry, type ListEntry } from '../../ui/list-entries';
import { SectionHeader } from '../../ui/section-header';
import { PackageRow } from './package-row';
import type { StorageActions } from './use-storage-actions';

/** Packages with the same key are interchangeable, and share a row. */
function getGroupKey(stock: Package): string {
  return JSON.stringify({ ...stock, id: null });
}

export function createPackageEntries(
  { product, packages }: ProductStock,
  addPackageAction: Action,
  storageActions: StorageActions,
): ListEntry[] {
  if (packages.length === 0) return [];
  const rows = [...groupBy(packages, getGroupKey).values()].flatMap((group) =>
    group[0] ? [{ stock: group[0], packageCount: group.length }] : [],
  );
  return [
    createHeadingEntry(
      'packages',
      <SectionHeader title={productStrings.packages} action={addPackageAction} />,
    ),
    ...createCardEntries({
      type: 'package',
      items: rows,
      getKey: ({ stock }) => stock.id,
      renderItem: (row) => <PackageRow {...row} product={product} storageActions={storageActions} />,
    }),
  ];
}
