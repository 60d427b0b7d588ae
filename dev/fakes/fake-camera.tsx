import { useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  BarcodeScannerProps,
  Camera,
  CameraPreviewProps,
  PhotoCaptureProps,
  QrScannerProps,
} from '../../src/services/camera';
import { createFakePermission, type FakePermission } from './fake-permission';
import { createEmitter, createObservable, type Observable } from './observable';

type PreviewKind = 'barcode' | 'qrCode' | 'photo';

export type FakeCamera = Camera &
  FakePermission & {
    mountedPreview: Observable<PreviewKind | null>;
    /** Reports one frame with `barcode`, a storage key. Throws when no `BarcodeScanner` is mounted. */
    scanBarcode(barcode: string): void;
    /** Reports one frame with a QR code. Throws when no `QrScanner` is mounted. */
    scanQrCode(text: string): void;
    /** Reports to the mounted preview that the camera cannot start. */
    emitError(): void;
    isTorchOn(): boolean;
  };

const styles = StyleSheet.create({ preview: { backgroundColor: '#2A302C' } });

export function createFakeCamera(): FakeCamera {
  const barcodes = createEmitter<string>();
  const qrCodes = createEmitter<string>();
  const errors = createEmitter();
  const torchState = createObservable(false);
  const mountedPreview = createObservable<PreviewKind | null>(null);

  function Preview({ kind, isTorchOn, onError }: CameraPreviewProps & { kind: PreviewKind }) {
    useEffect(() => errors.subscribe(onError), [onError]);
    useEffect(() => {
      torchState.set(isTorchOn);
      return () => torchState.set(false);
    }, [isTorchOn]);
    useEffect(() => {
      mountedPreview.set(kind);
      return () => mountedPreview.set(null);
    }, [kind]);
    return <View testID="camera-preview" style={[StyleSheet.absoluteFill, styles.preview]} />;
  }

  function BarcodeScanner({ onBarcodeScanned, ...previewProps }: BarcodeScannerProps) {
    useEffect(() => barcodes.subscribe(onBarcodeScanned), [onBarcodeScanned]);
    return <Preview kind="barcode" {...previewProps} />;
  }

  function QrScanner({ onQrCodeScanned, ...previewProps }: QrScannerProps) {
    useEffect(() => qrCodes.subscribe(onQrCodeScanned), [onQrCodeScanned]);
    return <Preview kind="qrCode" {...previewProps} />;
  }

  function PhotoCapture({ ref, onReady, ...previewProps }: PhotoCaptureProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: 'memory://photo.jpg' }) }), []);
    useEffect(() => {
      onReady();
    }, [onReady]);
    return <Preview kind="photo" {...previewProps} />;
  }

  return {
    ...createFakePermission(),
    BarcodeScanner,
    QrScanner,
    PhotoCapture,
    mountedPreview,
    scanBarcode(barcode) {
      if (!barcodes.hasListeners()) throw new Error(`No BarcodeScanner is mounted to receive ${barcode}`);
      barcodes.emit(barcode);
    },
    scanQrCode(text) {
      if (!qrCodes.hasListeners()) throw new Error('No QrScanner is mounted');
      qrCodes.emit(text);
    },
    emitError: errors.emit,
    isTorchOn: torchState.get,
  };
}
