import { searchGenericFoods } from './search-generic-foods';

function searchIds(text: string, limit = 10): string[] {
  return searchGenericFoods(text, limit).map((food) => food.id);
}

test.each([
  ['dom', 'domates'],
  ['su', 'su'],
  ['SÜT', 'sut'],
  ['yum', 'yumurta'],
  ['hıy', 'salatalik'],
  ['salça dom', 'domates-salcasi'],
])('the first suggestion for %j is %s', (text, expectedId) => {
  expect(searchIds(text)[0]).toBe(expectedId);
});

test('a later word of a name matches', () => {
  expect(searchIds('merc')).toContain('yesil-mercimek');
});

test('the middle of a word does not match', () => {
  expect(searchIds('mates')).toEqual([]);
});

test('a food whose name and synonyms all match is listed once', () => {
  expect(searchIds('muz').filter((id) => id === 'muz')).toHaveLength(1);
});

test('the result has at most limit entries', () => {
  expect(searchIds('k', 3)).toHaveLength(3);
});

test('blank text has no suggestions', () => {
  expect(searchIds('  ')).toEqual([]);
});
