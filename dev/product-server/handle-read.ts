import { getOtherProductType, normalizeCode, type ProductStore, type StoredProduct } from './product-store';
import { createJsonReply, type Reply } from './reply';

function selectFields(product: StoredProduct, fields: string | null): StoredProduct {
  if (!fields) return product;
  const fieldNames = fields.split(',');
  return Object.fromEntries(Object.entries(product).filter(([name]) => fieldNames.includes(name)));
}

/** Answers `GET /api/v2/product/{code}.json`. `fields` is the comma-separated query parameter. */
export function handleRead(store: ProductStore, requestedCode: string, fields: string | null): Reply {
  const code = normalizeCode(requestedCode);
  if (code === null) {
    return createJsonReply(200, {
      code: requestedCode,
      status: 0,
      status_verbose: 'no code or invalid code',
    });
  }

  const product = store.get(code);
  if (!product) return createJsonReply(404, { code, status: 0, status_verbose: 'product not found' });

  const productType = getOtherProductType(product);
  if (productType !== null) {
    return createJsonReply(404, {
      code,
      status: 0,
      status_verbose: `product found with a different product type: ${productType}`,
    });
  }
  return createJsonReply(200, {
    code,
    status: 1,
    status_verbose: 'product found',
    product: selectFields(product, fields),
  });
}
