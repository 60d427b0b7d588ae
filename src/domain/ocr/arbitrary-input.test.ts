import fc from 'fast-check';

import { layOutLines } from '../../../tests/support/ocr-layout';
import { parseNutritionLabel } from '../label/parse-nutrition-label';
import { parsePrintedDate } from '../label/parse-printed-date';
import { MAX_OCR_LINE_COUNT } from '../limits';
import { findImpossibleNutrients } from '../product/check-nutrients';
import { UNKNOWN_NUTRIENTS } from '../product/nutrients';
import { parseReceipt, parseReceiptPhotos } from '../receipt/parse-receipt';

const TODAY = '2027-01-08';
const OPTIONS = { seed: 20_270_108, numRuns: 300 };
const FRAGMENTS =
  'TOPLAM|KREDİ|*12,50|-3,00|%1|2 X 6,25|Enerji|Yağ|Tuz|100 g|porsiyon|0 g|250 kcal|SKT|15.03.2027'.split(
    '|',
  );

const coordinateArbitrary = fc.oneof(
  { weight: 20, arbitrary: fc.integer({ min: 0, max: 300 }) },
  fc.double(),
);
const linesArbitrary = fc.array(
  fc.record({
    text: fc
      .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'binary' })), { maxLength: 4 })
      .map((parts) => parts.join(' ')),
    boundingBox: fc.option(
      fc.record({
        x: coordinateArbitrary,
        y: coordinateArbitrary,
        width: coordinateArbitrary,
        height: coordinateArbitrary,
      }),
      { nil: undefined },
    ),
  }),
  { maxLength: 30, size: 'max' },
);

test('arbitrary lines give only whole kuruş amounts', () => {
  fc.assert(
    fc.property(fc.array(linesArbitrary, { maxLength: 3 }), (photos) => {
      const { totalKurus, items } = parseReceiptPhotos(photos, TODAY);
      const amountsKurus = [totalKurus ?? 0, ...items.map((item) => item.priceKurus)];
      expect(amountsKurus.filter((kurus) => !Number.isSafeInteger(kurus))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('arbitrary lines give no impossible nutrient', () => {
  fc.assert(
    fc.property(linesArbitrary, (lines) => {
      expect(findImpossibleNutrients(parseNutritionLabel(lines))).toEqual([]);
    }),
    OPTIONS,
  );
});

test('arbitrary lines give no expiry date that they do not contain', () => {
  fc.assert(
    fc.property(linesArbitrary, (lines) => {
      expect([undefined, '2027-03-15']).toContain(parsePrintedDate(lines, TODAY)?.date);
    }),
    OPTIONS,
  );
});

test('reads a receipt with the maximum number of lines', () => {
  const itemCount = MAX_OCR_LINE_COUNT / 2 - 1;
  const text = `${'EKMEK %1      *1,00\n'.repeat(itemCount)}TOPLAM      *${itemCount},00`;

  const { totalKurus, items } = parseReceipt(layOutLines(text), TODAY);

  expect({ totalKurus, itemCount: items.length }).toEqual({ totalKurus: itemCount * 100, itemCount });
});

test.each(['1', '1,', ' ', 'a', '*', '%1 ', 'enerji ', 'skt '])(
  'reads no value from one line of %j repeated 50,000 times',
  (fragment) => {
    const lines = [{ text: `${fragment.repeat(50_000)}?` }];

    expect(parseReceipt(lines, TODAY).totalKurus).toBeNull();
    expect(parseNutritionLabel(lines)).toEqual(UNKNOWN_NUTRIENTS);
    expect(parsePrintedDate(lines, TODAY)).toBeNull();
  },
);
