import Plus from 'lucide-react-native/icons/plus';
import { createItemMatcher } from '../../domain/shopping/create-item-matcher';
import { createProductDraft } from '../../domain/shopping/shopping-item';
import { formatRelativeDate } from '../../i18n/format-date';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { pantryStrings } from '../../i18n/pantry';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { runningOutQuery } from '../../storage/queries/running-out';
import type { ShoppingItem } from '../../storage/queries/shopping-items';
import { Chip, ChipRow } from '../../ui/chip';
import { Box } from '../../ui/primitives';
import { SectionHeader } from '../../ui/section-header';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';
import { useAddItems } from './use-add-items';

const MAX_CHIP_COUNT = 12;

/** Offers the products that will run out soon and that none of `items` lists. */
export function RunningOutStrip({ items }: { items: ShoppingItem[] }) {
  const today = useToday();
  const addItems = useAddItems();
  const products = useStorageQuery(runningOutQuery, { homeId: useActiveHome().id, today })
    .filter((product) => !items.some(createItemMatcher(product)))
    .slice(0, MAX_CHIP_COUNT);
  if (products.length === 0) return null;

  return (
    <Box>
      <SectionHeader title={shoppingListStrings.runningOut} />
      <ChipRow isScrollable>
        {products.map((product) => {
          const dateText = formatRelativeDate(product.runOutDate, today);
          const intervalText =
            product.intervalDays === null ? null : pantryStrings.purchaseInterval(product.intervalDays);
          return (
            <Chip
              key={product.id}
              icon={Plus}
              label={joinDetails([product.name, intervalText ?? dateText])}
              screenReaderLabel={shoppingListStrings.addNamed(
                joinSpokenParts([product.name, intervalText ?? shoppingListStrings.runsOut(dateText)]),
              )}
              onPress={() => addItems([createProductDraft(product)])}
            />
          );
        })}
      </ChipRow>
    </Box>
  );
}
