import { act, screen } from '@testing-library/react-native';
import { ActivityIndicator, Linking, Platform } from 'react-native';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { guardServices } from '../../src/services/guard-services';
import { grantPremium } from '../support/premium';
import { createTestApp, createTestServices, launchApp } from '../support/test-app';
import { pressWhenShown } from '../support/transfer-actions';
import { CAMERA_SCREENS } from './support/camera-scenarios';
import { createImmediateCrypto } from './support/immediate-crypto';
import type { ServiceScenario, TestApp } from './support/service-scenario';
import { SERVICE_SCENARIOS } from './support/service-scenarios';
import { readSourceFiles } from './support/source-files';

// Jest fails a test during which a promise is rejected without a handler.

const FAULTS = {
  throws: () => {
    throw new Error('Injected fault');
  },
  rejects: () => Promise.reject(new Error('Injected fault')),
  hangs: () => new Promise(() => {}),
};

type Fault = keyof typeof FAULTS;

const MEMBERS_WITHOUT_SCENARIO = [
  'clock.getCurrentTime', // It is `new Date()`.
  'secretStore.deleteSecret', // Its only caller is `database.deleteArchives`.
  'speechRecognizer.getPermission', // No screen calls it.
];

/** These wait for the user, so a hang has no timeout and no message. */
const INTERACTIVE_CALL_PATTERN =
  /\.(requestPermission|share\w+|pickFile|downloadModel|showPrivacyOptions|purchaseSubscription|restorePurchases|openSubscriptionSettings)$/;

/** Shorter than a toast. */
const POLL_INTERVAL_MS = 2500;
const MAX_WAIT_MS = 120_000;

const interfaceSource = readSourceFiles('src/services', 'src/domain/transfer')
  .map(({ text }) => text)
  .join('\n');

function isAsynchronous(member: string): boolean {
  return new RegExp(`^  ${member.split('.')[1]}\\([^;]*\\): Promise<`, 'm').test(interfaceSource);
}

/** The handling is the same on both platforms, so each preset runs half of `cases`. */
function selectPlatformCases<Case>(cases: Case[]): Case[] {
  return cases.filter((_, index) => index % 2 === (Platform.OS === 'ios' ? 0 : 1));
}

const SCENARIO_MEMBERS = [...new Set(SERVICE_SCENARIOS.flatMap(({ members }) => members))];

const FAULT_CASES = SERVICE_SCENARIOS.flatMap((scenario) => {
  const groups = scenario.failsTogether ? [scenario.members] : scenario.members.map((member) => [member]);
  return groups.flatMap((members) => {
    const faults: Fault[] = members.some(isAsynchronous) ? ['rejects', 'hangs'] : ['throws'];
    return faults.map((fault) => ({ ...scenario, members, memberNames: members.join(', '), fault }));
  });
});

/** A synchronous `member` throws, whatever `fault` is. */
function injectFault(services: FakeServices, member: string, fault: Fault) {
  const [serviceName, memberName] = member.split('.');
  return jest
    .spyOn(services[serviceName], memberName)
    .mockImplementation(FAULTS[isAsynchronous(member) ? fault : 'throws']);
}

async function waitUntil(isDone: () => unknown): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < MAX_WAIT_MS && !isDone(); elapsedMs += POLL_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS));
  }
}

async function openScreen(app: TestApp, { url, steps = [] }: Pick<ServiceScenario, 'url' | 'steps'>) {
  await launchApp(app.services, url);
  for (const step of steps) await (typeof step === 'function' ? step(app) : pressWhenShown(step));
}

function hasSpinner(): boolean {
  return screen.UNSAFE_queryAllByType(ActivityIndicator).length > 0;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('every function and component of every service has a scenario', async () => {
  // The type checker holds the result of `guardServices` equal to `Services`, without the controls of the fakes.
  const members = Object.entries(guardServices(await createTestServices())).flatMap(
    ([serviceName, service]) =>
      Object.keys(service)
        .filter((name) => typeof service[name] === 'function')
        .map((name) => `${serviceName}.${name}`),
  );

  expect(new Set([...SCENARIO_MEMBERS, ...MEMBERS_WITHOUT_SCENARIO])).toEqual(new Set(members));
});

test.each(SCENARIO_MEMBERS.filter(isAsynchronous))(
  'a throw of %s reaches screens like a rejection',
  async (member) => {
    const services = await createTestServices();
    const [serviceName, memberName] = member.split('.');
    const callMember = (fault: Fault) => {
      injectFault(services, member, fault);
      return Promise.allSettled([guardServices(services)[serviceName][memberName]()]);
    };

    expect(await callMember('throws')).toEqual(await callMember('rejects'));
  },
);

test.each(selectPlatformCases(FAULT_CASES))(
  '$url stays usable when $memberNames $fault',
  async (faultCase) => {
    const { members, fault, expectedText, expectedButton } = faultCase;
    const app = await createTestApp();
    app.services.crypto = createImmediateCrypto();
    await faultCase.prepareApp?.(app);
    const faultyMembers = members.map((member) => injectFault(app.services, member, fault));
    const listUncalledMembers = () =>
      members.filter((_, index) => faultyMembers[index]!.mock.calls.length === 0);

    await openScreen(app, faultCase);
    await waitUntil(() => listUncalledMembers().length === 0);

    expect(listUncalledMembers()).toEqual([]);
    if (expectedText && !(fault === 'hangs' && INTERACTIVE_CALL_PATTERN.test(faultCase.memberNames))) {
      await waitUntil(() => screen.queryByText(expectedText));
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
    if (screen.queryByText('Tamam')) await pressWhenShown('Tamam');
    await waitUntil(() => !hasSpinner() && screen.queryByRole('button', { name: expectedButton }));
    expect(screen.getByRole('button', { name: expectedButton })).toBeEnabled();
    expect(hasSpinner()).toBe(false);
  },
);

test.each(Object.entries(FAULTS))('a restore reports a picked file whose read %s', async (_, readBytes) => {
  const app = await createTestApp();
  jest
    .spyOn(app.services.fileStorage, 'pickFile')
    .mockResolvedValue({ name: 'a.kiler', sizeBytes: 100, readBytes, close: FAULTS.throws });

  await openScreen(app, { url: '/backup', steps: [/^Yedekten geri yükle/] });
  await waitUntil(() => screen.queryByText('İşlem tamamlanamadı'));

  expect(screen.getByText('İşlem tamamlanamadı')).toBeOnTheScreen();
});

test('a database that hangs while opening cannot be replaced with an empty one', async () => {
  const app = await createTestApp();
  jest.spyOn(app.services.database, 'open').mockImplementation(FAULTS.hangs);

  await openScreen(app, { url: '/' });
  await waitUntil(() => screen.queryByText('Verileriniz açılamadı'));

  expect(screen.getByRole('button')).toHaveAccessibleName('Yeniden dene');
});

test.each(
  selectPlatformCases([
    ...CAMERA_SCREENS.map((cameraScreen) => ({ ...cameraScreen, serviceName: 'camera' })),
    { url: '/shopping-list', steps: ['Sesle ekle'], serviceName: 'speechRecognizer' },
    { url: '/add-by-name', steps: ['Sesle ekle'], serviceName: 'speechRecognizer' },
    { url: '/reminder-settings', serviceName: 'notificationScheduler' },
  ]),
)('$url offers the system settings when $serviceName is denied', async ({ serviceName, ...scenario }) => {
  const app = await createTestApp();
  await grantPremium(app.services);
  app.services[serviceName].setPermission('denied');

  await openScreen(app, scenario);

  expect(screen.getByRole('button', { name: 'Telefon ayarlarını aç' })).toBeEnabled();
});

test('system settings that do not open are reported', async () => {
  const app = await createTestApp();
  app.services.speechRecognizer.setPermission('denied');
  jest.spyOn(Linking, 'openSettings').mockImplementation(FAULTS.rejects);

  await openScreen(app, { url: '/shopping-list', steps: ['Sesle ekle', 'Telefon ayarlarını aç'] });

  expect(screen.getByText(/^Telefon ayarları açılamadı/)).toBeOnTheScreen();
});
