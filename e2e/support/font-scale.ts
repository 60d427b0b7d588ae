import type { Page } from '@playwright/test';

/** `onLayout` and the list's measurements take several frames to settle. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const readLayout = () =>
      [...document.querySelectorAll('[dir]')].map((text) => text.getBoundingClientRect().y).join();
    for (let stableFrameCount = 0; stableFrameCount < 4;) {
      const previousLayout = readLayout();
      await new Promise(requestAnimationFrame);
      stableFrameCount = readLayout() === previousLayout ? stableFrameCount + 1 : 0;
    }
  });
}

/** Sets the `fontScale` that the app reads. `scaleText` changes the text itself. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    (fontSize) => {
      document.documentElement.style.fontSize = fontSize;
      visualViewport!.dispatchEvent(new Event('resize'));
    },
    `${fontScale * 100}%`,
  );
  await waitForStableLayout(page);
}
