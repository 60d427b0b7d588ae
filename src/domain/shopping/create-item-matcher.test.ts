import { deriveNamedProduct } from '../product/named-product';
import { createItemMatcher } from './create-item-matcher';

test.each([
  ['Tam Yağlı Süt 1 L', 'süt', true],
  ['Yarım Yağlı Süt 1 L', 'süt', true],
  ['UHT Süt', 'süt', true],
  ['Yarım Yağlı Yoğurt', 'yoğurt', true],
  ['Tam Buğday Ekmeği', 'ekmek', true],
  ['Tam Yağlı Süt 1 L', 'yarım yağlı süt', false],
  ['Çikolatalı Süt', 'süt', false],
  ['Badem Sütü', 'süt', false],
  ['Hamburger Ekmeği', 'ekmek', false],
  ['Elma', 'yeşil elma', false],
])('buying %j fulfils the item %j: %s', (productName, itemName, isExpected) => {
  const matchesProduct = createItemMatcher({ ...deriveNamedProduct(productName), brand: null });
  const item = deriveNamedProduct(itemName);
  expect(matchesProduct({ ...item, productId: item.id })).toBe(isExpected);
});
