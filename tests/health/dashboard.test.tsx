import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { saveProfile } from '../../src/commands/save-profile';
import { buildProfile, logCustomFood } from '../support/food-log-builders';
import { expirePremium, grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressButton, pressControl } from '../support/user-actions';

let services: FakeServices;
let home: TestHome;

beforeEach(async () => {
  ({ services, home } = await createTestApp());
  home.run(saveProfile, buildProfile());
});

function logDays(daysAgo: number[], kcal: number) {
  for (const dayCount of daysAgo) {
    logCustomFood(home.afterDays(-dayCount), 'Baklava', {
      kcal,
      protein: 84,
      carbs: 210,
      fat: 66,
      sugar: 60,
    });
  }
}

async function launchWithPremium(url = '/health') {
  await grantPremium(services);
  await launchApp(services, url);
}

test('the dashboard shows the day against the target and the scaled references', async () => {
  logDays([0], 1820);
  await launchWithPremium();

  expect(screen.getByRole('img', { name: 'Kalori, 1.820 kcal, hedef 2.759 kcal' })).toBeVisible();
  expect(screen.getByLabelText('Protein, 84 g, referans 69 g')).toBeVisible();
});

test('a total says when some or all of its entries lack the nutrient', async () => {
  logCustomFood(home, 'Köfte', { kcal: 400, protein: 30 });
  logCustomFood(home, 'Poğaça', { kcal: 280 });
  await launchWithPremium();

  expect(screen.getByLabelText(/^Protein, en az 30 g/)).toBeVisible();
  expect(screen.getByLabelText(/^Şeker, bilinmiyor/)).toBeVisible();
});

test("the weekly chart's text alternative names a day without entries as missing", async () => {
  logDays([1, 3], 2000);
  await launchWithPremium();

  await pressControl('radio', 'Şeker');

  expect(screen.getByRole('img', { name: /Salı: 60 g, Çarşamba: kayıt yok, Perşembe: 60 g/ })).toBeVisible();
  expect(screen.getByText('2 günün ortalaması 60 g')).toBeVisible();
});

test('insights give the days high in sugar, its sources and the change from last week', async () => {
  logDays([1, 2, 3, 4], 1800);
  logDays([7, 8, 9], 2000);
  await launchWithPremium();

  await pressButton('Diğer gözlemler');

  expect(screen.getByText('Şeker 4 gün 50 g’ın üzerindeydi.')).toBeVisible();
  expect(screen.getByText('Başlıca şeker kaynağı: Baklava (%100).')).toBeVisible();
  expect(screen.getByText('Kalori ortalaması önceki haftaya göre %10 daha düşük.')).toBeVisible();
  expect(screen.getByText('Şeker ortalaması önceki haftayla aynı.')).toBeVisible();
});

test('the report compares the month with the one before', async () => {
  logDays([1, 2], 2700);
  logDays([8, 9, 10], 2000);
  await launchWithPremium();

  await pressButton('Aylık rapor');

  expect(screen.getByLabelText('Kalori, 2.700 kcal, 2 gün, Önceki ay: 2.000 kcal · 3 gün')).toBeVisible();
  expect(screen.getByLabelText(/^Hedefe yakın günler.*2 \/ 2 gün, Önceki ay: 0 \/ 3 gün$/)).toBeVisible();
});

test('a month without entries says so', async () => {
  logDays([1], 2700);
  await launchWithPremium('/nutrition-report');

  await pressButton('Önceki ay');

  expect(screen.getByRole('heading', { name: 'Bu aya ait kayıt yok' })).toBeVisible();
});

test('a free user gets the Food Log and a preview without charts', async () => {
  logDays([0], 1820);
  await launchApp(services, '/health');

  expect(screen.getByRole('button', { name: 'Baklava, 1 porsiyon, 1.820 kcal' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Premium’u incele' })).toBeVisible();
  expect(screen.queryByRole('img')).toBeNull();
});

test('the report locks when Premium expires', async () => {
  logDays([1], 2700);
  await expirePremium(services);
  await launchApp(services, '/nutrition-report');

  expect(screen.getByRole('heading', { name: /Premium/ })).toBeVisible();
  expect(screen.queryByText('2.700 kcal')).toBeNull();
});
