import { screen } from '@testing-library/react-native';
import { getControl } from '../support/controls';
import { listRemainingAmounts, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { pressButton } from '../support/user-actions';

const OFFER_TEXT = /ürünün miktarı değişmiş olabilir/;

/** Stocks a litre of each of `names` 50 or more days ago, the first one earliest. */
async function launchWithUnloggedProducts(names: string[]) {
  const { services, home } = await createTestApp();
  const productIds = names.map((name, index) => stockProduct(home.afterDays(index - 60), { name }).productId);
  await launchApp(services);
  return { services, listAmounts: () => productIds.flatMap((id) => listRemainingAmounts(home, id)) };
}

test('the offer starts a check, in which one tap answers and shows the next product', async () => {
  const { listAmounts } = await launchWithUnloggedProducts(['Süt', 'Ayran', 'Sirke']);
  await pressButton('Sayım yap');

  await pressButton('Yarısı, 500 ml');

  expect(listAmounts()).toEqual([500_000, 1_000_000, 1_000_000]);
  expect(screen.getByLabelText(/^Ayran, Kayıtlı/)).toBeVisible();
  expect(screen.getByText('2 / 3')).toBeVisible();
});

test('two doubtful products bring no offer', async () => {
  await launchWithUnloggedProducts(['Süt', 'Ayran']);

  expect(screen.queryByText(OFFER_TEXT)).toBeNull();
});

test('a dismissed offer stays away after a restart', async () => {
  const { services } = await launchWithUnloggedProducts(['Süt', 'Ayran', 'Sirke']);
  expect(screen.getByText(OFFER_TEXT)).toBeVisible();

  await pressButton('Sayımı sonra hatırlat');
  await restartApp(services);

  expect(screen.queryByText(OFFER_TEXT)).toBeNull();
});

test('a double tap does not answer for the next product', async () => {
  const { listAmounts } = await launchWithUnloggedProducts(['Süt', 'Ayran']);
  await pressButton('Kiler sayımı');

  await pressButton('Bitti');
  await pressButton('Bitti');

  expect(listAmounts()).toEqual([1_000_000]);
});

test('undo after the last answer asks its question again', async () => {
  await launchWithUnloggedProducts(['Süt']);
  await pressButton('Kiler sayımı');
  await pressButton('Bitti');
  expect(screen.getByText('Sayım tamamlandı')).toBeVisible();

  await pressButton('Geri al');

  expect(screen.getByLabelText(/^Süt, Kayıtlı: 1 L \/ 1 L/)).toBeVisible();
});

test('a skipped product is asked about in the next check', async () => {
  await launchWithUnloggedProducts(['Süt']);
  await pressButton('Kiler sayımı');
  await pressButton('Atla');
  await pressButton('Kilere dön');

  await pressButton('Kiler sayımı');

  expect(screen.getByLabelText(/^Süt, Kayıtlı/)).toBeVisible();
});

test('a confirmed product is not asked about in the next check', async () => {
  await launchWithUnloggedProducts(['Süt']);
  await pressButton('Kiler sayımı');
  await pressButton('Kayıt doğru');
  await pressButton('Kilere dön');

  await pressButton('Kiler sayımı');

  expect(screen.getByText('Kileriniz güncel görünüyor')).toBeVisible();
});

test('a product that is bought weekly and never logged is suggested on the shopping list', async () => {
  const { services, home } = await createTestApp();
  for (const dayCount of [-20, -13, -6]) stockProduct(home.afterDays(dayCount));
  await launchApp(services, '/shopping-list');

  await pressButton(/Süt, haftada bir alınıyor/);

  expect(getControl('checkbox', /^Süt/)).toBeVisible();
});
