import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarcodeScannerProps, Camera } from '../../src/services/camera';
import { createFakePermission, type FakePermission } from './fake-permission';
import { createEmitter, createObservable } from './observable';

export type FakeCamera = Camera &
  FakePermission & {
    /** Reports one frame with `barcode`, a storage key. Throws when no barcode scanner is mounted. */
    scanBarcode(barcode: string): void;
    /** Reports to the mounted preview that the camera cannot start. */
    emitError(): void;
    isTorchOn(): boolean;
  };

const styles = StyleSheet.create({ preview: { position: 'absolute', inset: 0, backgroundColor: '#2A302C' } });

export function createFakeCamera(): FakeCamera {
  const barcodes = createEmitter<string>();
  const errors = createEmitter();
  const torch = createObservable(false);

  function BarcodeScanner({ isTorchOn, onBarcodeScanned, onError }: BarcodeScannerProps) {
    useEffect(() => barcodes.subscribe(onBarcodeScanned), [onBarcodeScanned]);
    useEffect(() => errors.subscribe(onError), [onError]);
    useEffect(() => {
      torch.set(isTorchOn);
      return () => torch.set(false);
    }, [isTorchOn]);
    return <View testID="camera-preview" style={styles.preview} />;
  }

  return {
    ...createFakePermission(),
    BarcodeScanner,
    scanBarcode(barcode) {
      if (!barcodes.hasListeners()) throw new Error(`No BarcodeScanner is mounted to receive ${barcode}`);
      barcodes.emit(barcode);
    },
    emitError: errors.emit,
    isTorchOn: torch.get,
  };
}
