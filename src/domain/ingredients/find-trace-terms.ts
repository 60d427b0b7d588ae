import type { Term } from './match-terms';

type Role = Term['role'];

const STATEMENT_BOUNDARIES = new Set<Role>([
  'sentenceEnd',
  'containsVerb',
  'traceBeforeList',
  'traceAfterList',
  'traceBesideList',
  'negationAfterList',
]);
const LIST_ROLES = new Set<Role>(['ingredient', 'form', 'filler', 'conjunction', 'comma']);

/** Returns the terms after a phrase such as "eser miktarda", up to the end of its statement or bracket. */
function listFollowingTerms(terms: readonly Term[], markerIndex: number): Term[] {
  const listedTerms: Term[] = [];
  let depth = 0;
  for (let index = markerIndex + 1; ; index += 1) {
    const term = terms[index];
    if (!term || term.role === 'ingredientsHeading') break;
    if (term.role === 'openBracket') depth += 1;
    if (term.role === 'closeBracket') depth -= 1;
    // "buğday (gluten içerir)" does not end the statement around it.
    const isNestedVerb = term.role === 'containsVerb' && depth > 0;
    if (depth < 0 || (STATEMENT_BOUNDARIES.has(term.role) && !isNestedVerb)) break;
    listedTerms.push(term);
  }
  return listedTerms;
}

/**
 * Returns the terms before a phrase such as "içerebilir". The full stop after the ingredients is often lost,
 * so the list ends before the first item that has a word foreign to allergen statements: "yağsız süt tozu".
 */
function listPrecedingTerms(terms: readonly Term[], markerIndex: number): Term[] {
  let startIndex = markerIndex;
  let isLastItem = true;
  let depth = 0;
  for (let index = markerIndex - 1; ; index -= 1) {
    const role = terms[index]?.role ?? 'sentenceEnd';
    if (role === 'closeBracket') depth += 1;
    else if (role === 'openBracket' && depth > 0) depth -= 1;
    else if (role === 'colon' && terms[index - 1]?.role === 'ingredientsHeading') break;
    else if (role === 'openBracket' || role === 'colon' || STATEMENT_BOUNDARIES.has(role)) {
      if (depth === 0) startIndex = index + 1;
      break;
    } else if (!LIST_ROLES.has(role)) break;
    else if (depth === 0 && (isLastItem || role === 'comma')) {
      startIndex = index;
      isLastItem &&= role !== 'comma';
    }
  }
  return terms.slice(startIndex, markerIndex);
}

/** Returns the terms inside "may contain", same-line and same-facility statements. */
export function findTraceTerms(terms: readonly Term[]): Set<Term> {
  const traceTerms = new Set<Term>();
  terms.forEach(({ role }, index) => {
    if (role === 'traceBeforeList' || role === 'traceBesideList') {
      for (const term of listFollowingTerms(terms, index)) traceTerms.add(term);
    }
    // "Fındık eser miktarda içerebilir" has its list before both phrases.
    const nextRole = terms[index + 1]?.role;
    const isBeforeVerb =
      role === 'traceBeforeList' && (nextRole === 'traceAfterList' || nextRole === 'containsVerb');
    if (role === 'traceAfterList' || role === 'traceBesideList' || isBeforeVerb) {
      const isHeading = terms[index + (isBeforeVerb ? 2 : 1)]?.role === 'colon';
      const listTerms = isHeading ? listFollowingTerms : listPrecedingTerms;
      for (const term of listTerms(terms, index)) traceTerms.add(term);
    }
  });
  return traceTerms;
}
