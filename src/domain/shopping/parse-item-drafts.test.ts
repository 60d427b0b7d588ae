import { parseItemDrafts } from './parse-item-drafts';

test('500 items are accepted', () => {
  expect(parseItemDrafts('ekmek\n'.repeat(500)).value).toHaveLength(500);
});

test.each([
  ['501 items', 'tooManyItems', 'ekmek\n'.repeat(501)],
  ['a megabyte of text', 'tooManyItems', 'ekmek\n'.repeat(170_000)],
  ['50,000 numbers', 'tooManyItems', '1 '.repeat(50_000)],
  ['a name of 201 characters', 'nameTooLong', 'k'.repeat(201)],
  ['invisible characters', 'noItem', ' \u200b\n'],
])('refuses %s as %s', (_, cause, text) => {
  expect(parseItemDrafts(text)).toEqual({ isValid: false, cause });
});
