import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';
import type { PhotoCaptureHandle } from '../services/camera';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

const previewProps = { isTorchOn: false, onError: jest.fn() };
const getCameraView = () => screen.UNSAFE_getByType(CameraView);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  (ExpoCamera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);
  expect(await camera.requestPermission()).toBe(expected);
});

test.each([
  ['pads a UPC-A code to its storage key', '036000291452', [['0036000291452']]],
  ['ignores a wrong check digit', '036000291453', []],
])('BarcodeScanner %s', (_title, data, expectedCalls) => {
  const onBarcodeScanned = jest.fn();
  render(<camera.BarcodeScanner {...previewProps} onBarcodeScanned={onBarcodeScanned} />);
  fireEvent(getCameraView(), 'barcodeScanned', { type: 'ean13', data });
  expect(onBarcodeScanned.mock.calls).toEqual(expectedCalls);
});

test('BarcodeScanner turns the torch on', () => {
  render(<camera.BarcodeScanner {...previewProps} isTorchOn onBarcodeScanned={jest.fn()} />);
  expect(getCameraView().props.enableTorch).toBe(true);
});

test('QrScanner reports the decoded text', () => {
  const onQrCodeScanned = jest.fn();
  render(<camera.QrScanner {...previewProps} onQrCodeScanned={onQrCodeScanned} />);
  fireEvent(getCameraView(), 'barcodeScanned', { type: 'qr', data: 'frame 1' });
  expect(onQrCodeScanned).toHaveBeenCalledWith('frame 1');
});

test('PhotoCapture takes a photo without EXIF data', async () => {
  const takePictureAsync = jest.fn().mockResolvedValue({ uri: 'file:///photo.jpg' });
  const ref = createRef<PhotoCaptureHandle>();
  render(<camera.PhotoCapture {...previewProps} ref={ref} onReady={jest.fn()} />, {
    createNodeMock: () => ({ takePictureAsync }),
  });

  expect(await ref.current!.takePhoto()).toEqual({ uri: 'file:///photo.jpg' });
  expect(takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: false }));
});
