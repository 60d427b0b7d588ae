import { expect } from '@playwright/test';
import { test } from './support/test';

test('the preview keeps the time that was set after a reload', async ({ page, devPanel }) => {
  await page.goto('/');
  await devPanel.setTime('2031-03-15 09:30');

  await page.reload();

  expect(await devPanel.readTime()).toContain('2031-03-15 09:3');
});
