import { removeShoppingItems } from '../../src/commands/remove-shopping-items';
import { listItems } from './shopping-builders';
import { buildProductRecord, consumeStock, stockProduct } from './stock-builders';
import type { TestHome } from './test-database';

const BARCODES = { Yayla: '8690000000012', Ova: '8690000000029' };

export function stockMilk(home: TestHome, { brand = 'Yayla', date = null, kind = 'useBy' } = {}) {
  const record = buildProductRecord({ barcode: BARCODES[brand], name: `${brand} Tam Yağlı Süt`, brand });
  return stockProduct(home, { product: { kind: 'record', record }, expiry: date && { date, kind } });
}

export function finishMilk(home: TestHome) {
  return consumeStock(home, stockMilk(home).productId);
}

export function removeAllItems(home: TestHome) {
  return home.run(removeShoppingItems, { itemIds: listItems(home).map(({ id }) => id) });
}

export function listReasons(home: TestHome) {
  return listItems(home).map((item) => item.automaticReason);
}
