import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { addDays, getInstant } from '../../src/domain/calendar/local-date';
import { findActiveHome } from '../../src/storage/queries/homes';
import { isControlChecked } from '../support/controls';
import { expirePremium, grantPremium } from '../support/premium';
import { stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp, restartApp } from '../support/test-app';
import { addTestHome } from '../support/test-database';
import { emitDeviceEvent, pressButton, pressControl } from '../support/user-actions';

let services, home, scheduler;
beforeEach(async () => {
  ({ services, home } = await createTestApp());
  scheduler = services.notificationScheduler;
});

function stockDated(name, date, targetHome = home) {
  return stockProduct(targetHome, { name, expiry: { date, kind: 'bestBefore' } });
}

function listPendingBodies() {
  return scheduler.pendingNotifications.get().map(({ body }) => body);
}

describe('scheduling', () => {
  test('only the milk is named beside long-expired cumin, and finishing it cancels the reminder', async () => {
    stockDated('Kimyon', addDays(home.today, -60));
    const { productId } = stockDated('Süt', addDays(home.today, 3));
    await launchApp(services, getProductUrl(productId));
    expect(listPendingBodies()).toEqual(['Süt: TETT 2 gün sonra']);

    await pressControl('radio', 'Hepsi');
    await pressButton('1 L tüket');

    expect(listPendingBodies()).toEqual([]);
  });

  test('the 64 pending digests of 200 packages over 120 dates are refilled at launch', async () => {
    for (let index = 0; index < 200; index += 1)
      stockDated(`Ürün ${index}`, addDays('2027-01-12', index % 120));
    await launchApp(services, '/shopping-list');
    screen.unmount();
    services.clock.setTime(getInstant('2027-01-18', 12));
    expect(listPendingBodies()).toHaveLength(54);

    await launchApp(services, '/shopping-list');

    expect(listPendingBodies()).toHaveLength(64);
  });

  test('a delivered reminder is not scheduled again after a relaunch', async () => {
    stockDated('Süt', '2027-01-11');
    await launchApp(services);
    screen.unmount();
    services.clock.setTime(getInstant('2027-01-09', 10));

    await launchApp(services);

    expect(scheduler.deliveredNotifications.get()).toHaveLength(1);
    expect(listPendingBodies()).toEqual([]);
  });

  test('two homes share one digest, which leads to the more urgent one', async () => {
    stockDated('Süt', '2027-01-11');
    const otherHome = addTestHome(home.connection, { name: 'Yazlık' });
    stockDated('Ayran', '2027-01-10', otherHome);

    await launchApp(services);

    expect(scheduler.pendingNotifications.get()).toMatchObject([
      { body: 'Ayran (Yazlık): TETT yarın\nSüt (Ev): TETT 2 gün sonra', data: { homeId: otherHome.homeId } },
    ]);
  });

  test('a digest that failed to be scheduled does not count as delivered', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(scheduler, 'replaceNotifications').mockRejectedValueOnce(new Error('Alarm limit'));
    stockDated('Süt', '2027-01-11');
    await launchApp(services);

    await emitDeviceEvent(() => services.clock.setTime(getInstant('2027-01-09', 10)));

    expect(listPendingBodies()).toEqual(['Süt: TETT yarın']);
  });

  test('a run waits for the one before it', async () => {
    let finishFirstRun;
    const replaceNotifications = jest
      .spyOn(scheduler, 'replaceNotifications')
      .mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
    await launchApp(services);

    await emitDeviceEvent(() => services.clock.advanceTime(1000));
    expect(replaceNotifications).toHaveBeenCalledTimes(1);

    await emitDeviceEvent(() => finishFirstRun());
    expect(replaceNotifications).toHaveBeenCalledTimes(2);
  });
});

describe('the permission', () => {
  test('is not requested without a dated package', async () => {
    scheduler.setPermission('undetermined');
    stockProduct(home);

    await launchApp(services);

    expect(scheduler.permission.get()).toBe('undetermined');
  });

  test('is requested for the first dated package, which is then scheduled', async () => {
    scheduler.setPermission('undetermined');
    stockDated('Süt', '2027-01-20');

    await launchApp(services);

    expect(listPendingBodies()).toEqual(['Süt: TETT 3 gün sonra']);
  });

  test('is requested only once while the system would still prompt', async () => {
    scheduler.setPermission('undetermined', 'undetermined');
    const requestPermission = jest.spyOn(scheduler, 'requestPermission');
    stockDated('Süt', '2027-01-20');

    await launchApp(services);
    await restartApp(services);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when denied leaves only the badge', async () => {
    scheduler.setPermission('denied');
    stockDated('Süt', '2027-01-09');

    await launchApp(services);

    expect(listPendingBodies()).toEqual([]);
    expect(screen.getByText('TETT yarın')).toBeVisible();
  });
});

describe('a tap', () => {
  beforeEach(() => grantPremium(services));

  test.each(['/', '/shopping-list', getProductUrl('generic:sut'), '/add-by-name'])(
    'on %s opens the expiring products of its home',
    async (url) => {
      stockDated('Süt', '2027-01-09');
      addTestHome(home.connection, { name: 'Yazlık' });
      await launchApp(services, url);

      await emitDeviceEvent(() => scheduler.tapNotification({ homeId: home.homeId }));

      expect(isControlChecked('radio', 'Tarihi yakın 1')).toBe(true);
      expect(router.canDismiss()).toBe(false);
    },
  );

  test('that launches the app opens the expiring products of its home', async () => {
    stockDated('Süt', '2027-01-09');
    addTestHome(home.connection, { name: 'Yazlık' });
    scheduler.tapNotification({ homeId: home.homeId });

    await launchApp(services);

    expect(isControlChecked('radio', 'Tarihi yakın 1')).toBe(true);
    expect(router.canGoBack()).toBe(false);
  });

  test('for another home keeps the active home after Premium has ended', async () => {
    await expirePremium(services);
    const activeHome = addTestHome(home.connection, { name: 'Yazlık' });
    await launchApp(services);

    await emitDeviceEvent(() => scheduler.tapNotification({ homeId: home.homeId }));

    expect(findActiveHome(home.connection).id).toBe(activeHome.homeId);
    expect(screen.getByText('“Ev” evine geçmek için Premium gerekir')).toBeOnTheScreen();
  });

  test('for a deleted home keeps the active home', async () => {
    await launchApp(services);

    await emitDeviceEvent(() => scheduler.tapNotification({ homeId: 'deleted' }));

    expect(findActiveHome(home.connection).id).toBe(home.homeId);
    expect(isControlChecked('radio', /^Tarihi yakın/)).toBe(true);
  });
});
