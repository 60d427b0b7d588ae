import { DIGIT_OR_LOOK_ALIKE, repairDigits } from '../ocr/repair-text';

/** Cash registers print a star before each amount, and these are read for it. */
const STAR = '[*#¥+•米★]';
const MISREAD_AMOUNT = new RegExp(
  String.raw`(?<=${STAR}|^| )(?=\S{0,4}\d)${DIGIT_OR_LOOK_ALIKE}{1,4}[.,]${DIGIT_OR_LOOK_ALIKE}{2}(?= ?TL|  |$)`,
  'gi',
);

const LIRA = String.raw`\d{1,3}(?:[.,] ?\d{3}){1,2}|\d{1,7}`;
const AMOUNT = new RegExp(
  String.raw`(?<prefix>(?:- ?)?(?:${STAR}|×|(?<![a-z])x)? ?-?)` +
    '(?:' +
    // Where a number can only be a price, a space can replace a separator and a final 0 can be missing: `*1 800 00`.
    String.raw`(?<=(?:[*¥米]|  x)-?|  (?=\d+[.,]\d$))(?<looseLira>\d{1,3} \d{3}|${LIRA})(?: {0,2}[.,:;] ?| {1,2}(?=\d\d))(?<looseKurus>\d\d?)|` +
    String.raw`(?<![\d%]|\d[.,/:])(?<lira>${LIRA}) {0,2}[.,] ?(?<kurus>\d\d)` +
    String.raw`)(?!\d|[.,/:]\d)(?<suffix>-(?![a-z\d]))?`,
  'gi',
);
/** Two spaces separate the recognized lines of a row. The lira sign is read as any one character. */
const END_OF_LINE = /^(?: ?(?:T[LI1]\.?|TRY|\D))?(?: {2}|$)/i;

export type Amount = {
  /** Negative when a minus sign is printed before or after the number. */
  kurus: number;
  startIndex: number;
  /** A star before it or the end of a line after it distinguishes a price from a size such as `2,25 L`. */
  isPrice: boolean;
  hasStar: boolean;
};

export function findAmounts(rowText: string): Amount[] {
  const text = rowText.replace(MISREAD_AMOUNT, repairDigits);
  return [...text.matchAll(AMOUNT)].map((match) => {
    const {
      prefix = '',
      suffix,
      looseLira = '',
      looseKurus = '',
      lira = looseLira,
      kurus = looseKurus,
    } = match.groups ?? {};
    const magnitude = Number(lira.replace(/\D/g, '') + kurus.padEnd(2, '0'));
    const hasStar = /[^ -]/.test(prefix);
    return {
      kurus: prefix.includes('-') || suffix ? -magnitude : magnitude,
      startIndex: match.index,
      isPrice: hasStar || END_OF_LINE.test(text.slice(match.index + match[0].length)),
      hasStar,
    };
  });
}
