import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { launchApp } from './test-app';
import { advanceTime, emitDeviceEvent, pressButton, scanBarcode, typeText } from './user-actions';

/** Launches the app offline, stocks `barcode` as `name`, and then reconnects until the queued lookup has run. */
export async function stockWithQueuedLookup(
  services: FakeServices,
  barcode: string,
  name: string,
): Promise<void> {
  services.networkMonitor.setOnline(false);
  await launchApp(services);
  await scanBarcode(services, barcode);
  await typeText('Ürün adı', name);
  await pressButton('Kilere ekle');

  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));
  await advanceTime(7000);
}
