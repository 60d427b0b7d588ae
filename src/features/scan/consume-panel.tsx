import { router } from 'expo-router';
import { takeStock } from '../../commands/take-stock';
import { isOpened, sumRemainingMilli } from '../../domain/stock/package-order';
import { consumeStrings } from '../../i18n/consume';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { packageStrings } from '../../i18n/packages';
import { pantryStrings } from '../../i18n/pantry';
import { scanStrings } from '../../i18n/scan';
import { scannedProductQuery } from '../../storage/queries/product-aliases';
import type { ProductStock } from '../../storage/queries/product-stock';
import { scannedStockQuery } from '../../storage/queries/scanned-stock';
import { Badge, BadgeRow } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { ConsumeBar, useDoubleTapFilter, useExpiryQuestion } from '../consume';
import { useActiveHome, useExecuteCommand, useStorageQuery, useToday } from '../data-access';
import { useDietStatusMark } from '../diet';

/** An empty package was used over days and by anyone, so it is not logged as one meal of the user's. */
function FinishPackageButton({ stock, packageId }: { stock: ProductStock; packageId: string }) {
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const askExpiryQuestion = useExpiryQuestion();
  const acceptTap = useDoubleTapFilter();
  const { id: productId, name, unit } = stock.product;

  async function finishPackage(): Promise<void> {
    if (!acceptTap()) return;
    const consumption = await askExpiryQuestion(stock, { packageId, amountMilli: 'all', outcome: 'used' });
    if (!consumption) return;
    executeCommand(takeStock, { homeId, productId, ...consumption }, (action) => {
      const amountMilli = action?.takenMilli ?? 0;
      const isUsedUp = amountMilli === sumRemainingMilli(stock.packages);
      return consumeStrings.saved(name, formatQuantity({ amountMilli, unit }), consumption.outcome, isUsedUp);
    });
  }

  return (
    <Button variant="secondary" label={scanStrings.finishPackage} onPress={() => void finishPackage()} />
  );
}

function StockSummary({ stock: { product, packages } }: { stock: ProductStock }) {
  const isLargeText = useIsLargeText();
  const dietMark = useDietStatusMark(product.id);
  const details = [
    formatQuantity({ amountMilli: sumRemainingMilli(packages), unit: product.unit }),
    pantryStrings.packageCount(packages.length),
  ];
  useAnnouncement(joinSpokenParts([product.name, dietMark?.label, ...details]));

  return (
    <Box accessible flex={1} minWidth={isLargeText ? '100%' : 0}>
      <Text variant="strong" numberOfLines={2}>
        {product.name}
      </Text>
      <Text variant="caption">{joinDetails(details)}</Text>
    </Box>
  );
}

function DietStatus({ productId }: { productId: string }) {
  const dietMark = useDietStatusMark(productId);
  return <BadgeRow>{dietMark && <Badge {...dietMark} />}</BadgeRow>;
}

/** The stock of the last scanned barcode, with the ways to consume it. */
export function ConsumePanel({ barcode }: { barcode: string }) {
  const product = useStorageQuery(scannedProductQuery, barcode);
  const stock = useStorageQuery(scannedStockQuery, {
    homeId: useActiveHome().id,
    today: useToday(),
    barcode,
  });
  // An opened package is more likely the empty one than a sealed package with an earlier date.
  const emptiedPackage = stock?.packages.find(isOpened) ?? stock?.packages[0];
  useAnnouncement(
    emptiedPackage ? null : joinSpokenParts([scanStrings.notInPantry, product?.name ?? barcode]),
  );

  if (!stock || !emptiedPackage) {
    return (
      <Box padding="l">
        <Banner
          title={scanStrings.notInPantry}
          message={product?.name ?? barcode}
          action={{
            label: packageStrings.addPackage,
            onPress: () => router.navigate({ pathname: '/add-package', params: { barcode } }),
          }}
        />
      </Box>
    );
  }

  const { id } = stock.product;
  return (
    <Box padding="l" gap="s">
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="m">
        <StockSummary stock={stock} />
        <FinishPackageButton stock={stock} packageId={emptiedPackage.id} />
      </Box>
      <DietStatus productId={id} />
      <ConsumeBar key={id} stock={stock} />
    </Box>
  );
}
