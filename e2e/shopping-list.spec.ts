import { expect } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

test('typed and spoken items are checked off, shared and kept across a reload', async ({
  page,
  devPanel,
}) => {
  await startWithHome(page);
  await page.getByRole('tab', { name: 'Liste' }).click();

  await typeText(page, 'Ürün ekle', 'iki kilo domates ve 2 ekmek');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Sesle ekle');
  await devPanel.sendTranscript('süt yarım kilo domates');
  await page.getByRole('checkbox', { name: 'Ekmek, 2 adet' }).click();
  await expect(page.getByRole('heading', { name: 'Sepette 1' })).toBeVisible();
  await pressButton(page, 'Listeyi paylaş');

  expect(await devPanel.readSharedText()).toBe(
    'Alışveriş listesi\n\nMeyve ve sebze:\n▢ Domates — 2,5 kg\n\nSüt ürünleri ve yumurta:\n▢ Süt',
  );

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Ekmek, 2 adet' })).toBeChecked();
});
