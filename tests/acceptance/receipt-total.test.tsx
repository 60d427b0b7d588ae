import { screen } from '@testing-library/react-native';
import { scanReceipt } from '../support/receipt-actions';
import { createTestApp, launchApp } from '../support/test-app';
import { pressButton, typeText } from '../support/user-actions';

test('a photographed receipt prefills the amount, the date and the merchant', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/expenses');

  await scanReceipt(services);

  expect(screen.getByLabelText('Tutar (₺)')).toHaveDisplayValue('200,00');
  expect(screen.getByLabelText('Tarih')).toHaveDisplayValue('08.01.2027');
  expect(screen.getByLabelText('Yer')).toHaveDisplayValue('Yıldız Market');
});

test('the prefilled amount can be edited before it is saved', async () => {
  const { services } = await createTestApp();
  await launchApp(services, '/expenses');
  await scanReceipt(services);

  await typeText('Tutar (₺)', '210,50');
  await pressButton('Kaydet');

  expect(screen.getByRole('group', { name: 'Market, %100, ₺210,50' })).toBeVisible();
});

// src/adapters/text-recognizer.test.ts verifies that the recognizer deletes each photo.
test('the photo is handed to the recognizer', async () => {
  const { services } = await createTestApp();
  const recognizeText = jest.spyOn(services.textRecognizer, 'recognizeText');
  await launchApp(services, '/expenses');

  await scanReceipt(services);

  expect(recognizeText).toHaveBeenCalledTimes(1);
});
