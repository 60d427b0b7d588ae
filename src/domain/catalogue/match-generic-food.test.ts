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
  ['Zımbırtı', 'no word is known'],
])('%j has no match, because %s', (name) => {
  expect(matchGenericFood(name)).toBeNull();
});

test('every catalogue name and synonym matches its own entry', () => {
  const mismatchedNames = listGenericFoods().flatMap((food) =>
    [food.name, ...food.synonyms].filter((name) => matchGenericFood(name) !== food),
  );
  expect(mismatchedNames).toEqual([]);
});
