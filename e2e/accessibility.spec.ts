import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { createSampleReceipt } from '../dev/sample-data/sample-texts';
import { navigationStrings } from '../src/i18n/navigation';
import {
  formatVisit,
  listVisits,
  NOT_FOUND_ROUTE,
  ONBOARDING_ROUTE,
  type Visit,
} from '../tests/accessibility/visits';
import { pressButton, typeText } from './support/actions';
import { getDevPanel } from './support/dev-panel';
import { setFontScale, waitForStableLayout } from './support/font-scale';
import { findOverflows, findSmallTargets, scaleText } from './support/layout-checks';
import { test } from './support/test';

/** High enough for a virtualised list to render the rows that a user would scroll to. */
const TALL_VIEWPORT = { width: 320, height: 2000 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };

test.use({ viewport: TALL_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 900_000 });

async function prepareHousehold(page: Page): Promise<void> {
  const devPanel = getDevPanel(page);
  await pressButton(page, 'Başla');
  await devPanel.setTime('2027-01-08 12:00');
  await devPanel.setOption('Subscription', 'subscribed');
  await devPanel.setOcrText(createSampleReceipt(new Date(2027, 0, 8, 10, 15)));
  await devPanel.loadSampleHousehold();
}

/** Restarts the app inside the page, which is much faster than a page load. */
async function openVisit(
  page: Page,
  { route, startUrl = route, steps = [], hasDialog }: Visit,
): Promise<void> {
  await getDevPanel(page).restartApp();
  await page.getByRole('tablist').waitFor();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, startUrl);
  for (const step of steps) {
    if (step.action === 'type') await typeText(page, step.label, step.text);
    else await page.getByRole(step.role, { name: step.name }).first().click();
  }
  await expect(page).toHaveURL(({ pathname }) => pathname === route);
  // The first button is not the dev panel's handle once the app has rendered.
  await page.getByRole('button').nth(1).waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(hasDialog ? 1 : 0);
  const collapsedSections = page.getByRole('button').and(page.locator('[aria-expanded="false"]'));
  await waitForStableLayout(page);
  while ((await collapsedSections.count()) > 0) await collapsedSections.first().click();

  const getHeading = (name: string) => page.getByRole('heading', { name, exact: true });
  await expect(getHeading(navigationStrings.renderError.title)).toHaveCount(0);
  await expect(getHeading(navigationStrings.notFound.title)).toHaveCount(route === NOT_FOUND_ROUTE ? 1 : 0);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens another page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include('#root')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function findLayoutProblems(page: Page, minTargetSize: number): Promise<string[]> {
  await waitForStableLayout(page);
  const problems = [
    ...(await page.evaluate(findSmallTargets, minTargetSize)),
    ...(await page.evaluate(findOverflows)),
  ];

  const largeTextProblems = new Set<string>();
  for (const viewport of [SMALL_PHONE_VIEWPORT, TALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await setFontScale(page, 2);
    await page.evaluate(scaleText, 2);
    await waitForStableLayout(page);
    for (const problem of await page.evaluate(findOverflows)) largeTextProblems.add(`at 200%, ${problem}`);
  }
  await setFontScale(page, 1);
  return [...problems, ...largeTextProblems];
}

/** Starts on onboarding. Returns the problems of all routes, so that one run reports them together. */
async function checkEveryRoute(page: Page, findProblems: () => Promise<string[]>): Promise<string[]> {
  const problems = (await findProblems()).map((problem) => `${ONBOARDING_ROUTE}: ${problem}`);
  await prepareHousehold(page);
  for (const visit of listVisits().filter(({ route }) => route !== ONBOARDING_ROUTE)) {
    const title = formatVisit(visit);
    await test.step(title, async () => {
      await openVisit(page, visit);
      problems.push(...(await findProblems()).map((problem) => `${title}: ${problem}`));
    });
  }
  return problems;
}

test('every route passes axe, has 48 dp targets and fits 320 dp with text at 100% and 200%', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Başla' }).waitFor();

  const problems = await checkEveryRoute(page, async () => [
    ...(await findAxeViolations(page)),
    ...(await findLayoutProblems(page, 48)),
  ]);

  expect(problems).toEqual([]);
});

test('with large touch every route has 56 dp targets and fits 320 dp with text at 100% and 200%', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('switch', { name: /^Büyük dokunma/ }).click();

  const problems = await checkEveryRoute(page, () => findLayoutProblems(page, 56));

  expect(problems).toEqual([]);
});
