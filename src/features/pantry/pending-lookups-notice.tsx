import { pantryStrings } from '../../i18n/pantry';
import { pendingLookupsQuery } from '../../storage/queries/pending-lookups';
import { Banner } from '../../ui/banner';
import { Box } from '../../ui/primitives';
import { useStorageQuery } from '../data-access';

export function PendingLookupsNotice() {
  const lookupCount = useStorageQuery(pendingLookupsQuery).length;
  if (lookupCount === 0) return null;
  return (
    <Box paddingTop="s">
      <Banner title={pantryStrings.pendingLookups(lookupCount)} />
    </Box>
  );
}
