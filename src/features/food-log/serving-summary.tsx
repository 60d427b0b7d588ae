import { calculateServingNutrients, type Food } from '../../domain/health/food';
import type { FoodChoice } from '../../domain/health/food-log-entry';
import { GRAM_NUTRIENTS } from '../../domain/health/nutrient-totals';
import { convertServing, getBaseUnit } from '../../domain/health/serving';
import { UNKNOWN_NUTRIENTS } from '../../domain/product/nutrients';
import { foodLogStrings } from '../../i18n/food-log';
import { formatServing } from '../../i18n/format-intake';
import { formatNutrient, nutrientNames } from '../../i18n/vocabulary';
import { Card } from '../../ui/card';
import { Box, Text } from '../../ui/primitives';

const UNKNOWN_VALUE = '–';

function formatWeight({ food, serving }: FoodChoice): string | null {
  const unit = getBaseUnit(food);
  const amountMilli = convertServing(food, serving, unit);
  return amountMilli === null ? null : formatServing({ amountMilli, unit });
}

/** The nutrients of the entered amount. `choice` is absent while the form is invalid. */
export function ServingSummary({ food, choice }: { food: Food; choice?: FoodChoice }) {
  const nutrients = choice ? calculateServingNutrients(choice.food, choice.serving) : UNKNOWN_NUTRIENTS;
  const formatValue = (nutrient: keyof typeof nutrients) => {
    const value = nutrients[nutrient];
    return value === null ? UNKNOWN_VALUE : formatNutrient(nutrient, value);
  };

  return (
    <Card accessible gap="s">
      <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" justifyContent="space-between">
        <Text variant="heading">
          {nutrients.kcal === null ? `${UNKNOWN_VALUE} kcal` : formatValue('kcal')}
        </Text>
        <Text variant="caption">{choice && formatWeight(choice)}</Text>
      </Box>
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" gap="s">
        {GRAM_NUTRIENTS.map((nutrient) => (
          <Box key={nutrient}>
            <Text variant="caption">{nutrientNames[nutrient]}</Text>
            <Text variant="label" color="text">
              {formatValue(nutrient)}
            </Text>
          </Box>
        ))}
      </Box>
      {food.nutrientSource === 'estimate' && (
        <Text variant="caption">
          {foodLogStrings.form[food.unitSizes.portion ? 'dishEstimate' : 'foodEstimate']}
        </Text>
      )}
    </Card>
  );
}
