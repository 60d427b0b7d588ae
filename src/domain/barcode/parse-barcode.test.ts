import { normalizeBarcode, parseBarcodeInput } from './parse-barcode';

test.each([
  ['EAN-13', '8690000000012', '8690000000012'],
  ['EAN-13 with separators', ' 8 690000-000012\u00a0', '8690000000012'],
  ['GTIN-14', '08690000000012', '8690000000012'],
  ['UPC-A', '042563008123', '0042563008123'],
  ['EAN-8', '96385074', '96385074'],
  ['UPC-E', '04252614', '0042100005264'],
])('reads a typed %s', (_format, text, barcode) => {
  expect(parseBarcodeInput(text)).toEqual({ isValid: true, value: { barcode, hasValidCheckDigit: true } });
});

test('reports a wrong check digit without refusing the barcode', () => {
  expect(parseBarcodeInput('8690000000017')).toEqual({
    isValid: true,
    value: { barcode: '8690000000017', hasValidCheckDigit: false },
  });
});

test.each([
  ['', 'empty'],
  ['869O000000012', 'notDigits'],
  ['8,69E+12', 'notDigits'],
  ['869', 'tooShort'],
  ['00000000', 'tooShort'],
  ['1'.repeat(41), 'tooLong'],
])('refuses "%s" as %s', (text, cause) => {
  expect(parseBarcodeInput(text)).toEqual({ isValid: false, cause });
});

test.each([
  ['042563008123', '0042563008123'],
  ['0042563008123', '0042563008123'],
  ['12345', '00012345'],
  ['0000096385074', '96385074'],
  ['04252614', '04252614'],
  ['18690000000019', '18690000000019'],
  ['süt', null],
])('the storage key of "%s" is %s', (text, expectedKey) => {
  expect(normalizeBarcode(text)).toBe(expectedKey);
});
