import { renderRouter, screen } from 'expo-router/testing-library';
import { DietBadge } from '../../src/features/diet';
import { ServicesContext } from '../../src/services/services-context';
import { addRestriction } from '../support/diet-builders';
import { grantPremium } from '../support/premium';
import { stockProduct } from '../support/stock-builders';
import { createTestApp } from '../support/test-app';
import { advanceTime } from '../support/user-actions';

test.each([
  ['Süt', 'Vegan değil'],
  ['Annemin karışımı', 'Tercihleriniz için doğrulanmadı'],
])('for a vegan, the badge of %s says "%s"', async (name, expectedText) => {
  const { services, home } = await createTestApp();
  await grantPremium(services);
  addRestriction(home, { kind: 'diet', diet: 'vegan' });
  const { productId } = stockProduct(home, { name });

  renderRouter(
    { appDir: './src/app', overrides: { '(app)/badge': () => <DietBadge productId={productId} /> } },
    {
      initialUrl: '/badge',
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    },
  );
  await advanceTime();

  expect(screen.getByText(expectedText)).toBeVisible();
});
