import fc from 'fast-check';
import type { TextLine } from '../../../src/domain/ocr/text-line';

const SEED = 20270108;
const OCR_LINE_LENGTH = 200;

/** Tokens that the parsers recognize, so that random text gets past their first check. */
const TOKENS = [
  ...[
    '0',
    '1',
    '12',
    '1.234,56',
    '99999999999999999999',
    '1e999',
    '1/0',
    '½',
    '08.01.2027',
    '31/02',
    '8690000000012',
  ],
  ...[
    ' ',
    '\n',
    '\t',
    ',',
    '.',
    ':',
    '-',
    '(',
    ')',
    '*',
    '%',
    '₺',
    '<',
    '&#x110000;',
    '\\',
    '\0',
    '\ud800',
    '\u0307',
  ],
  ...[
    'kg',
    'ml',
    'x',
    'adet',
    'bir',
    'bin',
    'buçuk',
    'gün',
    'yıl',
    'sonra',
    'ocak',
    'SKT',
    've',
    'Not:',
    '▢',
  ],
  ...[
    'TOPLAM',
    'KDV',
    'İNDİRİM',
    'enerji',
    'kcal',
    'yağ',
    '100 g',
    'süt',
    'fındık',
    'içermez',
    'içerebilir',
    'E322',
  ],
  ...['constructor', '__proto__', 'toString'],
];

/** Repeated up to a limit, these expose backtracking patterns, deep recursion and quadratic loops. */
const REPEATED_UNITS = ['1', ' ', 'a', '(', '<', '1.', '1 ', '1x', 'bir ', 'süt ', 'süt, ', 'a\n'];
const REPEATED_LINES = [
  'SUT 1L %1 *80,00',
  'TOPLAM *80,00',
  'Enerji 250 kJ 60 kcal Yağ 3,3 g',
  'SKT 08.01.2027',
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 8 }),
  fc.array(fc.constantFrom(...TOKENS), { maxLength: 8 }).map((tokens) => tokens.join(' ')),
);
const coordinateArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 4000 }));
const lineArbitrary = fc.record(
  {
    text: textArbitrary,
    boundingBox: fc.record({
      x: coordinateArbitrary,
      y: coordinateArbitrary,
      width: fc.nat(1000),
      height: fc.nat(60),
    }),
  },
  { requiredKeys: ['text'] },
);

const SHORT_TEXTS = ['', ...TOKENS, ...fc.sample(textArbitrary, { seed: SEED, numRuns: 300 })];

function repeatText(unit: string, length: number): string {
  return ''.padEnd(length, unit);
}

function listLongTexts(length: number): string[] {
  return [...REPEATED_UNITS, SHORT_TEXTS.join(' ')].map((unit) => repeatText(unit, length));
}

/** Returns short random texts, and texts of exactly `maxLength` characters. */
export function listTexts(maxLength: number): string[] {
  return [...SHORT_TEXTS, ...listLongTexts(maxLength)];
}

/** Returns short random pages, and pages of exactly `maxLineCount` lines with and without positions. */
export function listPages(maxLineCount: number): TextLine[][] {
  const lineSets = [REPEATED_LINES, [...SHORT_TEXTS, ...listLongTexts(OCR_LINE_LENGTH)]];
  const longPages = lineSets.map((texts) =>
    Array.from({ length: maxLineCount }, (_, index) => ({ text: texts[index % texts.length]! })),
  );
  const positionedPages = longPages.map((page) =>
    page.map(({ text }, index) => ({
      text,
      boundingBox: { x: (index % 2) * 500, y: index * 15, width: 400, height: 28 },
    })),
  );
  const shortPages = fc.sample(fc.array(lineArbitrary, { maxLength: 12 }), { seed: SEED, numRuns: 200 });
  return [[], ...shortPages, ...longPages, ...positionedPages];
}
