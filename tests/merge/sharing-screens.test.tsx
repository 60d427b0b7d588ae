import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import {
  createPairingFrames,
  createDataFrames,
  createFrameCollector,
} from '../../src/domain/transfer/qr-frames';
import { createTransferCode } from '../../src/domain/transfer/transfer-code';
import { listHomes } from '../../src/storage/queries/homes';
import { expenses } from '../../src/storage/schema/expenses';
import { recordExpense } from '../support/expense-builders';
import { grantPremium } from '../support/premium';
import { consumeStock, listRemainingAmounts, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, createTestServices, launchApp } from '../support/test-app';
import { addTestHome, createTestDatabase, type TestHome } from '../support/test-database';
import { answerRequest, crypto, joinHome, receiveHome, writeHome, writeRequest } from '../support/transfer';
import { enterCode, pickFile, pressWhenShown, waitForRole } from '../support/transfer-actions';
import { advanceTime, emitDeviceEvent, pressButton, pressControl } from '../support/user-actions';

let services: FakeServices;

function scanFrames(frames: string[]): Promise<void> {
  return emitDeviceEvent(() => frames.forEach((frame) => services.camera.scanQrCode(frame)));
}

async function readShownFrames(): Promise<Uint8Array> {
  await waitForRole('img', 'Karekod');
  const collectFrame = createFrameCollector();
  for (;;) {
    const bytes = collectFrame(screen.UNSAFE_getByType(QRCode).props.value)?.containerBytes;
    if (bytes) return bytes;
    await advanceTime();
  }
}

test.each(['/share-home', '/invite', '/send-qr', '/receive-qr', '/join-home'])(
  '%s needs Premium',
  async (url) => {
    await launchApp((await createTestApp()).services, url);

    expect(screen.getByRole('heading', { name: /^Ev paylaşımı/ })).toBeVisible();
  },
);

describe('joining from onboarding', () => {
  let file;
  const listHomeNames = () =>
    listHomes(services.database.connection)
      .map(({ name }) => name)
      .sort();

  beforeEach(async () => {
    const partner = addTestHome(await createTestDatabase('b'), { name: 'Yuva' });
    stockProduct(partner);
    file = await writeHome(partner);
    services = await createTestServices();
    await grantPremium(services);
    await launchApp(services);
    await pressButton('Bir eve katıl');
  });

  test('one scan of the invitation adds the home in place of the empty one', async () => {
    await pressWhenShown('Karekodu okut');
    await scanFrames(createPairingFrames(createDataFrames(file.bytes), file.code));
    await pressWhenShown('Eve katıl');

    expect(await waitForRole('button', /^Süt, 1 L/)).toBeVisible();
    expect(listHomeNames()).toEqual(['Yuva']);
  });

  test('an invitation with only the code asks for the file, which then opens without typing', async () => {
    await pressWhenShown('Karekodu okut');
    await scanFrames(createPairingFrames([], file.code));
    expect(screen.getByText(/gönderdiği dosyayı seçin/)).toBeVisible();

    await pickFile(services, 'Dosyadan al', file.bytes);

    expect(await waitForRole('button', 'Eve katıl')).toBeVisible();
  });

  test('the preview says that allergies have to be set on this phone too', async () => {
    await pickFile(services, 'Dosyadan al', file.bytes);
    await enterCode('Ev kodu', file.code);
    await waitForRole('button', 'Eve katıl');

    expect(screen.getByText(/Alerjiler paylaşılmaz/)).toBeVisible();
  });

  test('the empty home can be kept', async () => {
    await pickFile(services, 'Dosyadan al', file.bytes);
    await enterCode('Ev kodu', file.code.toLowerCase());
    await waitForRole('button', 'Eve katıl');
    await pressControl('switch', /^Boş duran/);
    await pressButton('Eve katıl');

    await waitForRole('button', /^Süt, 1 L/);
    expect(listHomeNames()).toEqual(['Evim', 'Yuva']);
  });

  test('the scanner counts the frames that it has read', async () => {
    const frames = createDataFrames(file.bytes);
    await pressWhenShown('Karekodu okut');
    await scanFrames([frames[2]!, frames[0]!, frames[2]!]);

    expect(screen.getByText(`2 / ${frames.length} parça okundu`)).toBeVisible();
  });
});

describe('the last sent time', () => {
  beforeEach(async () => {
    ({ services } = await createTestApp());
    await grantPremium(services);
    await launchApp(services, '/share-home');
  });

  test.each([
    ['Geri', 'henüz yok'],
    ['Diğer telefon katıldı', 'bugün 12:00'],
  ])('after leaving an invitation with "%s" is "%s"', async (buttonName, expectedTime) => {
    await pressButton(/^Birini davet et/);
    await waitForRole('img', 'Karekod');

    await pressWhenShown(buttonName);

    expect(await waitForRole('heading', `Son gönderilen: ${expectedTime}`)).toBeVisible();
  });

  test('is set by sharing a file', async () => {
    await pressButton(/^Dosyayla gönder/);

    expect(await waitForRole('heading', 'Son gönderilen: bugün 12:00')).toBeVisible();
  });
});

describe('paired phones', () => {
  let home: TestHome, partner: TestHome, productId: string, code: string;

  beforeEach(async () => {
    ({ services, home } = await createTestApp());
    await grantPremium(services);
    ({ productId } = stockProduct(home));
    partner = await joinHome(home);
    ({ code } = await writeHome(partner));
  });

  test('a file opens without a code, is previewed, and is recorded as the last exchange', async () => {
    consumeStock(partner, productId, { amountMilli: 300_000 });
    await launchApp(services, '/share-home');

    await pickFile(services, 'Dosyadan al', (await writeHome(partner)).bytes);
    await waitForRole('button', 'Birleştir');
    expect(screen.getByLabelText('Tüketim kaydı, 1')).toBeVisible();
    await pressButton('Birleştir');
    await pressWhenShown('Siz de gönderin');

    expect(screen.getByText('Son alınan: bugün 12:00')).toBeVisible();
  });

  test('the receiver merges the frames that answer its request', async () => {
    consumeStock(partner, productId, { amountMilli: 300_000 });
    const frames = createDataFrames((await answerRequest(partner, home)).bytes);
    await launchApp(services, '/receive-qr');
    await waitForRole('img', 'Karekod');

    await pressButton('Karekodu okut');
    await scanFrames(frames);
    await pressWhenShown('Birleştir');

    expect(await waitForRole('button', /^Süt, 700 ml/)).toBeVisible();
  });

  test('the sender answers a request with a loop of frames', async () => {
    consumeStock(home, productId, { amountMilli: 300_000 });
    await launchApp(services, '/send-qr');

    await scanFrames(createDataFrames((await writeRequest(partner, code)).bytes));
    await receiveHome(partner, { kind: 'home', code, bytes: await readShownFrames() });

    expect(listRemainingAmounts(partner, productId)).toEqual([700_000]);
  });

  test('the screen stays on only while a QR code is shown', async () => {
    await launchApp(services, '/share-home');
    await pressButton(/^Birini davet et/);
    await waitForRole('img', 'Karekod');
    expect(services.wakeLock.isHeld()).toBe(true);

    await pressWhenShown('Geri');

    expect(services.wakeLock.isHeld()).toBe(false);
  });

  test('the sender refuses the request of another home', async () => {
    await launchApp(services, '/send-qr');

    await scanFrames(createDataFrames((await writeRequest(partner, createTransferCode(crypto))).bytes));

    expect(await waitForRole('heading', 'Bu karekod bu ev için değil')).toBeVisible();
  });

  test('the sender offers the file when the frames would take over 30 seconds', async () => {
    for (let index = 0; index < 10; index += 1) {
      const ingredientsText = Buffer.from(crypto.getRandomBytes(4000)).toString('hex');
      stockProduct(home, { name: `Ürün ${index}`, correction: { ingredientsText } });
    }
    await launchApp(services, '/send-qr');

    await scanFrames(createDataFrames((await writeRequest(partner, code)).bytes));

    await waitForRole('heading', 'Karekodla 30 saniyeden uzun sürer');
    expect(screen.getByRole('button', { name: 'Dosyayla gönder' })).toBeVisible();
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('with finances selected: %s, the file carries %d expenses', async (isSelected, expectedCount) => {
    recordExpense(home);
    await launchApp(services, '/share-home');

    if (isSelected) await pressControl('switch', /^Harcamaları/);
    await pressButton(/^Dosyayla gönder/);
    await waitForRole('button', /^Dosyayla gönder/);
    await receiveHome(partner, { kind: 'home', code, bytes: services.sharing.lastSharedFile.get()!.bytes });

    expect(listRows(partner, expenses)).toHaveLength(expectedCount);
  });
});
