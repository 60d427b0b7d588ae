import type { LocalDate } from '../domain/calendar/local-date';
import type { WriteContext } from '../storage/write-rows';

export type CommandContext = WriteContext & { now: Date; today: LocalDate };

/**
 * One user action. It runs in one transaction and throws to roll back.
 * It cannot return a promise, because drizzle commits an `async` callback even when it throws.
 */
export type Command<Input, Result> = (
  context: CommandContext,
  input: Input,
) => Result extends PromiseLike<unknown> ? never : Result;

export function assertIntegerInRange(
  name: string,
  value: number,
  minimum: number,
  maximum = Number.MAX_SAFE_INTEGER,
): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be an integer from ${minimum} to ${maximum}, received ${value}`);
  }
}
