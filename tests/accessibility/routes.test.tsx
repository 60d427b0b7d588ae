import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import initSqlJs from 'sql.js';
import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { loadSampleHousehold } from '../../dev/sample-data/load-sample-household';
import { SAMPLE_RECORDS } from '../../dev/sample-data/sample-records';
import { createSampleReceipt } from '../../dev/sample-data/sample-texts';
import { navigationStrings } from '../../src/i18n/navigation';
import { getControl, queryControls } from '../support/controls';
import { grantPremium } from '../support/premium';
import { createTestApp, createTestServices, launchApp } from '../support/test-app';
import { advanceTime, typeText } from '../support/user-actions';
import { findViolations } from './find-violations';
import { formatVisit, listVisits, NOT_FOUND_ROUTE, ONBOARDING_ROUTE, type Step } from './visits';

let databaseFile: Uint8Array;
let now: Date;

beforeAll(async () => {
  const { database, clock } = (await createTestApp()).services;
  now = clock.getCurrentTime();
  loadSampleHousehold(database.connection, now);
  databaseFile = database.exportFile();
});

async function createSampleServices(): Promise<FakeServices> {
  const services = createFakeServices({ sqlJs: await initSqlJs(), now, databaseFile: databaseFile.slice() });
  await grantPremium(services);
  SAMPLE_RECORDS.forEach(services.productDatabase.addRecord);
  services.textRecognizer.setResult(createSampleReceipt(now));
  return services;
}

async function runStep(step: Step): Promise<void> {
  if (step.action === 'type') return typeText(step.label, step.text);
  fireEvent.press(queryControls(step.role, step.name)[0] ?? getControl(step.role, step.name));
  await advanceTime();
}

async function expandSections(): Promise<void> {
  const [section] = [
    ...screen.queryAllByRole('button', { expanded: false }),
    ...screen.queryAllByRole('button', { value: { text: 'daraltıldı' } }),
  ];
  if (!section) return;
  fireEvent.press(section);
  await advanceTime();
  await expandSections();
}

test.each(listVisits().map((visit) => [formatVisit(visit), visit] as const))(
  'every control on %s has a role, a Turkish label and its state',
  async (_title, { route, startUrl = route, steps = [], hasDialog = false }) => {
    await launchApp(
      await (route === ONBOARDING_ROUTE ? createTestServices() : createSampleServices()),
      startUrl,
    );
    for (const step of steps) await runStep(step);
    // Web Crypto runs on real time, so an export needs an unknown number of steps.
    while (screen.queryByRole('progressbar')) await advanceTime();
    await expandSections();

    expect(screen).toHavePathname(route);
    expect(screen.queryByText(navigationStrings.renderError.title)).toBeNull();
    expect(screen.queryByText(navigationStrings.notFound.title) !== null).toBe(route === NOT_FOUND_ROUTE);
    expect(screen.UNSAFE_queryAllByProps({ role: 'dialog' }).length > 0).toBe(hasDialog);
    expect(queryControls('button')).not.toHaveLength(0);
    expect(findViolations()).toEqual([]);
  },
);
