import { expect } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

test('a batch of weighed goods is kept across a reload, named and stocked', async ({ page, devPanel }) => {
  await startWithHome(page);
  await pressButton(page, 'Tara');
  await page.getByRole('radio', { name: 'Seri' }).click();
  for (const barcode of ['2812345007501', '2812345012000']) await devPanel.scanBarcode(barcode);
  await expect(page.getByRole('button', { name: '2 paketi kilere ekle' })).toBeVisible();

  await page.reload();
  await pressButton(page, /750 g, Ad ver/);
  await typeText(page, 'Ürün adı', 'Tulum peyniri');
  await pressButton(page, 'Tamam');
  await pressButton(page, '2 paketi kilere ekle');

  await expect(page.getByRole('button', { name: /^Tulum peyniri, 1,95 kg, 2 paket.*Tahmin/ })).toBeVisible();
});
