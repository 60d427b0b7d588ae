import { applyWriteForm } from './apply-write-form';
import { DEVELOPMENT_ACCOUNT } from './development-account';
import { getOtherProductType, normalizeCode, type ProductStore } from './product-store';
import { createHtmlReply, createJsonReply, type Reply } from './reply';
import { RESERVED_BARCODES } from './reserved-barcodes';

export const WRITE_PATH = '/cgi/product_jqm2.pl';

function createUnsavedReply(statusText: string): Reply {
  return createJsonReply(200, { status: 0, status_verbose: statusText });
}

/** Answers `POST /cgi/product_jqm2.pl`, which both creates and edits. */
export function handleWrite(store: ProductStore, form: URLSearchParams): Reply {
  if (!form.get('user_id')) return createUnsavedReply('no user credentials');
  if (
    form.get('user_id') !== DEVELOPMENT_ACCOUNT.userId ||
    form.get('password') !== DEVELOPMENT_ACCOUNT.password
  ) {
    return createHtmlReply(403);
  }

  const code = normalizeCode(form.get('code') ?? '');
  if (code === null) return createUnsavedReply('no code or invalid code');
  if (code === RESERVED_BARCODES.editRefused) return createUnsavedReply('Edit against edit rules');

  const storedProduct = store.get(code);
  const productType = getOtherProductType(storedProduct ?? {});
  // The real service redirects to another host. This location stays on the local server.
  if (productType !== null)
    return { httpStatus: 307, headers: { Location: `/${productType}${WRITE_PATH}` }, body: '' };

  const product = applyWriteForm(storedProduct ?? {}, form);
  if (JSON.stringify(product) === JSON.stringify(storedProduct)) return createUnsavedReply('not modified');
  store.set(code, product);
  return createJsonReply(200, { status: 1, status_verbose: 'fields saved' });
}
