import { normalizeSearchText } from '../../text/normalize-search-text';

/** Returns the folded runs of letters and of digits: `T.YAĞLI SÜT1L` is `t`, `yagli`, `sut`, `1`, `l`. */
export function splitWords(text: string): string[] {
  return (
    normalizeSearchText(text)
      .replace(/['’]/g, '')
      .match(/[a-z]+|\d+/g) ?? []
  );
}
