import { isName, type Term } from './match-terms';

const SKIPPED_ROLES = new Set<Term['role']>(['form', 'filler', 'disclaimer']);
const DISCLAIMER_ROLES = new Set<Term['role']>([
  ...SKIPPED_ROLES,
  'conjunction',
  'otherWord',
  'unknownWord',
  // "Pork-based ingredients", "domuz kaynaklı bileşenler".
  'ingredientsHeading',
]);
const MAX_DISCLAIMER_TERM_COUNT = 20;
const CLAUSE_BOUNDARIES = new Set<Term['role']>([
  'sentenceEnd',
  'comma',
  'colon',
  'openBracket',
  'closeBracket',
]);
const MAX_DENIAL_DISTANCE = 8;

/**
 * Returns the names that a phrase such as "içermez" negates, reading from it in the direction of `step`.
 *
 * A wrong negation hides an allergen, so the scope is narrow. Names must be joined by a conjunction:
 * "inek sütü laktoz içermez" keeps its milk. A comma joins them only when the list is a sentence of its own
 * that cannot be the ingredient list: "yer fıstığı, şeker ve katkı içermez" keeps its peanuts.
 */
function listNegatedNames(
  terms: readonly Term[],
  markerIndex: number,
  step: 1 | -1,
  firstCommaIndex: number,
): Term[] {
  const names: Term[] = [];
  let certainNameCount: number | undefined;
  const separators: Term['role'][] = [];
  let isNameExpected = true;
  let index = markerIndex + step;
  for (let term = terms[index]; term; term = terms[(index += step)]) {
    if (term.role === 'conjunction' || term.role === 'comma') {
      // Reading backwards, the name after a comma can be the last ingredient: "tuz, süt ve koruyucu içermez".
      if (term.role === 'comma') certainNameCount ??= step === 1 ? names.length : Math.min(names.length, 1);
      separators.push(term.role);
      isNameExpected = true;
    } else if (isName(term) && isNameExpected) {
      names.push(term);
      isNameExpected = false;
    } else if (!SKIPPED_ROLES.has(term.role)) {
      break;
    }
  }
  const isWholeSentence = (terms[index]?.role ?? 'sentenceEnd') === 'sentenceEnd';
  const hasFinalConjunction = separators.at(step === 1 ? -1 : 0) === 'conjunction';
  const canBeIngredientList = index < firstCommaIndex && names.some((name) => !name.entry.substances);
  return isWholeSentence && hasFinalConjunction && !canBeIngredientList
    ? names
    : names.slice(0, certainNameCount);
}

/**
 * Returns the pork and alcohol of a maker's disclaimer, whose wording is freer than a list: "domuzdan elde edilen
 * hiçbir katkı maddesi yoktur", "none of our products contain alcohol, lard or additives". Any other food ends it.
 */
function listDisclaimedNames(terms: readonly Term[], markerIndex: number, step: 1 | -1): Term[] {
  const names: Term[] = [];
  const isVerbExpected = terms[markerIndex]?.role === 'disclaimer';
  for (let distance = 1; distance <= MAX_DISCLAIMER_TERM_COUNT; distance += 1) {
    const term = terms[markerIndex + step * distance];
    if (!term) break;
    const [substance] = term.entry.substances ?? [];
    const isVerb = term.role === 'containsVerb' && isVerbExpected && names.length === 0;
    // Reading backwards, a comma may lead into the ingredient list.
    const isListComma = term.role === 'comma' && step === 1 && names.length > 0;
    if (substance === 'pork' || term.text === 'alkol' || term.text === 'alcohol') names.push(term);
    else if (!DISCLAIMER_ROLES.has(term.role) && !isVerb && !isListComma) break;
  }
  return names;
}

/** Returns whether the clause takes its negation back: "glutensiz olduğu garanti edilemez", "not nut free". */
function isDenied(terms: readonly Term[], markerIndex: number, step: 1 | -1): boolean {
  for (let distance = 1; distance <= MAX_DENIAL_DISTANCE; distance += 1) {
    const role = terms[markerIndex + step * distance]?.role ?? 'sentenceEnd';
    if (role === 'denial') return true;
    if (CLAUSE_BOUNDARIES.has(role)) break;
  }
  return false;
}

function listNegatedTerms(terms: readonly Term[], markerIndex: number, firstCommaIndex: number): Term[] {
  switch (terms[markerIndex]?.role) {
    case 'negationBeforeWord':
      return terms.slice(markerIndex + 1, markerIndex + 2);
    case 'negationAfterWord':
      return terms.slice(Math.max(0, markerIndex - 1), markerIndex);
    case 'negationBeforeList':
      return [
        ...listNegatedNames(terms, markerIndex, 1, firstCommaIndex),
        ...listDisclaimedNames(terms, markerIndex, 1),
      ];
    case 'negationAfterList':
      return [
        ...listNegatedNames(terms, markerIndex, -1, firstCommaIndex),
        ...listDisclaimedNames(terms, markerIndex, -1),
      ];
    case 'disclaimer':
      return listDisclaimedNames(terms, markerIndex, 1);
    default:
      return [];
  }
}

/** Returns the terms that the text declares absent. Other mentions of the same substance are unaffected. */
export function findNegatedTerms(terms: readonly Term[]): Set<Term> {
  const firstCommaIndex = terms.findIndex(({ role }) => role === 'comma');
  return new Set(
    terms.flatMap((_term, index) => {
      const negatedTerms = listNegatedTerms(terms, index, firstCommaIndex);
      const isVoid = negatedTerms.length > 0 && (isDenied(terms, index, -1) || isDenied(terms, index, 1));
      return isVoid ? [] : negatedTerms;
    }),
  );
}
