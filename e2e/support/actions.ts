import type { Page } from '@playwright/test';

// Screens beneath the top one stay in the document, so the last match is the one that the user sees.

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function typeText(page: Page, label: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Completes onboarding on a fresh install. */
export async function startWithHome(page: Page): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Başla');
  await page.getByRole('heading', { name: 'Kiler', exact: true }).waitFor();
}
