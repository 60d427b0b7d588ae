import { normalizeBarcode } from '../../domain/barcode/parse-barcode';
import {
  createWriteFields,
  type ProductContribution,
} from '../../domain/open-food-facts/create-write-fields';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import type { ContributionResult } from '../../services/product-database';
import { readProduct } from './read-product';
import { type ConnectionOptions, sendRequest } from './send-request';

/** The same for every installation. The service's `app_uuid` is never sent, because it identifies a user. */
export type AppIdentity = {
  account?: { userId: string; password: string };
  appName?: string;
  appVersion?: string;
};

async function writeProduct(
  connection: ConnectionOptions,
  form: Record<string, string>,
): Promise<ContributionResult> {
  const result = await sendRequest(connection, '/cgi/product_jqm2.pl', form);
  if (result.status === 'unavailable') return result;
  if (result.status === 'responseTooLarge') return { status: 'unavailable', reason: 'serverError' };

  const { httpStatus, body } = result;
  if (httpStatus === 403) return { status: 'rejected', reason: 'invalidCredentials' };
  if (httpStatus === 307) return { status: 'rejected', reason: 'otherProductType' };
  if (body === null) return { status: 'unavailable', reason: 'serverError' };
  if (body.status === 1 || body.status_verbose === 'not modified') return { status: 'accepted' };
  if (body.status_verbose === 'no user credentials')
    return { status: 'rejected', reason: 'invalidCredentials' };
  if (body.status_verbose.includes('invalid code')) return { status: 'rejected', reason: 'invalidBarcode' };
  return { status: 'rejected', reason: 'editRefused' };
}

/** Reads the product first, because the write API has no create-only mode and overwrites what it is given. */
export async function contributeProduct(
  connection: ConnectionOptions,
  { account, appName, appVersion }: AppIdentity,
  contribution: ProductContribution,
): Promise<ContributionResult> {
  if (!account) return { status: 'rejected', reason: 'noAccount' };
  const barcode = normalizeBarcode(contribution.barcode);
  if (barcode === null) return { status: 'rejected', reason: 'invalidBarcode' };
  if (isShopAssigned(barcode)) return { status: 'rejected', reason: 'inStoreBarcode' };

  const stored = await readProduct(connection, barcode);
  if (stored.status === 'unavailable') return stored;
  if (stored.status === 'responseTooLarge') return { status: 'rejected', reason: 'responseTooLarge' };
  if (stored.status === 'absent' && stored.reason !== 'unknownBarcode')
    return { status: 'rejected', reason: stored.reason };

  const productFields = createWriteFields(contribution, stored.status === 'found' ? stored.product : {});
  if (Object.keys(productFields).length === 0) return { status: 'accepted' };
  return writeProduct(connection, {
    code: barcode,
    lc: 'tr',
    cc: 'tr',
    // `lang` would change the main language of an existing product.
    ...(stored.status === 'absent' && { lang: 'tr' }),
    ...productFields,
    user_id: account.userId,
    password: account.password,
    ...(appName && { app_name: appName }),
    ...(appVersion && { app_version: appVersion }),
  });
}
