import { productStrings } from '../../i18n/product';
import type { ProductStock } from '../../storage/queries/product-stock';
import type { Action } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { PackageRow } from './package-row';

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
        {packages.map((activePackage) => (
          <PackageRow key={activePackage.id} stock={activePackage} unit={product.unit} />
        ))}
      </RowCard>
    </Section>
  );
}
