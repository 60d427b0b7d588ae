// Turkish noun suffixes on folded text, where `ı` is `i`, `ü` is `u` and `ğ` is `g`.

const SOFTENED_CONSONANTS: Record<string, string> = { k: 'g', p: 'b', t: 'd' };
const HARDENED_CONSONANTS: Record<string, string> = { g: 'k', b: 'p', d: 't' };

function getLastVowel(text: string): string {
  return text.replace(/[^aeiou]/g, '').slice(-1);
}

/** Returns `stem`, and its variant when `replacements` has its last consonant. */
function listStemVariants(stem: string, replacements: Record<string, string>): string[] {
  const replacement = replacements[stem.slice(-1)];
  return replacement ? [stem, stem.slice(0, -1) + replacement] : [stem];
}

/** `salca` gives `salcasi`. `ekmek` gives `ekmeki` and `ekmegi`, because spelling does not show which stems soften. */
export function listPossessiveForms(noun: string): string[] {
  const vowel = /[ou]/.test(getLastVowel(noun)) ? 'u' : 'i';
  if (noun === 'su') return ['suyu'];
  if (/[aeiou]$/.test(noun)) return [`${noun}s${vowel}`];
  return listStemVariants(noun, SOFTENED_CONSONANTS).map((stem) => stem + vowel);
}

/** Folding hides front and back vowels, so both forms are listed. */
export function listPluralForms(noun: string): string[] {
  return [`${noun}lar`, `${noun}ler`];
}

/** Returns the possible stems of a possessive form: `salcasi` gives `salca` and `salcas`. */
export function listPossessiveStems(noun: string): string[] {
  if (!/[^aeiou][iu]$/.test(noun)) return [];
  const stems = listStemVariants(noun.slice(0, -1), HARDENED_CONSONANTS);
  return /[aeiou][sy][iu]$/.test(noun) ? [noun.slice(0, -2), ...stems] : stems;
}

/** `-lı` (with), `-sız` (without), `-lık` (for) and the participle `-mış`. */
export function hasAdjectiveSuffix(word: string): boolean {
  return /(?:l[iu]k?|s[iu]z|m[iu]s)$/.test(word);
}
