import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { isFoodCategory } from '../../domain/product/category';
import { productStrings } from '../../i18n/product';
import { productFormStrings } from '../../i18n/product-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { openLink } from '../../ui/open-link';
import { Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { ConsumeBar } from '../consume';
import { useProductStock } from '../data-access';
import { AllergenChips, DietBanner } from '../diet';
import { PriceSection } from '../prices';
import { AddToListButton } from '../shopping-list';
import { NutritionSection } from './nutrition-section';
import { PackagesSection } from './packages-section';
import { ProductHeading } from './product-heading';
import { StockSummary } from './stock-summary';

const PRODUCT_PAGE_URL = 'https://tr.openfoodfacts.org/product/';

export function ProductScreen() {
  const { productId = '' } = useLocalSearchParams<{ productId?: string }>();
  const stock = useProductStock(productId);
  if (!stock) return <NotFoundScreen />;

  const { product } = stock;
  const isInStock = stock.packages.length > 0;
  const addPackageAction = {
    label: productStrings.addPackage,
    onPress: () => router.navigate({ pathname: '/add-package', params: { productId } }),
  };

  return (
    <Screen>
      <StackHeader>
        <AddToListButton product={product} />
        <IconButton
          icon={Pencil}
          label={productFormStrings.editProduct}
          onPress={() => router.navigate({ pathname: '/edit-product', params: { productId } })}
        />
      </StackHeader>
      <ScreenBody footer={isInStock ? <ConsumeBar stock={stock} /> : <Button {...addPackageAction} />}>
        <ProductHeading product={product} />
        <DietBanner productId={productId} />
        <AllergenChips product={product} />
        {isInStock ? (
          <>
            <StockSummary stock={stock} />
            <PackagesSection stock={stock} action={addPackageAction} />
          </>
        ) : (
          <Banner title={productStrings.outOfStock} />
        )}
        {isFoodCategory(product.category) && <NutritionSection product={product} />}
        <PriceSection productId={productId} />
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
      </ScreenBody>
    </Screen>
  );
}
