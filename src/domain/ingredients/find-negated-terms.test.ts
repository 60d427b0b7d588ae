import { analyzeIngredients } from './analyze-ingredients';

test.each([
  'Glüten içermez.',
  'Glutensizdir.',
  'Gluten içermez, çocuklar için uygun değildir.',
  'Yumurtasız ve sütsüz.',
  'Gluten ve koruyucu içermez.',
  'Gluten, koruyucu ve renklendirici içermez.',
  'Gluten, süt ürünü ve yumurta içermez.',
  'Domuz yağı ve katkıları yoktur.',
  'Ürünlerimizin hiçbir çeşidinde alkol, domuz yağı ve türevleri bulunmaz.',
  'Domuzdan elde edilen hiçbir katkı maddesi yoktur.',
  'Gluten-free.',
  'Free from milk, egg and soy.',
  'Does not contain nuts or peanuts.',
  'None of our products contain alcohol, lard or additives derived from pork.',
  'Glutenfrei.',
])('"%s" is evidence of nothing', (statement) => {
  expect(analyzeIngredients(`Mısır, tuz. ${statement}`).findings).toEqual([]);
});

test.each([
  ['Arpa maltı, su. Gluten içermez.', 'gluten'],
  ['Şeker, süt tozu, gluten içermez', 'milk'],
  ['Şeker, süt tozu gluten içermez', 'milk'],
  ['İnek sütü laktoz içermez', 'milk'],
  ['Pastörize süt koruyucu içermez', 'milk'],
  ['Yer fıstığı, şeker ve katkı içermez', 'peanuts'],
  ['Ezme. İçindekiler: yer fıstığı, şeker ve laktoz içermez', 'peanuts'],
  ['Organik ürün.\nYer fıstığı, şeker ve katkı içermez', 'peanuts'],
  ['Süt (laktoz içermez)', 'milk'],
  ['Laktozsuz süt', 'milk'],
  ['Yağsız süt', 'milk'],
  ['Fındık ve gluten içermeyen aroma', 'nuts'],
  ['Glutensiz un, irmik', 'gluten'],
  ['Glutensiz ürünlerle aynı hatta üretilmiştir. Bulgur', 'gluten'],
  ['Şeker, süt tozu ve koruyucu içermez', 'milk'],
  ['%100 fındık katkısız', 'nuts'],
  ['Glutensiz değildir', 'gluten'],
  ['Not nut free', 'nuts'],
  ['Glutensiz olduğu garanti edilemez', 'gluten'],
  ['Not suitable for a gluten free diet', 'gluten'],
  ['We cannot guarantee that this product is free from nuts', 'nuts'],
  ['Free from gluten and additives, milk, sugar', 'milk'],
  ['Free range eggs', 'eggs'],
  ['Fat free milk', 'milk'],
  ['Non-fat milk', 'milk'],
  ['No added sugar and milk', 'milk'],
  ['Parti no süt tozu', 'milk'],
])('%j still has %s', (text, allergen) => {
  expect(analyzeIngredients(text).allergens).toEqual([allergen]);
});

test.each([
  'Domuz eti, tuz, gluten içermez',
  'Hiçbir katkı içermez, alkol %5',
  'Does not contain additives and contains pork',
])('"%s" still conflicts with halal', (text) => {
  expect(analyzeIngredients(text).conflictingDiets).toContain('halal');
});

test('"glutensiz" rules out the gluten of a usual recipe', () => {
  expect(analyzeIngredients('Glutensiz makarna, tuz').findings).toEqual([]);
});

test('a gluten-free cereal stays a trace, because it is still the cereal', () => {
  expect(analyzeIngredients('Glutensiz yulaf ezmesi')).toMatchObject({ allergens: [], traces: ['gluten'] });
});

test('"laktozsuz" qualifies only its own ingredient', () => {
  expect(analyzeIngredients('Laktozsuz süt').conflictingDiets).not.toContain('lactoseFree');
  expect(analyzeIngredients('Laktozsuz süt, krema').conflictingDiets).toContain('lactoseFree');
});
