import { movePackage, setPackageOpened } from '../../commands/store-package';
import type { StorageLocation } from '../../domain/catalogue/storage-location';
import type { Expiry } from '../../domain/stock/expiry';
import { storageStrings } from '../../i18n/package-storage';
import type { Package } from '../../storage/queries/packages';
import { useDoubleTapFilter } from '../consume';
import { useExecuteCommand, useToday } from '../data-access';

export type StorageActions = {
  changeLocation: (stock: Package, location: StorageLocation) => void;
  toggleOpened: (stock: Package) => void;
};

/** Call it once for all rows: a change reorders them, so the second tap of a double tap reaches another package. */
export function useStorageActions(): StorageActions {
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const acceptTap = useDoubleTapFilter();

  function appendDateChange(message: string, stock: Package, expiry: Expiry | null): string {
    if (expiry === null) return message;
    return expiry.date === stock.expiry?.date
      ? storageStrings.withSameDate(message)
      : storageStrings.withNewDate(message, expiry, today);
  }

  return {
    changeLocation(stock, location) {
      if (!acceptTap()) return;
      executeCommand(movePackage, { packageId: stock.id, location }, (expiry) =>
        appendDateChange(storageStrings.moved[location], stock, expiry),
      );
    },
    toggleOpened(stock) {
      if (!acceptTap()) return;
      const isOpened = stock.opening === null;
      executeCommand(setPackageOpened, { packageId: stock.id, isOpened }, (expiry) =>
        appendDateChange(isOpened ? storageStrings.opened : storageStrings.unopened, stock, expiry),
      );
    },
  };
}
