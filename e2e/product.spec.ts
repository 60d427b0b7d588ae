import { expect } from '@playwright/test';
import { SAMPLE_NUTRITION_LABEL } from '../dev/sample-data/sample-texts';
import { pressButton, startWithHome, typeText } from './support/actions';
import { getDevPanel } from './support/dev-panel';
import { test } from './support/test';

/** The product server keeps contributions while it runs, so each run needs a barcode of its own. */
function createUnknownBarcode(): string {
  return `868${String(Date.now()).slice(-10)}`;
}

test('a new product gets a grade from its label and is contributed to the server', async ({ page }) => {
  const devPanel = getDevPanel(page);
  await startWithHome(page);
  await devPanel.setOcrText(SAMPLE_NUTRITION_LABEL);
  await pressButton(page, 'Tara');
  await devPanel.scanBarcode(createUnknownBarcode());
  await typeText(page, 'Ürün adı', 'Köy bisküvisi');
  await pressButton(page, 'Besin değerleri');
  await pressButton(page, 'Etiketi fotoğrafla');
  await pressButton(page, 'Fotoğraf çek');
  await page.getByRole('checkbox', { name: /^Toplulukla paylaş/ }).click();
  const writeResponse = page.waitForResponse(
    (response) => response.url().endsWith('/cgi/product_jqm2.pl') && response.request().method() === 'POST',
    { timeout: 20_000 },
  );
  await pressButton(page, 'Kilere ekle');

  await expect(page.getByRole('button', { name: /^Köy bisküvisi.*Nutri-Score E, hesaplandı/ })).toBeVisible();
  expect(await (await writeResponse).json()).toMatchObject({ status_verbose: 'fields saved' });
});
