import { screen } from '@testing-library/react-native';
import { getInstant } from '../../src/domain/calendar/local-date';
import { getControl } from '../support/controls';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent } from '../support/user-actions';

test('three days before the date, a notification fires at 09:00 and the item is on the list', async () => {
  const { services, home } = await createTestApp();
  stockProduct(home, { expiry: { date: '2027-01-12', kind: 'useBy' } });
  await launchApp(services, '/shopping-list');
  expect(screen.getByText('Listeniz boş')).toBeVisible();

  const deliveryTime = getInstant('2027-01-09', 9);
  await emitDeviceEvent(() => services.clock.setTime(deliveryTime));

  expect(services.notificationScheduler.deliveredNotifications.get()).toMatchObject([
    { body: 'Süt: SKT 3 gün sonra', deliveryTime },
  ]);
  expect(getControl('checkbox', 'Süt, SKT 3 gün sonra, otomatik')).toBeVisible();
});
