import { createSearchMatcher } from './create-search-matcher';

test.each([
  ['incir', 'İNCİR'],
  ['pinar', 'PINAR'],
  ['lipton', 'LIPTON'],
  ['SUT', 'Tam yağlı süt'],
  [' süt  yagli ', 'Tam yağlı süt'],
])('"%s" matches "%s"', (searchText, text) => {
  expect(createSearchMatcher(searchText)(text)).toBe(true);
});

test('requires every word', () => {
  expect(createSearchMatcher('yarım süt')('Tam yağlı süt')).toBe(false);
});
