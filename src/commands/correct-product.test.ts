import { buildProductRecord, stockProduct } from '../../tests/support/stock-builders';
import { createTestHome } from '../../tests/support/test-database';
import { evaluateDiet } from '../domain/diet/evaluate-diet';
import { UNKNOWN_NUTRIENTS } from '../domain/product/nutrients';
import { listPantry } from '../storage/queries/pantry';
import { getProduct } from '../storage/queries/products';
import { undoChanges } from '../storage/undo-changes';
import { correctProduct } from './correct-product';
import { saveProductRecord } from './save-product-record';

const record = buildProductRecord({ brand: 'Yayla' });

let home, productId;
beforeEach(async () => {
  home = await createTestHome();
  productId = home.run(saveProductRecord, record).result;
});

function applyCorrection(correction) {
  return home.run(correctProduct, { productId, correction });
}

test('a refresh changes only the fields that the user has not corrected', () => {
  const correction = { name: 'Günlük süt', per100: { ...UNKNOWN_NUTRIENTS, kcal: 60 } };
  applyCorrection(correction);
  home.run(saveProductRecord, {
    ...record,
    name: 'Milk',
    brand: 'Ova',
    per100: { ...UNKNOWN_NUTRIENTS, kcal: 255 },
  });
  expect(getProduct(home.connection, productId)).toMatchObject({ ...correction, brand: 'Ova' });
});

test('null restores the fetched value', () => {
  applyCorrection({ name: 'Günlük süt' });
  applyCorrection({ name: null });
  expect(getProduct(home.connection, productId).name).toBe('Süt');
});

test('an empty brand hides the fetched brand', () => {
  applyCorrection({ brand: '' });
  expect(getProduct(home.connection, productId).brand).toBeNull();
});

test('a correction without values writes nothing', () => {
  expect(applyCorrection({ name: undefined }).changes).toEqual([]);
});

test('undo of the first correction keeps a later one', () => {
  const firstCorrection = applyCorrection({ name: 'Günlük süt' });
  applyCorrection({ brand: 'Ova' });
  home.undo(firstCorrection);
  expect(getProduct(home.connection, productId)).toMatchObject({ name: 'Süt', brand: 'Ova' });
});

test('an undone correction does not return with the next one', () => {
  home.undo(applyCorrection({ name: 'Günlük süt' }));
  applyCorrection({ brand: 'Ova' });
  expect(getProduct(home.connection, productId)).toMatchObject({ name: 'Süt', brand: 'Ova' });
});

test.each([0, -50, NaN, Infinity])('refuses the piece weight %d', (gramsPerPiece) => {
  expect(() => applyCorrection({ gramsPerPiece })).toThrow('gramsPerPiece');
});

function readProduct() {
  return getProduct(home.connection, productId);
}

test('a refresh updates the nutrients beside the corrected ones', () => {
  applyCorrection({ per100: { kcal: 60 } });
  applyCorrection({ per100: { salt: null } });
  home.run(saveProductRecord, { ...record, per100: { ...UNKNOWN_NUTRIENTS, kcal: 255, fat: 3.3, salt: 9 } });
  expect(readProduct().per100).toMatchObject({ kcal: 60, fat: 3.3, salt: null });
});

describe('allergens', () => {
  test('an allergen that the record declares later appears beside the corrected list', () => {
    applyCorrection({ allergens: ['eggs'], dismissedAllergens: ['milk'] });
    home.run(saveProductRecord, { ...record, allergens: ['milk', 'nuts'] });
    expect(readProduct().allergens).toEqual(['eggs', 'nuts']);
  });

  test('a dismissed allergen is reported as hidden', () => {
    applyCorrection({ allergens: [], dismissedAllergens: ['milk'] });
    expect(readProduct()).toMatchObject({ allergens: [], hiddenAllergens: ['milk'] });
  });

  test('removing an allergen that the user added does not hide a later declaration', () => {
    applyCorrection({ allergens: ['milk', 'nuts'] });
    applyCorrection({ allergens: ['milk'], dismissedAllergens: ['nuts'] });
    home.run(saveProductRecord, { ...record, allergens: ['milk', 'nuts'] });
    expect(readProduct().allergens).toEqual(['milk', 'nuts']);
  });

  test('a dismissed trace appears when the record declares it as contained', () => {
    home.run(saveProductRecord, { ...record, traces: ['nuts'] });
    applyCorrection({ traces: [], dismissedTraces: ['nuts'] });
    home.run(saveProductRecord, { ...record, allergens: ['nuts'] });
    expect(readProduct().allergens).toEqual(['nuts']);
  });

  test("a corrected name does not hide an allergen in the record's name", () => {
    applyCorrection({ name: 'Kahvaltılık' });
    home.run(saveProductRecord, { ...record, name: 'Fındık ezmesi', allergens: [] });
    expect(readProduct().allergens).toEqual(['nuts']);
  });

  test("a corrected ingredient list does not hide an allergen in the record's list", () => {
    applyCorrection({ ingredientsText: 'İnek sütü' });
    home.run(saveProductRecord, { ...record, ingredientsText: 'İnek sütü, şeker, fındık' });
    expect(readProduct().allergens).toEqual(['milk', 'nuts']);
  });
});

describe('Nutri-Score', () => {
  const per100 = {
    kcal: 90,
    protein: 3,
    carbs: 14,
    fat: 3.3,
    sugar: 14,
    saturatedFat: 2.1,
    fiber: 0,
    salt: 0.1,
  };

  test('a record without a grade gets a calculated one, which the pantry lists', () => {
    stockProduct(home, { product: { kind: 'record', record: { ...record, nutriScore: null, per100 } } });
    expect(listPantry(home.connection, home)).toMatchObject([
      { product: { nutriScore: 'E', isNutriScoreCalculated: true } },
    ]);
  });

  test("the record's grade wins over a calculated one", () => {
    home.run(saveProductRecord, { ...record, per100 });
    expect(readProduct()).toMatchObject({ nutriScore: 'B', isNutriScoreCalculated: false });
  });

  test("corrected nutrients replace the record's grade", () => {
    applyCorrection({ per100 });
    expect(readProduct()).toMatchObject({ nutriScore: 'E', isNutriScoreCalculated: true });
  });

  test("undo restores the record's grade", () => {
    home.undo(applyCorrection({ per100 }));
    expect(readProduct()).toMatchObject({ nutriScore: 'B', isNutriScoreCalculated: false });
  });
});

describe('renaming a catalogue product', () => {
  beforeEach(() => {
    productId = stockProduct(home, { name: 'Süt' }).productId;
  });

  test("another catalogue name brings that food's values", () => {
    applyCorrection({ name: 'Tahin' });
    expect(readProduct().allergens).toEqual(['sesame']);
    expect(readProduct().per100.kcal).toBeGreaterThan(500);
  });

  test.each(['Muzlu köy sütü', 'Annemin karışımı'])(
    'the name %s drops the nutrients and keeps the allergens',
    (name) => {
      applyCorrection({ name });
      expect(readProduct()).toMatchObject({
        per100: UNKNOWN_NUTRIENTS,
        nutriScore: null,
        allergens: ['milk'],
      });
    },
  );

  test('undo restores the product', () => {
    const originalProduct = readProduct();
    home.undo(applyCorrection({ name: 'Tahin' }));
    expect(readProduct()).toEqual(originalProduct);
  });

  test('the old name then stocks another product', () => {
    applyCorrection({ name: 'Tahin' });
    expect(getProduct(home.connection, stockProduct(home, { name: 'Süt' }).productId)).toMatchObject({
      name: 'Süt',
      allergens: ['milk'],
    });
  });

  test('the new name then stocks the same product', () => {
    applyCorrection({ name: 'Köy sütü' });
    expect(stockProduct(home, { name: 'köy sütü' }).productId).toBe(productId);
  });
});

test.each([
  [{ ingredientsText: 'Şeker, jelatin' }, { ingredientsText: 'Şeker' }, 'jelatin'],
  [{ name: 'Tavuklu çorba', ingredientsText: 'Tuz' }, { name: 'Çorba' }, 'Tavuklu'],
])('the evidence of %j remains possible after the correction %j', (recordValues, correction, words) => {
  home.run(saveProductRecord, { ...record, ...recordValues });
  applyCorrection(correction);
  expect(evaluateDiet(getProduct(home.connection, productId), 'vegetarian')).toMatchObject({
    status: 'mayContain',
    reason: { kind: 'replacedText', words },
  });
});

test('undoing a correction after a refresh gives the grade of the refreshed record', () => {
  const per100 = {
    kcal: 61,
    protein: 3.1,
    carbs: 4.7,
    sugar: 4.7,
    fat: 3.3,
    saturatedFat: 2.1,
    fiber: 0,
    salt: 0.1,
  };
  home.run(saveProductRecord, { ...record, nutriScore: null, per100 });
  const { changes } = applyCorrection({ per100: { salt: 3 } });
  home.run(saveProductRecord, { ...record, nutriScore: 'B', per100 });

  home.run(undoChanges, changes);

  expect(getProduct(home.connection, productId)).toMatchObject({
    nutriScore: 'B',
    isNutriScoreCalculated: false,
  });
});
