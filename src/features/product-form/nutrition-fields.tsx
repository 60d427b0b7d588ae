import CameraIcon from 'lucide-react-native/icons/camera';
import { useEffect, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { parseNutritionLabel } from '../../domain/label/parse-nutrition-label';
import { parseDecimalInput } from '../../domain/number/parse-decimal';
import type { TextLine } from '../../domain/ocr/text-line';
import { findDoubtfulEnergy } from '../../domain/product/find-doubtful-energy';
import { createNutrients, type NutrientName, type Nutrients } from '../../domain/product/nutrients';
import type { Product } from '../../domain/product/product';
import { formatNumberInput } from '../../i18n/format-number-input';
import { productFormStrings } from '../../i18n/product-form';
import { formatNutrient, nutrientNames } from '../../i18n/vocabulary';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { FormTextField } from '../forms';
import { openTextCapture } from '../text-capture';
import type { ProductFormInput } from './product-schema';

/** In the order of a Turkish label. */
const LABEL_ROWS: NutrientName[] = [
  'kcal',
  'fat',
  'saturatedFat',
  'carbs',
  'sugar',
  'fiber',
  'protein',
  'salt',
];

function parseLabelPhoto([lines = []]: TextLine[][]): Nutrients | null {
  const per100 = parseNutritionLabel(lines);
  return LABEL_ROWS.some((name) => per100[name] !== null) ? per100 : null;
}

function DoubtfulEnergyNotice({ categoryTags }: Pick<Product, 'categoryTags'>) {
  const input = useWatch<ProductFormInput, 'product'>({ name: 'product' });
  const per100 = createNutrients((name) => {
    const result = parseDecimalInput(input.per100[name]);
    return result.isValid ? result.value : null;
  });
  const mismatch = findDoubtfulEnergy({ ...input, per100, categoryTags });
  return mismatch && <Banner tone="warning" {...productFormStrings.doubtfulEnergy(mismatch.expectedKcal)} />;
}

export function NutritionFields({ product, nutritionUnit }: { product: Product; nutritionUnit: string }) {
  const isLargeText = useIsLargeText();
  const { control, setValue, trigger } = useFormContext<ProductFormInput>();
  const [readValues, setReadValues] = useState<string[]>([]);
  const { isSubmitted } = useFormState({ control });
  const nutrientTexts = useWatch({ control, name: 'product.per100' });

  // The form revalidates only the edited field, and one nutrient can resolve another's error.
  useEffect(() => {
    if (isSubmitted) void trigger('product.per100');
  }, [isSubmitted, nutrientTexts, trigger]);

  function fillFields(per100: Nutrients): void {
    const valueTexts = [];
    for (const name of LABEL_ROWS) {
      const value = per100[name];
      if (value === null) continue;
      setValue(`product.per100.${name}`, formatNumberInput(value), { shouldDirty: true });
      valueTexts.push(`${nutrientNames[name]} ${formatNutrient(name, value)}`);
    }
    setReadValues(valueTexts);
  }

  return (
    <>
      {/* It takes the position of the button, which is in view. The fields may be out of view. */}
      {readValues.length > 0 && <Banner tone="primary" {...productFormStrings.labelRead(readValues)} />}
      <Button
        variant="secondary"
        icon={CameraIcon}
        label={productFormStrings.photographLabel}
        onPress={() =>
          openTextCapture({
            instruction: productFormStrings.labelInstruction,
            aspectRatio: 0.9,
            parsePhotos: parseLabelPhoto,
            onCaptured: fillFields,
          })
        }
      />
      <Text variant="caption">{productFormStrings.nutritionHint(nutritionUnit)}</Text>
      <Box flexDirection="row" flexWrap="wrap" gap="m">
        {LABEL_ROWS.map((name) => (
          <Box key={name} flexBasis={isLargeText ? '100%' : '40%'} flexGrow={1}>
            <FormTextField
              control={control}
              name={`product.per100.${name}`}
              label={productFormStrings.nutrient(name)}
              keyboardType="decimal-pad"
              selectTextOnFocus
            />
          </Box>
        ))}
      </Box>
      <DoubtfulEnergyNotice categoryTags={product.categoryTags} />
    </>
  );
}
