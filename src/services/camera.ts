import type { ComponentType } from 'react';
import type { PermissionStatus } from './permission';

export type BarcodeScannerProps = {
  isTorchOn: boolean;
  /** Called for every frame with a barcode whose check digit is valid. `barcode` is the storage key. */
  onBarcodeScanned: (barcode: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
};

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** A preview that fills its parent and decodes EAN-8, EAN-13, UPC-A and UPC-E. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
}
