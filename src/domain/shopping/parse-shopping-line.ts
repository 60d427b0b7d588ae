import { parseShoppingAmount, type ShoppingAmount } from './parse-shopping-amount';
import { isDescription, type NamePhrase, splitNames } from './parse-shopping-names';
import { parsePhrases, type Phrase } from './parse-shopping-phrases';
import type { KnownNameIndex, TextRange } from './parse-shopping-tokens';
import type { ShoppingItemText } from './shopping-item-text';

type WrittenAmount = ShoppingAmount & { text: string };

/** `leadingAmounts` stand before the name, and belong to this item or to the one before it. */
type DraftItem = {
  name: NamePhrase[];
  leadingAmounts: WrittenAmount[];
  amounts: WrittenAmount[];
  notes: string[];
};

type LineItem = Omit<ShoppingItemText, 'category'>;

function sliceRanges(line: string, ranges: TextRange[]): string {
  return line.slice(ranges[0]?.startOffset, ranges.at(-1)?.endOffset);
}

function splitClauses(phrases: Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (phrase.kind === 'separator') clauses.push([]);
    else clauses.at(-1)?.push(phrase);
  }
  return clauses;
}

function isNamePhrase(phrase: Phrase | undefined): phrase is NamePhrase {
  return phrase?.kind === 'noun' || phrase?.kind === 'word';
}

/** Joins a clause without a name to the clause before it: `domates, 2 kg`. */
function mergeNamelessClauses(clauses: Phrase[][]): Phrase[][] {
  const mergedClauses: Phrase[][] = [];
  for (const clause of clauses) {
    const previousClause = mergedClauses.at(-1);
    if (previousClause && !clause.some(isNamePhrase)) clause.forEach((phrase) => previousClause.push(phrase));
    else if (clause.length > 0) mergedClauses.push(clause);
  }
  return mergedClauses;
}

function createDraftItems(clause: Phrase[], line: string): DraftItem[] {
  const items: DraftItem[] = [];
  const pendingAmounts: WrittenAmount[] = [];
  const pendingNotes: string[] = [];
  const pendingWords: NamePhrase[] = [];
  for (const [index, phrase] of clause.entries()) {
    const previousItem = items.at(-1);
    if (phrase.kind === 'amount')
      pendingAmounts.push({ ...phrase.amount, text: sliceRanges(line, [phrase]) });
    if (phrase.kind === 'note') (previousItem?.notes ?? pendingNotes).push(phrase.note);
    if (!isNamePhrase(phrase)) continue;

    pendingWords.push(phrase);
    if (isNamePhrase(clause[index + 1])) continue;
    const words = pendingWords.splice(0);
    if (previousItem && index === clause.length - 1 && isDescription(words, previousItem.name)) {
      previousItem.notes.push(sliceRanges(line, words));
      continue;
    }
    for (const name of splitNames(words)) {
      items.push({
        name,
        leadingAmounts: pendingAmounts.splice(0),
        amounts: [],
        notes: pendingNotes.splice(0),
      });
    }
  }
  const lastItem = items.at(-1);
  if (lastItem) lastItem.amounts = pendingAmounts;
  return items;
}

function isMeasuredIn(item: DraftItem, { quantity }: ShoppingAmount): boolean {
  return quantity.unit !== 'pcs' && item.name.at(-1)?.term?.food?.unit === quantity.unit;
}

/**
 * An amount between two names belongs to the second (`süt 2 kilo elma`), unless the second has its own
 * (`domates 2 kg biber 1 kg`), or is counted in pieces while the unit fits the first (`süt 1 litre ekmek`).
 */
function belongsToPreviousItem(amount: ShoppingAmount, item: DraftItem, previousItem: DraftItem): boolean {
  if (item.amounts.length > 0 || item.leadingAmounts.length > 1) return true;
  const isCounted = item.name.at(-1)?.term?.food?.unit === 'pcs';
  return isCounted && previousItem.leadingAmounts.length === 0 && isMeasuredIn(previousItem, amount);
}

/** Runs from right to left, because each decision depends on whether the later item has an amount. */
function assignLeadingAmounts(items: DraftItem[]): void {
  const startsWithAmount = items[0]?.leadingAmounts.length !== 0;
  for (const [index, item] of [...items.entries()].reverse()) {
    const previousItem = items[index - 1];
    const [firstAmount] = item.leadingAmounts;
    const isPreviousItemOpen = previousItem && !(startsWithAmount && previousItem.leadingAmounts.length > 0);
    if (isPreviousItemOpen && firstAmount && belongsToPreviousItem(firstAmount, item, previousItem)) {
      previousItem.amounts = item.leadingAmounts.splice(0, 1);
    }
    item.amounts = [...item.leadingAmounts, ...item.amounts];
  }
}

/** Of several amounts the first is the quantity, and the others are kept as a note: `2 paket makarna 500 g`. */
function finishItem({ name, amounts, notes }: DraftItem, line: string): LineItem {
  const [firstAmount, ...otherAmounts] = amounts;
  const note = [...otherAmounts.map(({ text }) => text), ...notes].filter(Boolean).join(', ');
  const amountInNote = firstAmount ? null : parseShoppingAmount(note);
  const { quantity = null, unitLabel = null } = firstAmount ?? amountInNote ?? {};
  return {
    name: sliceRanges(line, name).replace(/[.:!?]$/, ''),
    quantity,
    unitLabel,
    note: amountInNote || note === '' ? null : note,
  };
}

/** Reads one typed or spoken line. A clause without any name, such as `500`, is kept as typed. */
export function parseShoppingLine(line: string, knownNames: KnownNameIndex): LineItem[] {
  return mergeNamelessClauses(splitClauses(parsePhrases(line, knownNames))).flatMap((clause) => {
    const items = createDraftItems(clause, line);
    if (items.length === 0)
      return [{ name: sliceRanges(line, clause), quantity: null, unitLabel: null, note: null }];
    assignLeadingAmounts(items);
    return items.map((item) => finishItem(item, line));
  });
}
