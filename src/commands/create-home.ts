import { homes } from '../storage/schema/homes';
import { settings, SETTINGS_ROW_ID } from '../storage/schema/settings';
import { insertRow, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';

/** Creates a home, makes it the active one and returns its id. */
export function createHome(context: CommandContext, { name }: { name: string }): string {
  const homeId = insertRow(context, homes, { name });
  upsertFields(context, settings, SETTINGS_ROW_ID, { activeHomeId: homeId });
  return homeId;
}
