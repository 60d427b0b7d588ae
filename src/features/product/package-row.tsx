import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { deletePackage } from '../../commands/delete-package';
import type { Unit } from '../../domain/quantity/quantity';
import { commonStrings } from '../../i18n/common';
import { formatLongDate } from '../../i18n/format-date';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatMoney } from '../../i18n/format-number';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { productStrings } from '../../i18n/product';
import type { Package } from '../../storage/queries/packages';
import { settingsQuery } from '../../storage/queries/settings';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { ExpiryBadge } from '../../ui/expiry-badge';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { useExecuteCommand, useStorageQuery, useToday } from '../data-access';

type PackageRowProps = { stock: Package; packageCount: number; unit: Unit };

/** Shows `packageCount` identical packages. Its actions apply to one of them, `stock`. */
export function PackageRow({ stock, packageCount, unit }: PackageRowProps) {
  const { id: packageId, productId, initialMilli, remainingMilli, expiry, priceKurus, purchasedOn } = stock;
  const today = useToday();
  const { reminderDays } = useStorageQuery(settingsQuery);
  const executeCommand = useExecuteCommand();
  const { askChoice } = useDialogs();
  const remainingText = formatQuantity({ amountMilli: remainingMilli, unit });
  const sizeText = formatQuantity({ amountMilli: initialMilli, unit });
  const amountText = `${remainingText} / ${sizeText}`;
  const isGroup = packageCount > 1;
  const title = isGroup ? productStrings.packageGroup(packageCount, remainingText) : amountText;

  async function showActions() {
    const action = await askChoice({
      title: joinDetails([isGroup && productStrings.oneOfPackages(packageCount), amountText]),
      message: joinDetails([
        productStrings.purchasedOn(formatLongDate(purchasedOn, today)),
        priceKurus !== null && formatMoney(priceKurus),
      ]),
      options: [
        { value: 'consume', label: productStrings.consumePackage, icon: Utensils },
        { value: 'edit', label: commonStrings.edit, icon: Pencil },
        { value: 'delete', ...productStrings.deletePackage, icon: Trash },
      ],
    });
    if (action === 'consume') router.navigate({ pathname: '/consume', params: { productId, packageId } });
    if (action === 'edit') router.navigate({ pathname: '/edit-package', params: { packageId } });
    if (action === 'delete')
      executeCommand(deletePackage, { packageId }, () => productStrings.packageDeleted);
  }

  return (
    <ListRow
      title={title}
      screenReaderLabel={joinSpokenParts([
        productStrings.packageLabel(sizeText, remainingText),
        isGroup && productStrings.identicalPackages(packageCount),
        expiry && formatExpiry(expiry, today),
      ])}
      trailing={
        expiry && (
          <Box maxWidth="50%">
            <ExpiryBadge expiry={expiry} today={today} reminderDays={reminderDays} />
          </Box>
        )
      }
      onPress={showActions}
    >
      <ProgressBar fraction={remainingMilli / initialMilli} />
    </ListRow>
  );
}
