import { router } from 'expo-router';
import { BarcodeScanner } from './barcode-scanner';

export function ScanScreen() {
  return (
    <BarcodeScanner
      onBarcode={(barcode) => router.navigate({ pathname: '/add-package', params: { barcode } })}
    />
  );
}
