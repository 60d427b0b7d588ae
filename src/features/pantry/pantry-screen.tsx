import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { isExpiringWithin } from '../../domain/stock/expiry';
import { pantryStrings } from '../../i18n/pantry';
import { pantryQuery } from '../../storage/queries/pantry';
import { settingsQuery } from '../../storage/queries/settings';
import { ChoiceChips } from '../../ui/choice-chips';
import { FloatingButton } from '../../ui/floating-button';
import { GroupedList } from '../../ui/grouped-list';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { useQuickConsume } from '../consume';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';
import { FinishedList } from './finished-list';
import { groupPantryItems } from './group-pantry-items';
import { PantryEmptyState } from './pantry-empty-state';
import { isLocationFilter, PANTRY_FILTERS, type PantryFilter, usePantryFilter } from './pantry-filter';
import { PantryHeader } from './pantry-header';
import { PantryNotice } from './pantry-notice';
import { PantryRow } from './pantry-row';
import { PendingLookupsNotice } from './pending-lookups-notice';

export function PantryScreen() {
  const today = useToday();
  const homeId = useActiveHome().id;
  const [filter, setFilter] = usePantryFilter();
  const location = isLocationFilter(filter) ? filter : undefined;
  const items = useStorageQuery(pantryQuery, { homeId, today });
  // Without a location this is the same query, which runs once.
  const locationItems = useStorageQuery(pantryQuery, { homeId, today, location });
  const { reminderDays } = useStorageQuery(settingsQuery);
  const [searchText, setSearchText] = useState<string | null>(null);
  const consumeUsualAmount = useQuickConsume(location);

  const expiringItems = items.filter(({ expiry }) => isExpiringWithin(expiry, reminderDays, today));
  const itemCounts: Partial<Record<PantryFilter, number>> = {
    all: items.length,
    expiring: expiringItems.length,
  };

  return (
    <Screen>
      <PantryHeader searchText={searchText} onSearchTextChange={setSearchText} />
      <Box paddingHorizontal="l">
        <ChoiceChips
          label={pantryStrings.filter}
          options={PANTRY_FILTERS}
          getOptionLabel={(option) =>
            pantryStrings.appendCount(pantryStrings.filters[option], itemCounts[option])
          }
          value={filter}
          onChange={setFilter}
          isFilter
        />
      </Box>
      {filter === 'finished' ? (
        <FinishedList searchText={searchText ?? ''} />
      ) : (
        <GroupedList
          key={filter}
          groups={groupPantryItems(filter === 'expiring' ? expiringItems : locationItems, searchText ?? '')}
          getItemKey={({ product }) => product.id}
          renderItem={(item) => (
            <PantryRow item={item} today={today} reminderDays={reminderDays} onConsume={consumeUsualAmount} />
          )}
          header={searchText === null ? <PantryNotice filter={filter} /> : undefined}
          footer={<PendingLookupsNotice />}
          emptyState={<PantryEmptyState filter={filter} searchText={searchText ?? ''} />}
        />
      )}
      <FloatingButton
        icon={ScanBarcode}
        label={pantryStrings.scan}
        onPress={() => router.navigate('/scan')}
      />
    </Screen>
  );
}
