import type { Term } from './match-terms';

type Role = Term['role'];

const NAME_ROLES = new Set<Role>(['ingredient', 'plainFood', 'otherWord', 'unknownWord']);

/**
 * Returns the names that a phrase such as "içermez" negates, reading from it in the direction of `step`.
 *
 * A wrong negation hides an allergen, so the scope is narrow. Names must be joined by a conjunction:
 * "inek sütü laktoz içermez" keeps its milk. A comma joins them only when the list is a sentence of its own
 * that cannot be the ingredient list: "yer fıstığı, şeker ve katkı içermez" keeps its peanuts.
 */
function listNegatedNames(terms: readonly Term[], markerIndex: number, step: 1 | -1): Term[] {
  const names: Term[] = [];
  let nameCountBeforeComma: number | undefined;
  let hasConjunction = false;
  let isNameExpected = true;
  let index = markerIndex + step;
  for (let term = terms[index]; term; term = terms[(index += step)]) {
    if (term.role === 'conjunction' || term.role === 'comma') {
      if (term.role === 'comma') nameCountBeforeComma ??= names.length;
      else hasConjunction = true;
      isNameExpected = true;
    } else if (NAME_ROLES.has(term.role) && isNameExpected) {
      names.push(term);
      isNameExpected = false;
    } else if (term.role !== 'form' && term.role !== 'filler') {
      break;
    }
  }
  const isWholeSentence = (terms[index]?.role ?? 'sentenceEnd') === 'sentenceEnd';
  const canBeIngredientList = index < 0 && names.some((name) => !name.entry.substances);
  return isWholeSentence && hasConjunction && !canBeIngredientList
    ? names
    : names.slice(0, nameCountBeforeComma);
}

function listNegatedTerms(terms: readonly Term[], markerIndex: number): Term[] {
  switch (terms[markerIndex]?.role) {
    case 'negationBeforeWord':
      return terms.slice(markerIndex + 1, markerIndex + 2);
    case 'negationAfterWord':
      return terms.slice(Math.max(0, markerIndex - 1), markerIndex);
    case 'negationBeforeList':
      return listNegatedNames(terms, markerIndex, 1);
    case 'negationAfterList':
      return listNegatedNames(terms, markerIndex, -1);
    default:
      return [];
  }
}

/** Returns the terms that the text declares absent. Other mentions of the same substance are unaffected. */
export function findNegatedTerms(terms: readonly Term[]): Set<Term> {
  return new Set(terms.flatMap((_term, index) => listNegatedTerms(terms, index)));
}
