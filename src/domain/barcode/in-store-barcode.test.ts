import { parseInStoreBarcode } from './in-store-barcode';

test.each([
  ['2812345007501', 750],
  ['2812345012000', 1200],
])('%s is %d g of item 2812345', (barcode, grams) => {
  expect(parseInStoreBarcode(barcode)).toEqual({
    itemCode: '2812345',
    quantity: { amountMilli: grams * 1000, unit: 'g' },
  });
});

test.each(['2712345000000', '2912345189900'])('%s has no plausible weight', (barcode) => {
  expect(parseInStoreBarcode(barcode)).toMatchObject({ quantity: null });
});

test('a prefix without a known layout keeps the whole barcode as the item code', () => {
  expect(parseInStoreBarcode('2000000001234')).toEqual({ itemCode: '2000000001234', quantity: null });
});

test.each(['8690000000012', '28123450'])('%s is not an in-store barcode', (barcode) => {
  expect(parseInStoreBarcode(barcode)).toBeNull();
});
