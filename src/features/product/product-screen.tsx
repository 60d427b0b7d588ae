import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { productStrings } from '../../i18n/product';
import { productFormStrings } from '../../i18n/product-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { StackHeader } from '../../ui/stack-header';
import { ConsumeBar } from '../consume';
import { useProductStock } from '../data-access';
import { AllergenChips, DietBanner } from '../diet';
import { AddToListButton } from '../shopping-list';
import { createPackageEntries } from './package-entries';
import { ProductDetails } from './product-details';
import { ProductHeading } from './product-heading';
import { StockSummary } from './stock-summary';
import { useStorageActions } from './use-storage-actions';

export function ProductScreen() {
  const { productId = '' } = useLocalSearchParams<{ productId?: string }>();
  const stock = useProductStock(productId);
  const storageActions = useStorageActions();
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
      <ScreenList
        contentAbove={
          <>
            <ProductHeading product={product} />
            <DietBanner productId={productId} />
            <AllergenChips product={product} />
            {isInStock ? <StockSummary stock={stock} /> : <Banner title={productStrings.outOfStock} />}
          </>
        }
        entries={createPackageEntries(stock, addPackageAction, storageActions)}
        contentBelow={<ProductDetails product={product} />}
        footer={isInStock ? <ConsumeBar stock={stock} /> : <Button {...addPackageAction} />}
      />
    </Screen>
  );
}
