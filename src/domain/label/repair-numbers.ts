import { DIGIT_OR_LOOK_ALIKE as DIGIT, repairDigits } from '../ocr/repair-text';

const UNIT = String.raw` ?(?:m?g|kj|kcal)\b`;
const NUMBER_START = String.raw`(?<![a-z\d]|\d[.,])`;

/** `yag29,9`. */
const NAME_BEFORE_NUMBER = new RegExp(String.raw`([a-z]{3})(?=\d{1,4}(?:[.,]\d|${UNIT}))`, 'g');
/** `1o,6`, `s,2`, `5s1 kcal`, `17s1`. */
const NUMBER_WITH_LETTERS = new RegExp(
  NUMBER_START +
    String.raw`(?:${DIGIT}{1,3}[.,]${DIGIT}{1,3}(?=${UNIT}|\b)|${DIGIT}{1,4}(?=${UNIT})|\d${DIGIT}{1,2}\d\b)`,
  'g',
);
/** `16 ,1 g`, `2 , 0 g`, `35, 2`. */
const SPACED_DECIMAL_MARK = /(\d) ?([.,]) ?(\d{1,2} ?(?:g\b|$))/g;
/** `2 6 g`. A final 9 before the space can be the `g` of another column. */
const LOST_DECIMAL_MARK = new RegExp(
  String.raw`${NUMBER_START}(?<![\d%] |%)(\d?[0-8]|9) (\d{1,2} ?g\b)`,
  'g',
);

/** Repairs the digits and decimal marks in a folded line of a label. A number read in part would be a wrong value. */
export function repairNumbers(text: string): string {
  return text
    .replace(NAME_BEFORE_NUMBER, '$1 ')
    .replace(/\bo(?= ?g\b)/g, '0')
    .replace(NUMBER_WITH_LETTERS, (number) => (/\d/.test(number) ? repairDigits(number) : number))
    .replace(SPACED_DECIMAL_MARK, '$1$2$3')
    .replace(/(\d)[:;'·](\d{1,2} ?g\b)/g, '$1.$2')
    .replace(LOST_DECIMAL_MARK, '$1.$2');
}
