import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { findDoubtfulEnergy } from '../../domain/product/find-doubtful-energy';
import { NUTRIENT_NAMES } from '../../domain/product/nutrients';
import { getNutritionUnit } from '../../domain/product/nutrition-unit';
import type { Product } from '../../domain/product/product';
import { joinSpokenParts } from '../../i18n/join-text';
import { productStrings } from '../../i18n/product';
import { productFormStrings } from '../../i18n/product-form';
import { formatNutrient, nutrientNames } from '../../i18n/vocabulary';
import { Badge, BadgeRow } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Box, Text } from '../../ui/primitives';
import { Section } from '../../ui/section';

/** The longest nutrient name, with its share of the screen's margins. */
const MIN_COLUMN_WIDTH = 97;
const MAX_COLUMN_COUNT = 4;

/** Not a `Banner`, whose announcement would interrupt that of a diet conflict. */
function DoubtfulEnergyNote({ product }: { product: Product }) {
  const mismatch = findDoubtfulEnergy(product);
  if (!mismatch) return null;
  const { title, message } = productFormStrings.doubtfulEnergy(mismatch.expectedKcal);
  return (
    <Box gap="xs" paddingTop="s">
      <BadgeRow>
        <Badge tone="warning" label={title} />
      </BadgeRow>
      <Text variant="caption">{message}</Text>
    </Box>
  );
}

export function NutritionSection({ product }: { product: Product }) {
  const { per100, hasTypicalNutrients } = product;
  const formatTitle = hasTypicalNutrients ? productStrings.typicalPer100 : productStrings.per100;
  const isUnknown = NUTRIENT_NAMES.every((name) => per100[name] === null);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)) || 1);
  const editAction = {
    label: isUnknown ? productStrings.addNutrients : productStrings.correctNutrients,
    onPress: () =>
      router.navigate({ pathname: '/edit-product', params: { productId: product.id, section: 'nutrition' } }),
  };

  return (
    <Section title={formatTitle(getNutritionUnit(product))} action={editAction}>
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
                minWidth={`${Math.floor(100 / columnCount)}%`}
              >
                <Text variant="strong">{valueText ?? '–'}</Text>
                <Text variant="caption">{nutrientNames[name]}</Text>
              </Box>
            );
          })}
        </Card>
      )}
      <DoubtfulEnergyNote product={product} />
    </Section>
  );
}
