import type { ReceivedRequest } from '../../dev/product-server/create-request-handler';
import { DEVELOPMENT_ACCOUNT } from '../../dev/product-server/development-account';
import { RESERVED_BARCODES } from '../../dev/product-server/reserved-barcodes';
import type { ProductContribution } from '../../src/domain/open-food-facts/create-write-fields';
import { UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import {
  createTestDatabase,
  MILK_BARCODE,
  SHAMPOO_BARCODE,
  startStubServer,
  startTestProductServer,
  UNKNOWN_BARCODE,
} from './test-servers';

const COMPLETE_TAHINI_BARCODE = '8699900000184';

const tahini: ProductContribution = {
  barcode: UNKNOWN_BARCODE,
  name: 'Çifte Kavrulmuş Tahin',
  brand: 'Değirmen & Oğlu',
  packageSize: { amountMilli: 300_000, unit: 'g' },
  per100: { ...UNKNOWN_NUTRIENTS, kcal: 660, salt: 0 },
  allergens: ['sesame'],
  traces: [],
  ingredientsText: null,
};

const commonParameters = {
  lc: 'tr',
  cc: 'tr',
  user_id: DEVELOPMENT_ACCOUNT.userId,
  password: DEVELOPMENT_ACCOUNT.password,
};

function listPostedForms(requests: ReceivedRequest[]) {
  return requests
    .filter(({ method }) => method === 'POST')
    .map(({ body }) => Object.fromEntries(new URLSearchParams(body)));
}

/** Knows no product, and gives every write the same reply. */
async function startWriteStubServer(httpStatus: number, body: string) {
  const postedPaths: (string | undefined)[] = [];
  const baseUrl = await startStubServer((request, response) => {
    if (request.method === 'GET') return response.writeHead(404).end('{"status":0}');
    postedPaths.push(request.url);
    return response.writeHead(httpStatus, { Location: '/redirected' }).end(body);
  });
  return { baseUrl, postedPaths };
}

test('a contributed product can be looked up', async () => {
  const database = createTestDatabase((await startTestProductServer()).baseUrl);
  expect(await database.contributeProduct(tahini)).toEqual({ status: 'accepted' });
  expect(await database.lookUpProduct(tahini.barcode)).toMatchObject({ status: 'found', record: tahini });
});

test('the form holds only product fields and the identity of the app', async () => {
  const { baseUrl, requests } = await startTestProductServer();
  const productWithLocalFields = { ...tahini, id: 'product-1', homeId: 'home-1' };
  await createTestDatabase(baseUrl, { appName: 'SmartPantryTracker', appVersion: '1.0' }).contributeProduct(
    productWithLocalFields,
  );
  expect(listPostedForms(requests)).toEqual([
    {
      ...commonParameters,
      app_name: 'SmartPantryTracker',
      app_version: '1.0',
      code: UNKNOWN_BARCODE,
      lang: 'tr',
      product_name_tr: 'Çifte Kavrulmuş Tahin',
      add_brands: 'Değirmen & Oğlu',
      quantity: '300 g',
      add_allergens: 'en:sesame-seeds',
      nutrition_data_per: '100g',
      'nutriment_energy-kcal': '660',
      'nutriment_energy-kcal_unit': 'kcal',
      nutriment_salt: '0',
      nutriment_salt_unit: 'g',
    },
  ]);
});

test('the write request has standard headers only', async () => {
  const standardHeaders = [
    'accept',
    'accept-encoding',
    'accept-language',
    'connection',
    'content-length',
    'content-type',
    'host',
    'sec-fetch-mode',
    'user-agent',
  ];
  const { baseUrl, requests } = await startTestProductServer();
  await createTestDatabase(baseUrl).contributeProduct(tahini);
  expect(Object.keys(requests[1]!.headers).filter((name) => !standardHeaders.includes(name))).toEqual([]);
});

test('sends only the fields that an existing product lacks', async () => {
  const { baseUrl, requests } = await startTestProductServer();
  await createTestDatabase(baseUrl).contributeProduct({
    ...tahini,
    barcode: MILK_BARCODE,
    allergens: ['milk'],
  });
  expect(listPostedForms(requests)).toEqual([
    { ...commonParameters, code: MILK_BARCODE, add_brands: 'Değirmen & Oğlu', quantity: '300 g' },
  ]);
});

test.each([
  ['the service has every value', COMPLETE_TAHINI_BARCODE, { status: 'accepted' }],
  ['the product is of another type', SHAMPOO_BARCODE, { status: 'rejected', reason: 'otherProductType' }],
  ['the read fails', RESERVED_BARCODES.unavailable, { status: 'unavailable', reason: 'serverError' }],
])('does not write when %s', async (_title, barcode, expected) => {
  const { baseUrl, requests } = await startTestProductServer();
  expect(await createTestDatabase(baseUrl).contributeProduct({ ...tahini, barcode })).toEqual(expected);
  expect(listPostedForms(requests)).toEqual([]);
});

test.each([
  ['2812345007501', 'inStoreBarcode'],
  ['2812345', 'inStoreBarcode'],
  ['generic:tahin', 'invalidBarcode'],
])('sends no request for the code %s', async (barcode, reason) => {
  const { baseUrl, requests } = await startTestProductServer();
  expect(await createTestDatabase(baseUrl).contributeProduct({ ...tahini, barcode })).toEqual({
    status: 'rejected',
    reason,
  });
  expect(requests).toEqual([]);
});

test('contribution is unavailable without an account', async () => {
  const database = createTestDatabase((await startTestProductServer()).baseUrl, { account: undefined });
  expect(database.isContributionAvailable).toBe(false);
  expect(await database.contributeProduct(tahini)).toEqual({ status: 'rejected', reason: 'noAccount' });
});

test('a wrong password is a permanent failure', async () => {
  const { baseUrl } = await startTestProductServer();
  const database = createTestDatabase(baseUrl, { account: { ...DEVELOPMENT_ACCOUNT, password: 'wrong' } });
  expect(await database.contributeProduct(tahini)).toEqual({
    status: 'rejected',
    reason: 'invalidCredentials',
  });
});

test.each([
  [200, '{"status":0,"status_verbose":"not modified"}', { status: 'accepted' }],
  [
    200,
    '{"status":0,"status_verbose":"no user credentials"}',
    { status: 'rejected', reason: 'invalidCredentials' },
  ],
  [
    200,
    '{"status":0,"status_verbose":"no code or invalid code"}',
    { status: 'rejected', reason: 'invalidBarcode' },
  ],
  [
    200,
    '{"status":0,"status_verbose":"Edit against edit rules"}',
    { status: 'rejected', reason: 'editRefused' },
  ],
  [200, '<html>Wi-Fi girişi</html>', { status: 'unavailable', reason: 'serverError' }],
  [429, '<html></html>', { status: 'unavailable', reason: 'rateLimited' }],
])('classifies the write reply HTTP %d %s', async (httpStatus, body, expected) => {
  const { baseUrl } = await startWriteStubServer(httpStatus, body);
  expect(await createTestDatabase(baseUrl).contributeProduct(tahini)).toEqual(expected);
});

test('does not follow a redirect with the credentials', async () => {
  const { baseUrl, postedPaths } = await startWriteStubServer(307, '');
  expect(await createTestDatabase(baseUrl).contributeProduct(tahini)).toEqual({
    status: 'rejected',
    reason: 'otherProductType',
  });
  expect(postedPaths).toEqual(['/cgi/product_jqm2.pl']);
});
