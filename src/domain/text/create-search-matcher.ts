import { normalizeSearchText } from './normalize-search-text';

/** Returns a predicate that accepts a text containing every word of `searchText`, in any order. */
export function createSearchMatcher(searchText: string): (text: string) => boolean {
  const words = normalizeSearchText(searchText).split(' ');
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
