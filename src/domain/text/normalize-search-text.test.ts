import { normalizeSearchText } from './normalize-search-text';

test.each([
  ['İNCİR', 'incir'],
  ['PINAR', 'pinar'],
  ['Pınar', 'pinar'],
  ['LIPTON', 'lipton'],
  ['ÇĞÖŞÜ çğöşü', 'cgosu cgosu'],
  ['Kâğıt', 'kagit'],
])('folds %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('collapses white space', () => {
  expect(normalizeSearchText('  beyaz\u00a0 peynir\n')).toBe('beyaz peynir');
});

test('removes zero-width characters', () => {
  expect(normalizeSearchText('\ufeffsü\u200bt')).toBe('sut');
});
