import { expect, type Page } from '@playwright/test';
import { RESERVED_BARCODES } from '../dev/product-server/reserved-barcodes';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

async function typeBarcode(page: Page, barcode: string) {
  await pressButton(page, 'Tara');
  await pressButton(page, 'Barkodu yaz');
  await typeText(page, 'Barkod', barcode);
  await pressButton(page, 'Ürünü bul');
}

test.beforeEach(({ page }) => startWithHome(page));

test('a product from the server is stocked, consumed and kept across a reload', async ({ page }) => {
  await typeBarcode(page, '8690000000017');
  await pressButton(page, 'Yine de ara');
  await pressButton(page, 'Kilere ekle');
  await pressButton(page, 'Süt 1L: tüket');
  await typeText(page, 'Miktar', '300');
  await pressButton(page, 'Tüket');
  const row = page.getByRole('button', { name: /^Süt 1L, 700 ml/ });
  await expect(row).toBeVisible();

  await page.reload();

  await expect(row).toBeVisible();
});

test('an HTML error page from the server leads to manual entry and a queued lookup', async ({ page }) => {
  await typeBarcode(page, RESERVED_BARCODES.rateLimited);
  await typeText(page, 'Ürün adı', 'Tarhana');
  await pressButton(page, 'Kilere ekle');

  await expect(page.getByRole('button', { name: /^Tarhana, 1 adet/ })).toBeVisible();
  await expect(page.getByText('1 barkod ilk fırsatta aranacak')).toBeVisible();
});
