import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { PurchasePrice } from '../../domain/prices/purchase-price';
import { formatShoppingAmount } from '../../domain/shopping/format-shopping-list-text';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatMoney } from '../../i18n/format-number';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { formatLastPrice, formatPriceDate } from '../../i18n/prices';
import { shoppingListStrings } from '../../i18n/shopping-list';
import type { ShoppingItem } from '../../storage/queries/shopping-items';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { formatBrandedName } from './format-branded-name';

function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Box
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius="badge"
      borderWidth={2}
      borderColor={isChecked ? 'primary' : 'outline'}
      backgroundColor={isChecked ? 'primary' : 'transparent'}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" size={16} />}
    </Box>
  );
}

function listDetails(
  { amount, automaticReason, expiry, note, stockedAlternative }: ShoppingItem,
  today: LocalDate,
) {
  return [
    amount && formatShoppingAmount(amount),
    automaticReason === 'usedUp' ? shoppingListStrings.usedUp : null,
    automaticReason === 'expiring' && expiry ? formatExpiry(expiry, today) : null,
    note,
    stockedAlternative && shoppingListStrings.stockedAlternative(formatBrandedName(stockedAlternative)),
  ];
}

type ItemRowProps = {
  item: ShoppingItem;
  lastPrice: PurchasePrice | undefined;
  today: LocalDate;
  onToggle: (item: ShoppingItem) => void;
};

export function ItemRow({ item, lastPrice, today, onToggle }: ItemRowProps) {
  const { id: itemId, isChecked, automaticReason } = item;
  const name = formatBrandedName(item);
  const details = listDetails(item, today);
  const isLargeText = useIsLargeText();

  return (
    <Box flexDirection="row" flexWrap={isLargeText ? 'wrap' : 'nowrap'} justifyContent="flex-end">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={joinSpokenParts([
          name,
          ...details,
          automaticReason && shoppingListStrings.automatic,
          lastPrice && formatLastPrice(lastPrice, today),
        ])}
        onPress={() => onToggle(item)}
        flex={1}
        minWidth={isLargeText ? '100%' : 0}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingLeft="l"
        paddingVertical="m"
      >
        <CheckMark isChecked={isChecked} />
        <Box flex={1} gap="xxs">
          <Text
            variant="strong"
            numberOfLines={isLargeText ? undefined : 3}
            color={isChecked ? 'muted' : 'text'}
            textDecorationLine={isChecked ? 'line-through' : 'none'}
          >
            {name}
          </Text>
          {details.some(Boolean) && (
            <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s" rowGap="xxs">
              {automaticReason && <Badge tone="primary" label={shoppingListStrings.automatic} />}
              <Text variant="caption" flexShrink={1}>
                {joinDetails(details)}
              </Text>
            </Box>
          )}
        </Box>
      </Touchable>
      <Touchable
        accessibilityRole="button"
        label={shoppingListStrings.editNamed(name)}
        onPress={() => router.navigate({ pathname: '/edit-list-item', params: { itemId } })}
        flexDirection="row"
        alignItems="center"
        justifyContent="flex-end"
        gap="xs"
        paddingLeft="xs"
        paddingRight="m"
      >
        {lastPrice && (
          <Box alignItems="flex-end" gap="xxs">
            <Text variant="badge" color="text">
              {formatMoney(lastPrice.priceKurus)}
            </Text>
            <Text variant="badge">{formatPriceDate(lastPrice.date, today)}</Text>
          </Box>
        )}
        <Icon icon={Pencil} color="muted" size={16} />
      </Touchable>
    </Box>
  );
}
