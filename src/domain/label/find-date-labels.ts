export type DateLabelKind = 'useBy' | 'bestBefore' | 'production' | 'lot';

export type DateLabel = { kind: DateLabelKind; isTurkish: boolean; startIndex: number; endIndex: number };

/** Each abbreviation also matches with dots (`s.k.t.`), and with the digits that are read for its letters. */
function createLabelPattern(phrases: string[], abbreviations: string[]): RegExp {
  const forms = [
    ...phrases.map((phrase) => phrase.replaceAll(' ', '[.\\s]{0,2}')),
    ...abbreviations.map((letters) =>
      [...letters].join('[.,]? ?').replace('s', '[s5]').replace(/t/g, '[t7]'),
    ),
  ];
  return new RegExp(
    `(?<![a-z\\d])(?:${forms.join('|')})(?:[.\\s]{0,2}(?:tar[a-z]{0,8}|date|no))?(?![a-z])`,
    'g',
  );
}

const LABEL_PATTERNS: { kind: DateLabelKind; turkish: RegExp; english: RegExp }[] = [
  {
    kind: 'useBy',
    turkish: createLabelPattern(['son kul(?:l|lanma|lanim)?', 'son tuk(?:etim)?'], ['skt', 'stt']),
    english: createLabelPattern(['use by', 'exp(?:iry|ires|iration)?'], []),
  },
  {
    kind: 'bestBefore',
    turkish: createLabelPattern(['tav(?:siye)? ed(?:ilen)? (?:son )?tuk(?:etim)?'], ['tett']),
    english: createLabelPattern(['best before(?: end)?', 'best by'], ['bbe', 'bbd', 'bb']),
  },
  {
    kind: 'production',
    turkish: createLabelPattern(
      ['(?:uretim|imal|paketleme|ambalaj|dolum) t(?:ar[a-z]{0,8})?', 'uretim(?=:)'],
      ['urt', 'ut'],
    ),
    english: createLabelPattern(['prod(?:uction)?', 'packed on'], ['prd', 'pro', 'mfg', 'mfd']),
  },
  {
    kind: 'lot',
    turkish: createLabelPattern(['(?:parti|seri)(?: numarasi)?', '[ps] no'], ['pn', 'sn']),
    english: createLabelPattern(['lot', 'batch'], []),
  },
];

/** Returns the labels in reading order. `text` is folded with `normalizeSearchText`. */
export function findDateLabels(text: string): DateLabel[] {
  const labels = LABEL_PATTERNS.flatMap(({ kind, turkish, english }) =>
    [turkish, english].flatMap((pattern) =>
      [...text.matchAll(pattern)]
        .filter((match) => /[a-z]/.test(match[0]))
        .map((match) => ({
          kind,
          isTurkish: pattern === turkish,
          startIndex: match.index,
          endIndex: match.index + match[0].length,
        })),
    ),
  );
  labels.sort((first, second) => first.startIndex - second.startIndex);
  // `Tavsiye edilen son tüketim` contains the use-by phrase.
  return labels.filter((label, index) => label.startIndex >= (labels[index - 1]?.endIndex ?? 0));
}
