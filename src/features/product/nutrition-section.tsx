import { NUTRIENT_NAMES } from '../../domain/product/nutrients';
import type { Product } from '../../domain/product/product';
import { joinSpokenParts } from '../../i18n/join-text';
import { productStrings } from '../../i18n/product';
import { formatNutrient, nutrientNames } from '../../i18n/vocabulary';
import { Card } from '../../ui/card';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';

export function NutritionSection({ product: { per100, unit, packageSize } }: { product: Product }) {
  const isLiquid = unit === 'ml' || packageSize?.unit === 'ml';
  const isUnknown = NUTRIENT_NAMES.every((name) => per100[name] === null);
  return (
    <Section title={productStrings.per100(isLiquid ? 'ml' : 'g')}>
      {isUnknown ? (
        <Card>
          <Text variant="caption">{productStrings.nutrientsUnknown}</Text>
        </Card>
      ) : (
        <Card flexDirection="row" flexWrap="wrap" rowGap="m" paddingHorizontal="xs">
          {NUTRIENT_NAMES.map((name) => {
            const value = per100[name];
            const valueText = value === null ? null : formatNutrient(name, value);
            return (
              <Box
                key={name}
                accessible
                role="group"
                aria-label={joinSpokenParts([nutrientNames[name], valueText ?? productStrings.unknown])}
                alignItems="center"
                minWidth="25%"
                flexGrow={1}
              >
                <Text variant="strong">{valueText ?? '–'}</Text>
                <Text variant="caption">{nutrientNames[name]}</Text>
              </Box>
            );
          })}
        </Card>
      )}
    </Section>
  );
}
