import { MAX_NAME_LENGTH } from '../limits';
import { normalizeNameCase } from './normalize-name-case';
import type { ProductFields } from './product-fields';
import { cleanRecordText, truncateText } from './record-text';

function formatFirstName(candidates: string[]): string | null {
  const name = candidates.map(cleanRecordText).find(Boolean);
  return name ? normalizeNameCase(truncateText(name.replaceAll('\n', ' '), MAX_NAME_LENGTH)) : null;
}

/** `product_name` is in the product's main language, whatever language was requested. */
export function parseName(fields: ProductFields): string | null {
  return formatFirstName([
    fields.product_name_tr,
    fields.product_name,
    fields.product_name_en,
    fields.generic_name,
  ]);
}

/** The first entry of `brands` is the one on the pack; later entries name its owners. */
export function parseBrand(fields: ProductFields): string | null {
  return formatFirstName(fields.brands.split(','));
}
