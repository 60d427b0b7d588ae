import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { correctProduct } from '../../commands/correct-product';
import type { Product } from '../../domain/product/product';
import { commonStrings } from '../../i18n/common';
import { productFormStrings } from '../../i18n/product-form';
import { productQuery } from '../../storage/queries/products';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { useSheetForm } from '../forms';
import { ProductDetailFields, ProductNameField } from './product-fields';
import { createProductInput, createProductSchema } from './product-schema';
import { SizeFields } from './size-fields';

function EditProductForm({
  product,
  isNutritionExpanded,
}: {
  product: Product;
  isNutritionExpanded: boolean;
}) {
  const executeCommand = useExecuteCommand();
  const [initialProduct] = useState(product);
  const form = useSheetForm({
    schema: z.object({ product: createProductSchema(initialProduct) }),
    defaultValues: { product: createProductInput(initialProduct) },
    saveValues: (values) =>
      executeCommand(
        correctProduct,
        { productId: product.id, ...values.product },
        () => productFormStrings.edited,
      ).isSaved,
  });

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={productFormStrings.editProduct}
        footer={<Button label={commonStrings.save} onPress={form.submitForm} />}
      >
        <ProductNameField product={product} />
        <ProductDetailFields product={product} isNutritionExpanded={isNutritionExpanded}>
          <SizeFields product={product} />
        </ProductDetailFields>
      </SheetScreen>
    </FormProvider>
  );
}

export function EditProductScreen() {
  const { productId = '', section } = useLocalSearchParams<{ productId?: string; section?: string }>();
  const product = useStorageQuery(productQuery, productId);
  return product ? (
    <EditProductForm key={productId} product={product} isNutritionExpanded={section === 'nutrition'} />
  ) : (
    <NotFoundScreen />
  );
}
