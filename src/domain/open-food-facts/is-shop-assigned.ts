import { parseInStoreBarcode } from '../barcode/in-store-barcode';

/** The item code of weighed goods, padded to a storage key. */
const PADDED_ITEM_CODE_PATTERN = /^02[789]\d{5}$/;

/** A code that a shop assigned means another product elsewhere, so it is never contributed. */
export function isShopAssigned(barcode: string): boolean {
  return parseInStoreBarcode(barcode) !== null || PADDED_ITEM_CODE_PATTERN.test(barcode);
}
