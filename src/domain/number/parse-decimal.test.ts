import { parseDecimalInput } from './parse-decimal';

test.each([
  ['0', 0],
  ['3,3', 3.3],
  ['3.3', 3.3],
  [' 72,5\u00a0', 72.5],
  [',5', 0.5],
  ['5,', 5],
  ['0.125', 0.125],
  ['1,125', 1.125],
  ['1.234,5', 1234.5],
  ['1 500', 1500],
  ['1½', 1.5],
  ['YARIM', 0.5],
])('reads "%s" as %d', (text, value) => {
  expect(parseDecimalInput(text)).toEqual({ isValid: true, value });
});

test.each([
  [' ', 'empty'],
  [',', 'unrecognized'],
  ['1,2,3', 'unrecognized'],
  ['1e3', 'unrecognized'],
  ['0x10', 'unrecognized'],
  ['10²', 'unrecognized'],
  ['1 5', 'unrecognized'],
  ['1/0', 'unrecognized'],
  ['1.500', 'ambiguous'],
  ['−3', 'negative'],
  ['12345678901', 'tooLarge'],
  ['0,1234567', 'tooPrecise'],
])('refuses "%s" as %s', (text, cause) => {
  expect(parseDecimalInput(text)).toEqual({ isValid: false, cause });
});

test('refuses zero when isZeroAllowed is false', () => {
  expect(parseDecimalInput('0,0', { isZeroAllowed: false })).toEqual({ isValid: false, cause: 'zero' });
});

test('refuses text over 100 characters', () => {
  expect(parseDecimalInput('1'.repeat(101))).toEqual({ isValid: false, cause: 'tooLong' });
});
