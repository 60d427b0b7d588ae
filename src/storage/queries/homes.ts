import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { matchUndeleted } from '../schema/mergeable-columns';
import { settings } from '../schema/settings';
import { getSettings } from './settings';
import { defineQuery } from './storage-query';

export type Home = { id: string; name: string };

/** Oldest first. */
export function listHomes(connection: Connection): Home[] {
  return connection
    .select({ id: homes.id, name: homes.name })
    .from(homes)
    .where(matchUndeleted(homes))
    .orderBy(homes.createdTimestamp)
    .all();
}

/** Returns `null` only before onboarding. */
export function findActiveHome(connection: Connection): Home | null {
  const { activeHomeId } = getSettings(connection);
  const allHomes = listHomes(connection);
  return allHomes.find((home) => home.id === activeHomeId) ?? allHomes[0] ?? null;
}

export const activeHomeQuery = defineQuery('activeHome', [homes, settings], findActiveHome);

export const homesQuery = defineQuery('homes', [homes], listHomes);
