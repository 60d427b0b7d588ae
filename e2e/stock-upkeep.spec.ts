import { expect, type Page } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

async function stockByName(page: Page, name: string) {
  await pressButton(page, 'Barkodsuz ürün ekle');
  await typeText(page, 'Ürün adı', name);
  await pressButton(page, 'Devam');
  await pressButton(page, 'Kilere ekle');
}

test('a frozen package and a stock check answer are kept across a reload', async ({ page, devPanel }) => {
  await startWithHome(page);
  await devPanel.setTime('2027-03-01 12:00');
  await stockByName(page, 'Süt');
  await pressButton(page, /^Süt, 1 L/);
  await page
    .getByRole('radiogroup', { name: 'Paketin yeri' })
    .getByRole('radio', { name: 'Dondurucu' })
    .click();
  await pressButton(page, 'Geri');

  await devPanel.setTime('2027-03-11 12:00');
  await pressButton(page, 'Kiler sayımı');
  await pressButton(page, 'Yarısı, 500 ml');
  await pressButton(page, 'Kilere dön');
  await page.getByRole('radio', { name: 'Dondurucu' }).click();
  await expect(page.getByRole('button', { name: 'Süt, 500 ml, 21 Mar biter, Tahmini 30 May' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Süt, 500 ml, .*Tahmini/ })).toBeVisible();
});
