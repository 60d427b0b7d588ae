import { screen, within } from '@testing-library/react-native';
import { SIGNAL_COLORS } from '../../src/ui/theme/signal-colors';
import { buildProductRecord, stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp, restartApp } from '../support/test-app';
import { pressButton, pressControl } from '../support/user-actions';

const [, DEFAULT_GRADE_B_COLOR] = SIGNAL_COLORS.none.scores;
const [, PROTANOPIA_GRADE_B_COLOR] = SIGNAL_COLORS.protanopia.scores;

const getScoreRing = () =>
  within(screen.getByRole('button', { name: /^Süt, .*Nutri-Score B/ })).getByRole('img', {
    includeHiddenElements: true,
  });

async function showPantryWithProtanopia() {
  const { services, home } = await createTestApp();
  stockProduct(home, { product: { kind: 'record', record: buildProductRecord({ nutriScore: 'B' }) } });
  await launchApp(services, '/settings');
  await pressButton(/^Erişilebilirlik/);
  await pressControl('radio', /^Protanopi/);
  await pressButton('Geri');
  await pressControl('tab', 'Kiler');
  return services;
}

test('with protanopia, a score ring uses the alternate palette', async () => {
  await showPantryWithProtanopia();

  expect(getScoreRing()).toHaveStyle({ borderColor: PROTANOPIA_GRADE_B_COLOR });
  expect(getScoreRing()).not.toHaveStyle({ borderColor: DEFAULT_GRADE_B_COLOR });
});

test('with protanopia, a score ring still shows its letter', async () => {
  await showPantryWithProtanopia();

  expect(getScoreRing()).toHaveTextContent('B');
});

test('the mode applies after a restart', async () => {
  await restartApp(await showPantryWithProtanopia());

  expect(getScoreRing()).toHaveStyle({ borderColor: PROTANOPIA_GRADE_B_COLOR });
});
