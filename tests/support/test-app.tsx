import { renderRouter, screen } from 'expo-router/testing-library';
import initSqlJs from 'sql.js';
import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { getInstant } from '../../src/domain/calendar/local-date';
import { ServicesContext } from '../../src/services/services-context';
import { prepareDatabase } from '../../src/storage/prepare-database';
import { addTestHome, type TestHome } from './test-database';
import { advanceTime } from './user-actions';

const NOW = getInstant('2027-01-08', 12);

/** Returns the services of a fresh install, at noon on Friday 2027-01-08. */
export async function createTestServices(): Promise<FakeServices> {
  return createFakeServices({ sqlJs: await initSqlJs(), now: NOW });
}

/** Returns an install past onboarding. Prepare its data through `home`, then call `launchApp`. */
export async function createTestApp(): Promise<{ services: FakeServices; home: TestHome }> {
  const services = await createTestServices();
  await prepareDatabase(services.database.connection, 'a');
  return { services, home: addTestHome(services.database.connection, { now: NOW }) };
}

/** Renders the real routes at `initialUrl`. */
export async function launchApp(services: FakeServices, initialUrl = '/'): Promise<void> {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
}

/** Discards everything in memory, as when the process is killed, and launches again. */
export async function restartApp(services: FakeServices, initialUrl = '/'): Promise<void> {
  screen.unmount();
  await launchApp(services, initialUrl);
}

export function getProductUrl(productId: string): string {
  return `/product?productId=${encodeURIComponent(productId)}`;
}
