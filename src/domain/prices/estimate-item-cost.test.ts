import { parseQuantity } from '../quantity/parse-quantity';
import { parseShoppingAmount } from '../shopping/parse-shopping-amount';
import { estimateItemCostKurus } from './estimate-item-cost';

test.each([
  ['', '1 L', null, 60_00],
  ['1,5 kg', '500 g', null, 180_00],
  ['2', '1 L', null, 120_00],
  ['3', '1 kg', 100, 18_00],
  ['15', '30 adet', null, 30_00],
  ['2 koli', '30 adet', null, 120_00],
  ['1 demet', '3 adet', null, 20_00],
  ['4 dilim', '500 g', null, null],
  ['1 L', '500 g', null, null],
])(
  '"%s" of a product bought as %s for ₺60, with gramsPerPiece %s, costs %s kuruş',
  (amountText, sizeText, gramsPerPiece, expected) => {
    const lastPrice = {
      date: '2027-01-02',
      priceKurus: 60_00,
      size: parseQuantity(sizeText)!,
      gramsPerPiece,
    };
    expect(estimateItemCostKurus(parseShoppingAmount(amountText), lastPrice)).toBe(expected);
  },
);
