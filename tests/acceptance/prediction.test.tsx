import { screen } from '@testing-library/react-native';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressButton, typeText } from '../support/user-actions';

async function consume100GramsDaily(dayCount: number) {
  const { services, home } = await createTestApp();
  stockProduct(home, { name: 'Pirinç', size: { amountMilli: 1_000_000, unit: 'g' } });
  await launchApp(services);
  await pressButton(/^Pirinç, 1 kg/);
  for (let day = 0; day < dayCount; day += 1) {
    await emitDeviceEvent(() => services.clock.setTime(home.afterDays(day).now));
    await pressButton('Diğer');
    await typeText('Miktar', '100 g');
    await pressButton('Tüket');
  }
}

test('100 g on three days from a 1,000 g package predicts run-out in 7 days', async () => {
  await consume100GramsDaily(3);

  expect(screen.getByRole('group', { name: 'Tahmini bitiş, 17 Ocak, Günde 100 g' })).toBeVisible();
});

test('one consumption shows that the app is still learning', async () => {
  await consume100GramsDaily(1);

  expect(screen.getByRole('group', { name: /^Tahmini bitiş, Öğreniyor/ })).toBeVisible();
});
