import { useMemo, useRef, useState } from 'react';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { StockingDraft, StockingSource } from '../../domain/stocking/stocking-draft';
import { listProposals } from '../../storage/queries/stocking-proposals';
import type { VirtualListRef } from '../../ui/virtual-list';
import { useActiveHome, useConnection, useToday } from '../data-access';
import type { DraftReview } from './edit-request';

/** Holds the user's corrections to `initialDrafts` in memory, by draft id. `purchaseDate` defaults to today. */
export function useDraftReview(
  source: StockingSource,
  initialDrafts: StockingDraft[],
  purchaseDate?: LocalDate | null,
): DraftReview {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const today = useToday();
  const purchasedOn = purchaseDate ?? today;
  const [correctedDrafts, setCorrectedDrafts] = useState(new Map<string, StockingDraft>());
  const listRef = useRef<VirtualListRef>(null);

  // A subscribed query would show the saved packages as already stocked while the screen closes.
  const proposals = useMemo(() => {
    const drafts = initialDrafts.map((draft) => correctedDrafts.get(draft.id) ?? draft);
    return listProposals(connection, { homeId, today, purchasedOn, source, drafts });
  }, [connection, correctedDrafts, homeId, initialDrafts, purchasedOn, source, today]);

  return {
    proposals,
    changeDraft: (draft) => setCorrectedDrafts((drafts) => new Map(drafts).set(draft.id, draft)),
    listRef,
  };
}
