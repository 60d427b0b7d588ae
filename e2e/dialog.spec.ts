import { expect } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

test('a double tap does not answer the dialog that it opens', async ({ page }) => {
  await startWithHome(page);
  await pressButton(page, 'Tara');
  await pressButton(page, 'Barkodu yaz');
  await typeText(page, 'Barkod', '8690000000017');

  await page.getByRole('button', { name: 'Ürünü bul' }).dblclick();

  await expect(page.getByRole('dialog', { name: 'Barkod hatalı olabilir' })).toBeVisible();
});
