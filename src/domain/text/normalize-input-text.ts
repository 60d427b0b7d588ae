import { normalizeSearchText } from './normalize-search-text';
import type { ParseResult } from './parse-result';

const MAX_INPUT_LENGTH = 100;

export type InputTextCause = 'empty' | 'tooLong';

/** The first step of every typed-input parser: folds `text` and replaces typographic punctuation with ASCII. */
export function normalizeInputText(text: string): ParseResult<string, InputTextCause> {
  if (text.trim().length > MAX_INPUT_LENGTH) return { isValid: false, cause: 'tooLong' };

  // Without the added space, folding turns `1½` into `11/2`.
  const spacedText = text.replace(/\p{No}/gu, ' $&').replace(/[‘’ʼ`´]/g, "'");
  const value = normalizeSearchText(spacedText)
    .replace(/[‐-―−]/g, '-')
    .replaceAll('⁄', '/');
  return value === '' ? { isValid: false, cause: 'empty' } : { isValid: true, value };
}
