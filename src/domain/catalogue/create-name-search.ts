import { createLazyGetter } from '../create-lazy-getter';
import { splitWords } from './lexicon/split-words';

type Named = { name: string; synonyms: readonly string[] };

type IndexEntry<Item> = { item: Item; text: string; words: string[]; isSynonym: boolean };

/** Lists each name under the first letter of each of its words. */
function buildIndex<Item extends Named>(items: readonly Item[]): Map<string, IndexEntry<Item>[]> {
  const entriesByInitial = new Map<string, IndexEntry<Item>[]>();
  for (const item of items) {
    for (const name of [item.name, ...item.synonyms]) {
      const words = splitWords(name);
      const entry = { item, text: words.join(' '), words, isSynonym: name !== item.name };
      for (const initial of new Set(words.map((word) => word.charAt(0)))) {
        const entries = entriesByInitial.get(initial) ?? [];
        entries.push(entry);
        entriesByInitial.set(initial, entries);
      }
    }
  }
  return entriesByInitial;
}

/** Lower is better. */
function getRank(entry: IndexEntry<Named>, searchText: string): number {
  if (entry.text === searchText) return 0;
  if (entry.text.startsWith(searchText)) return entry.isSynonym ? 3 : 1;
  return entry.isSynonym ? 4 : 2;
}

/**
 * Returns a search in which every typed word must start a word of a name or synonym.
 * An exact match comes first, then names before synonyms, then names with fewer words.
 */
export function createNameSearch<Item extends Named>(
  listItems: () => readonly Item[],
): (text: string, limit: number) => Item[] {
  const getIndex = createLazyGetter(() => buildIndex(listItems()));

  return (text, limit) => {
    const searchWords = splitWords(text);
    const searchText = searchWords.join(' ');
    const items = (getIndex().get(searchText.charAt(0)) ?? [])
      .filter(({ words }) => searchWords.every((prefix) => words.some((word) => word.startsWith(prefix))))
      .map((entry) => ({ entry, rank: getRank(entry, searchText) }))
      .sort((left, right) => left.rank - right.rank || left.entry.words.length - right.entry.words.length)
      .map(({ entry }) => entry.item);
    return [...new Set(items)].slice(0, limit);
  };
}
