import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { createOpenFoodFactsDatabase } from '../../src/adapters/open-food-facts/open-food-facts-database';
import { getInstant } from '../../src/domain/calendar/local-date';
import { grantPremium } from '../support/premium';
import { scanReceipt } from '../support/receipt-actions';
import { createTestServices, launchApp } from '../support/test-app';
import { pressWhenShown } from '../support/transfer-actions';
import {
  advanceTime,
  emitDeviceEvent,
  pressButton,
  pressControl,
  scanBarcode,
  typeText,
} from '../support/user-actions';
import { readSourceFiles } from './support/source-files';

const BASE_URL = 'https://products.invalid';
const BARCODE = '8690000000012';
const LOOKUP_REQUEST = `GET ${BASE_URL}/api/v2/product/${BARCODE}.json`;
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** Replaces every network API. It answers that the product is unknown, and accepts a contribution. */
const sendRequest = jest.fn(async (_url: string, init?: RequestInit) =>
  init?.method === 'POST'
    ? new Response('{"status":1}')
    : new Response('{"status":0,"status_verbose":"product not found"}', { status: 404 }),
);

function listRequests(): string[] {
  return sendRequest.mock.calls.map(([url, init]) => `${init?.method ?? 'GET'} ${String(url).split('?')[0]}`);
}

/** Launches a fresh install with the real product database adapter, and scans and names an unknown product. */
async function nameScannedProduct(): Promise<FakeServices> {
  const services = await createTestServices();
  const productDatabase = createOpenFoodFactsDatabase({
    baseUrl: BASE_URL,
    userAgent: 'Test/1',
    appName: 'Test',
    appVersion: '1',
    account: { userId: 'user', password: 'password' },
  });
  await grantPremium(services);
  await launchApp({ ...services, productDatabase });
  await pressButton('Başla');
  await scanBarcode(services, BARCODE);
  await typeText('Ürün adı', 'Kefir');
  return services;
}

beforeEach(() => {
  sendRequest.mockClear();
  for (const name of NETWORK_GLOBALS)
    Object.defineProperty(globalThis, name, { value: sendRequest, configurable: true });
});

test('only the product database adapter refers to a network API', () => {
  const pattern = new RegExp(
    `\\b(${NETWORK_GLOBALS.join('|')}|sendBeacon|downloadFileAsync|get\\w+PushTokenAsync)\\b`,
  );

  const callers = readSourceFiles('src').filter(({ text }) => pattern.test(text));

  expect(callers.map(({ path }) => path)).toEqual(['src/adapters/open-food-facts/send-request.ts']);
});

test('a flow through every tab sends only the lookup of the scanned barcode', async () => {
  const services = await nameScannedProduct();
  await pressButton('Kilere ekle');

  await pressControl('tab', /Liste/);
  await pressButton('Sesle ekle');
  await emitDeviceEvent(() => services.speechRecognizer.emitTranscript('süt yumurta'));
  await pressButton('Listeyi paylaş');
  await pressControl('tab', /Harcama/);
  await scanReceipt(services);
  await pressButton(/^Kaydet/);
  await pressControl('tab', /Sağlık/);
  await pressControl('tab', /Ayarlar/);
  await pressButton(/^Yedek/);
  await pressButton('Yedek al');
  await pressButton('Başka uygulamaya kaydet');
  await pressButton('Kodu sakladım');
  await typeText('Kodun son 6 karakteri', services.sharing.lastSharedText.get()!);
  await pressButton('Yedek al');
  await pressWhenShown('Evet, kaydettim');
  await emitDeviceEvent(() => services.clock.setTime(getInstant('2027-03-01', 12)));
  await advanceTime(30_000);

  expect(screen.getByText(/^Son yedek/)).toBeVisible();
  expect(listRequests()).toEqual([LOOKUP_REQUEST]);
});

test('opting in adds one read and one write of that product', async () => {
  await nameScannedProduct();
  await pressControl('checkbox', /^Toplulukla paylaş/);
  await pressButton('Kilere ekle');

  await advanceTime(30_000);

  expect(listRequests()).toEqual([LOOKUP_REQUEST, LOOKUP_REQUEST, `POST ${BASE_URL}/cgi/product_jqm2.pl`]);
});
