import { screen } from '@testing-library/react-native';
import { buildProductRecord } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent, pressButton, scanBarcode, typeText } from '../support/user-actions';

async function stockUnknownBarcodeOffline() {
  const { services } = await createTestApp();
  const record = buildProductRecord({ name: 'Tam yağlı süt', nutriScore: 'B' });
  services.productDatabase.addRecord(record);
  services.networkMonitor.setOnline(false);
  await launchApp(services);
  await scanBarcode(services, record.barcode);
  await typeText('Ürün adı', 'Köy sütü');
  await pressButton('Kilere ekle');
  return services;
}

test('an offline scan offers manual entry and queues the lookup', async () => {
  await stockUnknownBarcodeOffline();

  expect(screen.getByRole('button', { name: /^Köy sütü, 1 adet/ })).toBeVisible();
  expect(screen.getByText('1 barkod ilk fırsatta aranacak')).toBeVisible();
});

test('the queued lookup survives a restart and keeps the typed name and the unit', async () => {
  const services = await stockUnknownBarcodeOffline();

  await restartApp(services);
  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));
  await advanceTime(7000);

  expect(screen.getByRole('button', { name: 'Köy sütü, 1 adet, öğreniyor, Nutri-Score B' })).toBeVisible();
  expect(screen.queryByText(/ilk fırsatta aranacak/)).toBeNull();
});
