import type { Token } from './tokenize-label';

// A table in five languages has about 150 tokens. The window also bounds the work of every later step.
const MAX_TOKENS_BEFORE_ANCHOR = 150;
const MAX_TOKENS_AFTER_ANCHOR = 400;

/** Returns the tokens around the start of the nutrition table, out of a photo that can show the whole pack. */
export function locateTable(tokens: Token[]): Token[] {
  const anchor =
    tokens.find((token) => token.kind === 'name' && token.name === 'energy') ??
    tokens.find((token) => token.kind === 'per100Heading' || ('unit' in token && token.unit === 'kcal'));
  if (!anchor) return [];
  return tokens.slice(
    Math.max(0, anchor.index - MAX_TOKENS_BEFORE_ANCHOR),
    anchor.index + MAX_TOKENS_AFTER_ANCHOR,
  );
}
