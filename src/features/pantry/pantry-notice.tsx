import { BackupPrompt, useBackupState } from '../backup';
import { StockCheckOffer } from '../stock-check';
import { LeftoversNotice } from './leftovers-notice';
import type { PantryFilter } from './pantry-filter';

/** At most one notice, so that the products stay at the top of the screen. */
export function PantryNotice({ filter }: { filter: PantryFilter }) {
  const { isPromptDue: isBackupDue } = useBackupState();
  if (filter === 'expiring') return <LeftoversNotice />;
  if (filter !== 'all') return null;
  return isBackupDue ? <BackupPrompt /> : <StockCheckOffer />;
}
