import { type BarcodeSettings, CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { parseScannedBarcode } from '../domain/barcode/parse-scanned-barcode';
import type {
  BarcodeScannerProps,
  Camera,
  CameraPreviewProps,
  PhotoCaptureProps,
  QrScannerProps,
} from '../services/camera';
import { getPermissionStatus } from './permission-status';

const PRODUCT_BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const QR_CODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function getViewProps({ isTorchOn, onError }: CameraPreviewProps) {
  return { style: StyleSheet.absoluteFill, enableTorch: isTorchOn, onMountError: onError };
}

function BarcodeScanner({ onBarcodeScanned, ...previewProps }: BarcodeScannerProps) {
  return (
    <CameraView
      {...getViewProps(previewProps)}
      barcodeScannerSettings={PRODUCT_BARCODE_SETTINGS}
      onBarcodeScanned={({ type, data }) => {
        const barcode = parseScannedBarcode(type, data);
        if (barcode !== null) onBarcodeScanned(barcode);
      }}
    />
  );
}

function QrScanner({ onQrCodeScanned, ...previewProps }: QrScannerProps) {
  return (
    <CameraView
      {...getViewProps(previewProps)}
      barcodeScannerSettings={QR_CODE_SETTINGS}
      onBarcodeScanned={({ data }) => onQrCodeScanned(data)}
    />
  );
}

function PhotoCapture({ ref, onReady, ...previewProps }: PhotoCaptureProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // With `exif` or `skipProcessing`, Android does not rotate the pixels upright.
      const picture = await viewRef.current?.takePictureAsync({
        quality: 0.8,
        exif: false,
        shutterSound: false,
      });
      if (!picture) throw new Error('takePhoto requires a mounted PhotoCapture');
      return { uri: picture.uri };
    },
  }));
  return <CameraView {...getViewProps(previewProps)} ref={viewRef} onCameraReady={onReady} />;
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(getPermissionStatus),
  BarcodeScanner,
  QrScanner,
  PhotoCapture,
};
