import type { Term } from './match-terms';
import type { Presence, Substance } from './substance';

export type IngredientFinding = {
  substance: Substance;
  presence: Presence;
  /** The words that caused the finding, spelled as in the text. */
  words: string;
};

/** A qualifier such as "glutensiz" applies across these roles, which is to the end of its list item. */
const ITEM_ROLES = new Set<Term['role']>([
  'ingredient',
  'plainFood',
  'form',
  'otherWord',
  'negationAfterWord',
]);

function quoteTerm(text: string, term: Term, nextTerm: Term | undefined): string {
  const { endIndex } = nextTerm?.role === 'form' ? nextTerm : term;
  return text.slice(term.startIndex, endIndex).replace(/[\s_*]+/g, ' ');
}

/** Returns the first evidence of each substance and presence among `terms`. */
export function listFindings(
  text: string,
  terms: readonly Term[],
  { traceTerms, negatedTerms }: { traceTerms: ReadonlySet<Term>; negatedTerms: ReadonlySet<Term> },
): IngredientFinding[] {
  const findings = new Map<string, IngredientFinding>();
  const hasLactase = terms.some(
    (term) => term.entry.substances?.includes('lactase') && !negatedTerms.has(term),
  );
  let ruledOutSubstances: Substance[] = [];

  terms.forEach((term, index) => {
    if (!ITEM_ROLES.has(term.role)) ruledOutSubstances = [];
    const { substances = [], usualSubstances = [], possibleSubstances = [] } = term.entry;
    const nextTerm = terms[index + 1];
    if (negatedTerms.has(term)) {
      // "Laktozsuz" rules out the lactose of the milk that follows, not the milk.
      const qualifiers = substances.filter((substance) => substance === 'gluten' || substance === 'lactose');
      if (nextTerm?.role === 'negationAfterWord')
        ruledOutSubstances = [...new Set([...ruledOutSubstances, ...qualifiers])];
      return;
    }

    const addFinding = (substance: Substance, isCertain: boolean) => {
      const presence = isCertain && !traceTerms.has(term) ? 'contains' : 'mayContain';
      const key = `${substance} ${presence}`;
      if (!findings.has(key))
        findings.set(key, { substance, presence, words: quoteTerm(text, term, nextTerm) });
    };
    // Gluten-free oats or wheat starch still matter to someone who is allergic to the cereal.
    for (const substance of substances) addFinding(substance, !ruledOutSubstances.includes(substance));
    for (const substance of usualSubstances) {
      if (!ruledOutSubstances.includes(substance))
        addFinding(substance, !(substance === 'lactose' && hasLactase));
    }
    for (const substance of possibleSubstances) addFinding(substance, false);
  });
  return [...findings.values()];
}
