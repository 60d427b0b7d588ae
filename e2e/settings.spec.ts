import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton, startWithHome } from './support/actions';
import { test } from './support/test';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Returns the vertical distance between two elements, which is negative when they overlap. */
async function measureGap(upperElement: Locator, lowerElement: Locator): Promise<number> {
  const upperBox = (await upperElement.boundingBox())!;
  const lowerBox = (await lowerElement.boundingBox())!;
  return lowerBox.y - upperBox.y - upperBox.height;
}

test.beforeEach(({ page }) => startWithHome(page));

test('the toast, the main button, the banner and the tab bar do not overlap', async ({ page }) => {
  await openTab(page, 'Ayarlar');
  await pressButton(page, /^Hatırlatmalar/);
  await pressButton(page, 'Kaydet');
  await openTab(page, 'Kiler');

  const undoButton = page.getByRole('button', { name: 'Geri al' });
  const scanButton = page.getByRole('button', { name: 'Tara', exact: true });
  const banner = page.getByTestId('ad-banner');
  expect(await measureGap(banner, page.getByRole('tablist'))).toBeGreaterThanOrEqual(0);
  expect(await measureGap(scanButton, banner)).toBeGreaterThanOrEqual(0);
  await expect.poll(() => measureGap(undoButton, scanButton)).toBeGreaterThanOrEqual(0);
});

test('the banner slot has no height without an ad', async ({ page, devPanel }) => {
  await devPanel.setOption('Ad available', false);

  await expect(page.getByTestId('ad-slot')).toHaveCSS('height', '0px');
});

test('deleting all data empties the pantry and keeps the trial, also after a reload', async ({
  page,
  devPanel,
}) => {
  await devPanel.loadSampleHousehold();
  await openTab(page, 'Ayarlar');
  await pressButton(page, /^Premium’u deneyin/);
  await pressButton(page, '7 gün ücretsiz dene');
  await pressButton(page, 'Tüm verilerimi sil');
  await page.getByRole('switch', { name: 'Geri alınamayacağını biliyorum' }).click();
  await pressButton(page, 'Kalıcı olarak sil');
  await pressButton(page, 'Başla');
  await expect(page.getByText('Kileriniz boş')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Kileriniz boş')).toBeVisible();
  await openTab(page, 'Ayarlar');
  await expect(page.getByRole('button', { name: /^Premium denemeniz sürüyor/ })).toBeVisible();
});
