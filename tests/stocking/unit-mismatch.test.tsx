import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { packages } from '../../src/storage/schema/stock';
import { scanReceipt } from '../support/receipt-actions';
import { listRows, stockProduct } from '../support/stock-builders';
import { listStock, stockFromList } from '../support/stocking-builders';
import { createTestApp, launchApp } from '../support/test-app';
import type { TestHome } from '../support/test-database';
import { pressButton, pressControl, typeText } from '../support/user-actions';

// The catalogue has no density for this product, so its grams do not convert to millilitres.
const RECEIPT_IN_GRAMS = ['YILDIZ MARKET', 'TARİH: 08.01.2027', 'HARDALIYE 900G %1 *80,00', 'TOPLAM *80,00'];
const ROW_NAME = /^Hardaliye, 900 g/;

let services: FakeServices;
let home: TestHome;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
});

async function reviewReceipt() {
  await launchApp(services, '/expenses');
  await scanReceipt(services, RECEIPT_IN_GRAMS);
}

describe.each([
  ['by name', () => stockProduct(home, { name: 'Hardaliye' })],
  ['from the list', () => stockFromList(home, '1 litre hardaliye')],
])('a receipt line in grams for a litre that was stocked %s on the same trip', (_source, stockLitre) => {
  beforeEach(async () => {
    stockLitre();
    await reviewReceipt();
  });

  test('is marked only as already stocked', () => {
    expect(screen.getByRole('button', { name: ROW_NAME })).toHaveAccessibleName(
      'Hardaliye, 900 g, ₺80,00, Fişte: HARDALIYE 900G, Zaten kilerde, eklenmez',
    );
  });

  test('is saved as the price of that litre', async () => {
    await pressButton('Kaydet');

    expect(listRows(home, packages)).toMatchObject([{ initialMilli: 1_000_000, priceKurus: 80_00 }]);
  });
});

describe('the editor of such a line', () => {
  beforeEach(async () => {
    stockProduct(home, { name: 'Hardaliye' });
    await reviewReceipt();
    await pressButton(ROW_NAME);
  });

  test('accepts a date without a correction of the size', async () => {
    await typeText('Son kullanma tarihi', '15.03.27');
    await pressButton('Tamam');
    await pressButton('Kaydet');

    expect(listRows(home, packages)).toMatchObject([{ expiry: { date: '2027-03-15' } }]);
  });

  test('opens again on saving when the line became a separate purchase', async () => {
    await pressControl('switch', /^Aynı alışveriş/);
    await pressButton('Tamam');

    await pressButton('Kaydet');
    await typeText('Paket miktarı', '900 ml');
    await pressButton('Tamam');
    await pressButton('Kaydet');

    expect(listStock(home)).toEqual(['Hardaliye 1 L', 'Hardaliye 900 ml']);
  });
});
