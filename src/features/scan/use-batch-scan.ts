import { addScan } from '../../commands/scan-batch';
import { scanStrings } from '../../i18n/scan';
import { getProduct } from '../../storage/queries/products';
import { announceMessage } from '../../ui/announce-message';
import { useActiveHome, useConnection, useExecuteCommand } from '../data-access';
import { useBackgroundLookup } from '../lookup';

/** Returns a function that adds a barcode to the scan batch and starts its lookup. */
export function useBatchScan(): (barcode: string) => void {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const executeCommand = useExecuteCommand();
  const startLookup = useBackgroundLookup();

  return (barcode) => {
    const outcome = executeCommand(addScan, { homeId, barcode });
    if (!outcome.isSaved) return;
    const { productId, packageCount } = outcome.result;
    const product = getProduct(connection, productId);
    announceMessage(scanStrings.scanned(product.name, packageCount));
    if (packageCount === 1) void startLookup(barcode, product);
  };
}
