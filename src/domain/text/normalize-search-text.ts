/**
 * Folds `text` for matching: lower case, no diacritics, single spaces.
 * `İ`, `I` and `ı` all become `i`, so `LIPTON` and `PINAR` match however they are typed.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll('ı', 'i')
    .replace(/\s+/g, ' ')
    .trim();
}
