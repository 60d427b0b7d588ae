import { analyzeIngredients } from './analyze-ingredients';

function analyzeListWith(item: string) {
  return analyzeIngredients(`Su, şeker, tuz, sirke, domates, ${item}, biber, soğan, kekik, nane`);
}

test.each(['St', 'üt', 'Sü', 'sü tozu', 'n', 'emülgatör sya lesitini', 'vanilyalı krma', 'eg'])(
  'a list with "%s" is not verified',
  (item) => {
    expect(analyzeListWith(item).isVerified).toBe(false);
  },
);

test.each(['b. unu', 'P.A.S. TOZU', 'yağsız s. tozu', 'y.s.t.'])(
  'a list with the abbreviation "%s" is not verified',
  (item) => {
    expect(analyzeListWith(item).isVerified).toBe(false);
  },
);

test('groundwater is not whey', () => {
  expect(analyzeListWith('yer altı suyu').allergens).toEqual([]);
});

test.each(['yumrta', 'vanilyalı yumrta akı'])('"%s" is long enough to be read as egg', (item) => {
  expect(analyzeListWith(item).allergens).toEqual(['eggs']);
});

test.each(['vitaminler (A, D, E)', 'B12 vitamini', 'demir (14 mg)', 'tomatoes in brine', 'CO2'])(
  'a list with "%s" stays verified',
  (item) => {
    expect(analyzeListWith(item).isVerified).toBe(true);
  },
);
