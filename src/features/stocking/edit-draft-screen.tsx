import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import { commonStrings } from '../../i18n/common';
import { joinDetails } from '../../i18n/join-text';
import { packageStrings } from '../../i18n/packages';
import { productFormStrings } from '../../i18n/product-form';
import { stockingStrings } from '../../i18n/stocking';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { ProductAvatar } from '../../ui/product-avatar';
import { SheetScreen } from '../../ui/sheet-screen';
import { DietBanner } from '../diet';
import { FormTextField, QuantityField } from '../forms';
import { EstimateField, ExpiryField, PackageCountField, SameTripField } from '../packages';
import { type EditRequest, useEditRequest } from './edit-request';
import { ProductSearchSheet } from './product-search-sheet';
import { useDraftForm } from './use-draft-form';

function DraftForm({ request }: { request: EditRequest }) {
  const { draft, purchasedOn, tripMatches } = request.proposal;
  const { form, product, target, chooseProduct } = useDraftForm(request);
  const [isChoosingProduct, setIsChoosingProduct] = useState(false);
  // A maker's barcode identifies its product.
  const canChangeProduct = draft.scan === null || isShopAssigned(draft.scan.barcode);

  if (isChoosingProduct) {
    return (
      <ProductSearchSheet
        initialName={product.name}
        onChoose={(reference) => {
          chooseProduct(reference);
          setIsChoosingProduct(false);
        }}
      />
    );
  }

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={stockingStrings.editDraft}
        footer={<Button label={commonStrings.ok} onPress={form.submitForm} />}
      >
        {product.hasName ? (
          <RowCard>
            <ListRow
              leading={<ProductAvatar product={product} />}
              title={product.name}
              subtitle={joinDetails([
                product.brand,
                draft.receiptLine && stockingStrings.printedName(draft.receiptLine.name),
              ])}
              accessory={
                canChangeProduct && (
                  <Button
                    variant="text"
                    label={stockingStrings.changeProduct}
                    screenReaderLabel={stockingStrings.changeProductLabel}
                    onPress={() => setIsChoosingProduct(true)}
                  />
                )
              }
            />
          </RowCard>
        ) : (
          <FormTextField
            control={form.control}
            name="name"
            label={stockingStrings.productName}
            hint={productFormStrings.barcode(draft.scan?.barcode ?? product.name)}
            autoFocus
            onSubmitEditing={form.submitForm}
          />
        )}
        <DietBanner productId={product.id} />
        {(tripMatches.length > 0 || draft.isSeparatePurchase) && <SameTripField tripMatches={tripMatches} />}
        <QuantityField control={form.control} name="size" label={packageStrings.size} target={target} />
        <PackageCountField />
        <ExpiryField />
        <EstimateField product={product} purchasedOn={purchasedOn} />
      </SheetScreen>
    </FormProvider>
  );
}

/** Opened by `openDraftEditor`. A link to it has no draft. */
export function EditDraftScreen() {
  const request = useEditRequest();
  return request ? <DraftForm request={request} /> : <NotFoundScreen />;
}
