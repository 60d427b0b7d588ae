import type { UnavailableResult } from '../../services/product-database';
import { type ConnectionOptions, sendRequest } from './send-request';

const REQUESTED_FIELDS = [
  ...['product_name', 'product_name_tr', 'product_name_en', 'generic_name', 'brands', 'categories_tags'],
  ...['quantity', 'product_quantity', 'product_quantity_unit', 'serving_size', 'serving_quantity'],
  ...['nutriscore_grade', 'nova_group', 'nutriments', 'ingredients_text', 'ingredients_text_tr'],
  ...['allergens_tags', 'traces_tags', 'labels_tags', 'ingredients_analysis_tags', 'additives_tags'],
].join(',');

type ReadResult =
  | { status: 'found'; product: unknown }
  | { status: 'absent'; reason: 'unknownBarcode' | 'invalidBarcode' | 'otherProductType' }
  | UnavailableResult
  | { status: 'responseTooLarge' };

export async function readProduct(connection: ConnectionOptions, barcode: string): Promise<ReadResult> {
  if (!/^\d+$/.test(barcode)) return { status: 'absent', reason: 'invalidBarcode' };

  const result = await sendRequest(
    connection,
    `/api/v2/product/${barcode}.json?fields=${REQUESTED_FIELDS}&lc=tr&cc=tr`,
  );
  if (result.status !== 'received') return result;

  // An unknown barcode comes with HTTP 404 and an invalid one with HTTP 200, so the body decides.
  const { httpStatus, body } = result;
  if (body === null || ![200, 404].includes(httpStatus))
    return { status: 'unavailable', reason: 'serverError' };
  if (body.status === 1) return { status: 'found', product: body.product };
  if (body.status_verbose.includes('different product type'))
    return { status: 'absent', reason: 'otherProductType' };
  if (body.status_verbose.includes('invalid code')) return { status: 'absent', reason: 'invalidBarcode' };
  return { status: 'absent', reason: 'unknownBarcode' };
}
