import { screen } from '@testing-library/react-native';
import { SAMPLE_NUTRITION_LABEL } from '../../dev/sample-data/sample-texts';
import { getBarcodeProductId } from '../../src/domain/product/product';
import { getProduct } from '../../src/storage/queries/products';
import { buildProductRecord } from '../support/stock-builders';
import { createTestApp, launchApp } from '../support/test-app';
import {
  advanceTime,
  emitDeviceEvent,
  pressButton,
  pressControl,
  scanBarcode,
  typeText,
} from '../support/user-actions';

const BARCODE = '8690000000012';

async function openNewProductForm({ isOnline = true } = {}) {
  const { services, home } = await createTestApp();
  services.networkMonitor.setOnline(isOnline);
  await launchApp(services);
  await scanBarcode(services, BARCODE);
  await typeText('Ürün adı', 'Bisküvi');
  return { services, readProduct: () => getProduct(home.connection, getBarcodeProductId(BARCODE)) };
}

async function typeNutrients(textsByLabel: Record<string, string>) {
  await pressButton('Besin değerleri');
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

async function openLabelCamera() {
  await pressButton('Besin değerleri');
  await pressButton('Etiketi fotoğrafla');
}

test('the folded fields are saved with the product', async () => {
  const { readProduct } = await openNewProductForm();

  await typeText('Paket miktarı', '175 g');
  await pressButton('Marka ve kategori');
  await typeText('Marka', 'Ova');
  await pressControl('radio', /^Bebek/);
  await typeNutrients({ 'Tuz (g)': '0,8' });
  await pressButton('İçindekiler ve alerjenler');
  await typeText('İçindekiler', 'Buğday unu, şeker');
  await pressControl('checkbox', 'Süt içerir');
  await pressControl('checkbox', 'Susam içerebilir');
  await pressButton('Kilere ekle');

  expect(readProduct()).toMatchObject({
    name: 'Bisküvi',
    brand: 'Ova',
    category: 'baby',
    packageSize: { amountMilli: 175_000, unit: 'g' },
    per100: { salt: 0.8, kcal: null },
    ingredientsText: 'Buğday unu, şeker',
    allergens: ['milk'],
    traces: ['sesame'],
  });
});

test.each([
  [{ 'Karbonhidrat (g)': '10', 'Şeker (g)': '20' }, 'Şeker, karbonhidrattan fazla olamaz.'],
  [{ 'Yağ (g)': '120' }, '100 g’dan fazla olamaz.'],
])('the nutrients %j are refused', async (textsByLabel, expectedMessage) => {
  const { readProduct } = await openNewProductForm();

  await typeNutrients(textsByLabel);
  await pressButton('Kilere ekle');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(readProduct().hasName).toBe(false);
});

test('raising the carbohydrate clears the error at the sugar field', async () => {
  await openNewProductForm();
  await typeNutrients({ 'Karbonhidrat (g)': '10', 'Şeker (g)': '20' });
  await pressButton('Kilere ekle');

  await typeText('Karbonhidrat (g)', '70');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('contradicting energy is pointed out while typing', async () => {
  await openNewProductForm();

  await typeNutrients({
    'Enerji (kcal)': '255',
    'Yağ (g)': '3,3',
    'Karbonhidrat (g)': '4,7',
    'Protein (g)': '3,1',
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enerji değeri şüpheli.*yaklaşık 61 kcal/);
});

test('an allergen of a record that arrives while the form is open is kept', async () => {
  const { services, readProduct } = await openNewProductForm({ isOnline: false });
  services.productDatabase.addRecord(buildProductRecord({ barcode: BARCODE, allergens: ['milk'] }));
  await pressButton('İçindekiler ve alerjenler');
  await pressControl('checkbox', 'Gluten içerir');

  await emitDeviceEvent(() => services.networkMonitor.setOnline(true));
  await advanceTime(7000);
  await pressButton('Kilere ekle');

  expect(readProduct().allergens).toEqual(['gluten', 'milk']);
});

test('a photographed label fills the nutrients and keeps the typed name', async () => {
  const { services } = await openNewProductForm();
  services.textRecognizer.setResult(SAMPLE_NUTRITION_LABEL);

  await openLabelCamera();
  await pressButton('Fotoğraf çek');

  expect(screen.getByLabelText('Enerji (kcal)')).toHaveDisplayValue('455');
  expect(screen.getByLabelText('Şeker (g)')).toHaveDisplayValue('21,5');
  expect(screen.getByLabelText('Ürün adı')).toHaveDisplayValue('Bisküvi');
});

test.each([
  ['Fotoğraf okunamadı', new Error('RECOGNITION_FAILED')],
  ['Aranan bilgi bulunamadı', 'Afiyet olsun'],
  ['Çok fazla yazı var', 'Tuz 1 g\n'.repeat(2001)],
])('the camera says "%s" and allows another photo', async (expectedTitle, recognitionResult) => {
  const { services } = await openNewProductForm();
  services.textRecognizer.setResult(recognitionResult);

  await openLabelCamera();
  await pressButton('Fotoğraf çek');

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Fotoğraf çek' })).toBeEnabled();
});

test('a recognition that hangs times out', async () => {
  const { services } = await openNewProductForm();
  services.textRecognizer.recognizeText = () => new Promise(() => {});
  await openLabelCamera();

  await pressButton('Fotoğraf çek');
  await advanceTime(21_000);

  expect(screen.getByText('Fotoğraf okunamadı')).toBeVisible();
});

test('a recognition that ends after the camera was closed leaves the form as it is', async () => {
  const { services } = await openNewProductForm();
  const lines = SAMPLE_NUTRITION_LABEL.split('\n').map((text) => ({ text }));
  services.textRecognizer.recognizeText = () =>
    new Promise((resolve) => setTimeout(() => resolve(lines), 1000));
  await openLabelCamera();

  await pressButton('Fotoğraf çek');
  await pressButton('Kapat');
  await advanceTime(2000);

  expect(screen.getByLabelText('Enerji (kcal)')).toHaveDisplayValue('');
});

test('without the camera permission the user returns to the form to type', async () => {
  const { services } = await openNewProductForm();
  services.camera.setPermission('denied');

  await openLabelCamera();
  await pressButton('Elle yaz');

  expect(screen.getByLabelText('Ürün adı')).toHaveDisplayValue('Bisküvi');
});

test('the values read from a label are listed together, because their fields can be out of view', async () => {
  const { services } = await openNewProductForm();
  services.textRecognizer.setResult(SAMPLE_NUTRITION_LABEL);

  await openLabelCamera();
  await pressButton('Fotoğraf çek');

  expect(screen.getByText(/^Enerji 455 kcal .* Şeker 21,5 g/)).toBeVisible();
});
