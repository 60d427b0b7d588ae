import { ThemeProvider } from '@shopify/restyle';
import { renderRouter, screen } from 'expo-router/testing-library';
import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { expirePremium, grantPremium } from '../../../tests/support/premium';
import { createTestServices } from '../../../tests/support/test-app';
import { advanceTime, emitDeviceEvent, pressButton } from '../../../tests/support/user-actions';
import { ServicesContext } from '../../services/services-context';
import { Text } from '../../ui/primitives';
import { createAppTheme } from '../../ui/theme/create-app-theme';
import { PremiumGuard } from './premium-guard';
import { PremiumProvider } from './premium-provider';
import { usePremiumRefresh } from './use-premium-refresh';

const THEME = createAppTheme({
  themeName: 'basil',
  colorScheme: 'light',
  colorBlindnessMode: 'none',
  isLargeTouch: false,
});

let services: FakeServices;

function PremiumRefresh() {
  usePremiumRefresh();
  return null;
}

function GuardedScreen() {
  return (
    <ServicesContext value={services}>
      <ThemeProvider theme={THEME}>
        <PremiumProvider>
          <PremiumRefresh />
          <PremiumGuard featureName="Raporlar">
            <Text>Guarded content</Text>
          </PremiumGuard>
        </PremiumProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}

async function renderGuard() {
  renderRouter({ index: GuardedScreen, paywall: () => null });
  await advanceTime();
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a free user sees the name of the feature in place of its content', async () => {
  await renderGuard();

  expect(screen.getByRole('heading', { name: 'Raporlar Premium’da' })).toBeVisible();
  expect(screen.queryByText('Guarded content')).toBeNull();
});

test('the locked state leads to the Paywall', async () => {
  await expirePremium(services);
  await renderGuard();

  await pressButton('Premium’a dön');

  expect(screen).toHavePathname('/paywall');
});

test('a subscriber sees the content', async () => {
  await grantPremium(services);

  await renderGuard();

  expect(screen.getByText('Guarded content')).toBeVisible();
});

test('the content locks when the subscription ends', async () => {
  await grantPremium(services);
  await renderGuard();

  await emitDeviceEvent(() => services.entitlements.storeStatus.set('notSubscribed'));

  expect(screen.queryByText('Guarded content')).toBeNull();
});
