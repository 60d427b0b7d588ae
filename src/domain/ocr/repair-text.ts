const CYRILLIC_LOOK_ALIKES = 'АВЕКМНОРСТХУІаеорсхуі';
const LATIN_LETTERS = 'ABEKMHOPCTXYIaeopcxyi';
const CYRILLIC_PATTERN = new RegExp(`[${CYRILLIC_LOOK_ALIKES}]`, 'g');

const DIGIT_BY_LOOK_ALIKE: Record<string, string> = { o: '0', c: '0', i: '1', l: '1', s: '5', b: '8' };

/** A regular expression's character class for a digit or a lower-case letter that is often read for one. */
export const DIGIT_OR_LOOK_ALIKE = `[\\d${Object.keys(DIGIT_BY_LOOK_ALIKE).join('')}]`;

/** Replaces full-width forms and the Cyrillic letters that Apple Vision returns for Latin ones. */
export function repairCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(CYRILLIC_PATTERN, (letter) => LATIN_LETTERS.charAt(CYRILLIC_LOOK_ALIKES.indexOf(letter)));
}

/** `text` is known to be numeric, so each letter in it is a misread digit. */
export function repairDigits(text: string): string {
  return text.replace(/[a-z]/gi, (letter) => DIGIT_BY_LOOK_ALIKE[letter.toLowerCase()] ?? letter);
}
