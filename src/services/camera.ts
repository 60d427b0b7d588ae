import type { ComponentType, Ref } from 'react';
import type { PermissionRequester } from './permission';

export type CameraPreviewProps = {
  isTorchOn: boolean;
  /** Called when the camera cannot start. */
  onError: () => void;
};

export type BarcodeScannerProps = CameraPreviewProps & {
  /** Called for every frame with a barcode whose check digit is valid. `barcode` is the storage key. */
  onBarcodeScanned: (barcode: string) => void;
};

export type QrScannerProps = CameraPreviewProps & {
  /** Called for every frame with a QR code, so the same `text` repeats. */
  onQrCodeScanned: (text: string) => void;
};

/** A temporary file. Pass it to `TextRecognizer.recognizeText`, which deletes it. */
export type Photo = { uri: string };

export type PhotoCaptureHandle = { takePhoto(): Promise<Photo> };

export type PhotoCaptureProps = CameraPreviewProps & {
  ref: Ref<PhotoCaptureHandle>;
  /** `takePhoto` rejects until this has been called. */
  onReady: () => void;
};

/** Each component is a preview that fills its parent. Mount one at a time, and only on the focused screen. */
export interface Camera extends PermissionRequester {
  /** Decodes EAN-8, EAN-13, UPC-A and UPC-E. */
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** iOS crops the photo to the aspect ratio of the preview. */
  PhotoCapture: ComponentType<PhotoCaptureProps>;
}
