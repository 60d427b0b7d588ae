import { parseTransferCode, splitTransferCode } from './transfer-code';

const CODE = '01ABCDEFGHJKMNPQRSTVWXYZ20';

test.each([
  '01ab cdef ghjk mnpq rstv wxyz20',
  'O1AB-CDEF-GHJK-MNPQ-RSTV-WXYZ2o',
  ' 0lABCDEFGHJKMNPQRSTVWXYZ20\n',
  '0İABCDEFGHJKMNPQRSTVWXYZ20',
  '0ıABCDEFGHJKMNPQRSTVWXYZ20',
])('reads %j', (text) => {
  expect(parseTransferCode(text)).toBe(CODE);
});

test.each(['', CODE.slice(1), `${CODE}0`, CODE.replace('V', 'U')])('refuses %j', (text) => {
  expect(parseTransferCode(text)).toBeNull();
});

test('splits a code into groups', () => {
  expect(splitTransferCode(CODE)).toEqual(['01AB', 'CDEF', 'GHJK', 'MNPQ', 'RSTV', 'WXYZ20']);
});
