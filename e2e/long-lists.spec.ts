import { expect, type Page } from '@playwright/test';
import { pressButton, startWithHome, typeText } from './support/actions';
import { getDevPanel } from './support/dev-panel';
import { waitForStableLayout } from './support/font-scale';
import { test } from './support/test';

const ROW_COUNT = 200;

/** `100 gram elma` to `299 gram elma`. */
const LONG_SENTENCE = Array.from({ length: ROW_COUNT }, (_, index) => `${100 + index} gram elma`).join(', ');

async function openAddByName(page: Page): Promise<void> {
  await startWithHome(page);
  await pressButton(page, 'Barkodsuz ürün ekle');
}

async function openLongReceipt(page: Page): Promise<void> {
  const itemRows = Array.from({ length: ROW_COUNT }, (_, index) => `MAKARNA ${200 + index}G %1 *1,00`);
  await startWithHome(page);
  await getDevPanel(page).setOcrText(['YILDIZ MARKET', ...itemRows, 'TOPLAM *200,00'].join('\n'));
  await page.getByRole('tab', { name: 'Harcama' }).click();
  await pressButton(page, 'Fiş tara');
  await pressButton(page, 'Fotoğraf çek');
}

/** Jumps to each of `fractions` of the height of the scroll view around the amount field. */
async function scrollThrough(page: Page, fractions: number[]): Promise<void> {
  for (const fraction of fractions) {
    await page.getByRole('textbox', { name: /^Tutar/ }).evaluate((field, scrollFraction) => {
      let scrollView = field.parentElement!;
      while (getComputedStyle(scrollView).overflowY !== 'auto') scrollView = scrollView.parentElement!;
      scrollView.scrollTop = scrollView.scrollHeight * scrollFraction;
    }, fraction);
    await waitForStableLayout(page);
  }
}

async function scrollUntilVisible(page: Page, text: string): Promise<void> {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('the name field keeps the focus while typing adds rows below it', async ({ page }) => {
  await openAddByName(page);
  const field = page.getByRole('textbox', { name: 'Ürün adı' });

  await field.pressSequentially('peynir, 2 kilo elma');

  await expect(page.getByRole('button', { name: /^Elma, 2 kg/ })).toBeVisible();
  await expect(field).toBeFocused();
});

test('a long review keeps its scroll offset while a row is edited', async ({ page }) => {
  await openAddByName(page);
  await typeText(page, 'Ürün adı', LONG_SENTENCE);
  await scrollUntilVisible(page, '299 g');

  await pressButton(page, /^Elma, 299 g/);
  await typeText(page, 'Paket miktarı', '750 g');
  await pressButton(page, 'Tamam');

  await expect(page.getByRole('button', { name: /^Elma, 750 g/ })).toBeInViewport();
});

test('a long receipt shrinks without a render error after it was scrolled', async ({ page }) => {
  await openLongReceipt(page);
  await scrollThrough(page, [0.5, 0.6, 0.65, 0.7, 1, 0]);

  await page.getByRole('switch', { name: /^Ürünleri kilere de ekle/ }).click();

  await expect(page.getByText('MAKARNA 200G', { exact: true })).toBeInViewport();
});

test('saving a long receipt scrolls back to a field with an error', async ({ page }) => {
  await openLongReceipt(page);
  await typeText(page, /^Tutar/, '');
  await scrollUntilVisible(page, 'MAKARNA 399G');

  await pressButton(page, 'Kaydet');

  await expect(page.getByText(/^Tutarı yazın/)).toBeInViewport();
});

test('saving a long review scrolls to the row with an amount that cannot be stocked', async ({ page }) => {
  await openAddByName(page);
  await typeText(page, 'Ürün adı', '4 adet kömbe');
  await pressButton(page, '1 ürünü kilere ekle');
  await pressButton(page, 'Barkodsuz ürün ekle');
  await typeText(page, 'Ürün adı', `${LONG_SENTENCE}, yarım kilo kömbe, ${LONG_SENTENCE}`);

  await pressButton(page, '401 ürünü kilere ekle');
  await page.getByRole('heading', { name: 'Eklenecek ürün' }).waitFor();
  await pressButton(page, 'Kapat');

  await expect(page.getByRole('button', { name: /^Kömbe, 500 g, Miktarı düzeltin/ })).toBeInViewport();
});
