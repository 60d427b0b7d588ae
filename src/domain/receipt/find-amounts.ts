import { listMatches } from '../ocr/list-matches';
import { DIGIT_OR_LOOK_ALIKE, repairDigits } from '../ocr/repair-text';

/** The star that cash registers print before each amount, its misreadings, and the lira sign. */
const STAR = '[*#¥+•米★₺]';
const MISREAD_AMOUNT = new RegExp(
  String.raw`(?<=${STAR}|^| )(?=\S{0,4}\d)${DIGIT_OR_LOOK_ALIKE}{1,4}[.,]${DIGIT_OR_LOOK_ALIKE}{2}(?= ?TL|  |$)`,
  'gi',
);

const LIRA = String.raw`\d{1,3}(?:[.,] ?\d{3}){1,2}|\d{1,7}`;
const STAR_AND_SIGN = `(?<prefix>(?:(?:- ?)?(?:${STAR}|×|(?<![a-z])x) ?)?-?)`;
/** Not a VAT rate, and not the end of a date or of a longer number. */
const NUMBER = String.raw`(?<![\d%]|\d[.,/:])(?<lira>${LIRA}) {0,2}[.,] ?(?<kurus>\d\d)`;
/** After a star, or as the whole last line of a row, a number can only be a price. */
const PRICE_POSITION = String.raw`(?<=(?:[*¥米]|  x)-?|  (?=\d+[.,]\d$))`;
/** A space can replace a separator (`1 800 00`), and a final 0 can be missing (`24,5`). */
const LOOSE_NUMBER = String.raw`(?<looseLira>\d{1,3} \d{3}|${LIRA})(?: {0,2}[.,:;] ?| {1,2}(?=\d\d))(?<looseKurus>\d\d?)`;
const TRAILING_SIGN = String.raw`(?!\d|[.,/:]\d)(?<suffix>-(?![a-z\d]))?`;
const AMOUNT = new RegExp(
  `${STAR_AND_SIGN}(?:${PRICE_POSITION}${LOOSE_NUMBER}|${NUMBER})${TRAILING_SIGN}`,
  'gi',
);
/** Two spaces separate the recognized lines of a row. The lira sign is read as any one character. */
const END_OF_LINE = /^(?: ?(?:T[LI1]\.?|TRY|\D))?(?: {2}|$)/i;

type Amount = {
  /** Negative when a minus sign is printed before or after the number. */
  kurus: number;
  startIndex: number;
  /** A star before it or the end of a line after it distinguishes a price from a size such as `2,25 L`. */
  isPrice: boolean;
  hasStar: boolean;
};

export function findAmounts(rowText: string): Amount[] {
  const text = rowText.replace(MISREAD_AMOUNT, repairDigits);
  return listMatches(text, AMOUNT).map((match) => {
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
