import fc from 'fast-check';

import { MAX_INGREDIENTS_LENGTH } from '../limits';
import { analyzeIngredients } from './analyze-ingredients';

describe('allergens', () => {
  test.each([
    ['İrmik, su', 'gluten'],
    ['Un, su, maya', 'gluten'],
    ['Karides, tuz', 'crustaceans'],
    ['Koruyucu (lizozim)', 'eggs'],
    ['Ton balığı, su', 'fish'],
    ['Yer fıstığı', 'peanuts'],
    ['Emülgatör (soya lesitini)', 'soybeans'],
    ['Peynir altı suyu tozu', 'milk'],
    ['P. altı suyu tozu', 'milk'],
    ['Sodyum kazeinat', 'milk'],
    ['Antep fıstığı', 'nuts'],
    ['Kereviz sapı', 'celery'],
    ['Hardal tohumu', 'mustard'],
    ['Tahin, pekmez', 'sesame'],
    ['Sodyum metabisülfit', 'sulphites'],
    ['Acı bakla unu', 'lupin'],
    ['Mürekkep balığı', 'molluscs'],
    ['Sugar, whey powder', 'milk'],
    ['Anchovies, salt', 'fish'],
  ])('"%s" contains only %s', (text, allergen) => {
    expect(analyzeIngredients(text)).toMatchObject({ allergens: [allergen], traces: [] });
  });

  test.each([
    'fındıklı',
    'fındığı',
    'fındıklardan',
    'FINDIK',
    'findik',
    '_fındık_',
    'fýndýk',
    'kavrulmuşfındık',
    'fındlk',
    'fın\u00addık',
  ])('reads "%s" as a nut', (spelling) => {
    expect(analyzeIngredients(`Şeker, ${spelling}`).allergens).toEqual(['nuts']);
  });

  test.each([
    'E220',
    'e 221',
    'E-222',
    'E.223',
    'E:224',
    'INS 225',
    'E202, 226',
    'koruyucu (227)',
    'E202,228',
    'SO₂',
  ])('reads "%s" as a sulphite', (spelling) => {
    expect(analyzeIngredients(`Kayısı, ${spelling}`).allergens).toEqual(['sulphites']);
  });

  test('reads a name that is wrapped over two lines', () => {
    expect(analyzeIngredients('Su, Acı\nBakla').allergens).toEqual(['lupin']);
  });

  test('reports both kinds for an unqualified "fıstık"', () => {
    expect(analyzeIngredients('Şeker, fıstık').allergens).toEqual(['peanuts', 'nuts']);
  });

  test('an unnamed cereal may contain gluten', () => {
    expect(analyzeIngredients('Tam tahıl unu, su').traces).toEqual(['gluten']);
  });

  test('quotes the causing words as they are spelled, without markup', () => {
    expect(analyzeIngredients('İÇME SUYU, _BUĞDAY_ UNU').findings).toEqual([
      { substance: 'gluten', presence: 'contains', words: 'BUĞDAY UNU' },
    ]);
  });
});

describe('look-alikes', () => {
  test.each([
    'hindistan cevizi',
    'Hindistan cevizi sütü',
    'muskat cevizi',
    'karabuğday unu',
    'kara buğday',
    'kakao yağı',
    'süt asidi',
    'bal kabağı',
    'şeker alkolü',
    'mısır irmiği',
    'maltodekstrin',
    'hindiba kökü',
    'çam fıstığı',
    'çörek otu',
    'arpacık soğan',
    'istiridye mantarı',
    'kabuklu mercimek',
    'ham kakao',
    'un işlem maddesi',
    'amonyum sülfit karamel',
    'kalsiyum sülfat',
    'vitamin E 220 mg',
    'cocoa butter',
    'rice flour',
    'nutmeg',
    'eggplant',
    'cream of tartar',
  ])('"%s" is evidence of nothing', (phrase) => {
    expect(analyzeIngredients(`Şeker, ${phrase}, tuz`).findings).toEqual([]);
  });

  test.each([
    ['badem sütü', ['nuts']],
    ['yulaf sütü', ['gluten']],
    ['peanut butter', ['peanuts']],
    ['sert kabuklu meyveler', ['nuts']],
    ['arı sütü', []],
    ['badem, süt', ['milk', 'nuts']],
    ['badem süt tozu', ['milk', 'nuts']],
    ['almond\nmilk', ['milk', 'nuts']],
    ['hindistan cevizi, ceviz', ['nuts']],
    ['çikolatalı sütü', ['milk']],
    ['bademli sütün', ['milk', 'nuts']],
    ['hazelnut milk chocolate', ['milk', 'nuts']],
    ['cocoa milk powder', ['milk']],
    ['süt mısır nişastası şeker', ['milk']],
  ])('%j contains %j', (text, allergens) => {
    expect(analyzeIngredients(text).allergens).toEqual(allergens);
  });
});

describe('diets', () => {
  test.each([
    ['Su, şeker', []],
    ['Çiçek balı', ['vegan']],
    ['Tavuk yumurtası', ['vegan']],
    ['İnek sütü', ['vegan', 'lactoseFree']],
    ['Bulgur', ['glutenFree']],
    ['Dana eti, tuz', ['vegan', 'vegetarian']],
    ['Şeker, sığır jelatini', ['vegan', 'vegetarian']],
    ['Şeker, jelatin (sığır)', ['vegan', 'vegetarian']],
    ['Şeker, jelatin', ['vegan', 'vegetarian', 'halal']],
    ['Renklendirici (E120)', ['vegan', 'vegetarian', 'halal']],
    ['Domuz eti, tuz', ['vegan', 'vegetarian', 'halal']],
    ['Vişne, likör', ['halal']],
    ['Şeker. Süt içerebilir.', []],
    ['Şeker. Serin yerde muhafaza edin.', []],
    ['Eau, sucre et arômes naturels', []],
  ])('"%s" conflicts with %j', (text, diets) => {
    expect(analyzeIngredients(text).conflictingDiets).toEqual(diets);
  });
});

describe('verification', () => {
  test.each([
    'Su',
    'İçindekiler: Domates, tuz, asitlik düzenleyici (E330).',
    'Water, sugar, lemon juice',
    'Pirinç, çikolata (şeker, kakao)',
  ])('verifies "%s"', (text) => {
    expect(analyzeIngredients(text).isVerified).toBe(true);
  });

  test.each([
    ['a missing text', null],
    ['a blank text', ' \n'],
    ['gibberish', 'asdf qwer zxcv'],
    ['another language', 'Wasser, Zucker, Zitronensaft'],
    ['another script', 'su, şeker, 牛乳'],
    ['a nutrition table', 'Enerji 250 kcal, yağ 3 g, şeker 5 g, tuz 1 g'],
    ['storage advice', 'Serin ve kuru yerde saklayınız.'],
    ['a trace statement alone', 'Eser miktarda fındık içerebilir.'],
    ['a list with an unknown ingredient', 'Su, şeker, tuz, sirke, domates, biber, soğan, zrnkv, kekik'],
    ['a list with a damaged letter', 'Su, şeker, tuz, sirke, domates, biber, soğan, s?t, kekik'],
    ['a list with a lost letter', 'Su, şeker, st tozu'],
    ['a list cut off by an ellipsis', 'Su, şeker, tuz...'],
    ['a list cut off inside a bracket', 'Su, şeker, çikolata (kakao, şeker'],
    ['a list cut off after a comma', 'Su, şeker, tuz,'],
    ['a list cut off after a conjunction', 'Su, şeker, tuz ve'],
    ['a list whose traces are not named', 'Su, şeker. Eser miktarda alerjen içerebilir.'],
    ['a compound ingredient without its own list', 'Şeker, margarin, tuz'],
    ['a text at the length limit', 'tuz, '.repeat(MAX_INGREDIENTS_LENGTH / 5)],
  ])('does not verify %s', (_title, text) => {
    expect(analyzeIngredients(text).isVerified).toBe(false);
  });

  test('another language still adds findings', () => {
    expect(
      analyzeIngredients('Weizenmehl, Vollmilchpulver. Kann Spuren von Erdnüssen enthalten.'),
    ).toMatchObject({
      allergens: ['gluten', 'milk'],
      traces: ['peanuts'],
    });
  });
});

test('no following text hides a listed allergen', () => {
  const word = fc.constantFrom(
    'süt',
    'içermez',
    'içerebilir',
    'free',
    've',
    ',',
    '(',
    ')',
    'hiçbir',
    'laktozsuz',
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(word, fc.string())), (words) => {
      expect(analyzeIngredients(`Şeker, süt. ${words.join(' ')}`).allergens).toContain('milk');
    }),
  );
});

test('soy sauce without its own list may contain gluten', () => {
  expect(analyzeIngredients('Pirinç, soya sosu, tuz')).toMatchObject({
    allergens: ['soybeans'],
    traces: ['gluten'],
  });
});
