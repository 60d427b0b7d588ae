import { test as baseTest, expect } from '@playwright/test';
import { getDevPanel } from './dev-panel';

/** Playwright's `test` with the `devPanel` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ devPanel: ReturnType<typeof getDevPanel> }>({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
  devPanel: ({ page }, runTest) => runTest(getDevPanel(page)),
});
