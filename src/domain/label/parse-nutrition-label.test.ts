import { layOutLines, splitLines, tiltLines } from '../../../tests/support/ocr-layout';
import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { parseNutritionLabel } from './parse-nutrition-label';

const BISCUIT = {
  kcal: 461,
  fat: 18.4,
  saturatedFat: 8.2,
  carbs: 65.3,
  sugar: 21.5,
  fiber: 2.8,
  protein: 7.1,
  salt: 0.8,
};

const TURKISH_TABLE = `
Enerji ve Besin Öğeleri    100 g için    1 porsiyon (25 g)    %RA
Enerji (kJ/kcal)           1934/461      484/115              %6
Yağ (g)                    18,4          4,6                  %7
- Doymuş yağ (g)           8,2           2,1                  %10
- Trans yağ (g)            0,1           0
Karbonhidrat (g)           65,3          16,3                 %6
- Şekerler (g)             21,5          5,4                  %6
Lif (g)                    2,8           0,7
Protein (g)                7,1           1,8                  %4
Tuz (g)                    0,8           0,2                  %3
RA: yetişkinin referans alım değeri (8400 kJ/2000 kcal)`;

const ENGLISH_TABLE = `
Typical values        Per biscuit    Per 100g
Energy                484 kJ         1934 kJ
                      115 kcal       461 kcal
Fat                   4.6g           18.4g
of which saturates    2.1g           8.2g
Carbohydrate          16.3g          65.3g
of which sugars       5.4g           21.5g
Fibre                 0.7g           2.8g
Protein               1.8g           7.1g
Salt                  0.2g           0.8g`;

const SERVING_TABLE = `
Besin değerleri    1 porsiyon (25 g)
Enerji             100 kcal
Yağ                4 g
Karbonhidrat       14 g
Protein            2 g`;

function parseTable(text: string) {
  return parseNutritionLabel(layOutLines(text));
}

describe('layouts', () => {
  test('reads the per-100 column of a Turkish table', () => {
    expect(parseTable(TURKISH_TABLE)).toEqual(BISCUIT);
  });

  test('reads a per-100 column that follows the serving column', () => {
    expect(parseTable(ENGLISH_TABLE)).toEqual(BISCUIT);
  });

  test.each([-5, 5])('reads a table tilted by %d° whose lines are in reverse order', (degrees) => {
    expect(parseNutritionLabel(tiltLines(layOutLines(TURKISH_TABLE), degrees).reverse())).toEqual(BISCUIT);
  });

  test('reads a table without boxes', () => {
    expect(parseNutritionLabel(splitLines(TURKISH_TABLE))).toEqual(BISCUIT);
  });

  test('reads running text that follows the ingredients', () => {
    const text = `
İçindekiler: Buğday unu, şeker, bitkisel yağ (%18), tuz, kabartıcı (E500).
Besin öğeleri (100 g'da): Enerji 1934 kJ / 461 kcal, Yağ 18,4 g (Doymuş
yağ 8,2 g), Karbonhidrat 65,3 g (Şekerler 21,5 g), Lif 2,8 g, Protein
7,1 g, Tuz 0,8 g. Net miktar: 150 g`;
    expect(parseTable(text)).toEqual(BISCUIT);
  });

  test('pairs names and values by order when all the names come first', () => {
    const names = 'Enerji\nYağ\nDoymuş yağ\nKarbonhidrat\nŞekerler\nLif\nProtein\nTuz';
    const values = '100 g için\n1934/461\n18,4\n8,2\n65,3\n21,5\n2,8\n7,1\n0,8';
    expect(parseNutritionLabel(splitLines(`${names}\n${values}`))).toEqual(BISCUIT);
  });

  test('pairs names and values by order when a curved pack shifts the values by a row', () => {
    const text = `
                100 g için
Enerji
Yağ             461 kcal
Karbonhidrat    18,4 g
Protein         65,3 g
Tuz             7,1 g
                0,8 g`;
    expect(parseTable(text)).toMatchObject({ kcal: 461, fat: 18.4, carbs: 65.3, protein: 7.1, salt: 0.8 });
  });

  test('ignores the energy per serving printed above the table', () => {
    expect(parseTable(`Bir adet: Enerji 115 kcal\n${TURKISH_TABLE}`)).toEqual(BISCUIT);
  });

  test('does not take added sugar for sugar', () => {
    expect(parseTable(TURKISH_TABLE.replace('- Şekerler (g) ', 'İlave şeker (g)')).sugar).toBeNull();
  });
});

describe('servings', () => {
  test.each(['1 porsiyon (25 g)', '1 adet (25 g)', "25 g'da", 'Serving size 25g'])(
    'converts a table headed %j',
    (heading) => {
      expect(parseTable(SERVING_TABLE.replace('1 porsiyon (25 g)', heading))).toMatchObject({
        kcal: 400,
        fat: 16,
        carbs: 56,
        protein: 8,
      });
    },
  );

  test('reads nothing from a table per serving without the weight', () => {
    expect(parseTable(SERVING_TABLE.replace(' (25 g)', ''))).toEqual(UNKNOWN_NUTRIENTS);
  });

  test('reads nothing when the serving weight gives impossible values', () => {
    expect(parseTable(SERVING_TABLE.replace('25 g', '5 g'))).toEqual(UNKNOWN_NUTRIENTS);
  });

  test('reads nothing from two columns without headings', () => {
    expect(parseTable(ENGLISH_TABLE.replace(/Typical.*/, ''))).toEqual(UNKNOWN_NUTRIENTS);
  });

  test('does not fill a missing per-100 value from the serving column', () => {
    expect(parseTable(ENGLISH_TABLE.replace('21.5g', ''))).toEqual({ ...BISCUIT, sugar: null });
  });
});

describe('notation', () => {
  test.each([
    ['kcal before kJ', '1934/461', '461/1934'],
    ['lost diacritics', 'Doymuş yağ', 'Doymus yag'],
    ['a misread letter', 'Karbonhidrat', 'Karbonhldrat'],
    ['a unit read as 9', 'Protein (g)', 'Protein (9)'],
    ['a parenthesis read as l', 'Tuz (g)', 'Tuzlg) '],
    ['a thousands separator in kJ', '1934/461 ', '1.934/461'],
    ['a zero read as O', '0,8', 'O,8'],
    ['a space after the decimal comma', '18,4 ', '18, 4'],
  ])('reads %s', (_, printedText, recognizedText) => {
    expect(parseTable(TURKISH_TABLE.replace(printedText, recognizedText))).toEqual(BISCUIT);
  });

  test.each(['8.29', '8.2 9'])('reads the final 9 of %s as g', (recognizedText) => {
    expect(parseTable(ENGLISH_TABLE.replace('8.2g', recognizedText)).saturatedFat).toBe(8.2);
  });

  test('keeps a final 9 where the unit is in the row name', () => {
    expect(parseTable(TURKISH_TABLE.replace('0,8 ', '0,89')).salt).toBe(0.89);
  });

  test('reads an upper bound as its value', () => {
    expect(parseTable(TURKISH_TABLE.replace('0,8 ', '<0,5')).salt).toBe(0.5);
  });

  test.each(['320 mg', '0.32 g'])('converts %s of sodium to salt', (sodium) => {
    expect(parseTable(ENGLISH_TABLE.replace('Salt  ', 'Sodium').replace('0.8g', sodium)).salt).toBe(0.8);
  });

  test('reads 100 g of fat as a value, not as a heading', () => {
    const text = '100 g için\nEnerji  900 kcal\nYağ  100 g\nKarbonhidrat  0 g\nProtein  0 g';
    expect(parseTable(text)).toMatchObject({ kcal: 900, fat: 100, carbs: 0, protein: 0 });
  });
});

describe('doubtful values', () => {
  test.each([
    ['protein', '7.1g', '71g'],
    ['fiber', '2.8g', '28g'],
    ['saturatedFat', '8.2g', '82g'],
    ['sugar', '21.5g', '215g'],
  ])('leaves %s empty when its decimal mark is lost', (nutrient, printedText, recognizedText) => {
    expect(parseTable(ENGLISH_TABLE.replace(printedText, recognizedText))).toEqual({
      ...BISCUIT,
      [nutrient]: null,
    });
  });

  test('leaves kcal empty when both kJ and the macronutrients contradict it', () => {
    expect(parseTable(ENGLISH_TABLE.replace('461', '161'))).toEqual({ ...BISCUIT, kcal: null });
  });

  test('leaves the masses empty when they contradict the energy', () => {
    expect(parseTable(ENGLISH_TABLE.replace('65.3g', '25.3g'))).toEqual({ ...UNKNOWN_NUTRIENTS, kcal: 461 });
  });

  test('leaves the masses empty when the rows are shifted and no energy confirms another pairing', () => {
    const text = '100 g için      18,4 g\nYağ             65,3 g\nKarbonhidrat    7,1 g\nProtein';
    expect(parseTable(text)).toEqual(UNKNOWN_NUTRIENTS);
  });

  test('reads nothing from a recipe', () => {
    expect(parseTable('Hazırlanışı\nŞeker  80 g\nTuz  2 g\nUn  250 g')).toEqual(UNKNOWN_NUTRIENTS);
  });
});

test('reads the energy from a left-aligned cell that is wider than its column', () => {
  const text = [
    '              100 g için            30 g için',
    'Enerji        1912 kJ / 455 kcal    574 kJ / 137 kcal',
    'Yağ           15,0 g                4,5 g',
    'Karbonhidrat  71,0 g                21,3 g',
    'Protein       7,6 g                 2,3 g',
  ].join('\n');
  expect(parseNutritionLabel(layOutLines(text)).kcal).toBe(455);
});

test.each([
  ['Yağ l8,4 g', 18.4],
  ['Yağ 1B,4 g', 18.4],
  ['Yağ 2O g', 20],
  ['Yağ (g) 1S,S', 15.5],
  ['Yağ18,4 g', 18.4],
  ['Yağ 18 ,4 g', 18.4],
  ['Yağ 18 4 g', 18.4],
  ['Yağ (g) 18 4', null],
])('the damaged number in "%s" is read as %s, never in part', (row, expectedFat) => {
  const lines = ['100 g için', 'Enerji 461 kcal', row].map((text) => ({ text }));
  expect(parseNutritionLabel(lines).fat).toBe(expectedFat);
});
