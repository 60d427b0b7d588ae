import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listItems } from '../support/shopping-builders';
import { createTestApp, launchApp } from '../support/test-app';
import { advanceTime, emitDeviceEvent, pressButton, pressControl, typeText } from '../support/user-actions';

let home, recognizer;
beforeEach(async () => {
  const app = await createTestApp();
  home = app.home;
  recognizer = app.services.speechRecognizer;
  await launchApp(app.services, '/shopping-list');
});

test('a spoken sentence adds its items with one tap', async () => {
  await pressButton('Sesle ekle');
  await emitDeviceEvent(() => recognizer.emitTranscript('süt yumurta beyaz peynir bir buçuk kilo elma'));

  expect(listItems(home).map(({ name }) => name)).toEqual(['Beyaz peynir', 'Elma', 'Süt', 'Yumurta']);
});

test('stopping before any speech says that nothing was heard', async () => {
  await pressButton('Sesle ekle');
  await pressButton('Dinlemeyi bitir');

  expect(screen.getByText(/^Ses algılanmadı/)).toBeOnTheScreen();
});

test('a refused permission offers the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  recognizer.setPermission('undetermined', 'denied');

  await pressButton('Sesle ekle');
  await pressButton('Telefon ayarlarını aç');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a missing model can be downloaded and then used', async () => {
  recognizer.modelStatus.set('downloadable');

  await pressButton('Sesle ekle');
  await pressButton('İndir');
  await pressButton('Sesle ekle');

  expect(screen.getByPlaceholderText('Dinliyorum…')).toBeVisible();
});

test('a failed download is reported', async () => {
  recognizer.modelStatus.set('downloadable');
  jest.spyOn(recognizer, 'downloadModel').mockResolvedValue('failed');

  await pressButton('Sesle ekle');
  await pressButton('İndir');

  expect(screen.getByText(/^Dil paketi indirilemedi/)).toBeOnTheScreen();
});

test('a phone without on-device Turkish says so before any permission prompt', async () => {
  recognizer.modelStatus.set('unsupported');
  recognizer.setPermission('undetermined');

  await pressButton('Sesle ekle');

  expect(screen.getByText('Sesle ekleme kullanılamıyor')).toBeOnTheScreen();
  expect(recognizer.permission.get()).toBe('undetermined');
});

test('a recognizer that rejects is reported', async () => {
  jest.spyOn(recognizer, 'getModelStatus').mockRejectedValue(new Error('Service disconnected'));

  await pressButton('Sesle ekle');

  expect(screen.getByText(/^Ses tanıma çalışmadı/)).toBeOnTheScreen();
});

test('typing works while the recognizer hangs', async () => {
  jest.spyOn(recognizer, 'getModelStatus').mockReturnValue(new Promise(() => undefined));

  await pressButton('Sesle ekle');
  await typeText('Ürün ekle', 'ekmek');
  await pressButton('Listeye ekle');

  expect(listItems(home)).toMatchObject([{ name: 'Ekmek' }]);
});

test('the words heard so far are added when the recognizer hangs after stop', async () => {
  const startListening = jest
    .spyOn(recognizer, 'startListening')
    .mockReturnValue({ stop: jest.fn(), cancel: jest.fn() });
  await pressButton('Sesle ekle');
  const [listener] = startListening.mock.lastCall;
  await emitDeviceEvent(() => listener.onTranscript('ekmek'));

  await pressButton('Dinlemeyi bitir');
  await advanceTime(3000);

  expect(listItems(home)).toMatchObject([{ name: 'Ekmek' }]);
});

test('leaving the tab stops the recording', async () => {
  await pressButton('Sesle ekle');
  expect(recognizer.isListening()).toBe(true);

  await pressControl('tab', 'Kiler');

  expect(recognizer.isListening()).toBe(false);
});
