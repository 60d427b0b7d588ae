import { createVersionVector, type VersionVector } from '../../domain/sync/version-vector';
import type { Connection } from '../connection';
import { getOwnTimestamp } from '../device-clock';
import { homes } from '../schema/homes';
import { homeShares } from '../schema/sharing';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

export type HomeShare = typeof homeShares.$inferSelect;

export function listHomeShares(connection: Connection): HomeShare[] {
  return connection.select().from(homeShares).all();
}

/** Returns the writes to a home that this phone has: its own and those that it received. */
export function getVersionVector(connection: Connection, homeId: string): VersionVector {
  if (!findRow(connection, homes, homeId)) return [];
  const receivedVector = findRow(connection, homeShares, homeId)?.versionVector ?? [];
  return createVersionVector([...receivedVector, getOwnTimestamp(connection)]);
}

export const homeSharesQuery = defineQuery('homeShares', [homeShares, homes], listHomeShares);
