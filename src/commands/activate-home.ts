import { homes } from '../storage/schema/homes';
import { settings, SETTINGS_ROW_ID } from '../storage/schema/settings';
import { getRow, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Throws when the home does not exist. */
export function activateHome(context: CommandContext, { homeId }: { homeId: string }): void {
  const home = getRow(context.transaction, homes, homeId);
  upsertFields(context, settings, SETTINGS_ROW_ID, { activeHomeId: home.id });
}
