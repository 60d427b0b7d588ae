import { router, useLocalSearchParams } from 'expo-router';
import { normalizeBarcode } from '../../domain/barcode/parse-barcode';
import { packageStrings } from '../../i18n/packages';
import { productQuery } from '../../storage/queries/products';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { LoadingState } from '../../ui/loading-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useStorageQuery } from '../data-access';
import { useBarcodeLookup } from '../lookup';
import { AddPackageForm } from './add-package-form';

function ScannedProductSheet({ barcode }: { barcode: string }) {
  const { status, product, skipLookup } = useBarcodeLookup(barcode);
  if (status === 'searching' || !product) {
    return (
      <SheetScreen
        title={packageStrings.addPackage}
        footer={<Button variant="secondary" label={packageStrings.skipLookup} onPress={skipLookup} />}
      >
        <LoadingState message={packageStrings.searching} />
      </SheetScreen>
    );
  }
  return (
    <AddPackageForm
      key={product.id}
      product={product}
      barcode={barcode}
      lookupNotice={packageStrings.lookupNotices[status]}
      onSaved={() => router.dismissAll()}
    />
  );
}

function StoredProductSheet({ productId }: { productId: string }) {
  const product = useStorageQuery(productQuery, productId);
  return product ? <AddPackageForm product={product} onSaved={closeScreen} /> : <NotFoundScreen />;
}

/** Takes either a `barcode` to look up or the `productId` of a stored product. */
export function AddPackageScreen() {
  const params = useLocalSearchParams<{ barcode?: string; productId?: string }>();
  const barcode = normalizeBarcode(params.barcode ?? '');
  if (barcode) return <ScannedProductSheet key={barcode} barcode={barcode} />;
  return <StoredProductSheet key={params.productId} productId={params.productId ?? ''} />;
}
