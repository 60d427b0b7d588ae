import { analyzeIngredients } from './analyze-ingredients';

test.each([
  'Eser miktarda fındık ve susam içerebilir.',
  'İz miktarda fındık, susam içerir.',
  'Fındık, susam içerebilir.',
  'Alerjen uyarısı: Sert kabuklu meyveler (fındık, badem) ve susam ürünleri içerebilir.',
  'Fındık, susam tohumu ve diğer sert kabuklu meyveleri eser miktarda içerebilir.',
  'İçerebilir: fındık, susam',
  'Fındık ve susam içeren ürünlerle aynı hatta üretilmiştir.',
  'Fındık ve susam işlenen tesiste üretilmiştir.',
  'Tesisimizde fındık ve susam işlenmektedir.',
  'ESER MİKTARDA FINDIK,\nSUSAM İÇEREBİLİR',
  'May contain traces of nuts and sesame.',
  'Made in a facility that also processes nuts and sesame.',
])('"%s" lists traces', (statement) => {
  expect(analyzeIngredients(`Şeker, süt tozu. ${statement}`)).toMatchObject({
    allergens: ['milk'],
    traces: ['nuts', 'sesame'],
  });
});

test.each([
  'Şeker, süt tozu, eser miktarda fındık içerebilir',
  'Şeker, süt tozu eser miktarda fındık içerebilir',
  'Süt, tuz, fındık içerebilir',
  'Şeker, yağsız süt tozu, fındık içerebilir',
  'Şeker, aroma verici (süt) fındık içerebilir',
  'Şeker, süt\nFındık içerebilir',
  'Süt içerir, fındık içerebilir',
  'Eser miktarda fındık içerebilir, süt içerir',
  'Kakao (eser miktarda fındık), süt',
  'May contain nuts, contains milk',
  'May contain nuts Ingredients: milk',
])('"%s" keeps the milk an ingredient', (text) => {
  expect(analyzeIngredients(text)).toMatchObject({ allergens: ['milk'], traces: ['nuts'] });
});

test('an ingredient is not repeated as a trace', () => {
  expect(analyzeIngredients('Fındık. Badem içerebilir.')).toMatchObject({ allergens: ['nuts'], traces: [] });
});

test('"kabuklu" as an item of a statement means crustaceans', () => {
  expect(analyzeIngredients('Hamsi. Kabuklu ve yumuşakça içerebilir.').traces).toEqual([
    'crustaceans',
    'molluscs',
  ]);
});
