import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { StorageLocation } from '../domain/catalogue/storage-location';

/** The order in which screens offer the locations. */
export const DISPLAYED_LOCATIONS = ['fridge', 'freezer', 'pantry'] as const;

export const LOCATION_ICONS: Record<StorageLocation, LucideIcon> = {
  fridge: Refrigerator,
  freezer: Snowflake,
  pantry: Archive,
};
