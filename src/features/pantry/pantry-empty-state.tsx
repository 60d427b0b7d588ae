import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import SearchX from 'lucide-react-native/icons/search-x';
import { pantryStrings } from '../../i18n/pantry';
import { EmptyState } from '../../ui/empty-state';
import { LOCATION_ICONS } from '../../ui/location-icons';
import type { PantryFilter } from './pantry-filter';

const ICONS = {
  all: Refrigerator,
  expiring: CalendarCheck,
  finished: PackageCheck,
  search: SearchX,
  ...LOCATION_ICONS,
};

export function PantryEmptyState({ filter, searchText }: { filter: PantryFilter; searchText: string }) {
  const cause = searchText.trim() === '' ? filter : 'search';
  return <EmptyState icon={ICONS[cause]} {...pantryStrings.emptyStates[cause]} />;
}
