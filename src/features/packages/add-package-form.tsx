import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Product } from '../../domain/product/product';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { packageStrings } from '../../i18n/packages';
import { formatGrade } from '../../i18n/scores';
import { stockedUnitQuery } from '../../storage/queries/stocked-unit';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { SheetScreen } from '../../ui/sheet-screen';
import { useStorageQuery } from '../data-access';
import { AllergenChips, DietBanner } from '../diet';
import { QuantityField } from '../forms';
import { ProductDetailFields, ProductNameField } from '../product-form';
import { ExpenseOfferField } from './expense-offer-field';
import { ExpiryField } from './expiry-field';
import { PackageCountField } from './package-count-field';
import { PurchaseFields } from './purchase-fields';
import { useAddPackageForm } from './use-add-package-form';

type AddPackageFormProps = {
  product: Product;
  /** Explains why the product has no name. */
  lookupNotice?: { title: string; message: string };
  onSaved: () => void;
};

export function AddPackageForm({ product, lookupNotice, onSaved }: AddPackageFormProps) {
  const target = useStorageQuery(stockedUnitQuery, product.id);
  const form = useAddPackageForm(product, target, onSaved);
  // The name field stays when a late lookup finds a name, because the user may be typing in it.
  const [isNewProduct] = useState(!product.hasName);
  const purchaseFields = (
    <PurchaseFields>
      <ExpenseOfferField />
    </PurchaseFields>
  );

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={isNewProduct ? packageStrings.newProduct : packageStrings.addPackage}
        footer={<Button label={packageStrings.addToPantry} onPress={form.submitForm} />}
      >
        {product.hasName ? (
          <RowCard>
            <ListRow
              leading={<ProductAvatar product={product} />}
              title={product.name}
              subtitle={joinDetails([product.brand, product.barcode])}
              screenReaderLabel={joinSpokenParts([
                product.name,
                product.brand,
                formatGrade(product.nutriScore, product.isNutriScoreCalculated),
              ])}
            />
          </RowCard>
        ) : (
          lookupNotice && <Banner {...lookupNotice} />
        )}
        {isNewProduct && <ProductNameField product={product} autoFocus onSubmitEditing={form.submitForm} />}
        <DietBanner productId={product.id} />
        {(product.hasName || product.fetchedAtMs !== null) && <AllergenChips product={product} />}
        <QuantityField control={form.control} name="size" label={packageStrings.size} target={target} />
        <PackageCountField />
        <ExpiryField />
        {isNewProduct ? (
          <ProductDetailFields product={product}>{purchaseFields}</ProductDetailFields>
        ) : (
          purchaseFields
        )}
      </SheetScreen>
    </FormProvider>
  );
}
