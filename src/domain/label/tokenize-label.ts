import type { TextRow } from '../ocr/build-rows';
import { listMatches } from '../ocr/list-matches';
import { repairCharacters } from '../ocr/repair-text';
import type { TextLine } from '../ocr/text-line';
import { normalizeSearchText } from '../text/normalize-search-text';
import { repairNumbers } from './repair-numbers';
import { findRowName, type RowName } from './row-names';

export type ValueUnit = 'g' | 'mg' | 'µg' | 'ml' | 'kj' | 'kcal';

type TokenContent =
  | { kind: 'name'; name: RowName; impliedUnit: ValueUnit | null }
  /** `digits` has a point as its decimal mark. */
  | { kind: 'value'; digits: string; unit: ValueUnit | null }
  /** A unit in a row's name, as in `Yağ (g)`. */
  | { kind: 'unit'; unit: ValueUnit }
  | { kind: 'per100Heading' }
  /** `size` is in g or ml, when the heading states it. */
  | { kind: 'servingHeading'; size: number | null }
  | { kind: 'word' };

export type Token = TokenContent & {
  index: number;
  rowIndex: number;
  isLineStart: boolean;
  /** `null` when the line has no box. */
  centerX: number | null;
};

export type ValueToken = Extract<Token, { kind: 'value' }>;

const NUMBER = String.raw`\d{1,6}(?:[.,]\d{1,4})?`;
const PERCENTAGE = new RegExp(String.raw`${NUMBER}(?: ?%(?! ?\d|[a-z])|%(?= ))|% ?${NUMBER}`, 'g');
const HUNDRED = '[1il][0o]{2} ?';
const GRAM = '(?:gram|gr?|9)';
const PER_100_FORMS = [
  `(?:per|pour|pro|por|for|[/(]) ?${HUNDRED}(?:${GRAM}|m[l1i])`,
  `${HUNDRED}${GRAM}['’ ]{0,2}(?:icin|d[ae])`,
  `${HUNDRED}m[l1i](?:icin)?`,
];
const TOKEN = new RegExp(
  [
    String.raw`(?<per100>${PER_100_FORMS.join('|')})(?![a-z\d])`,
    String.raw`per ?(?<englishSize>${NUMBER}) ?(?:g|ml)\b|(?<turkishSize>${NUMBER}) ?(?:gr?|ml)['’ ]{0,2}(?:icin|d[ae]\b)`,
    String.raw`\( ?(?<misreadGram>[9q]) ?\)`,
    String.raw`(?<number>\d+(?:[.,]\d+)?)(?: ?(?<unit>k[a-z1]{0,3}|cal|[mμu]g|mcg|ml|gr?|9(?![.,]\d| ?g))(?![a-z\d]))?`,
    String.raw`(?<word>[a-z][a-z\d]*)`,
  ].join('|'),
  'g',
);

const UNIT_PATTERNS: [RegExp, ValueUnit][] = [
  [/^(?:gr?|9)$/, 'g'],
  [/^mg$/, 'mg'],
  [/^(?:[μu]g|mcg)$/, 'µg'],
  [/^ml$/, 'ml'],
  [/^k[jil1]$/, 'kj'],
  [/^(?:k[ceo]a[li1]?|cal)$/, 'kcal'],
];
const SERVING_WORD = /^(?:porsiyon|portion|serving|servis|adet|dilim|barda[kg]|(?:serve|per|each)$)/;
const ZERO_WORD = /^(?:nil|trace)$/;
/** Oil and sugar can have `100 g` as a value. */
const PURE_NUTRIENTS: RowName[] = ['fat', 'carbs', 'sugar'];

function findUnit(text: string): ValueUnit | null {
  return UNIT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

/** Repairs misread numbers and `(g)`, and replaces each percentage with as many spaces. */
function cleanText(text: string): string {
  return repairNumbers(normalizeSearchText(repairCharacters(text)))
    .replace(/(?<=[a-z])[li1][g9]\)/g, '(g)')
    .replace(PERCENTAGE, (percentage) => ' '.repeat(percentage.length));
}

function classifyWord(word: string): TokenContent {
  if (ZERO_WORD.test(word)) return { kind: 'value', digits: '0', unit: 'g' };
  if (SERVING_WORD.test(word)) return { kind: 'servingHeading', size: null };
  const unit = findUnit(word);
  if (unit) return { kind: 'unit', unit };
  const name = findRowName(word);
  if (!name) return { kind: 'word' };
  return { kind: 'name', name, impliedUnit: /^[ck]alori/.test(word) ? 'kcal' : null };
}

function classifyMatch(groups: Record<string, string | undefined>, previousToken?: Token): TokenContent {
  const servingSize = groups.englishSize ?? groups.turkishSize;
  if (groups.per100) return { kind: 'per100Heading' };
  if (servingSize) return { kind: 'servingHeading', size: Number(servingSize.replace(',', '.')) };
  if (groups.misreadGram) return { kind: 'unit', unit: 'g' };
  if (!groups.number) return classifyWord(groups.word ?? '');

  const unit = findUnit(groups.unit ?? '');
  const canBePure = previousToken?.kind === 'name' && PURE_NUTRIENTS.includes(previousToken.name);
  if (groups.number === '100' && unit === 'g' && !canBePure) return { kind: 'per100Heading' };
  return { kind: 'value', digits: groups.number.replace(',', '.'), unit };
}

/** A line can span several columns, so a token's position is interpolated from its offset in the text. */
function interpolateX({ boundingBox }: TextLine, offsetRatio: number): number | null {
  return boundingBox ? boundingBox.x + boundingBox.width * offsetRatio : null;
}

/** Splits the rows into tokens in reading order. Percentages of the reference intake are dropped. */
export function tokenizeLabel(rows: TextRow[]): Token[] {
  const tokens: Token[] = [];
  rows.forEach((row, rowIndex) => {
    for (const line of row) {
      const text = cleanText(line.text);
      const lineStartIndex = tokens.length;
      for (const match of listMatches(text, TOKEN)) {
        tokens.push({
          ...classifyMatch(match.groups ?? {}, tokens.at(-1)),
          index: tokens.length,
          rowIndex,
          isLineStart: tokens.length === lineStartIndex,
          centerX: interpolateX(line, (match.index + match[0].length / 2) / text.length),
        });
      }
    }
  });
  return tokens;
}
