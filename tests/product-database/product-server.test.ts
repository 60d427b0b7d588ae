import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DEVELOPMENT_ACCOUNT } from '../../dev/product-server/development-account';
import { RESERVED_BARCODES } from '../../dev/product-server/reserved-barcodes';
import sampleProducts from '../../dev/product-server/sample-products.json';
import { startProductServer } from '../../dev/product-server/start-product-server';
import { isValidGtin } from '../../src/domain/barcode/gtin';
import { MILK_BARCODE, SHAMPOO_BARCODE, startTestProductServer, UNKNOWN_BARCODE } from './test-servers';

function fetchProduct(baseUrl: string, code: string, fields = 'product_name') {
  return fetch(`${baseUrl}/api/v2/product/${code}.json?fields=${fields}`);
}

function postProduct(baseUrl: string, parameters: Record<string, string>) {
  const { userId, password } = DEVELOPMENT_ACCOUNT;
  const body = new URLSearchParams({ user_id: userId, password, code: MILK_BARCODE, ...parameters });
  return fetch(`${baseUrl}/cgi/product_jqm2.pl`, { method: 'POST', body, redirect: 'manual' });
}

describe('a read', () => {
  test.each([
    [MILK_BARCODE, 200, { status: 1, status_verbose: 'product found', product: { product_name: 'Süt 1L' } }],
    [UNKNOWN_BARCODE, 404, { status: 0, status_verbose: 'product not found' }],
    ['12', 200, { status: 0, status_verbose: 'no code or invalid code' }],
    [
      SHAMPOO_BARCODE,
      404,
      { status: 0, status_verbose: 'product found with a different product type: beauty' },
    ],
  ])('of %s gets HTTP %d', async (code, httpStatus, body) => {
    const response = await fetchProduct((await startTestProductServer()).baseUrl, code);
    expect([response.status, await response.json()]).toEqual([httpStatus, { code, ...body }]);
  });

  test('of a UPC-A gets the padded code', async () => {
    const response = await fetchProduct((await startTestProductServer()).baseUrl, '099900000296');
    expect(await response.json()).toMatchObject({ code: '0099900000296', status: 1 });
  });

  test('past readsPerMinute gets an HTML 429', async () => {
    const { baseUrl } = await startTestProductServer({ readsPerMinute: 1 });
    expect((await fetchProduct(baseUrl, MILK_BARCODE)).status).toBe(200);
    const response = await fetchProduct(baseUrl, MILK_BARCODE);
    expect([response.status, response.headers.get('Content-Type')]).toEqual([
      429,
      'text/html; charset=utf-8',
    ]);
  });

  test('is allowed from any origin', async () => {
    const response = await fetchProduct((await startTestProductServer()).baseUrl, MILK_BARCODE);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });
});

describe('a write', () => {
  test.each<[Record<string, string>, string]>([
    [{ quantity: '1 L' }, 'fields saved'],
    [{ add_allergens: 'en:milk' }, 'not modified'],
    [{ user_id: '' }, 'no user credentials'],
    [{ code: '12' }, 'no code or invalid code'],
    [{ code: RESERVED_BARCODES.editRefused }, 'Edit against edit rules'],
  ])('of %j gets "%s"', async (parameters, expectedStatusText) => {
    const response = await postProduct((await startTestProductServer()).baseUrl, parameters);
    expect(await response.json()).toMatchObject({ status_verbose: expectedStatusText });
  });

  test('to another product type is redirected', async () => {
    const response = await postProduct((await startTestProductServer()).baseUrl, { code: SHAMPOO_BARCODE });
    expect(response.status).toBe(307);
  });

  test.each([
    ['allergens', ['en:nuts']],
    ['add_allergens', ['en:milk', 'en:nuts']],
  ])('of %s leaves the tags %j', async (parameterName, expectedTags) => {
    const { baseUrl } = await startTestProductServer();
    await postProduct(baseUrl, { [parameterName]: 'en:nuts' });
    const response = await fetchProduct(baseUrl, MILK_BARCODE, 'allergens_tags');
    expect(await response.json()).toMatchObject({ product: { allergens_tags: expectedTags } });
  });
});

describe('a records file', () => {
  const directory = mkdtempSync(join(tmpdir(), 'product-records-'));
  const recordsFile = join(directory, 'records.jsonl');
  const row = JSON.stringify({ code: UNKNOWN_BARCODE, product: { product_name: 'Ayran' } });

  afterAll(() => rmSync(directory, { recursive: true }));

  test('may have a byte order mark, CRLF and blank lines', async () => {
    writeFileSync(recordsFile, `\ufeff${row}\r\n\r\n`);
    const response = await fetchProduct(
      (await startTestProductServer({ recordsFile })).baseUrl,
      UNKNOWN_BARCODE,
    );
    expect(await response.json()).toMatchObject({ product: { product_name: 'Ayran' } });
  });

  test.each(['{"code":', '{"code":"12345678"}'])(
    'with the line %s is refused by line number',
    async (line) => {
      writeFileSync(recordsFile, `${row}\n\n${line}\n`);
      await expect(startTestProductServer({ recordsFile })).rejects.toThrow('line 3');
    },
  );
});

test('starting on a port in use rejects', async () => {
  const { port } = await startTestProductServer();
  await expect(startProductServer({ port, host: '127.0.0.1' })).rejects.toMatchObject({ code: 'EADDRINUSE' });
});

test('only the sample for a mistyped barcode has a wrong check digit', () => {
  const codes = [...sampleProducts.map(({ code }) => code), ...Object.values(RESERVED_BARCODES)];
  expect(codes.filter((code) => !isValidGtin(code))).toEqual([MILK_BARCODE]);
});
