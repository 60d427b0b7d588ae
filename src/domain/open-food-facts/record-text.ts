const CHARACTERS_BY_ENTITY = new Map(
  Object.entries({
    ...{ amp: '&', quot: '"', apos: "'", lt: '<', gt: '>', nbsp: ' ', rsquo: '’', eacute: 'é', acirc: 'â' },
    ...{ ccedil: 'ç', Ccedil: 'Ç', ouml: 'ö', Ouml: 'Ö', uuml: 'ü', Uuml: 'Ü' },
  }),
);

const MAX_CODE_POINT = 0x10ffff;

function decodeEntity(entity: string, name: string): string {
  if (!name.startsWith('#')) return CHARACTERS_BY_ENTITY.get(name) ?? entity;
  // `#39` becomes `039` and `#x27` becomes `0x27`, both of which `Number` reads.
  const codePoint = Number(name.replace('#', '0'));
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

/** Decodes HTML entities, also doubly escaped ones, and reduces white space to single spaces and line breaks. */
export function cleanRecordText(text: string): string {
  return text
    .replace(/&(?:amp;)?(#?\w{1,8});/g, decodeEntity)
    .replace(/[\s\p{Cc}\u200b]+/gu, (whiteSpace) => (whiteSpace.includes('\n') ? '\n' : ' '))
    .normalize('NFC')
    .trim();
}

/** Never leaves half of a surrogate pair at the end. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
