import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { classifyForNutriScore } from './classify-for-nutri-score';

const product = {
  name: null,
  category: null,
  categoryTags: [],
  packageSize: null,
  per100: UNKNOWN_NUTRIENTS,
};

test.each([
  [['en:beverages', 'en:alcoholic-beverages'], 'exempt'],
  [['en:beverages', 'en:instant-beverages'], 'unprepared'],
  [['en:beverages', 'en:spring-waters'], 'water'],
  [['en:spring-waters', 'en:flavored-waters'], 'beverage'],
  [['en:dairies', 'en:milks'], 'beverage'],
  [['en:dairies', 'en:cheeses'], 'cheese'],
  [['en:nuts'], 'fatOilNutsSeeds'],
  [['en:nuts', 'en:chestnuts'], 'general'],
])('the tags %j select %s', (categoryTags, expected) => {
  expect(classifyForNutriScore({ ...product, categoryTags })).toBe(expected);
});

test.each([
  ['Bulaşık deterjanı', 'cleaning', {}, 'exempt'],
  ['Devam sütü', 'baby', {}, 'exempt'],
  ['Elma sirkesi', 'staples', {}, 'exempt'],
  ['Mercimek çorbası', 'staples', { kcal: 340 }, 'unprepared'],
  ['Granül kahve', 'beverages', { kcal: 350 }, 'unprepared'],
  ['Kaynak suyu', 'beverages', { kcal: 0 }, 'water'],
  ['Vişne suyu', 'beverages', {}, 'beverage'],
  ['Ayran', 'dairy', {}, 'beverage'],
  ['Tam yağlı keçi sütü peyniri', 'dairy', { fat: 22 }, 'cheese'],
  ['Kaymaklı yoğurt', 'dairy', { fat: 4 }, 'general'],
  ['Tereyağı', 'dairy', { fat: 82 }, 'fatOilNutsSeeds'],
  ['Kavrulmuş fındık', 'snacks', { fat: 62 }, 'fatOilNutsSeeds'],
  ['Gofret fındık', 'snacks', { fat: 28 }, 'general'],
  ['Dana kıyma', 'meat', {}, 'redMeat'],
])('"%s" in %s with %j is %s', (name, category, nutrients, expected) => {
  const per100 = { ...UNKNOWN_NUTRIENTS, ...nutrients };
  expect(classifyForNutriScore({ ...product, name, category, per100 })).toBe(expected);
});

test.each([
  ['other', 'beverage'],
  ['frozen', 'general'],
])('a product in %s that is measured in millilitres is %s', (category, expected) => {
  expect(classifyForNutriScore({ ...product, category, unit: 'ml' })).toBe(expected);
});
