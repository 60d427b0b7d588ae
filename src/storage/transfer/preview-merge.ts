import type { ReportProgress } from '../../domain/transfer/progress';
import type { Connection } from '../connection';
import { homes } from '../schema/homes';
import { productCorrections } from '../schema/products';
import { shoppingItems } from '../schema/shopping-items';
import { packages, stockEvents } from '../schema/stock';
import { findRow } from '../write-rows';
import { type HomeTransfer, isRowChanged, readHomeChanges, type RowMerge } from './read-home-changes';
import type { TableDefinition } from './table-definition';

export const CHANGE_KINDS = [
  'addedPackage',
  'editedPackage',
  'deletedPackage',
  'stockEvent',
  'shoppingItem',
  'product',
  'expense',
  'homeName',
] as const;

type ChangeKind = (typeof CHANGE_KINDS)[number];

export type MergePreview = {
  homeName: string;
  isNewHome: boolean;
  /** A kind without changes is absent. */
  changeCounts: Partial<Record<ChangeKind, number>>;
};

/** Returns `null` for a change that the user would not see or that only follows from another. */
function classifyChange(
  { table, scope }: TableDefinition,
  { storedRow, mergedRow }: RowMerge,
): ChangeKind | null {
  const wasPresent = storedRow !== undefined && !storedRow.isDeleted;
  if (!wasPresent && mergedRow.isDeleted) return null;
  if (table === packages) {
    if (mergedRow.isDeleted) return 'deletedPackage';
    return wasPresent ? 'editedPackage' : 'addedPackage';
  }
  if (table === stockEvents) return 'stockEvent';
  if (table === shoppingItems && !mergedRow.automaticReason) return 'shoppingItem';
  if (table === homes && wasPresent) return 'homeName';
  if (scope === 'product' && (wasPresent || table === productCorrections)) return 'product';
  return scope === 'financial' ? 'expense' : null;
}

/** Validates the whole transfer and counts what merging it would change. */
export async function previewMerge(
  connection: Connection,
  transfer: HomeTransfer,
  reportProgress: ReportProgress,
): Promise<MergePreview> {
  const storedHome = findRow(connection, homes, transfer.manifest.homeId);
  const preview: MergePreview = {
    homeName: storedHome?.name ?? '',
    isNewHome: !storedHome,
    changeCounts: {},
  };
  await readHomeChanges(connection, transfer, reportProgress, (definition, merges) => {
    for (const merge of merges.filter(isRowChanged)) {
      if (definition.table === homes) preview.homeName = String(merge.mergedRow.name);
      const kind = classifyChange(definition, merge);
      if (kind) preview.changeCounts[kind] = (preview.changeCounts[kind] ?? 0) + 1;
    }
  });
  return preview;
}
