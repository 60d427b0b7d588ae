import { sumBy } from '../domain/collections/sum';
import { listOverflowedEvents } from '../storage/queries/overflowed-events';
import { type packages, stockEvents } from '../storage/schema/stock';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/**
 * Rewrites each subtraction that is split between `packageRow` and other packages to what it took from the others,
 * so that deleting `packageRow` changes no other amount. An event keeps its position in the log.
 */
export function detachPackageEvents(context: CommandContext, packageRow: typeof packages.$inferSelect): void {
  const { id, createdTimestamp } = packageRow;
  for (const { event, movements } of listOverflowedEvents(
    context.transaction,
    packageRow,
    createdTimestamp,
  )) {
    const otherMovements = movements.filter(({ packageId }) => packageId !== id);
    if (event.packageId !== id && otherMovements.length === movements.length) continue;
    // From a package that the event emptied, the rest overflows in the same order as before.
    const nextMovement =
      otherMovements.find(({ remainingMilli }) => remainingMilli === 0) ?? otherMovements[0];
    updateRow(context, stockEvents, event.id, {
      packageId: event.packageId === id ? nextMovement?.packageId : event.packageId,
      amountMilli: sumBy(otherMovements, ({ amountMilli }) => amountMilli),
    });
  }
}
