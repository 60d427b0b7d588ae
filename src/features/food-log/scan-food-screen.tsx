import { router } from 'expo-router';
import { BarcodeScanner } from '../scan';
import { useMealSlotParams } from './use-meal-slot-params';

export function ScanFoodScreen() {
  const slot = useMealSlotParams();
  return (
    <BarcodeScanner
      onBarcode={(barcode) => router.navigate({ pathname: '/log-food', params: { ...slot, barcode } })}
    />
  );
}
