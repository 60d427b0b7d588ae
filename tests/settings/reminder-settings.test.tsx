import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { PermissionStatus } from '../../src/services/permission';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

async function openReminderSettings(permission: PermissionStatus = 'granted') {
  const { services } = await createTestApp();
  services.notificationScheduler.setPermission(permission);
  await launchApp(services, '/settings');
  await pressButton(/^Hatırlatmalar, 3 gün önce · 09:00/);
}

test('a day count and a typed time are saved', async () => {
  await openReminderSettings();

  await pressButton('Gün sayısı: artır');
  await typeText('Bildirim saati', '730');
  await pressButton('Kaydet');

  expect(screen.getByRole('button', { name: 'Hatırlatmalar, 4 gün önce · 07:30' })).toBeVisible();
});

test('a suggested time is saved', async () => {
  await openReminderSettings();

  await pressControl('radio', '20:00');
  await pressButton('Kaydet');

  expect(screen.getByText('3 gün önce · 20:00')).toBeVisible();
});

test('an impossible time gets a message', async () => {
  await openReminderSettings();

  await typeText('Bildirim saati', '25');
  await pressButton('Kaydet');

  expect(screen.getByText('Saat 00:00 ile 23:59 arasında olmalı.')).toBeVisible();
});

test('an undetermined permission can be granted', async () => {
  await openReminderSettings('undetermined');

  await pressButton('Bildirimlere izin ver');

  expect(screen.getByText('Bildirimler açık')).toBeVisible();
});

test('a denied permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openReminderSettings('denied');

  await pressButton('Telefon ayarlarını aç');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the Settings tab marks a denied permission', async () => {
  await openReminderSettings('denied');

  await pressButton('Kapat');

  expect(screen.getByRole('button', { name: /^Hatırlatmalar.*Bildirimler kapalı$/ })).toBeVisible();
});
