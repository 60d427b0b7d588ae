import type { DateKind } from './date-kind';

type DateLabel = Exclude<DateKind, 'estimated'> | 'production';

/** Matches any of `phrases`, or of `abbreviations` with optional dots (`s.k.t.`), at either end of the text. */
function createLabelPattern(phrases: string[], abbreviations: string[]): RegExp {
  const dottedAbbreviations = abbreviations.map((abbreviation) => [...abbreviation].join('\\.? ?'));
  const label = `(?:${[...phrases, ...dottedAbbreviations].join('|')})(?: tarihi)?`;
  // Packs repeat the phrase as an abbreviation: `son tuketim tarihi (stt): 15.03.27`.
  const appendedLabel = ` \\(?${label}\\.?\\)?`;
  return new RegExp(`^${label}(?![a-z])(?:${appendedLabel})?[.: -]*|${appendedLabel}$`);
}

const LABEL_PATTERNS: [DateLabel, RegExp][] = [
  [
    'useBy',
    createLabelPattern(['son kullanma', 'son kullanim', 'son tuketim', 'use by'], ['skt', 'stt', 'exp']),
  ],
  ['bestBefore', createLabelPattern(['tavsiye edilen tuketim', 'best before'], ['tett', 'bbe', 'bb'])],
  ['production', createLabelPattern(['uretim', 'imal', 'paketleme'], ['urt', 'ut'])],
];

/** Separates a label such as `skt:` from the date. `normalizedText` comes from `normalizeSearchText`. */
export function splitDateLabel(normalizedText: string): { label: DateLabel | null; dateText: string } {
  for (const [label, pattern] of LABEL_PATTERNS) {
    if (pattern.test(normalizedText)) return { label, dateText: normalizedText.replace(pattern, '') };
  }
  return { label: null, dateText: normalizedText };
}
