import { packages } from '../storage/schema/stock';
import { deleteRow, getRow } from '../storage/write-rows';
import type { CommandContext } from './command';
import { detachPackageEvents } from './detach-package-events';

/** Removes a package that was entered by mistake. It counts neither as consumption nor as waste. */
export function deletePackage(context: CommandContext, { packageId }: { packageId: string }): void {
  detachPackageEvents(context, getRow(context.transaction, packages, packageId));
  deleteRow(context, packages, packageId);
}
