import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';
import { deletePackage } from '../../commands/delete-package';
import { resetPackageStorage } from '../../commands/store-package';
import { isFoodCategory } from '../../domain/product/category';
import type { Product } from '../../domain/product/product';
import { getPackageLocation, getStorageProfile, isStoredTooWarm } from '../../domain/stock/storage-profile';
import { commonStrings } from '../../i18n/common';
import { formatLongDate } from '../../i18n/format-date';
import { formatExpiry } from '../../i18n/format-expiry';
import { formatMoney } from '../../i18n/format-number';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { storageStrings } from '../../i18n/package-storage';
import { productStrings } from '../../i18n/product';
import type { Package } from '../../storage/queries/packages';
import { settingsQuery } from '../../storage/queries/settings';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { ExpiryBadge } from '../../ui/expiry-badge';
import { ListRow } from '../../ui/list-row';
import { Box, Text } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { useExecuteCommand, useStorageQuery, useToday } from '../data-access';
import { describeStorage } from './describe-storage';
import { StorageControls } from './storage-controls';
import type { StorageActions } from './use-storage-actions';

type PackageRowProps = {
  stock: Package;
  packageCount: number;
  product: Product;
  storageActions: StorageActions;
};

/** Shows `packageCount` identical packages. Its actions apply to one of them, `stock`. */
export function PackageRow({ stock, packageCount, product, storageActions }: PackageRowProps) {
  const { unit } = product;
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
  const storageProfile = getStorageProfile(product);
  const storageDetails = describeStorage(stock, today);
  const isTooWarm = isStoredTooWarm(stock, storageProfile);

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
        ...(stock.placement ? [{ value: 'reset', ...storageStrings.reset, icon: RotateCcw }] : []),
        { value: 'delete', ...productStrings.deletePackage, icon: Trash },
      ],
    });
    if (action === 'consume') router.navigate({ pathname: '/consume', params: { productId, packageId } });
    if (action === 'edit') router.navigate({ pathname: '/edit-package', params: { packageId } });
    if (action === 'reset')
      executeCommand(resetPackageStorage, { packageId }, () => storageStrings.resetDone);
    if (action === 'delete')
      executeCommand(deletePackage, { packageId }, () => productStrings.packageDeleted);
  }

  return (
    <>
      <ListRow
        title={title}
        screenReaderLabel={joinSpokenParts([
          productStrings.packageLabel(sizeText, remainingText),
          isGroup && productStrings.identicalPackages(packageCount),
          expiry && formatExpiry(expiry, today),
          ...storageDetails,
          isTooWarm && storageStrings.tooWarm,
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
      {(storageDetails.length > 0 || isTooWarm) && (
        <Box aria-hidden paddingHorizontal="l" paddingBottom="s">
          {storageDetails.length > 0 && <Text variant="caption">{joinDetails(storageDetails)}</Text>}
          {isTooWarm && (
            <Text variant="caption" color="danger">
              {storageStrings.tooWarm}
            </Text>
          )}
        </Box>
      )}
      {isFoodCategory(product.category) && (
        <StorageControls
          location={getPackageLocation(stock, storageProfile)}
          isOpened={stock.opening !== null}
          onMove={(location) => storageActions.changeLocation(stock, location)}
          onToggleOpened={() => storageActions.toggleOpened(stock)}
        />
      )}
    </>
  );
}
