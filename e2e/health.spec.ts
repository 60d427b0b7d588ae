import { expect } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { test } from './support/test';

test('a meal logged for free appears on the dashboard and in the report after the trial starts', async ({
  page,
}) => {
  await startWithHome(page);
  await page.getByRole('tab', { name: 'Sağlık' }).click();

  await pressButton(page, 'Kalori hedefinizi belirleyin');
  await typeText(page, 'Boy (cm)', '180');
  await typeText(page, 'Kilo (kg)', '80');
  await typeText(page, 'Yaş', '30');
  await page.getByRole('radio', { name: 'Erkek' }).click();
  await pressButton(page, 'Kaydet');

  await pressButton(page, 'Yemek ekle');
  await typeText(page, 'Yemek ya da ürün ara', 'menemen');
  await pressButton(page, /^Menemen, 1 porsiyon/);
  await pressButton(page, 'Günlüğe ekle');
  await expect(page.getByRole('button', { name: /^Menemen, 1 porsiyon, tahmini/ })).toBeVisible();

  await pressButton(page, 'Premium’u incele');
  await pressButton(page, /7 gün/);
  await expect(
    page.getByRole('img', { name: /^Kalori, \d+ kcal, hedef 2\.759 kcal$/ }).locator('svg'),
  ).toBeVisible();

  await pressButton(page, 'Aylık rapor');
  await expect(page.getByRole('group', { name: /^Menemen, \d+ kcal/ })).toBeVisible();
});
