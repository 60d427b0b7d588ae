import type { ParseResult } from '../text/parse-result';

// The comma is the only separator on a Turkish decimal keypad.
const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,]? ?(\d{2}))?$/;

/** Reads `9`, `9:30`, `09.30` or `930` on the 24-hour clock, and returns the minutes since midnight. */
export function parseTimeOfDay(text: string): ParseResult<number, 'unreadable' | 'outOfRange'> {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return { isValid: false, cause: 'unreadable' };

  const hour = Number(match[1]);
  const minute = Number(match[2] ?? 0);
  if (hour > 23 || minute > 59) return { isValid: false, cause: 'outOfRange' };
  return { isValid: true, value: hour * 60 + minute };
}
