import { packages } from '../storage/schema/stock';
import { deleteRow } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Removes a package that was entered by mistake. It counts neither as consumption nor as waste. */
export function deletePackage(context: CommandContext, { packageId }: { packageId: string }): void {
  deleteRow(context, packages, packageId);
}
