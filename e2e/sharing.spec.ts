import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { DOUBLE_TAP_TIMEOUT_MS } from '../src/ui/double-tap-timeout';
import { pressButton, typeText } from './support/actions';
import { createBackupFile } from './support/create-backup-file';
import { scanQrFrames } from './support/scan-qr-frames';
import { test } from './support/test';

const PACKAGE_COUNT = 150;

// At one pixel for each point, a module of a full frame is too small to decode reliably.
test.use({ deviceScaleFactor: 2 });
test.describe.configure({ timeout: 300_000 });

async function pickFile(page: Page, buttonName: string, bytes: Uint8Array): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'a.kiler', mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

/** Starts on a locked screen and returns to it. */
async function startTrial(page: Page): Promise<void> {
  await pressButton(page, 'Premium’u incele');
  await pressButton(page, /ücretsiz dene/);
}

async function openSharing(page: Page): Promise<void> {
  await page.goto('/homes');
  await pressButton(page, /^Evi paylaş/);
}

async function acceptHome(page: Page): Promise<void> {
  await expect(page.getByLabel(`Yeni paket, ${PACKAGE_COUNT}`)).toBeVisible();
  await pressButton(page, 'Eve katıl');
  await expect(page.getByText(`Tümü ${PACKAGE_COUNT}`)).toBeVisible();
}

let partnerPage: Page;

// `page` shows the invitation to a restored home, and `partnerPage` is a fresh install on the join screen.
test.beforeEach(async ({ page, browser }) => {
  const { code, bytes } = await createBackupFile(PACKAGE_COUNT);
  await page.goto('/');
  await pickFile(page, 'Yedekten geri yükle', bytes);
  await typeText(page, 'Kurtarma kodu', code);
  await pressButton(page, 'Devam');
  await page.getByRole('button', { name: 'Geri yükle', exact: true }).waitFor();
  await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  await pressButton(page, 'Geri yükle');
  await page.getByText(`Tümü ${PACKAGE_COUNT}`).waitFor();
  await openSharing(page);
  await startTrial(page);
  await pressButton(page, /^Birini davet et/);

  partnerPage = await (await browser.newContext()).newPage();
  await partnerPage.goto('/');
  await pressButton(partnerPage, 'Bir eve katıl');
  await startTrial(partnerPage);
});

test.afterEach(() => partnerPage.context().close());

test('a home of 150 packages moves by file and typed code', async ({ page }) => {
  const code = await page.getByRole('group', { name: /^Ev kodu/ }).innerText();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Dosyayla gönder');

  await pickFile(partnerPage, 'Dosyadan al', await readFile(await (await download).path()));
  await typeText(partnerPage, 'Ev kodu', code.toLowerCase());
  await pressButton(partnerPage, 'Devam');
  await acceptHome(partnerPage);

  await partnerPage.reload();
  await expect(partnerPage.getByText(`Tümü ${PACKAGE_COUNT}`)).toBeVisible();
});

test('a home of 150 packages moves by QR, and a consumption comes back in a few frames', async ({ page }) => {
  await pressButton(partnerPage, 'Karekodu okut');
  await scanQrFrames(page, partnerPage);
  await acceptHome(partnerPage);

  await pressButton(partnerPage, 'Süt 1: tüket');
  await typeText(partnerPage, 'Miktar', '300');
  await pressButton(partnerPage, 'Tüket');
  await pressButton(page, 'Geri');
  await pressButton(page, 'Karekodla al');
  await openSharing(partnerPage);
  await pressButton(partnerPage, /^Karekodla gönder/);
  await scanQrFrames(page, partnerPage);
  await pressButton(page, 'Karekodu okut');
  const frameCount = await scanQrFrames(partnerPage, page);
  await pressButton(page, 'Birleştir');

  await expect(page.getByRole('button', { name: /^Süt 1, 700 ml/ })).toBeVisible();
  expect(frameCount).toBeLessThanOrEqual(3);
});
