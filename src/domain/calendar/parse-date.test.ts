import { parseDateInput, parseExpiryDate } from './parse-date';

const TODAY = '2027-01-08';

describe('an expiry date', () => {
  test.each([
    '15.03.27',
    '15/3/2027',
    '15-03-2027',
    '15,03,27',
    '15 03 27',
    '2027-03-15',
    '150327',
    '15032027',
    '20270315',
    '1503',
    '15.03',
    '15 Mart',
    '15 mar 27',
    "15 Mart'27",
    '15MAR2027',
    '15\u00a0MART 2027 Pazartesi',
    '15.03.2027 18:19',
  ])('"%s" is 15 March 2027', (text) => {
    expect(parseExpiryDate(text, TODAY)).toEqual({ date: '2027-03-15', kind: null });
  });

  test.each([
    ['03.2027', '2027-03-31'],
    ['03/27', '2027-03-31'],
    ['032027', '2027-03-31'],
    ['0327', '2027-03-31'],
    ['NİSAN 2027', '2027-04-30'],
    ['Şubat 2028', '2028-02-29'],
    ['07.2027-17:06/2300373', '2027-07-31'],
  ])('"%s" has no day and means %s', (text, expectedDate) => {
    expect(parseExpiryDate(text, TODAY)?.date).toBe(expectedDate);
  });

  test.each([
    ['bugün', '2027-01-08'],
    ['YARIN', '2027-01-09'],
    ['3 gün sonra', '2027-01-11'],
    ['2 gün önce', '2027-01-06'],
    ['iki hafta', '2027-01-22'],
    ['6 ay', '2027-07-08'],
    ['1 yıl', '2028-01-08'],
  ])('"%s" counts from today', (text, expectedDate) => {
    expect(parseExpiryDate(text, TODAY)?.date).toBe(expectedDate);
  });

  test('one month after 31 January is the end of February', () => {
    expect(parseExpiryDate('1 ay', '2027-01-31')?.date).toBe('2027-02-28');
  });

  test.each([
    ['SKT: 15.03.27', 'useBy'],
    ['skt150327', 'useBy'],
    ['S.T.T. 15.03.27', 'useBy'],
    ['SON TÜKETİM TARİHİ: 15 Mart', 'useBy'],
    ['15.03.27 (SKT)', 'useBy'],
    ['T.E.T.T. 03/2027', 'bestBefore'],
    ['Tavsiye Edilen Tüketim Tarihi 03.2027', 'bestBefore'],
    ['Son Tüketim Tarihi (STT): 15.03.27', 'useBy'],
  ])('"%s" has the kind %s', (text, expectedKind) => {
    expect(parseExpiryDate(text, TODAY)?.kind).toBe(expectedKind);
  });

  test.each([
    ['8 Ocak', '2027-01-08'],
    ['5 Ocak', '2027-01-05'],
    ['8 Aralık', '2026-12-08'],
  ])('"%s" is at most 31 days old and does not move to its next occurrence', (text, expectedDate) => {
    expect(parseExpiryDate(text, TODAY)?.date).toBe(expectedDate);
  });

  test.each(['7 Aralık', '10 Ekim'])('"%s" is 32 to 90 days old and needs a year', (text) => {
    expect(parseDateInput(text, TODAY, 'future')).toEqual({ isValid: false, cause: 'missingYear' });
  });

  test('a January date typed in December is in the next year', () => {
    expect(parseExpiryDate('5 Ocak', '2026-12-20')?.date).toBe('2027-01-05');
  });

  test.each([
    ['', 'empty'],
    ['31.02', 'impossible'],
    ['29.02.2027', 'impossible'],
    ['03/15/2027', 'impossible'],
    ['00.03.27', 'impossible'],
    ['13.2027', 'impossible'],
    ['29 Şubat', 'missingYear'],
    ['11227', 'ambiguous'],
    ['Mart 27', 'ambiguous'],
    ['15', 'incomplete'],
    ['2027', 'incomplete'],
    ['Mart', 'incomplete'],
    ['15.03.202', 'unrecognized'],
    ['15 Martı', 'unrecognized'],
    ['15.03.27 16.03.27', 'unrecognized'],
    ['15.03.1927', 'tooEarly'],
    ['15.03.72', 'tooLate'],
    ['Ü.T. 05.01.27', 'productionDate'],
  ])('"%s" is refused as %s', (text, cause) => {
    expect(parseDateInput(text, TODAY, 'future')).toEqual({ isValid: false, cause });
  });

  test('parseExpiryDate returns null for refused text', () => {
    expect(parseExpiryDate('31.04.27', TODAY)).toBeNull();
  });
});

describe('a purchase date', () => {
  test.each([
    ['8 Ocak', '2027-01-08'],
    ['28.12', '2026-12-28'],
    ['15 Mart', '2026-03-15'],
    ['dün', '2027-01-07'],
    ['3 gün', '2027-01-05'],
  ])('"%s" is %s', (text, date) => {
    expect(parseDateInput(text, TODAY, 'past')).toEqual({ isValid: true, value: { date, kind: null } });
  });

  test.each([
    ['09.01.27', 'inFuture'],
    ['9 Ocak', 'missingYear'],
    ['12.2026', 'incomplete'],
  ])('"%s" is refused as %s', (text, cause) => {
    expect(parseDateInput(text, TODAY, 'past')).toEqual({ isValid: false, cause });
  });
});
