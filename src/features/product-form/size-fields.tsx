import { useFormContext, useFormState } from 'react-hook-form';
import { getNutritionUnit } from '../../domain/product/nutrition-unit';
import type { Product } from '../../domain/product/product';
import { formStrings } from '../../i18n/forms';
import { productFormStrings } from '../../i18n/product-form';
import { Disclosure } from '../../ui/disclosure';
import { FormTextField } from '../forms';
import type { ProductFormInput } from './product-schema';

export function SizeFields({ product }: { product: Product }) {
  const { control } = useFormContext<ProductFormInput>();
  const errors = useFormState({ control }).errors.product;
  return (
    <Disclosure
      title={productFormStrings.sizes}
      mustExpand={Boolean(errors?.packageSize ?? errors?.gramsPerPiece)}
    >
      <FormTextField
        control={control}
        name="product.packageSize"
        label={productFormStrings.packageSize}
        placeholder={productFormStrings.packageSizePlaceholder}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="product.gramsPerPiece"
        label={productFormStrings.pieceSize(getNutritionUnit(product))}
        placeholder={formStrings.optional}
        keyboardType="decimal-pad"
      />
    </Disclosure>
  );
}
