import { checkShoppingItem } from '../../src/commands/check-shopping-item';
import { addTypedItems } from '../support/shopping-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

const SHARED_TEXT = `Alışveriş listesi

Meyve ve sebze:
▢ Domates — 2 kg
    Not: salkım
▢ Maydanoz — 1 demet

Süt ürünleri ve yumurta:
▢ Süt`;

test('the share sheet receives the open items as categorised text', async () => {
  const { services, home } = await createTestApp();
  addTypedItems(home, 'süt, 1 demet maydanoz, 2 kilo domates (salkım)');
  home.run(checkShoppingItem, { itemId: addTypedItems(home, 'ekmek').itemId, isChecked: true });
  await launchApp(services, '/shopping-list');

  await pressButton('Listeyi paylaş');

  expect(services.sharing.lastSharedText.get()).toBe(SHARED_TEXT);
});

test('pasting the text into another list gives the same items', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/shopping-list');

  await typeText('Ürün ekle', SHARED_TEXT);
  await pressButton('Listeye ekle');
  await pressButton('Listeyi paylaş');

  expect(services.sharing.lastSharedText.get()).toBe(SHARED_TEXT);
});
