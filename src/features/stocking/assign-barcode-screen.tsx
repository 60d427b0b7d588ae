import { router, useLocalSearchParams } from 'expo-router';
import { assignInStoreBarcode } from '../../commands/scan-batch';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import type { DraftProductReference } from '../../domain/stocking/stocking-draft';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { useExecuteCommand } from '../data-access';
import { ProductSearchSheet } from './product-search-sheet';

/** Opened from Add Package, for an in-store `barcode` that this shop uses for another product. */
export function AssignBarcodeScreen() {
  const { barcode = '' } = useLocalSearchParams<{ barcode?: string }>();
  const executeCommand = useExecuteCommand();
  if (!isShopAssigned(barcode)) return <NotFoundScreen />;

  function assignProduct(product: DraftProductReference): void {
    if (executeCommand(assignInStoreBarcode, { barcode, product }).isSaved)
      router.dismissTo({ pathname: '/add-package', params: { barcode } });
  }

  return <ProductSearchSheet initialName="" onChoose={assignProduct} />;
}
