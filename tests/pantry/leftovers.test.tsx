import { screen } from '@testing-library/react-native';
import type { AddPackagesInput } from '../../src/commands/add-packages';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

/** Consumes `amountMilli` yesterday and today. */
async function launchWithDailyUse(
  values: Partial<AddPackagesInput> & { name?: string },
  amountMilli: number,
) {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home.afterDays(-1), values);
  for (const dayCount of [-1, 0]) consumeStock(home.afterDays(dayCount), productId, { amountMilli });
  await launchApp(services);
}

test('the expiring filter leads to what will be left over, with the amount', async () => {
  await launchWithDailyUse({ expiry: { date: '2027-01-13', kind: 'useBy' } }, 100_000);

  await pressControl('radio', /^Tarihi yakın/);
  await pressButton('Önce bunları tüket, 1 ürün');

  expect(
    screen.getByRole('button', { name: 'Süt, 800 ml, yaklaşık 300 ml artar, SKT 5 gün sonra' }),
  ).toBeVisible();
});

test('a leftover in pieces is rounded up to whole pieces', async () => {
  await launchWithDailyUse(
    {
      name: 'Limon',
      size: { amountMilli: 10_000, unit: 'pcs' },
      expiry: { date: '2027-01-13', kind: 'estimated' },
    },
    500,
  );

  await pressControl('radio', /^Tarihi yakın/);
  await pressButton(/^Önce bunları tüket/);

  expect(screen.getByRole('button', { name: /^Limon, 9 adet, yaklaşık 7 adet artar/ })).toBeVisible();
});

test('a package past its use-by date is not recommended', async () => {
  await launchWithDailyUse({ expiry: { date: '2027-01-07', kind: 'useBy' } }, 100_000);

  await pressControl('radio', /^Tarihi yakın/);

  expect(screen.getByText('SKT 1 gün geçti')).toBeVisible();
  expect(screen.queryByText('Önce bunları tüket')).toBeNull();
});

test('a pantry row names the date of a leftover once', async () => {
  await launchWithDailyUse({ expiry: { date: '2027-01-13', kind: 'useBy' } }, 100_000);

  expect(
    screen.getByRole('button', { name: /^Süt, 800 ml, bitmeden tarihi dolar, SKT 5 gün sonra/ }),
  ).toBeVisible();
});

test.each([
  ['2027-01-13', 'Bu hızla bitmez'],
  ['2027-01-07', 'Tarihi geçti'],
])('the forecast of a leftover that is best before %s says "%s"', async (date, expectedCaption) => {
  await launchWithDailyUse({ expiry: { date, kind: 'bestBefore' } }, 100_000);

  await pressButton(/^Süt, 800 ml/);

  expect(screen.getByText(expectedCaption)).toBeVisible();
});
