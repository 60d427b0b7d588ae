import { useFormState } from 'react-hook-form';
import type { Food } from '../../domain/health/food';
import { GRAM_NUTRIENTS } from '../../domain/health/nutrient-totals';
import { getBaseUnit } from '../../domain/health/serving';
import { foodLogStrings } from '../../i18n/food-log';
import { formStrings } from '../../i18n/forms';
import { nutrientNames } from '../../i18n/vocabulary';
import { Disclosure } from '../../ui/disclosure';
import { Box } from '../../ui/primitives';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { FormTextField } from '../forms';
import type { EntryControl } from './entry-schema';

const strings = foodLogStrings.form;

export function NutrientFields({ control, food }: { control: EntryControl; food: Food }) {
  const isLargeText = useIsLargeText();
  const { errors } = useFormState({ control });
  const isCustom = food.nutrientSource === 'custom';
  const hasName = food.name !== '';
  return (
    <>
      {isCustom && <FormTextField control={control} name="name" label={strings.name} autoFocus={!hasName} />}
      <FormTextField
        control={control}
        name="nutrients.kcal"
        label={strings.energy(isCustom ? strings.perPortion : strings.per100(getBaseUnit(food)))}
        hint={isCustom ? undefined : strings.missingEnergyHint}
        keyboardType="decimal-pad"
        autoFocus={isCustom && hasName && food.per100.kcal === null}
      />
      <Disclosure
        title={strings.otherNutrients}
        mustExpand={GRAM_NUTRIENTS.some((nutrient) => errors.nutrients?.[nutrient])}
      >
        <Box flexDirection="row" flexWrap="wrap" gap="m">
          {GRAM_NUTRIENTS.map((nutrient) => (
            <Box key={nutrient} flexGrow={1} flexBasis={isLargeText ? '100%' : '40%'}>
              <FormTextField
                control={control}
                name={`nutrients.${nutrient}`}
                label={`${nutrientNames[nutrient]} (g)`}
                placeholder={formStrings.optional}
                keyboardType="decimal-pad"
              />
            </Box>
          ))}
        </Box>
      </Disclosure>
    </>
  );
}
