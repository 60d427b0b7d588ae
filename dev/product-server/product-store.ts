import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { normalizeBarcode } from '../../src/domain/barcode/parse-barcode';
import sampleProducts from './sample-products.json';

const rowSchema = z.object({
  code: z.union([z.string(), z.number().transform(String)]),
  product: z.record(z.string(), z.unknown()),
});

type ProductRow = z.infer<typeof rowSchema>;

export type StoredProduct = ProductRow['product'];

/** Products by normalised code. Writes last until the server stops. */
export type ProductStore = Map<string, StoredProduct>;

/** Returns `null` for an invalid code. Unlike the app, the service discards characters other than digits. */
export function normalizeCode(code: string): string | null {
  return normalizeBarcode(code.replace(/\D/g, ''));
}

/** Returns `beauty`, `petfood` or `product` for a record that belongs to another database, else `null`. */
export function getOtherProductType(product: StoredProduct): string | null {
  const productType = product.product_type;
  return typeof productType === 'string' && productType !== 'food' ? productType : null;
}

async function readRows(recordsFile: string): Promise<ProductRow[]> {
  const lines = (await readFile(recordsFile, 'utf8')).split('\n');
  return lines.flatMap((line, lineIndex) => {
    // `trim` also removes a byte order mark and a carriage return.
    const json = line.trim();
    try {
      return json === '' ? [] : [rowSchema.parse(JSON.parse(json))];
    } catch (cause) {
      throw new Error(
        `${recordsFile}, line ${lineIndex + 1}: expected a JSON object with "code" and "product"`,
        { cause },
      );
    }
  });
}

/** Loads the JSONL file `recordsFile`, or the sample products without one. */
export async function loadProductStore(recordsFile?: string): Promise<ProductStore> {
  const rows: ProductRow[] = recordsFile ? await readRows(recordsFile) : sampleProducts;
  return new Map(rows.map(({ code, product }) => [normalizeCode(code) ?? code, product]));
}
