import { screen } from '@testing-library/react-native';
import { expenses } from '../../src/storage/schema/expenses';
import { packages } from '../../src/storage/schema/stock';
import { recordExpense } from '../support/expense-builders';
import { listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

const OFFER_LABEL = /^Harcamalara da ekle/;

async function typePackagePrice(priceText: string): Promise<void> {
  await pressButton('Paket ekle');
  await pressButton('Fiyat ve alış tarihi');
  await typeText('Paket fiyatı (₺)', priceText);
}

/** Leaves Add Package open with a price of ₺19,99, for a 160 g product that cost ₺16 on 1 January. */
async function launchAndTypePrice() {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, {
    name: 'Bisküvi',
    size: { amountMilli: 160_000, unit: 'g' },
    priceKurus: 16_00,
    purchasedOn: '2027-01-01',
  });
  await launchApp(services, getProductUrl(productId));
  await typePackagePrice('19,99');
  return home;
}

test('160 g for 19,99 TL is stored as 1999 kuruş and shown as 124,94 TL/kg', async () => {
  const home = await launchAndTypePrice();

  await pressButton('Kilere ekle');

  expect(listRows(home, packages).at(-1)).toMatchObject({ priceKurus: 1999, initialMilli: 160_000 });
  expect(screen.getByText('₺124,94/kg')).toBeVisible();
});

test('the price chart has a text alternative and states the change', async () => {
  await launchAndTypePrice();

  await pressButton('Kilere ekle');

  expect(screen.getByLabelText('Fiyat grafiği, 1 Ocak: ₺100,00/kg, 8 Ocak: ₺124,94/kg')).toBeVisible();
  expect(screen.getByText('1 Ocak tarihinden beri %25 arttı')).toBeVisible();
});

test('a price alone records no expense', async () => {
  const home = await launchAndTypePrice();

  await pressButton('Kilere ekle');

  expect(listRows(home, expenses)).toEqual([]);
});

test('the accepted offer records the price of all the packages', async () => {
  const home = await launchAndTypePrice();

  await pressButton('Paket sayısı: artır');
  await pressControl('switch', OFFER_LABEL);
  await pressButton('Kilere ekle');

  expect(listRows(home, expenses)).toMatchObject([
    { amountKurus: 39_98, category: 'snacks', note: 'Bisküvi', source: 'package' },
  ]);
});

describe('after the offer was accepted', () => {
  async function acceptOffer() {
    const home = await launchAndTypePrice();
    await pressControl('switch', OFFER_LABEL);
    await pressButton('Kilere ekle');
    return home;
  }

  test('undo removes the expense with the package', async () => {
    const home = await acceptOffer();

    await pressButton('Geri al');

    expect(listRows(home, expenses)).toEqual([]);
  });

  test('the next price is recorded without another tap', async () => {
    const home = await acceptOffer();

    await typePackagePrice('21');
    await pressButton('Kilere ekle');

    expect(listRows(home, expenses)).toHaveLength(2);
  });

  test('a receipt on the same day turns the offer off and says why', async () => {
    recordExpense(await acceptOffer(), { source: 'receipt' });

    await typePackagePrice('21');

    expect(screen.getByRole('switch', { name: /kayıtlı bir alışveriş var/ })).not.toBeChecked();
  });
});
