import { expect } from '@playwright/test';
import { findOverflows, findSmallTargets, scaleText } from './support/layout-checks';
import { test } from './support/test';

const FAULTY_LAYOUTS = [
  { style: 'width: 500px', expected: '"Karbonhidrat" overflows' },
  { style: 'width: 40px; overflow: hidden', expected: '"Karbonhidrat" is truncated' },
  {
    style: 'width: 40px; overflow-wrap: break-word',
    expected: '"Karbonhidrat" breaks inside "Karbonhidrat"',
  },
];

for (const { style, expected } of FAULTY_LAYOUTS) {
  test(`findOverflows reports that ${expected}`, async ({ page }) => {
    await page.setContent(
      `<div id="root" style="width: 320px"><div dir="auto" style="${style}">Karbonhidrat</div></div>`,
    );

    expect(await page.evaluate(findOverflows)).toEqual([expected]);
  });
}

test('findSmallTargets reports a control below the size', async ({ page }) => {
  await page.setContent('<div role="button" aria-label="Sil" style="width: 48px; height: 44px"></div>');

  expect(await page.evaluate(findSmallTargets, 48)).toEqual(['"Sil" is 48 × 44']);
});

test('scaleText doubles the text of the app', async ({ page }) => {
  await page.goto('/');
  const buttonText = page.getByText('Başla', { exact: true });
  await expect(buttonText).toHaveCSS('font-size', '16px');

  await page.evaluate(scaleText, 2);

  await expect(buttonText).toHaveCSS('font-size', '32px');
});
