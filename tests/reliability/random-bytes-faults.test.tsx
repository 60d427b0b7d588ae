import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { navigationStrings } from '../../src/i18n/navigation';
import { transferStrings } from '../../src/i18n/transfer';
import { listHomes } from '../../src/storage/queries/homes';
import { grantPremium } from '../support/premium';
import { createTestApp, launchApp } from '../support/test-app';
import { addTestHome, type TestHome } from '../support/test-database';
import { pressWhenShown } from '../support/transfer-actions';
import { emitDeviceEvent } from '../support/user-actions';

let home: TestHome;

// The launch needs random bytes too, so the fault starts after it.
beforeEach(async () => {
  const app = await createTestApp();
  home = app.home;
  addTestHome(home.connection, { name: 'Yazlık' });
  await grantPremium(app.services);
  await launchApp(app.services, '/homes');
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(app.services.crypto, 'getRandomBytes').mockImplementation(() => {
    throw new Error('Injected fault');
  });
});

test('deleting a home reports the failure and keeps the home', async () => {
  await pressWhenShown('Ev: seçenekler');
  await pressWhenShown('Evi sil');
  await pressWhenShown('Evi sil');

  expect(await screen.findByText(transferStrings.failures.unknown.title)).toBeOnTheScreen();
  expect(listHomes(home.connection)).toHaveLength(2);
});

test.each(['/backup', '/share-home'] as const)('%s reports the failure and offers a retry', async (url) => {
  await emitDeviceEvent(() => router.navigate(url));

  expect(screen.getByText(navigationStrings.renderError.title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Yeniden dene' })).toBeEnabled();
});
