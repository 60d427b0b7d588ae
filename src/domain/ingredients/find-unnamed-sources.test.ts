import { analyzeIngredients } from './analyze-ingredients';

function listDoubtfulAllergens(text: string) {
  return analyzeIngredients(text).unnamedSources.map(({ allergen }) => allergen);
}

test.each([
  ['Şeker, lesitin', ['soybeans']],
  ['Şeker, emülgatör (lesitinler)', ['soybeans']],
  ['Şeker, emülgatör: E 322', ['soybeans']],
  ['Sugar, sunflower oil, lecithin', ['soybeans']],
  ['Ayçiçek yağı lesitin tuz', ['soybeans']],
  ['Şeker, lesitin ayçiçek yağı, tuz', ['soybeans']],
  ['Su, nişasta mısır unu, tuz', ['gluten']],
  ['Şeker, emülgatör lesitn', ['soybeans']],
  ['Su, nişsta', ['gluten']],
  ['Su, hayvansal protein', ['milk', 'eggs']],
  ['Su, nişasta', ['gluten']],
  ['Mısır, modifiye nişasta, patates', ['gluten']],
  ['Mısır nişastası, modifiye nişasta', ['gluten']],
  ['Patates (nişasta, tuz)', ['gluten']],
  ['Su, kıvam artırıcı (E1422)', ['gluten']],
  ['Tuz, hidrolize bitkisel protein', ['gluten', 'soybeans']],
  ['Su, enerji karışımı (taurin, kafein), nişasta', ['gluten']],
  ['Salt, nutritional yeast, lecithin (2%)', ['soybeans']],
  ['Su, enerji karışımı, bitkisel protein', ['gluten', 'soybeans']],
  ['Hurma, protein tozu', ['gluten', 'soybeans', 'milk']],
])('"%s" leaves %j open', (text, expectedAllergens) => {
  expect(listDoubtfulAllergens(text)).toEqual(expectedAllergens);
});

test.each([
  'Şeker, ayçiçek lesitini',
  'Şeker, lesitin (ayçiçek)',
  'Şeker, ayçiçek lesitini (E322)',
  'Şeker, E322 (kolza lesitini)',
  'Sugar, sunflower lecithin',
  'Su, modifiye mısır nişastası',
  'Su, modifiye nişasta (patates)',
  'Şeker, ayçiçek lesitn',
  'Su, hayvansal yağ (dana)',
  'Su, mısır bazlı nişasta',
  'Su, bitkisel protein (bezelye)',
  'Su, aroma verici, baharat, bitkisel yağ, glikoz şurubu, maltodekstrin',
  'Su, şeker. Enerji 40 kcal, protein 0 g',
])('"%s" leaves no allergen open', (text) => {
  expect(listDoubtfulAllergens(text)).toEqual([]);
});

test('an unnamed source is not a finding', () => {
  expect(analyzeIngredients('Şeker, lesitin, nişasta').findings).toEqual([]);
});

test.each(['un', 'malt', 'malt ekstraktı', 'irmik'])('a bare "%s" counts as a cereal with gluten', (name) => {
  expect(analyzeIngredients(`Şeker, ${name}, tuz`).allergens).toEqual(['gluten']);
});
