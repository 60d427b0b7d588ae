import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../e2e/support/find-chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

/** A white jar with a leaf cut out of it, centred in a square of 100 units. */
const LOGO_SVG = `
  <mask id="leaf">
    <rect width="100" height="100" fill="white" />
    <path d="M37 76C29 59 42 45 67 45C68 69 55 83 37 76Z" fill="black" />
    <path d="M33 82L38 75" stroke="black" stroke-width="3.4" stroke-linecap="round" />
    <path d="M42 71Q47 62 56 56" fill="none" stroke="white" stroke-width="2.8" stroke-linecap="round" />
  </mask>
  <rect x="25" y="3" width="50" height="13" rx="5" fill="white" />
  <path d="M30 20H70C70 27 84 28 84 43V82Q84 97 69 97H31Q16 97 16 82V43C16 28 30 27 30 20Z"
    fill="white" mask="url(#leaf)" />`;

// Android masks the adaptive and splash icons to a circle, so their logo is smaller.
const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.66, backgroundColor: '#1F6B45' },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.44 },
  { fileName: 'splash-icon.png', sizePx: 1024, logoScale: 0.58 },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.92 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, sizePx, logoScale, backgroundColor } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <body style="margin: 0; background: ${backgroundColor ?? 'transparent'}">
        <svg viewBox="0 0 100 100" style="display: block; scale: ${logoScale}">${LOGO_SVG}</svg>
      </body>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: !backgroundColor });
  }
  await browser.close();
}

void generateIcons();
