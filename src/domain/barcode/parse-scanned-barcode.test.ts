import { parseScannedBarcode } from './parse-scanned-barcode';

test.each([
  ['upc_a', '042563008123'],
  ['ean13', '042563008123'],
  ['ean13', '0042563008123'],
])('a UPC-A reported as %s %s has one storage key', (type, data) => {
  expect(parseScannedBarcode(type, data)).toBe('0042563008123');
});

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('expands the UPC-E %s', (data, expectedKey) => {
  expect(parseScannedBarcode('upc_e', data)).toBe(expectedKey);
});

test('does not expand an EAN-8 that is also a valid UPC-E', () => {
  expect(parseScannedBarcode('ean8', '01234565')).toBe('01234565');
});

test.each([
  ['ean13', '8690000000017'],
  ['upc_e', '04252615'],
  ['ean13', '86900'],
  ['ean8', '00000000'],
  ['qr', 'kiler'],
])('ignores the misread %s %s', (type, data) => {
  expect(parseScannedBarcode(type, data)).toBeNull();
});
