import { normalizeSearchText } from '../text/normalize-search-text';

export type Punctuation = 'comma' | 'colon' | 'openBracket' | 'closeBracket' | 'sentenceEnd';

/** `text` is folded. `startIndex` and `endIndex` refer to the original text. */
export type Token = {
  kind: 'word' | 'number' | Punctuation;
  text: string;
  startIndex: number;
  endIndex: number;
};

// Whatever this pattern omits, such as `_`, `*` and `-`, separates tokens as a space does.
const TOKEN_PATTERN = /\p{L}[\p{L}\p{M}\p{Cf}]*|\d+(?:[.,]\d{1,2}(?!\d))?|[,;/•:()[\]{}.!\n&₂]/gu;

const PUNCTUATION_KINDS = new Map<string, Punctuation>([
  ...[',', ';', '/', '•'].map((mark) => [mark, 'comma'] as const),
  ...['(', '[', '{'].map((mark) => [mark, 'openBracket'] as const),
  ...[')', ']', '}'].map((mark) => [mark, 'closeBracket'] as const),
  ...['.', '!', '\n'].map((mark) => [mark, 'sentenceEnd'] as const),
  [':', 'colon'],
]);

/** Abbreviations and the first words of compounds. A full stop or line break after one ends no sentence. */
const NON_FINAL_WORD = /^(?:e|vb|vs|etc|min|max|maks|aci|yer|sert|hindistan|eser|miktarda|ve|and|may|of)$/;
/** The second `е` is Cyrillic. */
const ADDITIVE_PREFIX = /^(?:e|е|ins|e\d+|koruyucu(?:lar)?|antioksidan|preservatives?|antioxidant)$/;
const LEADING_UNIT = /^ ?(?:%|(?:mg|g|gr|ml|kcal|kj|ppm)(?![a-z]))/i;
const LEADING_LOWER_CASE = /^[\s_*]*\p{Ll}/u;
const LOOKAHEAD_LENGTH = 6;

/** Folds all `parts` in one call, because Unicode normalisation is a slow native call in Hermes. */
function foldParts(parts: string[]): string[] {
  // Windows-1254 text that was decoded as Latin-1 has ý, ð and þ for ı, ğ and ş.
  const repairedText = parts.join('|').replace(/ý/gi, 'i').replace(/ð/gi, 'g').replace(/þ/gi, 's');
  return normalizeSearchText(repairedText).split('|');
}

/** Splits `text` into words, numbers and punctuation. Every spelling of an E number becomes one word: `e220`. */
export function tokenizeIngredients(text: string): Token[] {
  const matches = [...text.matchAll(TOKEN_PATTERN)];
  const foldedParts = foldParts(matches.map((match) => match[0]));
  // A list without commas has one ingredient a line, so none of its line breaks is a wrap.
  const hasCommas = text.includes(',');
  const tokens: Token[] = [];
  let previousWord = '';

  matches.forEach(({ 0: part, index: startIndex }, matchIndex) => {
    const endIndex = startIndex + part.length;
    const kind = PUNCTUATION_KINDS.get(part) ?? (/^\d/.test(part) ? 'number' : 'word');
    const token: Token = { kind, text: foldedParts[matchIndex] ?? '', startIndex, endIndex };
    const previousToken = tokens.at(-1);
    const followingText = text.slice(endIndex, endIndex + LOOKAHEAD_LENGTH);

    if (kind === 'sentenceEnd') {
      const isWrap = part === '\n' && hasCommas && LEADING_LOWER_CASE.test(followingText);
      if (isWrap || previousToken?.kind === 'comma' || NON_FINAL_WORD.test(previousToken?.text ?? '')) return;
    }
    if (kind === 'number' && isAdditiveNumber(part, previousWord, followingText)) {
      token.kind = 'word';
      token.text = `e${part}`;
      if (previousToken?.kind === 'word' && /^(?:e|е|ins)$/.test(previousToken.text)) {
        token.startIndex = previousToken.startIndex;
        tokens.pop();
      }
    }
    if (token.kind === 'word') previousWord = token.text;
    tokens.push(token);
  });
  return tokens;
}

/** Accepts `E 220`, `E202, 223` and `koruyucu (223)`, but not `vitamin E 220 mg`. */
function isAdditiveNumber(digits: string, previousWord: string, followingText: string): boolean {
  return /^\d{3,4}$/.test(digits) && ADDITIVE_PREFIX.test(previousWord) && !LEADING_UNIT.test(followingText);
}
