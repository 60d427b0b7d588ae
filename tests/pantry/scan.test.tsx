import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { buildProductRecord } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent, pressButton, showBarcode, typeText } from '../support/user-actions';

const MILK = buildProductRecord();

async function launchScan(permission: Parameters<FakeServices['camera']['setPermission']> = ['granted']) {
  const { services } = await createTestApp();
  services.productDatabase.addRecord(MILK);
  services.camera.setPermission(...permission);
  await launchApp(services, '/scan');
  return services;
}

async function typeBarcode(text: string) {
  await pressButton('Barkodu yaz');
  await typeText('Barkod', text);
  await pressButton('Ürünü bul');
}

test('many frames of one barcode count as one hit', async () => {
  const services = await launchScan();

  await showBarcode(services, MILK.barcode, 10);

  expect(services.haptics.playedFeedback).toEqual(['success']);
  expect(services.productDatabase.requestedBarcodes).toEqual([MILK.barcode]);
});

test('a barcode that is still in view does not reopen the closed sheet', async () => {
  const services = await launchScan();
  await showBarcode(services, MILK.barcode);
  await pressButton('Kapat');

  await showBarcode(services, MILK.barcode);

  expect(screen.queryByRole('heading', { name: 'Paket ekle' })).toBeNull();
});

test('the same barcode can be scanned again after two seconds', async () => {
  const services = await launchScan();
  await showBarcode(services, MILK.barcode);
  await pressButton('Kapat');

  await advanceTime(2000);
  await showBarcode(services, MILK.barcode);

  expect(screen.getByRole('heading', { name: 'Paket ekle' })).toBeVisible();
});

test('the torch button turns the torch on', async () => {
  const { camera } = await launchScan();

  await pressButton('Feneri aç');

  expect(camera.isTorchOn()).toBe(true);
});

test('the camera starts after the permission prompt is accepted', async () => {
  const { camera } = await launchScan(['undetermined', 'granted']);

  expect(camera.mountedPreview.get()).toBe('barcode');
});

test('a denied permission is explained, with a way to the system settings', async () => {
  await launchScan(['undetermined', 'denied']);

  expect(screen.getByText(/^Kamera yalnızca barkodu okumak için kullanılır/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Telefon ayarlarını aç' })).toBeVisible();
});

test('a barcode can be typed without the permission', async () => {
  await launchScan(['denied']);

  await typeText('Barkod', '8 690000 000012');
  await pressButton('Ürünü bul');

  expect(screen.getByText('Süt')).toBeVisible();
});

test('a camera that cannot start leaves the barcode field', async () => {
  const { camera } = await launchScan();

  await emitDeviceEvent(camera.emitError);

  expect(screen.getByText('Kamera açılamadı')).toBeVisible();
  expect(screen.getByLabelText('Barkod')).toBeVisible();
});

test('a wrong check digit is looked up after a confirmation', async () => {
  const { productDatabase } = await launchScan();
  productDatabase.addRecord(buildProductRecord({ barcode: '8690000000017', name: 'Süt 1L' }));

  await typeBarcode('8690000000017');
  await pressButton('Yine de ara');

  expect(screen.getByText('Süt 1L')).toBeVisible();
});

test('a UPC-A with and without its leading zero is one product', async () => {
  const { services } = await createTestApp();
  services.productDatabase.addRecord(buildProductRecord({ barcode: '0042563008123' }));
  await launchApp(services);

  for (const text of ['042563008123', '0042563008123']) {
    await pressButton('Tara');
    await typeBarcode(text);
    await pressButton('Kilere ekle');
  }

  expect(screen.getByRole('button', { name: /^Süt, 2 L, 2 paket/ })).toBeVisible();
});
