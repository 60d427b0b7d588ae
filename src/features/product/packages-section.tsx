import { groupBy } from '../../domain/collections/group-by';
import { productStrings } from '../../i18n/product';
import type { Package } from '../../storage/queries/packages';
import type { ProductStock } from '../../storage/queries/product-stock';
import type { Action } from '../../ui/button';
import { PagedRowCard } from '../../ui/paged-row-card';
import { Section } from '../../ui/section';
import { PackageRow } from './package-row';
import { useStorageActions } from './use-storage-actions';

/** Packages with the same key are interchangeable, and share a row. */
function getGroupKey(stock: Package): string {
  return JSON.stringify({ ...stock, id: null });
}

export function PackagesSection({
  stock: { product, packages },
  action,
}: {
  stock: ProductStock;
  action: Action;
}) {
  const storageActions = useStorageActions();
  return (
    <Section title={productStrings.packages} action={action}>
      <PagedRowCard
        items={[...groupBy(packages, getGroupKey).values()]}
        renderItem={(group) =>
          group[0] && (
            <PackageRow
              key={group[0].id}
              stock={group[0]}
              packageCount={group.length}
              product={product}
              storageActions={storageActions}
            />
          )
        }
      />
    </Section>
  );
}
