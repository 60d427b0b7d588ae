import { layOutLines, splitLines } from '../../../tests/support/ocr-layout';
import { parseReceipt } from './parse-receipt';

const TODAY = '2027-01-08';

const GROCERY_RECEIPT = `
      ÇINAR GIDA SAN. VE TİC. LTD. ŞTİ.
        GÜL MAH. LALE SOK. NO:4
TARİH : 05.01.2027
SAAT  : 18:42
FİŞ NO: 0073
2 AD X 34,50
T.YAĞLI SÜT 1L        %1       *69,00
0,750 KG X 48,00 TL/KG
DOMATES               %1       *36,00
BULAŞIK DETERJANI     %20      *84,90
İNDİRİM               %20     *-10,00
ALIŞVERİŞ POŞETİ      %20       *1,00
TOPKDV                         *13,69
TOPLAM                        *180,90
NAKİT                         *200,00
PARA ÜSTÜ                      *19,10`;

const NO_QUANTITY = { quantity: null, unitPriceKurus: null };

test('reads every field of a grocery receipt', () => {
  expect(parseReceipt(layOutLines(GROCERY_RECEIPT), TODAY)).toEqual({
    merchantName: 'Çınar Gıda',
    date: '2027-01-05',
    time: '18:42',
    receiptNumber: '73',
    totalKurus: 18_090,
    isRefund: false,
    items: [
      {
        name: 'T.YAĞLI SÜT 1L',
        priceKurus: 6900,
        kind: 'product',
        vatPercent: 1,
        quantity: { amountMilli: 2000, unit: 'pcs' },
        unitPriceKurus: 3450,
      },
      {
        name: 'DOMATES',
        priceKurus: 3600,
        kind: 'product',
        vatPercent: 1,
        quantity: { amountMilli: 750_000, unit: 'g' },
        unitPriceKurus: 4800,
      },
      { name: 'BULAŞIK DETERJANI', priceKurus: 8490, kind: 'product', vatPercent: 20, ...NO_QUANTITY },
      { name: 'İNDİRİM', priceKurus: -1000, kind: 'discount', vatPercent: 20, ...NO_QUANTITY },
      { name: 'ALIŞVERİŞ POŞETİ', priceKurus: 100, kind: 'bag', vatPercent: 20, ...NO_QUANTITY },
    ],
  });
});

test.each([
  ['one line a row', splitLines(GROCERY_RECEIPT.replace(/ +/g, ' '))],
  ['one line a column of each row', splitLines(GROCERY_RECEIPT.replace(/ {3,}/g, '\n'))],
])('reads the same receipt without boxes, as %s', (_, lines) => {
  expect(parseReceipt(lines, TODAY)).toEqual(parseReceipt(layOutLines(GROCERY_RECEIPT), TODAY));
});

test('reads the total and the prices when all labels precede all amounts', () => {
  const text = 'PEYNİR\nSABUN\nTOPKDV\nTOPLAM\nKREDİ\n%1\n%20\n*101,00\n*24,00\n*5,00\n*125,00\n*125,00';
  expect(parseReceipt(splitLines(text), TODAY)).toMatchObject({
    totalKurus: 12_500,
    items: [
      { name: '', priceKurus: 10_100 },
      { name: '', priceKurus: 2400 },
    ],
  });
});

test('returns empty fields for no lines', () => {
  expect(parseReceipt([], TODAY)).toEqual({
    merchantName: null,
    date: null,
    time: null,
    receiptNumber: null,
    totalKurus: null,
    isRefund: false,
    items: [],
  });
});

test('recognizes a refund by its negative items', () => {
  const lines = ['GÖMLEK %10 *-240,00', 'TOPLAM *-240,00', 'KREDİ *-240,00'].map((text) => ({ text }));
  expect(parseReceipt(lines, TODAY).isRefund).toBe(true);
});

test.each([
  'İADE',
  '*** İADE ***',
  '1ADE',
  'İPTAL',
  'İADE İŞLEMİ',
  'SATIŞ İADE',
  'EŞLENİKLİ İADE',
  'İADE FİŞİ',
])('a card slip titled "%s" is a refund', (title) => {
  const lines = [title, 'LALE GİYİM', 'TUTAR 240,00 TL'].map((text) => ({ text }));
  expect(parseReceipt(lines, TODAY)).toMatchObject({
    isRefund: true,
    totalKurus: null,
    merchantName: 'Lale Giyim',
  });
});

test('a card slip with a refund amount is a refund', () => {
  const lines = ['LALE GİYİM', 'İADE TUTARI: 240,00 TL'].map((text) => ({ text }));
  expect(parseReceipt(lines, TODAY).isRefund).toBe(true);
});

test.each([
  [
    'a voided item',
    ['ÇAY %1 *40,00', 'İPTAL', 'ÇAY %1 *-40,00', 'SU %1 *10,00', 'TOPLAM *10,00', 'KREDİ *10,00'],
  ],
  [
    'a return policy',
    ['SU %1 *10,00', 'TOPLAM *10,00', 'KREDİ *10,00', 'FİŞSİZ DEĞİŞİM VE', 'İADE', 'YAPILMAZ'],
  ],
  ['a refund field', ['SU %1 *10,00', 'TOPLAM *10,00', 'KREDİ *10,00', 'İADE TUTARI 0,00']],
])('a sale with %s is not a refund', (_, texts) => {
  const lines = texts.map((text) => ({ text }));
  expect(parseReceipt(lines, TODAY)).toMatchObject({ isRefund: false, totalKurus: 1000 });
});
