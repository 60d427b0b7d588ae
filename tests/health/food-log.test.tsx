import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { getInstant } from '../../src/domain/calendar/local-date';
import { UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import type { Expiry } from '../../src/domain/stock/expiry';
import { logCustomFood } from '../support/food-log-builders';
import {
  buildProductRecord,
  consumeStock,
  listRemainingAmounts,
  stockProduct,
} from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { runInTimeZone } from '../support/time-zone';
import { emitDeviceEvent, pressButton, pressControl, typeText } from '../support/user-actions';

let services: FakeServices;
let home: TestHome;

beforeEach(async () => {
  ({ services, home } = await createTestApp());
});

async function openMilkEntry(expiry: Expiry | null = null): Promise<string> {
  const { productId } = stockProduct(home, {
    product: { kind: 'record', record: buildProductRecord() },
    expiry,
  });
  consumeStock(home, productId, { amountMilli: 300_000, outcome: 'eaten' });
  await launchApp(services, '/health');
  await pressButton(/^Süt, 300 ml/);
  return productId;
}

async function openCustomEntry() {
  logCustomFood(home, 'İskender', { kcal: 1250 });
  await launchApp(services, '/health');
  await pressButton(/^İskender/);
}

test("editing a pantry entry's amount scales its energy and moves the stock", async () => {
  const productId = await openMilkEntry();

  await typeText('Miktar', '100');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: 'Süt, 100 ml, kilerden, 61 kcal' })).toBeVisible();
  expect(listRemainingAmounts(home, productId)).toEqual([900_000]);
});

describe('an entry from a package past its use-by date', () => {
  async function saveAmount(amountText: string): Promise<string> {
    const productId = await openMilkEntry({ date: '2027-01-07', kind: 'useBy' });
    await typeText('Miktar', amountText);
    await pressButton('Kaydet');
    return productId;
  }

  test('asks before a larger amount takes stock', async () => {
    const productId = await saveAmount('500');

    expect(screen.getByText('Son kullanma tarihi geçmiş')).toBeVisible();
    expect(listRemainingAmounts(home, productId)).toEqual([700_000]);
  });

  test('takes the larger amount once confirmed', async () => {
    const productId = await saveAmount('500');

    await pressButton('Yine de tüket');

    expect(listRemainingAmounts(home, productId)).toEqual([500_000]);
  });

  test('saves a smaller amount without asking', async () => {
    const productId = await saveAmount('100');

    expect(listRemainingAmounts(home, productId)).toEqual([900_000]);
  });
});

test.each([
  ['Sil ve kilere geri koy', 1_000_000],
  ['Yalnızca günlükten sil', 700_000],
])('deleting a pantry entry with "%s" leaves remainingMilli %i', async (answer, expectedMilli) => {
  const productId = await openMilkEntry();

  await pressButton('Sil');
  await pressButton(answer);

  expect(screen.getByText('Bu güne ait kayıt yok')).toBeVisible();
  expect(listRemainingAmounts(home, productId)).toEqual([expectedMilli]);
});

test('a deleted entry comes back with undo', async () => {
  await openCustomEntry();

  await pressButton('Sil');
  await pressButton('Geri al');

  expect(screen.getByRole('button', { name: 'İskender, 1 porsiyon, 1.250 kcal' })).toBeVisible();
});

test('deleting does not ask about unsaved changes', async () => {
  await openCustomEntry();

  await typeText('Miktar', '2');
  await pressButton('Sil');

  expect(screen.getByText('Bu güne ait kayıt yok')).toBeVisible();
});

test("an entry moves to yesterday's dinner", async () => {
  await openCustomEntry();

  await typeText('Tarih', 'dün');
  await pressControl('radio', 'Akşam');
  await pressButton('Kaydet');
  await pressButton('Önceki gün');

  expect(screen.getByRole('heading', { name: 'Akşam · 1.250 kcal' })).toBeVisible();
});

test('two eggs have unknown energy until the user supplies the piece weight', async () => {
  const record = buildProductRecord({
    name: 'Yumurta',
    packageSize: null,
    per100: { ...UNKNOWN_NUTRIENTS, kcal: 143 },
  });
  const { productId } = stockProduct(home, {
    product: { kind: 'record', record },
    size: { amountMilli: 10_000, unit: 'pcs' },
  });
  consumeStock(home, productId, { amountMilli: 2000, outcome: 'eaten' });
  await launchApp(services, '/health');

  await pressButton(/^Yumurta, 2 adet, kilerden, Adet ağırlığı bilinmiyor/);
  await typeText('Bir adedi kaç gram?', '50');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: 'Yumurta, 2 adet, kilerden, 143 kcal' })).toBeVisible();
});

test('an entry logged after midnight on 27 March in Istanbul stays under that day in Berlin', async () => {
  logCustomFood(home.atTime(getInstant('2027-03-27', 0, 30)), 'Simit', { kcal: 300 });

  await runInTimeZone('Europe/Berlin', async () => {
    services.clock.setTime(getInstant('2027-03-29', 0, 30));
    await launchApp(services, '/health');
    await pressButton('Önceki gün');
    await pressButton('Önceki gün');

    expect(screen.getByRole('heading', { name: '27 Mart Cumartesi' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Simit/ })).toBeVisible();
  });
});

test.each([
  ['2026-11-02', '2 Kasım 2026 Pazartesi'],
  ['2027-02-01', '8 Ocak Cuma'],
])('picking %s in the calendar shows %s', async (date, expectedHeading) => {
  await launchApp(services, '/health');

  await pressButton('Takvimden gün seç');
  await emitDeviceEvent(() => services.datePicker.selectDate(date));

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
});

test('a log left on an earlier day shows today the next morning', async () => {
  await launchApp(services, '/health');
  await pressButton('Önceki gün');

  await emitDeviceEvent(() => services.clock.setTime(getInstant('2027-01-09', 8)));

  expect(screen.getByRole('heading', { name: '9 Ocak Cumartesi' })).toBeVisible();
});

test.each(['/edit-food-entry?entryId=missing', '/log-food?foodKey=missing'])(
  '%s is not found',
  async (url) => {
    await launchApp(services, url);

    expect(screen.getByRole('heading', { name: 'Bulunamadı' })).toBeVisible();
  },
);
