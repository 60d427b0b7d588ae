import { RESERVED_BARCODES } from '../../dev/product-server/reserved-barcodes';
import { parseProductFields } from '../../src/domain/open-food-facts/product-fields';
import {
  createTestDatabase,
  MILK_BARCODE,
  SHAMPOO_BARCODE,
  startStubServer,
  startTestProductServer,
  UNKNOWN_BARCODE,
  USER_AGENT,
} from './test-servers';

afterEach(() => {
  jest.restoreAllMocks();
});

test('returns the parsed record of a known barcode', async () => {
  const { baseUrl } = await startTestProductServer();
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toMatchObject({
    status: 'found',
    record: {
      barcode: MILK_BARCODE,
      name: 'Süt 1L',
      nutriScore: 'B',
      per100: { kcal: 61, carbs: null },
      allergens: ['milk'],
    },
  });
});

test.each([
  ['an unknown barcode', UNKNOWN_BARCODE, { status: 'notFound' }],
  ['an invalid code', '12', { status: 'notFound' }],
  ['another product type', SHAMPOO_BARCODE, { status: 'notFound' }],
  ['HTTP 429', RESERVED_BARCODES.rateLimited, { status: 'unavailable', reason: 'rateLimited' }],
  ['HTTP 503', RESERVED_BARCODES.unavailable, { status: 'unavailable', reason: 'serverError' }],
])('classifies %s', async (_title, barcode, expected) => {
  const { baseUrl } = await startTestProductServer();
  expect(await createTestDatabase(baseUrl).lookUpProduct(barcode)).toEqual(expected);
});

test('requests every field that the parser reads', async () => {
  const { baseUrl, requests } = await startTestProductServer();
  await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE);
  const requestedFields = requests[0]!.url.searchParams.get('fields')!.split(',');
  expect(requestedFields).toEqual(expect.arrayContaining(Object.keys(parseProductFields({}))));
});

test('sends the user agent', async () => {
  const { baseUrl, requests } = await startTestProductServer();
  await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE);
  expect(requests[0]!.headers['user-agent']).toBe(USER_AGENT);
});

// Node's fetch has no cookie store, so the option cannot be observed on the wire.
test('disables cookies', async () => {
  const { baseUrl } = await startTestProductServer();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE);
  expect(fetchSpy.mock.calls[0]![1]).toMatchObject({ credentials: 'omit' });
});

test.each([
  [200, '<html>Wi-Fi girişi</html>'],
  [404, '<html>Not Found</html>'],
  [200, '{"status":1,"prod'],
  [200, '{}'],
  [401, '{"status":0}'],
])('HTTP %d with the body %s is a temporary failure', async (httpStatus, body) => {
  const baseUrl = await startStubServer((_request, response) => response.writeHead(httpStatus).end(body));
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toEqual({
    status: 'unavailable',
    reason: 'serverError',
  });
});

test('a dropped connection is a network failure', async () => {
  const baseUrl = await startStubServer((request) => request.socket.destroy());
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toEqual({
    status: 'unavailable',
    reason: 'network',
  });
});

test('the default timeout ends a lookup before a 10-second reply', async () => {
  const { baseUrl } = await startTestProductServer();
  expect(await createTestDatabase(baseUrl).lookUpProduct(RESERVED_BARCODES.slow)).toEqual({
    status: 'unavailable',
    reason: 'timeout',
  });
});

test('the timeout covers a stalled body', async () => {
  const baseUrl = await startStubServer((_request, response) => response.write('{"status":1,'));
  expect(await createTestDatabase(baseUrl, { timeoutMs: 300 }).lookUpProduct(MILK_BARCODE)).toEqual({
    status: 'unavailable',
    reason: 'timeout',
  });
});

test('refuses a declared size over 1 MB without waiting for the body', async () => {
  const baseUrl = await startStubServer((_request, response) =>
    response.writeHead(200, { 'Content-Length': 1_000_001 }).flushHeaders(),
  );
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toEqual({
    status: 'responseTooLarge',
  });
});

test('refuses a chunked body over 1 MB without waiting for its end', async () => {
  const baseUrl = await startStubServer((_request, response) => response.write(' '.repeat(1_000_001)));
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toEqual({
    status: 'responseTooLarge',
  });
});

test('decodes a character that is split between chunks', async () => {
  const body = Buffer.from('{"status":1,"product":{"product_name":"Süt"}}');
  const splitIndex = body.indexOf('ü') + 1;
  const baseUrl = await startStubServer((_request, response) => {
    response.write(body.subarray(0, splitIndex));
    setTimeout(() => response.end(body.subarray(splitIndex)), 50);
  });
  expect(await createTestDatabase(baseUrl).lookUpProduct(MILK_BARCODE)).toMatchObject({
    record: { name: 'Süt' },
  });
});
