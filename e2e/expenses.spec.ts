import { expect } from '@playwright/test';
import { createSampleReceipt } from '../dev/sample-data/sample-texts';
import { pressButton, startWithHome } from './support/actions';
import { test } from './support/test';

test('a scanned receipt is drawn by category and kept across a reload', async ({ page, devPanel }) => {
  await startWithHome(page);
  await devPanel.setTime('2027-01-08 12:00');
  await devPanel.setOcrText(createSampleReceipt(new Date(2027, 0, 8, 10, 15)));
  await page.getByRole('tab', { name: 'Harcama' }).click();

  await pressButton(page, 'Fiş tara');
  await pressButton(page, 'Fotoğraf çek');
  await pressButton(page, 'Kaydet');
  const row = page.getByRole('button', { name: /₺491,40, 5 ürün, fişten/ });
  await expect(row).toBeVisible();
  await page.reload();

  await expect(row).toBeVisible();
  await expect(page.getByRole('group', { name: 'Temizlik, %15, ₺72,00' })).toBeVisible();
  await expect(page.getByRole('img', { name: /harcama grafiği/ }).locator('path')).toHaveCount(3);
});
