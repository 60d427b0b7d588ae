import { useEffect, useRef } from 'react';
import { removeScanDrafts, updateScanDraft } from '../../commands/scan-batch';
import { stockScanBatch } from '../../commands/stock-proposals';
import type { StockingDraft } from '../../domain/stocking/stocking-draft';
import { countPackages, type StockingProposal } from '../../domain/stocking/stocking-proposal';
import { stockingStrings } from '../../i18n/stocking';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { Box } from '../../ui/primitives';
import { useIsMotionReduced } from '../../ui/use-is-motion-reduced';
import { VirtualList, type VirtualListRef } from '../../ui/virtual-list';
import { useActiveHome, useExecuteCommand, useIsOnline, useStorageQuery } from '../data-access';
import { checkSizes, getProposalKey } from './edit-request';
import { ProposalRow } from './proposal-row';

function Divider() {
  return <Box height={1} marginHorizontal="l" backgroundColor="divider" />;
}

/** The stored scan batch above the button that stocks it. It fills its parent. */
export function ScanBatchPanel({ proposals }: { proposals: StockingProposal[] }) {
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const pendingLookups = useStorageQuery(pendingLookupsQuery);
  const isOnline = useIsOnline();
  const isMotionReduced = useIsMotionReduced();
  const listRef = useRef<VirtualListRef>(null);
  const isSaved = useRef(false);
  const latestDraftId = proposals[0]?.draft.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [isMotionReduced, latestDraftId]);

  function getLookupStatus({ draft, product }: StockingProposal): string | undefined {
    if (product.hasName || draft.size !== null) return undefined;
    const { searching, offline, notFound } = stockingStrings.lookupStatuses;
    if (!pendingLookups.some(({ barcode }) => barcode === product.barcode)) return notFound;
    return isOnline ? searching : offline;
  }

  function changeDraft(draft: StockingDraft): void {
    if (draft.packageCount > 0) executeCommand(updateScanDraft, draft);
    else executeCommand(removeScanDrafts, { draftIds: [draft.id] }, () => stockingStrings.removed);
  }

  function clearBatch(): void {
    const draftIds = proposals.map(({ draft }) => draft.id);
    executeCommand(removeScanDrafts, { draftIds }, () => stockingStrings.batchCleared);
  }

  function saveBatch(): void {
    if (isSaved.current || !checkSizes({ proposals, changeDraft, listRef })) return;
    isSaved.current = executeCommand(stockScanBatch, { homeId }, stockingStrings.packagesAdded).isSaved;
    if (isSaved.current) closeScreen();
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        entries={proposals.map((proposal) => ({
          key: getProposalKey(proposal),
          type: 'proposal',
          render: () => (
            <ProposalRow
              proposal={proposal}
              changeDraft={changeDraft}
              lookupStatus={getLookupStatus(proposal)}
            />
          ),
        }))}
        ItemSeparatorComponent={Divider}
        footer={<Button variant="text" label={stockingStrings.clearBatch} onPress={clearBatch} />}
      />
      <Box paddingHorizontal="l" paddingVertical="m">
        <Button label={stockingStrings.addPackages(countPackages(proposals))} onPress={saveBatch} />
      </Box>
    </>
  );
}
