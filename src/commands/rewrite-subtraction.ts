import { stockEvents } from '../storage/schema/stock';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/**
 * Changes what a past event subtracts. An amount is valid only with the package that it was calculated for,
 * so a merge takes both from the same phone.
 */
export function rewriteSubtraction(
  context: CommandContext,
  eventId: string,
  values: { amountMilli: number; packageId?: string },
): void {
  updateRow(context, stockEvents, eventId, { ...values, operation: 'subtract' }, [
    'amountMilli',
    'packageId',
  ]);
}
