import fc from 'fast-check';

const PRODUCT_NAMES = [
  'EKMEK',
  'SÜT 1 L',
  'YUMURTA 15Lİ',
  'BEYAZ PEYNİR',
  'MAKARNA 500 G',
  'ÇAY 1 KG',
  'SIVI SABUN',
  'GAZOZ 2,5 L',
];

const itemArbitrary = fc.record({
  name: fc.constantFrom(...PRODUCT_NAMES),
  unitPriceKurus: fc.integer({ min: 100, max: 90_000 }),
  count: fc.constantFrom(1, 1, 1, 2, 3),
  vatPercent: fc.constantFrom(1, 10, 20),
});

function formatAmount(kurus: number): string {
  return (kurus / 100).toLocaleString('tr-TR', { minimumFractionDigits: 2 });
}

/** Generates the printed rows of a receipt, with the values that a parser should read from them. */
export const receiptArbitrary = fc
  .record({
    items: fc.array(itemArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
    columnCount: fc.integer({ min: 40, max: 56 }),
    isInvoice: fc.boolean(),
    payment: fc.constantFrom('card', 'cash', 'outsidePhoto'),
  })
  .map(({ items, columnCount, isInvoice, payment }) => {
    const formatRow = (label: string, kurus: number) =>
      label + `*${formatAmount(kurus)}`.padStart(columnCount - label.length);
    const pricesKurus = items.map((item) => item.count * item.unitPriceKurus);
    const totalKurus = pricesKurus.reduce((sum, kurus) => sum + kurus);
    const vatKurus = items.reduce(
      (sum, item) => sum + (item.count * item.unitPriceKurus * item.vatPercent) / (100 + item.vatPercent),
      0,
    );
    const cashKurus = Math.ceil(totalKurus / 10_000) * 10_000;
    const paymentRows = {
      card: [formatRow('KREDİ KARTI', totalKurus)],
      cash: [formatRow('NAKİT', cashKurus), formatRow('PARA ÜSTÜ', cashKurus - totalKurus)],
      outsidePhoto: [],
    };
    const rows = [
      '            ÇINAR MARKET',
      '      GÜL MAH. LALE SOK. NO:4',
      'TARİH: 05.01.2027'.padEnd(columnCount - 11) + 'SAAT: 18:42',
      ...items.flatMap(({ name, count, unitPriceKurus, vatPercent }) => [
        ...(count > 1 ? [`${count} AD X ${formatAmount(unitPriceKurus)}`] : []),
        formatRow(`${name.padEnd(22)}%${vatPercent}`, count * unitPriceKurus),
      ]),
      formatRow(isInvoice ? 'TOPLAM KDV' : 'TOPKDV', Math.round(vatKurus)),
      formatRow(isInvoice ? 'Ödenecek KDV Dahil Tutar' : 'TOPLAM', totalKurus),
      ...paymentRows[payment],
    ];
    return { rows, totalKurus, pricesKurus };
  });
