import { sumBy } from '../domain/collections/sum';
import { listPackageEvents } from '../storage/queries/package-events';
import type { packages } from '../storage/schema/stock';
import type { CommandContext } from './command';
import { rewriteSubtraction } from './rewrite-subtraction';

/**
 * Rewrites each subtraction that is split between `packageRow` and other packages to what it took from the others,
 * so that deleting `packageRow` changes no other amount. An event keeps its position in the log.
 */
export function detachPackageEvents(context: CommandContext, packageRow: typeof packages.$inferSelect): void {
  for (const { event, otherMovements } of listPackageEvents(context.transaction, packageRow)) {
    if (event.packageId === packageRow.id && otherMovements.length === 0) continue;
    // From a package that the event emptied, the rest overflows in the same order as before.
    const nextMovement =
      otherMovements.find(({ remainingMilli }) => remainingMilli === 0) ?? otherMovements[0];
    rewriteSubtraction(context, event.id, {
      packageId: event.packageId === packageRow.id ? nextMovement?.packageId : event.packageId,
      amountMilli: sumBy(otherMovements, ({ amountMilli }) => amountMilli),
    });
  }
}
