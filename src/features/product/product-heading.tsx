import type { Product } from '../../domain/product/product';
import { productStrings } from '../../i18n/product';
import { allergenNames } from '../../i18n/vocabulary';
import { Badge, BadgeRow } from '../../ui/badge';
import { Box, Text } from '../../ui/primitives';
import { ProductAvatar } from '../../ui/product-avatar';

export function ProductHeading({ product }: { product: Product }) {
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <ProductAvatar product={product} isLarge />
      <Box flex={1} gap="xxs">
        {product.brand ? <Text variant="caption">{product.brand}</Text> : null}
        <Text variant="heading" role="heading">
          {product.name}
        </Text>
        <BadgeRow>
          {product.novaGroup !== null && <Badge label={productStrings.novaGroups[product.novaGroup]} />}
          {product.allergens.map((allergen) => (
            <Badge key={allergen} tone="warning" label={productStrings.contains(allergenNames[allergen])} />
          ))}
          {product.traces.map((allergen) => (
            <Badge key={allergen} label={productStrings.mayContain(allergenNames[allergen])} />
          ))}
        </BadgeRow>
      </Box>
    </Box>
  );
}
