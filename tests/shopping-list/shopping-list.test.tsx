import { fireEvent, screen } from '@testing-library/react-native';
import { isControlChecked, queryControls } from '../support/controls';
import { addTypedItems, listItems } from '../support/shopping-builders';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, pressButton, pressControl, typeText } from '../support/user-actions';

async function openList(text) {
  const { services, home } = await createTestApp();
  if (text) addTypedItems(home, text);
  await launchApp(services, '/shopping-list');
  return { services, home };
}

function listRowLabels() {
  return queryControls('checkbox').map((row) => row.props.accessibilityLabel);
}

test('submitting a sentence lists its items in aisle order and clears the field', async () => {
  await openList();

  await typeText('Ürün ekle', '2 ekmek, yarım kilo beyaz peynir ve iki kilo domates');
  fireEvent(screen.getByLabelText('Ürün ekle'), 'submitEditing');
  await advanceTime();

  expect(listRowLabels()).toEqual(['Domates, 2 kg', 'Beyaz peynir, 500 g', 'Ekmek, 2 adet']);
  expect(screen.getByLabelText('Ürün ekle')).toHaveDisplayValue('');
});

test('a suggestion is added with the typed amount in one tap', async () => {
  await openList();

  await typeText('Ürün ekle', '2 kilo doma');
  await pressButton('Domates: listeye ekle');

  expect(listRowLabels()).toEqual(['Domates, 2 kg']);
});

test('a paste of 501 items is refused and stays in the field', async () => {
  const { home } = await openList();
  const text = 'ekmek\n'.repeat(501);

  await typeText('Ürün ekle', text);
  await pressButton('Listeye ekle');

  expect(screen.getByRole('alert')).toHaveTextContent(/en fazla 500 ürün/);
  expect(screen.getByLabelText('Ürün ekle')).toHaveDisplayValue(text);
  expect(listItems(home)).toEqual([]);
});

test('a checked item moves to its own group', async () => {
  await openList('domates');

  await pressControl('checkbox', 'Domates');

  expect(isControlChecked('checkbox', 'Domates')).toBe(true);
  expect(screen.getByRole('heading', { name: 'Sepette 1' })).toBeVisible();
  expect(screen.queryByText('Meyve ve sebze')).toBeNull();
});

test('clearing removes only the checked items, and undo restores them', async () => {
  await openList('domates, ekmek');
  await pressControl('checkbox', 'Domates');

  await pressButton('Sepeti temizle');
  expect(listRowLabels()).toEqual(['Ekmek']);

  await pressButton('Geri al');
  expect(isControlChecked('checkbox', 'Domates')).toBe(true);
});

test('the list shows an edited amount, note and aisle', async () => {
  await openList('ıspanak');

  await pressButton('Ispanak: düzenle');
  await typeText('Miktar', '2 paket');
  await typeText('Not', 'doğranmış');
  await pressButton('Reyon: Meyve ve sebze');
  await pressControl('radio', 'Dondurulmuş gıda');
  await pressButton('Kaydet');

  expect(listRowLabels()).toEqual(['Ispanak, 2 paket, doğranmış']);
  expect(screen.getByRole('heading', { name: 'Dondurulmuş gıda' })).toBeVisible();
});

test('an unreadable amount is reported at its field', async () => {
  await openList('ekmek');

  await pressButton('Ekmek: düzenle');
  await typeText('Miktar', 'bolca');
  await pressButton('Kaydet');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Miktarı/);
});

test('deleting from a form with unsaved changes returns to the list', async () => {
  await openList('ekmek, süt');

  await pressButton('Ekmek: düzenle');
  await typeText('Not', 'kepekli');
  await pressButton('Listeden sil');

  expect(screen).toHavePathname('/shopping-list');
  expect(listRowLabels()).toEqual(['Süt']);
});

test('the strip offers only what runs out within a week, until it is listed', async () => {
  const { services, home } = await createTestApp();
  for (const [name, amountMilli] of [
    ['Süt', 200_000],
    ['Ayran', 10_000],
  ]) {
    const { productId } = stockProduct(home.afterDays(-1), { name });
    for (const dayCount of [-1, 0]) consumeStock(home.afterDays(dayCount), productId, { amountMilli });
  }
  await launchApp(services, '/shopping-list');

  await pressButton('Süt, 11 Oca biter: listeye ekle');

  expect(listRowLabels()).toEqual(['Süt']);
  expect(screen.queryByText('Yakında bitecekler')).toBeNull();
});

test('a share sheet that fails is reported', async () => {
  const { services } = await openList('ekmek');
  jest.spyOn(services.sharing, 'shareText').mockRejectedValue(new Error('No activity'));

  await pressButton('Listeyi paylaş');

  expect(screen.getByText(/^Paylaşım açılamadı/)).toBeOnTheScreen();
});
