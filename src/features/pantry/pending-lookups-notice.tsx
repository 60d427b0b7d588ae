import { pantryStrings } from '../../i18n/pantry';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { Text } from '../../ui/primitives';
import { useStorageQuery } from '../data-access';

export function PendingLookupsNotice() {
  const lookupCount = useStorageQuery(pendingLookupsQuery).length;
  if (lookupCount === 0) return null;
  return (
    <Text variant="caption" textAlign="center" paddingTop="s">
      {pantryStrings.pendingLookups(lookupCount)}
    </Text>
  );
}
