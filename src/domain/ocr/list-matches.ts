/**
 * Returns every match of `pattern`, which has the `g` flag and never matches an empty string.
 * `matchAll` works on a copy of the pattern, and some versions of Hermes lose the named groups in that copy.
 */
export function listMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
