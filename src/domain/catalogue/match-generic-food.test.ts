import { listGenericFoods } from './generic-foods';
import { matchGenericFood } from './match-generic-food';

test.each([
  ['Sütaş Süt 1 L', 'sut'],
  ['Yörem Taze Kaşar Peyniri 600 G', 'kasar'],
  ['Finike Portakalı Kg', 'portakal'],
  ['Mercimek Yeşil 1 Kg', 'yesil-mercimek'],
  ['Yoğurt Yarım Yağlı 1500 g', 'yarim-yagli-yogurt'],
  ['Piliç Izgaralık Pirzola', 'tavuk-but'],
  ['Pril Bulaşık Deterjanı Elma', 'bulasik-deterjani'],
])('the title %j is %s', (title, expectedId) => {
  expect(matchGenericFood(title)?.id).toBe(expectedId);
});

test.each([
  ['T.YAGLI SUT 1L', 'sut'],
  ['Y.YAGLI SUT 1L', 'yarim-yagli-sut'],
  ['B.PEYN.500G', 'beyaz-peynir'],
  ['DOM.SALCA 830GR', 'domates-salcasi'],
  ['AYCICEK YAG 5L YAYLAM', 'aycicek-yagi'],
  ['500G BURGU MAKARN', 'makarna'],
  ['YAYLAM 1L SUT', 'sut'],
])('the receipt name %j is %s', (name, expectedId) => {
  expect(matchGenericFood(name)?.id).toBe(expectedId);
});

test.each([
  ['Taze Makarna', 'fresh pasta spoils sooner than dry pasta'],
  ['Haşlanmış Yumurta', 'it is cooked'],
  ['Dondurulmuş Enginar', 'it is frozen'],
  ['Hindi Kıyma', 'it is from another animal'],
  ['Glutensiz Ekmek', 'it is from another grain'],
  ['Havuç Suyu', 'it is not water'],
  ['Domates Fidesi', 'its head noun is unknown'],
  ['Cappy Vişne', 'the fruit is a flavour'],
  ['Çilek Muz', 'it names two foods'],
  ['YAYLAM MAK.500 GR.KALEM', 'the noun after the size is a variety of an unknown product'],
  ['OVAM CORB.65G MERCIMEK', 'the noun after the size is a variety of an unknown product'],
  ['Zımbırtı', 'no word is known'],
])('%j has no match, because %s', (name) => {
  expect(matchGenericFood(name)).toBeNull();
});

test.each([
  'yoğurtlu makarna',
  'dünden kalan makarna',
  'pişirilmiş pirinç',
  'pastırmalı kuru fasulye',
  'fırın patates',
  'rafadan yumurta',
  'sucuklu yumurta',
  'sıvı yumurta',
  'ev yapımı mayonez',
  'ev mayonezi',
  'açılmış ton balığı',
  'çözdürülmüş milföy',
  'açık salam',
])('the prepared food %j does not get the shelf life of the raw or sealed one', (name) => {
  expect(matchGenericFood(name)).toBeNull();
});

test.each([
  ['Kavrulmuş Fındık', 'findik'],
  ['Olgunlaştırılmış Beyaz Peynir', 'beyaz-peynir'],
  ['Temizlenmiş Çipura', 'cipura'],
  ['Izgara Köfte', 'kofte'],
  ['Peynirli Kraker', 'kraker'],
])('%j is %s, because its processing does not shorten the shelf life', (name, expectedId) => {
  expect(matchGenericFood(name)?.id).toBe(expectedId);
});

test.each(['pizza', 'lahmacun', 'içli köfte', 'künefe'])(
  '%j is not assumed to be frozen, because it is also sold cooked',
  (name) => {
    expect(matchGenericFood(name)?.storageLocation).toBe('fridge');
  },
);

test('every catalogue name and synonym matches its own entry', () => {
  const mismatchedNames = listGenericFoods().flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => matchGenericFood(name) !== food),
  );
  expect(mismatchedNames).toEqual([]);
});

test.each([
  ['TOSTEKMEGI', 'Tost ekmeği'],
  ['UN MISIR 500G', 'Mısır unu'],
  ['CILEK SUT 180ML', 'Çilekli süt'],
  ['MUZ ANAMUR', 'Muz'],
])('the receipt name "%s" matches like "%s"', (printedName, fullName) => {
  expect(matchGenericFood(printedName)).not.toBeNull();
  expect(matchGenericFood(printedName)).toBe(matchGenericFood(fullName));
});
