import { screen } from '@testing-library/react-native';
import { saveProductRecord } from '../../src/commands/save-product-record';
import { UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import type { ProductRecord } from '../../src/domain/product/product-record';
import { productCorrections } from '../../src/storage/schema/products';
import { buildProductRecord, listRows, stockProduct } from '../support/stock-builders';
import { createTestApp, getProductUrl, launchApp, restartApp } from '../support/test-app';
import { pressButton, pressControl, typeText } from '../support/user-actions';

const DOUBTFUL_NUTRIENTS = { ...UNKNOWN_NUTRIENTS, kcal: 255, fat: 3.3, carbs: 4.7, protein: 3.1 };

async function openProduct(values: Partial<ProductRecord> = {}) {
  const { services, home } = await createTestApp();
  const record = buildProductRecord(values);
  const url = getProductUrl(stockProduct(home, { product: { kind: 'record', record } }).productId);
  await launchApp(services, url);
  return { services, home, record, url };
}

async function correctField(sectionTitle: string, label: string, text: string) {
  await pressButton('Ürünü düzenle');
  await pressButton(sectionTitle);
  await typeText(label, text);
  await pressButton('Kaydet');
}

test('energy that contradicts the macronutrients is marked as doubtful', async () => {
  await openProduct({ per100: DOUBTFUL_NUTRIENTS });

  expect(screen.getByText('Enerji değeri şüpheli')).toBeVisible();
});

test('a refresh keeps the corrected energy', async () => {
  const { services, home, record, url } = await openProduct({ per100: DOUBTFUL_NUTRIENTS });
  await correctField('Besin değerleri', 'Enerji (kcal)', '61');

  home.run(saveProductRecord, record);
  await restartApp(services, url);

  expect(screen.getByText('61 kcal')).toBeVisible();
  expect(screen.queryByText('Enerji değeri şüpheli')).toBeNull();
});

test('a trace statement without allergen tags gives a "may contain" chip with its word', async () => {
  await openProduct({ allergens: [], ingredientsText: 'Eser miktarda fındık içerebilir.' });

  expect(screen.getByText('Sert kabuklu yemişler içerebilir · fındık')).toBeVisible();
});

test('a product without an ingredient list is not verified', async () => {
  await openProduct({ ingredientsText: null });

  expect(screen.getByText('Alerjenler doğrulanmadı: içindekiler listesi yok.')).toBeVisible();
});

test('only the changed field becomes a correction, also beside impossible fetched nutrients', async () => {
  const { home } = await openProduct({ per100: { ...UNKNOWN_NUTRIENTS, carbs: 4.12345, sugar: 40 } });

  await correctField('Marka ve kategori', 'Marka', 'Ova');

  expect(listRows(home, productCorrections)).toMatchObject([
    {
      brand: 'Ova',
      name: null,
      category: null,
      packageSize: null,
      per100: null,
      allergens: null,
      ingredientsText: null,
    },
  ]);
});

test('undo removes a correction', async () => {
  await openProduct({ brand: 'Yayla' });
  await correctField('Marka ve kategori', 'Marka', 'Ova');

  await pressButton('Geri al');

  expect(screen.getByText('Yayla')).toBeVisible();
});

test('a piece size in the thousands is prefilled without digit grouping', async () => {
  await openProduct();
  await correctField('Paket ve adet miktarı', 'Bir adedi (ml)', '1250');

  await pressButton('Ürünü düzenle');
  await pressButton('Paket ve adet miktarı');

  expect(screen.getByLabelText('Bir adedi (ml)')).toHaveDisplayValue('1250');
});

test("an allergen that the user removes is still named as the record's", async () => {
  await openProduct({ allergens: ['eggs'] });

  await pressButton('Ürünü düzenle');
  await pressButton('İçindekiler ve alerjenler');
  await pressControl('checkbox', 'Yumurta içerir');
  await pressButton('Kaydet');

  expect(screen.getByText('Ürün kaydından kaldırdığınız alerjenler: Yumurta.')).toBeVisible();
});

test('a catalogue product shows its nutrients as typical values', async () => {
  const { services, home } = await createTestApp();
  const { productId } = stockProduct(home, { name: 'Domates', size: { amountMilli: 1_000_000, unit: 'g' } });
  await launchApp(services, getProductUrl(productId));

  expect(screen.getByRole('heading', { name: '100 g için tipik değerler' })).toBeVisible();
});

test('a grade that the record lacks is calculated and marked', async () => {
  await openProduct({
    nutriScore: null,
    per100: { ...DOUBTFUL_NUTRIENTS, kcal: 61, sugar: 4.7, saturatedFat: 2.1, salt: 0.1 },
  });

  expect(screen.getByText('Nutri-Score C, hesaplandı')).toBeVisible();
});

test('a tap on a missing grade names the nutrients that it needs', async () => {
  await openProduct({ nutriScore: null, per100: { ...DOUBTFUL_NUTRIENTS, kcal: 61 } });

  await pressButton('Nutri-Score nedir?');

  expect(screen.getByText(/şu değerler eksik: doymuş yağ, şeker, tuz/)).toBeVisible();
});

test('a tap on the NOVA group explains it', async () => {
  await openProduct({ novaGroup: 4 });

  await pressButton(/^NOVA 4/);

  expect(screen.getByText(/Ev mutfağında bulunmayan katkılar/)).toBeVisible();
});

test('no grade is calculated from doubtful energy', async () => {
  await openProduct({
    nutriScore: null,
    category: 'snacks',
    per100: { ...DOUBTFUL_NUTRIENTS, sugar: 4.7, saturatedFat: 2.1, salt: 0.1 },
  });

  await pressButton('Nutri-Score nedir?');

  expect(screen.getByText(/çeliştiği için not hesaplanmadı/)).toBeVisible();
});

test('the nutrition section opens the form with its fields unfolded', async () => {
  await openProduct();

  await pressButton('Değerleri düzelt');

  expect(screen.getByLabelText('Enerji (kcal)')).toHaveDisplayValue('61');
});
