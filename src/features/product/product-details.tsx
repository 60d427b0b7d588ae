import { isFoodCategory } from '../../domain/product/category';
import type { Product } from '../../domain/product/product';
import { productStrings } from '../../i18n/product';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { PriceSection } from '../prices';
import { NutritionSection } from './nutrition-section';

const PRODUCT_PAGE_URL = 'https://tr.openfoodfacts.org/product/';

/** The sections below a product's packages. */
export function ProductDetails({ product }: { product: Product }) {
  return (
    <>
      {isFoodCategory(product.category) && <NutritionSection product={product} />}
      <PriceSection productId={product.id} />
      {product.ingredientsText !== null && (
        <Section title={productStrings.ingredients}>
          <Card>
            <Text variant="caption" color="text">
              {product.ingredientsText}
            </Text>
          </Card>
        </Section>
      )}
      {product.fetchedAtMs !== null && (
        <Button
          variant="text"
          label={productStrings.attribution}
          onPress={() => openLink(PRODUCT_PAGE_URL + product.barcode)}
        />
      )}
    </>
  );
}
