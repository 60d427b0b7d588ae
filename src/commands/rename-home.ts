import { homes } from '../storage/schema/homes';
import { updateRow } from '../storage/write-rows';
import type { CommandContext } from './command';

export function renameHome(
  context: CommandContext,
  { homeId, name }: { homeId: string; name: string },
): void {
  updateRow(context, homes, homeId, { name });
}
