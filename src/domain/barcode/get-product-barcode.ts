import { parseInStoreBarcode } from './in-store-barcode';
import { normalizeBarcode } from './parse-barcode';

/** Returns the barcode under which the product is stored. All weighings of one in-store item share it. */
export function getProductBarcode(barcode: string): string {
  return normalizeBarcode(parseInStoreBarcode(barcode)?.itemCode ?? barcode) ?? barcode;
}
