import type { PropsWithChildren } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { CATEGORIES } from '../../domain/product/category';
import { getNutritionUnit } from '../../domain/product/nutrition-unit';
import type { Product } from '../../domain/product/product';
import { formStrings } from '../../i18n/forms';
import { productFormStrings } from '../../i18n/product-form';
import { categoryNames } from '../../i18n/vocabulary';
import { Disclosure } from '../../ui/disclosure';
import { Box } from '../../ui/primitives';
import type { TextFieldProps } from '../../ui/text-field';
import { ChoiceField, FormTextField } from '../forms';
import { AllergenField } from './allergen-field';
import { ContributionField } from './contribution-field';
import { NutritionFields } from './nutrition-fields';
import type { ProductFormInput } from './product-schema';

type ProductNameFieldProps = { product: Product } & Pick<TextFieldProps, 'autoFocus' | 'onSubmitEditing'>;

function getNameHint({ barcode, hasTypicalNutrients }: Product): string | undefined {
  if (barcode !== null) return productFormStrings.barcode(barcode);
  return hasTypicalNutrients ? productFormStrings.renameHint : undefined;
}

export function ProductNameField({ product, ...textProps }: ProductNameFieldProps) {
  const { control } = useFormContext<ProductFormInput>();
  return (
    <FormTextField
      control={control}
      name="product.name"
      label={productFormStrings.name}
      hint={getNameHint(product)}
      returnKeyType="done"
      {...textProps}
    />
  );
}

type ProductDetailFieldsProps = PropsWithChildren<{ product: Product; isNutritionExpanded?: boolean }>;

/** The optional fields, folded. `children` are the form's own folded sections, which come first. */
export function ProductDetailFields({ product, isNutritionExpanded, children }: ProductDetailFieldsProps) {
  const { control } = useFormContext<ProductFormInput>();
  const errors = useFormState({ control }).errors.product;
  // The unit of a new product is not settled until it is saved.
  const nutritionUnit = product.hasName ? getNutritionUnit(product) : productFormStrings.anyNutritionUnit;

  return (
    <>
      <Box>
        {children}
        <Disclosure title={productFormStrings.brandAndCategory} mustExpand={Boolean(errors?.brand)}>
          <FormTextField
            control={control}
            name="product.brand"
            label={productFormStrings.brand}
            placeholder={formStrings.optional}
            autoCapitalize="words"
          />
          <ChoiceField
            control={control}
            name="product.category"
            label={productFormStrings.category}
            options={CATEGORIES}
            getOptionLabel={(category) => categoryNames[category]}
          />
        </Disclosure>
        <Disclosure
          title={productFormStrings.nutrition}
          mustExpand={isNutritionExpanded || Boolean(errors?.per100)}
        >
          <NutritionFields product={product} nutritionUnit={nutritionUnit} />
        </Disclosure>
        <Disclosure
          title={productFormStrings.ingredientsAndAllergens}
          mustExpand={Boolean(errors?.ingredientsText)}
        >
          <FormTextField
            control={control}
            name="product.ingredientsText"
            label={productFormStrings.ingredients}
            hint={productFormStrings.ingredientsHint}
            multiline
          />
          <AllergenField listName="allergens" />
          <AllergenField listName="traces" />
        </Disclosure>
      </Box>
      <ContributionField barcode={product.barcode} />
    </>
  );
}
