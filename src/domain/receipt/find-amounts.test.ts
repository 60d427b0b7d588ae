import { findAmounts } from './find-amounts';

test.each([
  ['*12,50', 1250],
  ['*1.249,90', 124_990],
  ['*1,249.90', 124_990],
  ['*1.249.90', 124_990],
  ['*1 249,90', 124_990],
  ['x12.50', 1250],
  ['12, 50', 1250],
  ['*12  50', 1250],
  ['*12  ,50', 1250],
  ['*12,5', 1250],
  ['*1O,5O', 1050],
  ['12,50 TL', 1250],
  ['₺12,50', 1250],
  ['- 12,50', 1250],
  ['*-12,50', -1250],
  ['-*12,50', -1250],
  ['*12,50-', -1250],
])('reads %j as %d kuruş', (text, kurus) => {
  expect(findAmounts(`TOPLAM  ${text}`)).toMatchObject([{ kurus, isPrice: true }]);
});

test.each(['05.01.2027', '05.01.27', '%1.00', '0,750', 'Z NO 1.204'])('finds no amount in %j', (text) => {
  expect(findAmounts(text)).toEqual([]);
});

test('does not take a size inside a name for a price', () => {
  expect(findAmounts('GAZOZ 1,25 LT PET')).toMatchObject([{ isPrice: false }]);
});
