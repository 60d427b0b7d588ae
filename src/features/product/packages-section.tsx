import { groupBy } from '../../domain/collections/group-by';
import { productStrings } from '../../i18n/product';
import type { Package } from '../../storage/queries/packages';
import type { ProductStock } from '../../storage/queries/product-stock';
import type { Action } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { PackageRow } from './package-row';

/** Packages with the same key are interchangeable, and share a row. */
function getGroupKey({ initialMilli, remainingMilli, expiry, priceKurus, purchasedOn }: Package): string {
  return [initialMilli, remainingMilli, expiry?.date, expiry?.kind, priceKurus, purchasedOn].join('|');
}

export function PackagesSection({
  stock: { product, packages },
  action,
}: {
  stock: ProductStock;
  action: Action;
}) {
  return (
    <Section title={productStrings.packages} action={action}>
      <RowCard>
        {[...groupBy(packages, getGroupKey)].map(
          ([key, group]) =>
            group[0] && (
              <PackageRow key={key} stock={group[0]} packageCount={group.length} unit={product.unit} />
            ),
        )}
      </RowCard>
    </Section>
  );
}
