import { router } from 'expo-router';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ensureProduct, type ProductReference } from '../../commands/ensure-product';
import { createProductSuggester } from '../../domain/product/suggest-products';
import { joinDetails } from '../../i18n/join-text';
import { packageStrings } from '../../i18n/packages';
import { categoryNames } from '../../i18n/vocabulary';
import { householdProductsQuery } from '../../storage/queries/household-products';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ProductAvatar } from '../../ui/product-avatar';
import { SheetScreen } from '../../ui/sheet-screen';
import { useActiveHome, useExecuteCommand, useStorageQuery } from '../data-access';
import { FormTextField, nameSchema, useAppForm } from '../forms';

const SUGGESTION_COUNT = 8;

const productNameSchema = z.object({ name: nameSchema });

/** Chooses a product without a barcode, then continues to Add Package. */
export function AddByNameScreen() {
  const executeCommand = useExecuteCommand();
  const householdProducts = useStorageQuery(householdProductsQuery, useActiveHome().id);
  const suggestProducts = useMemo(() => createProductSuggester(householdProducts), [householdProducts]);

  function chooseProduct(reference: ProductReference): boolean {
    const outcome = executeCommand(ensureProduct, reference);
    if (outcome.isSaved) router.replace({ pathname: '/add-package', params: { productId: outcome.result } });
    return outcome.isSaved;
  }

  const { control, submitForm } = useAppForm({
    schema: productNameSchema,
    defaultValues: { name: '' },
    saveValues: ({ name }) => chooseProduct({ kind: 'name', name }),
  });
  const suggestions = suggestProducts(useWatch({ control, name: 'name' }), SUGGESTION_COUNT);

  return (
    <SheetScreen
      title={packageStrings.addByName}
      footer={<Button label={packageStrings.continue} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={packageStrings.productName}
        placeholder={packageStrings.namePlaceholder}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={submitForm}
      />
      <RowCard>
        {suggestions.map(({ productId, ...product }) => (
          <ListRow
            key={productId ?? product.name}
            leading={<ProductAvatar product={product} />}
            title={product.name}
            subtitle={joinDetails([product.brand, categoryNames[product.category]])}
            onPress={() =>
              chooseProduct(productId ? { kind: 'stored', productId } : { kind: 'name', name: product.name })
            }
          />
        ))}
      </RowCard>
    </SheetScreen>
  );
}
