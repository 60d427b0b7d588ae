import { expandUpcE, isValidGtin } from './gtin';
import { normalizeBarcode } from './parse-barcode';

/**
 * Returns the storage key for a camera event, or `null` for a misread.
 * `type` only tells UPC-E from EAN-8: iOS reports UPC-A as `ean13` with 12 digits.
 */
export function parseScannedBarcode(type: string, data: string): string | null {
  const digits = type === 'upc_e' && data.length === 8 ? expandUpcE(data) : data;
  return digits !== null && isValidGtin(digits) ? normalizeBarcode(digits) : null;
}
