import { router } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { parseInStoreBarcode } from '../../domain/barcode/in-store-barcode';
import type { Product } from '../../domain/product/product';
import { getUsualSize } from '../../domain/stocking/propose-packages';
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
import { EstimateField } from './estimate-field';
import { ExpenseOfferField } from './expense-offer-field';
import { ExpiryField } from './expiry-field';
import { PackageCountField } from './package-count-field';
import { PurchaseFields } from './purchase-fields';
import { SameTripField } from './same-trip-field';
import { useAddPackageForm } from './use-add-package-form';

type AddPackageFormProps = {
  product: Product;
  /** As scanned, with the weight of weighed goods. */
  barcode?: string;
  /** Explains why the product has no name. */
  lookupNotice?: { title: string; message: string };
  onSaved: () => void;
};

export function AddPackageForm({ product, barcode, lookupNotice, onSaved }: AddPackageFormProps) {
  const target = useStorageQuery(stockedUnitQuery, product.id);
  const inStoreCode = parseInStoreBarcode(barcode ?? '');
  const initialSize = inStoreCode?.quantity ?? getUsualSize(product);
  const { form, purchasedOn, tripMatches } = useAddPackageForm(product, initialSize, target, onSaved);
  const isSeparatePurchase = useWatch({ control: form.control, name: 'isSeparatePurchase' });
  // The name field stays when a late lookup finds a name, because the user may be typing in it.
  const [isNewProduct] = useState(!product.hasName);
  const purchaseFields = (
    <PurchaseFields>
      {(tripMatches.length === 0 || isSeparatePurchase) && <ExpenseOfferField />}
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
        {inStoreCode && !isNewProduct && (
          <Banner
            {...packageStrings.inStoreNotice}
            action={{
              label: packageStrings.otherProduct,
              onPress: () => router.navigate({ pathname: '/assign-barcode', params: { barcode } }),
            }}
          />
        )}
        {isNewProduct && <ProductNameField product={product} autoFocus onSubmitEditing={form.submitForm} />}
        <DietBanner productId={product.id} />
        {(product.hasName || product.fetchedAtMs !== null) && <AllergenChips product={product} />}
        {tripMatches.length > 0 && <SameTripField tripMatches={tripMatches} />}
        <QuantityField control={form.control} name="size" label={packageStrings.size} target={target} />
        <PackageCountField />
        <ExpiryField />
        <EstimateField product={product} purchasedOn={purchasedOn} />
        {isNewProduct ? (
          <ProductDetailFields product={product}>{purchaseFields}</ProductDetailFields>
        ) : (
          purchaseFields
        )}
      </SheetScreen>
    </FormProvider>
  );
}
