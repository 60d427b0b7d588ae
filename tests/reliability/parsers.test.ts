import { parseInStoreBarcode } from '../../src/domain/barcode/in-store-barcode';
import { normalizeBarcode, parseBarcodeInput } from '../../src/domain/barcode/parse-barcode';
import { parseScannedBarcode } from '../../src/domain/barcode/parse-scanned-barcode';
import { isLocalMonth } from '../../src/domain/calendar/local-month';
import { parseDateInput, parseExpiryDate } from '../../src/domain/calendar/parse-date';
import { parseTimeOfDay } from '../../src/domain/calendar/parse-time-of-day';
import { classifyProductName } from '../../src/domain/catalogue/classify-product-name';
import { searchDishes } from '../../src/domain/catalogue/dishes/dishes';
import { matchGenericFood } from '../../src/domain/catalogue/match-generic-food';
import { searchGenericFoods } from '../../src/domain/catalogue/search-generic-foods';
import { getItemKey, inferReceiptCategory } from '../../src/domain/expenses/categorize-receipt';
import { createCustomFood } from '../../src/domain/health/create-food';
import { analyzeIngredients } from '../../src/domain/ingredients/analyze-ingredients';
import { parseNutritionLabel } from '../../src/domain/label/parse-nutrition-label';
import { parsePrintedDate } from '../../src/domain/label/parse-printed-date';
import {
  MAX_INGREDIENTS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OCR_LINE_COUNT,
  MAX_PASTED_ITEM_COUNT,
  MAX_PRODUCT_RESPONSE_BYTES,
} from '../../src/domain/limits';
import { parseMoneyInput, parseMoney } from '../../src/domain/money/parse-money';
import { parseDecimalInput } from '../../src/domain/number/parse-decimal';
import { estimateProducePercent } from '../../src/domain/nutri-score/estimate-produce-percent';
import { parseProductRecord } from '../../src/domain/open-food-facts/parse-product-record';
import { deriveNamedProduct } from '../../src/domain/product/named-product';
import { UNKNOWN_NUTRIENTS } from '../../src/domain/product/nutrients';
import { parseQuantityInput, parseQuantity } from '../../src/domain/quantity/parse-quantity';
import { parseReceiptPhotos } from '../../src/domain/receipt/parse-receipt';
import { parseItemDrafts } from '../../src/domain/shopping/parse-item-drafts';
import { parseShoppingAmount } from '../../src/domain/shopping/parse-shopping-amount';
import { suggestCompletions } from '../../src/domain/shopping/suggest-completions';
import { parseTimestamp } from '../../src/domain/sync/hybrid-timestamp';
import { capitalizeText } from '../../src/domain/text/capitalize-text';
import { compareTurkishText } from '../../src/domain/text/compare-text';
import { createSearchMatcher } from '../../src/domain/text/create-search-matcher';
import { normalizeSearchText } from '../../src/domain/text/normalize-search-text';
import { createFrameCollector, parsePairingFrame } from '../../src/domain/transfer/qr-frames';
import { normalizeCodeText, parseTransferCode } from '../../src/domain/transfer/transfer-code';
import { collectImportedNames, listExportedFunctions } from './support/source-files';
import { listPages, listTexts } from './support/text-inputs';

const TODAY = '2027-01-08';
const BARCODE = '8690000000012';

// CPU time, which other processes do not affect. These limits detect a stall; bench/ measures speed.
const MAX_CPU_TIME_MS = 5000;
/** A call that takes longer is compared with a call on a quarter of its input. */
const MIN_COMPARED_CPU_TIME_MS = 100;
/** Four times the input costs 4 times as much in linear time and 16 times in quadratic time, on any machine. */
const MAX_CPU_TIME_RATIO = 10;
const COMPARISON_RUN_COUNT = 3;

const names = listTexts(MAX_NAME_LENGTH);
// A field parses pasted text before its form refuses the length, so typed fields get the longest text limit.
const fieldTexts = listTexts(MAX_INGREDIENTS_LENGTH);
const listTextInputs = [...fieldTexts, ...listTexts(MAX_PASTED_ITEM_COUNT * MAX_NAME_LENGTH)];
const pages = listPages(MAX_OCR_LINE_COUNT);

const RECORD_TEXT_FIELDS = ['product_name', 'brands', 'quantity', 'ingredients_text'];
const RECORD_TAG_FIELDS = ['allergens_tags', 'traces_tags', 'categories_tags', 'labels_tags'];
const records = listTexts(
  MAX_PRODUCT_RESPONSE_BYTES / (RECORD_TEXT_FIELDS.length + RECORD_TAG_FIELDS.length),
).map((text) =>
  Object.fromEntries([
    ...RECORD_TEXT_FIELDS.map((field) => [field, text]),
    ...RECORD_TAG_FIELDS.map((field) => [field, [text]]),
  ]),
);

function defineCase<Input>(inputs: Input[], parseInput: (input: Input) => unknown) {
  return inputs.map((input) => ({ input, parseInput: parseInput as (input: unknown) => unknown }));
}

const PARSER_CASES = {
  analyzeIngredients: defineCase(fieldTexts, analyzeIngredients),
  capitalizeText: defineCase(fieldTexts, capitalizeText),
  classifyProductName: defineCase(names, classifyProductName),
  compareTurkishText: defineCase(names, (text) => compareTurkishText(text, 'Süt')),
  createCustomFood: defineCase(names, (name) => createCustomFood(name, UNKNOWN_NUTRIENTS)),
  createFrameCollector: defineCase(fieldTexts, (text) => createFrameCollector()(`AK:D:${text}`)),
  createSearchMatcher: defineCase(fieldTexts, (text) => createSearchMatcher(text)('Süt')),
  deriveNamedProduct: defineCase(names, deriveNamedProduct),
  estimateProducePercent: defineCase(fieldTexts, estimateProducePercent),
  getItemKey: defineCase(names, getItemKey),
  inferReceiptCategory: defineCase(names, (name) => inferReceiptCategory(name, [])),
  isLocalMonth: defineCase(fieldTexts, isLocalMonth),
  matchGenericFood: defineCase(names, matchGenericFood),
  normalizeBarcode: defineCase(fieldTexts, normalizeBarcode),
  normalizeCodeText: defineCase(fieldTexts, normalizeCodeText),
  normalizeSearchText: defineCase(fieldTexts, normalizeSearchText),
  parseBarcodeInput: defineCase(fieldTexts, parseBarcodeInput),
  parseDateInput: defineCase(fieldTexts, (text) => parseDateInput(text, TODAY, 'past')),
  parseDecimalInput: defineCase(fieldTexts, parseDecimalInput),
  parseExpiryDate: defineCase(fieldTexts, (text) => parseExpiryDate(text, TODAY)),
  parseInStoreBarcode: defineCase(names, parseInStoreBarcode),
  parseItemDrafts: defineCase(listTextInputs, parseItemDrafts),
  parseMoney: defineCase(fieldTexts, parseMoney),
  parseMoneyInput: defineCase(fieldTexts, parseMoneyInput),
  parseNutritionLabel: defineCase(pages, parseNutritionLabel),
  parsePairingFrame: defineCase(fieldTexts, (text) => parsePairingFrame(`AK:P:${text}`)),
  parsePrintedDate: defineCase(pages, (lines) => parsePrintedDate(lines, TODAY)),
  parseProductRecord: defineCase(records, (product) => parseProductRecord(BARCODE, product)),
  parseQuantity: defineCase(fieldTexts, parseQuantity),
  parseQuantityInput: defineCase(fieldTexts, (text) => parseQuantityInput(text, 'g')),
  parseReceiptPhotos: defineCase(pages, (lines) =>
    parseReceiptPhotos([lines.slice(0, lines.length / 2), lines.slice(lines.length / 2)], TODAY),
  ),
  parseScannedBarcode: defineCase(fieldTexts, (text) => parseScannedBarcode('upc_e', text)),
  parseShoppingAmount: defineCase(fieldTexts, parseShoppingAmount),
  parseTimeOfDay: defineCase(fieldTexts, parseTimeOfDay),
  parseTimestamp: defineCase(names, parseTimestamp),
  parseTransferCode: defineCase(fieldTexts, parseTransferCode),
  searchDishes: defineCase(fieldTexts, (text) => searchDishes(text, 10)),
  searchGenericFoods: defineCase(fieldTexts, (text) => searchGenericFoods(text, 10)),
  suggestCompletions: defineCase(fieldTexts, (text) => suggestCompletions(text, () => [], 10)),
};

/** Shortens a text, a list of lines, or each field of a record. */
function takeQuarter(input: unknown): unknown {
  if (Array.isArray(input) && input.length === 1) return input.map(takeQuarter);
  if (typeof input === 'string' || Array.isArray(input)) return input.slice(0, input.length / 4);
  return Object.fromEntries(Object.entries(input as object).map(([key, value]) => [key, takeQuarter(value)]));
}

/** Returns the shortest time of `runCount` runs. */
function measureCpuTimeMs(runParser: () => unknown, runCount = 1): number {
  const durationsMs = Array.from({ length: runCount }, () => {
    const startUsage = process.cpuUsage();
    runParser();
    return process.cpuUsage(startUsage).user / 1000;
  });
  return Math.min(...durationsMs);
}

/** Returns `null` when `parseInput` returns in time. */
function findFailure(parseInput: (input: unknown) => unknown, input: unknown): string | null {
  try {
    const firstRunMs = measureCpuTimeMs(() => parseInput(input));
    if (firstRunMs > MAX_CPU_TIME_MS) return `${Math.round(firstRunMs)} ms`;
    if (firstRunMs < MIN_COMPARED_CPU_TIME_MS) return null;

    const quarter = takeQuarter(input);
    const fullMs = measureCpuTimeMs(() => parseInput(input), COMPARISON_RUN_COUNT);
    const ratio = fullMs / measureCpuTimeMs(() => parseInput(quarter), COMPARISON_RUN_COUNT);
    const isSuperlinear = fullMs >= MIN_COMPARED_CPU_TIME_MS && ratio > MAX_CPU_TIME_RATIO;
    return isSuperlinear ? `${Math.round(ratio)} times the CPU time of a quarter` : null;
  } catch (error) {
    return String(error);
  }
}

test('every domain function through which another layer parses text has a case', () => {
  const importedNames = collectImportedNames('src/adapters', 'src/commands', 'src/features', 'src/storage');
  const parserNames = listExportedFunctions('src/domain')
    .filter(
      ({ name, firstParameter }) =>
        name.startsWith('parse') || /(text|name): string|TextLine/i.test(firstParameter),
    )
    .map(({ name }) => name)
    .filter((name) => importedNames.has(name));

  expect(parserNames).toContain('parseMoneyInput');
  expect(parserNames.filter((name) => !(name in PARSER_CASES))).toEqual([]);
});

test.each(Object.entries(PARSER_CASES))('%s neither throws nor stalls on arbitrary text', (_, calls) => {
  const failures = calls.flatMap(({ input, parseInput }) => {
    const failure = findFailure(parseInput, input);
    return failure ? [`${failure} for ${JSON.stringify(input).slice(0, 120)}`] : [];
  });

  expect(failures).toEqual([]);
});
