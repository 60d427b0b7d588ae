import { fireEvent, screen } from '@testing-library/react-native';
import { saveProfile } from '../../src/commands/save-profile';
import { buildProfile } from '../support/food-log-builders';
import { grantPremium } from '../support/premium';
import { consumeStock, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

/** Draws the health tab's charts, and then eats from the pantry tab. */
async function eatWithHiddenCharts() {
  const { services, home } = await createTestApp();
  home.run(saveProfile, buildProfile());
  const { productId } = stockProduct(home, { name: 'Süt' });
  consumeStock(home, productId, { amountMilli: 200_000, outcome: 'eaten' });
  await grantPremium(services);
  await launchApp(services, '/health');
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  const initialOptions = services.chartSurface.listOptions();

  await pressControl('tab', /^Kiler/);
  await pressButton('Süt: tüket');
  return { initialOptions, listOptions: services.chartSurface.listOptions };
}

test('a consumption redraws no chart of a hidden tab', async () => {
  const { initialOptions, listOptions } = await eatWithHiddenCharts();

  expect(initialOptions).not.toHaveLength(0);
  expect(listOptions()).toEqual(initialOptions);
});

test('a tab redraws its charts when it is shown again', async () => {
  const { initialOptions, listOptions } = await eatWithHiddenCharts();

  await pressControl('tab', /^Sağlık/);

  expect(listOptions()).toHaveLength(initialOptions.length);
  expect(listOptions()).not.toEqual(initialOptions);
});
