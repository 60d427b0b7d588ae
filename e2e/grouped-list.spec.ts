import { expect } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

test('a list that was emptied behind a sheet shows the rows that are added later', async ({ page }) => {
  await startWithHome(page);
  await page.getByRole('tab', { name: 'Harcama' }).click();

  for (const amount of ['640', '250', '90']) {
    await pressButton(page, 'Harcama ekle');
    await typeText(page, /^Tutar/, amount);
    await pressButton(page, /^Pazar harcaması/);

    const row = page.getByRole('button', { name: new RegExp(`^Pazar.*₺${amount},00`) });
    await expect(row).toBeVisible();

    // The toast covers the row.
    await row.dispatchEvent('click');
    await pressButton(page, 'Harcamayı sil');
  }
});
