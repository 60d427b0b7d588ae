import { eq } from 'drizzle-orm';
import { setDeviceId } from '../storage/device-clock';
import { findActiveHome } from '../storage/queries/homes';
import { homes } from '../storage/schema/homes';
import { getRow } from '../storage/write-rows';
import { activateHome } from './activate-home';
import type { CommandContext } from './command';
import { saveVersionVectors } from './home-shares';

/** Erases the home on this phone. It leaves no tombstones, so other phones keep theirs, and it cannot be undone. */
export function deleteHome(
  context: CommandContext,
  { homeId, newDeviceId }: { homeId: string; newDeviceId: string },
): void {
  const { transaction } = context;
  const row = getRow(transaction, homes, homeId);
  transaction.delete(homes).where(eq(homes.id, homeId)).run();
  context.recordChange({ table: homes, row, previousValues: {} });

  const activeHome = findActiveHome(transaction);
  if (!activeHome) throw new Error(`homeId "${homeId}" is the only home`);
  activateHome(context, { homeId: activeHome.id });
  saveVersionVectors(context);
  setDeviceId(transaction, newDeviceId);
}
